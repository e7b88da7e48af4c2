import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/settings/IconCircle';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FeedbackMessage, FeedbackStatus } from '@/domain/feedback';
import { useTheme } from '@/theme/ThemeContext';

import { FEEDBACK_TYPE_DETAILS } from './feedbackTypes';

interface StatusDetails {
  name: MessageDescriptor;
  icon: IconName;
  tone: 'accent' | 'warning' | 'danger';
  className: string;
}

const STATUS_DETAILS: Record<FeedbackStatus, StatusDetails> = {
  queued: { name: msg`Queued`, icon: 'clock', tone: 'warning', className: 'bg-warning-muted' },
  sent: { name: msg`Sent`, icon: 'check', tone: 'accent', className: 'bg-accent-muted' },
  failed: { name: msg`Failed`, icon: 'x', tone: 'danger', className: 'bg-surface-muted' },
};

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
};

function StatusBadge({ status }: { status: FeedbackStatus }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { name, icon, tone, className } = STATUS_DETAILS[status];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}>
      <Icon name={icon} size={12} color={colors[tone]} />
      <Text size="caption" weight="semibold" tone={tone}>
        {t(name)}
      </Text>
    </View>
  );
}

interface FeedbackMessageCardProps {
  message: FeedbackMessage;
  onEdit: () => void;
  onDelete: () => void;
}

export function FeedbackMessageCard({
  message,
  onEdit,
  onDelete,
}: FeedbackMessageCardProps): ReactElement {
  const { t, i18n } = useLingui();
  const { name, icon, tint } = FEEDBACK_TYPE_DETAILS[message.type];

  return (
    <View className="gap-2 rounded-card border border-border bg-surface p-4">
      <View accessible className="flex-row items-center gap-3">
        <IconCircle icon={icon} tint={tint} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View className="shrink">
            <Text size="small" weight="semibold">
              {t(name)}
            </Text>
            <Text size="caption" tone="secondary">
              {i18n.date(message.createdAt, DATE_FORMAT)}
            </Text>
          </View>
          <StatusBadge status={message.status} />
        </View>
      </View>
      <Text size="small" tone="body" numberOfLines={6}>
        {message.text}
      </Text>
      {message.sourceUrl !== null && (
        <Text size="caption" tone="secondary" numberOfLines={1}>
          {message.sourceUrl}
        </Text>
      )}
      {message.status === 'failed' && (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
          <Chip label={t`Edit`} icon="edit-2" onPress={onEdit} />
          <Chip label={t`Delete`} icon="trash-2" onPress={onDelete} />
        </View>
      )}
    </View>
  );
}
