import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Below this height (a phone in landscape) the illustration would push the action off the screen.
const MIN_HEIGHT_WITH_ICON = 480;

const TONES = {
  accent: 'bg-accent-muted',
  warning: 'bg-warning-muted',
} as const;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  /** `warning` marks a failure, so that it never looks like an empty list. */
  tone?: keyof typeof TONES;
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  tone = 'accent',
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;

  return (
    <View
      className={clsx(
        'max-w-md grow items-center justify-center self-center',
        hasIcon ? 'gap-2 px-8 py-6' : 'gap-1 px-4 py-2',
      )}
    >
      {hasIcon && (
        <View className={`mb-3 h-28 w-28 items-center justify-center rounded-full ${TONES[tone]}`}>
          <Icon name={icon} size={42} color={colors[tone]} />
        </View>
      )}
      <Text
        role="heading"
        size={hasIcon ? 'title' : 'subtitle'}
        weight="extrabold"
        className="text-center"
      >
        {title}
      </Text>
      {description && (
        <Text size="small" tone="secondary" className="text-center">
          {description}
        </Text>
      )}
      {action && (
        <View className="mt-3">
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}
