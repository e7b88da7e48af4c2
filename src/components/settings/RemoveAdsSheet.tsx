import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSettings';
import { useIsOffline } from '@/hooks/useSyncStatus';
import type { PurchaseOutcome, RestoreOutcome } from '@/platform/Billing';

import { IconCircle } from './IconCircle';

type Operation = 'purchase' | 'restore';

interface Notice {
  icon: IconName;
  tone: 'accent' | 'warning';
  message: MessageDescriptor;
}

const OFFLINE_NOTICE: Notice = {
  icon: 'wifi-off',
  tone: 'warning',
  message: msg`Connect to the internet to buy or restore.`,
};
const UNAVAILABLE_NOTICE: Notice = {
  icon: 'slash',
  tone: 'warning',
  message: msg`The store is unavailable in this version of the app.`,
};

const PURCHASE_NOTICES: Record<PurchaseOutcome | 'offline', Notice> = {
  owned: { icon: 'check-circle', tone: 'accent', message: msg`Purchase complete. Thank you!` },
  cancelled: { icon: 'info', tone: 'accent', message: msg`Purchase cancelled.` },
  error: {
    icon: 'alert-circle',
    tone: 'warning',
    message: msg`Couldn't complete the purchase. Try again later.`,
  },
  unavailable: UNAVAILABLE_NOTICE,
  offline: OFFLINE_NOTICE,
};

const RESTORE_NOTICES: Record<RestoreOutcome | 'offline', Notice> = {
  owned: { icon: 'check-circle', tone: 'accent', message: msg`Purchase restored.` },
  notOwned: { icon: 'info', tone: 'accent', message: msg`This store account has no purchase.` },
  error: {
    icon: 'alert-circle',
    tone: 'warning',
    message: msg`Couldn't check the purchase. Try again later.`,
  },
  unavailable: UNAVAILABLE_NOTICE,
  offline: OFFLINE_NOTICE,
};

export function RemoveAdsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { purchases } = useRuntime();
  const isOwned = useSetting('adsRemoved');
  const isOffline = useIsOffline();
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [outcomeNotice, setOutcomeNotice] = useState<Notice | null>(null);
  const notice = isOffline ? OFFLINE_NOTICE : outcomeNotice;

  async function runOperation(operation: Operation): Promise<void> {
    setOutcomeNotice(null);
    setPendingOperation(operation);
    const newNotice =
      operation === 'purchase'
        ? PURCHASE_NOTICES[await purchases.purchaseRemoveAds()]
        : RESTORE_NOTICES[await purchases.restore()];
    setPendingOperation(null);
    setOutcomeNotice(newNotice);
    AccessibilityInfo.announceForAccessibility(t(newNotice.message));
  }

  return (
    <Sheet title={isOwned ? t`Ads are removed` : t`Remove ads`} onClose={onClose}>
      <View className="gap-4">
        <View className="flex-row items-center gap-3">
          <IconCircle icon={isOwned ? 'heart' : 'zap'} tint="violet" />
          <Text tone="secondary" className="flex-1">
            {isOwned
              ? t`Your feeds show only news. Thank you for supporting Hortai.`
              : t`One purchase removes sponsor cards from all your feeds for good.`}
          </Text>
        </View>
        {notice && <Banner icon={notice.icon} tone={notice.tone} title={t(notice.message)} />}
        <View className="gap-2">
          {isOwned ? (
            <Button label={t`Done`} onPress={onClose} />
          ) : (
            <Button
              label={t`Buy`}
              isBusy={pendingOperation === 'purchase'}
              isDisabled={isOffline || pendingOperation === 'restore'}
              onPress={() => runOperation('purchase')}
            />
          )}
          <Button
            label={t`Restore purchase`}
            variant="secondary"
            isBusy={pendingOperation === 'restore'}
            isDisabled={isOffline || pendingOperation === 'purchase'}
            onPress={() => runOperation('restore')}
          />
        </View>
      </View>
    </Sheet>
  );
}
