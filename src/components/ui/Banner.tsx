import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  accent: 'bg-accent-muted',
  warning: 'bg-warning-muted',
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: keyof typeof TONES;
}

export function Banner({ icon, title, description, tone = 'warning' }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="alert"
      className={`flex-row items-center gap-3 rounded-control px-3.5 py-2.5 ${TONES[tone]}`}
    >
      <Icon name={icon} size={18} color={colors[tone]} />
      <View className="flex-1">
        <Text size="small" weight="semibold" tone={tone}>
          {title}
        </Text>
        {description && (
          <Text size="caption" tone={tone}>
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}
