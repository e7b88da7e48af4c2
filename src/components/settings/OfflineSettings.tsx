import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { useShowToast } from '@/components/ui/ToastProvider';
import { BYTES_PER_MB, CACHE_LIMIT_MB_RANGE } from '@/domain/settings';
import { useCacheUsage } from '@/hooks/useCacheUsage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSettings';

import { IconCircle } from './IconCircle';
import { OptionRow } from './OptionRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

function CacheLimitSlider(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const { articleCount, byteCount } = useCacheUsage();
  const storedLimitMb = useSetting('cacheLimitMb');
  const [limitMb, setLimitMb] = useState(storedLimitMb);
  const isSlidingRef = useRef(false);
  const usedMb = Math.ceil(byteCount / BYTES_PER_MB);

  // A lower limit evicts articles, so a drag is stored only on release. A screen reader's step has
  // no release.
  function handleValueChange(cacheLimitMb: number): void {
    setLimitMb(cacheLimitMb);
    if (!isSlidingRef.current) settings.update({ cacheLimitMb });
  }

  function handleSlidingComplete(cacheLimitMb: number): void {
    isSlidingRef.current = false;
    handleValueChange(cacheLimitMb);
  }

  return (
    <View className="px-4 pb-1 pt-4">
      <LabeledSlider
        label={t`${plural(articleCount, { one: '# article saved', other: '# articles saved' })}`}
        accessibilityLabel={t`Cache size limit`}
        valueText={t`${usedMb} of ${limitMb} MB`}
        value={storedLimitMb}
        range={CACHE_LIMIT_MB_RANGE}
        onSlidingStart={() => (isSlidingRef.current = true)}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
      />
    </View>
  );
}

function ClearCacheRow(): ReactElement {
  const { t } = useLingui();
  const showToast = useShowToast();
  const { clearCache } = useCacheUsage();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsConfirming(false);
    try {
      await clearCache();
      showToast({ icon: 'check-circle', message: t`Cache cleared` });
    } catch {
      showToast({ icon: 'alert-circle', message: t`Couldn't clear the cache. Try again.` });
    }
  }

  return (
    <>
      <SettingsRow
        leading={<IconCircle icon="trash-2" tint="red" />}
        label={t`Clear cache`}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t`Clear the cache?`}
          description={t`Downloaded news and images will be removed from this phone. Bookmarks, filters and read marks stay.`}
          confirmLabel={t`Clear`}
          cancelLabel={t`Cancel`}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OfflineSettings(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();

  return (
    <SettingsGroup
      title={t`Offline reading`}
      footnote={t`The slider sets the cache limit. Beyond it the oldest news is removed, but never a bookmark.`}
    >
      <CacheLimitSlider />
      <OptionRow
        leading={<IconCircle icon="image" tint="sky" />}
        label={t`Save images`}
        options={[
          { value: 'always', label: t`Always`, description: t`On Wi-Fi and mobile data` },
          { value: 'wifi', label: t`On Wi-Fi`, description: t`Uses no mobile data` },
          { value: 'never', label: t`Never`, description: t`Only text is saved in advance` },
        ]}
        value={useSetting('imageSaving')}
        onChange={(imageSaving) => settings.update({ imageSaving })}
      />
      <ClearCacheRow />
    </SettingsGroup>
  );
}
