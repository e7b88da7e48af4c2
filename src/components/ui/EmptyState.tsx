import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/theme/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// In a lower window the large layout pushes the action under a toast or the tab bar.
const MIN_HEIGHT_WITH_LARGE_LAYOUT = 660;

const LAYOUTS = {
  large: { container: 'gap-2 px-8', circle: 'mb-3 h-28 w-28', iconSize: 42, titleSize: 'title' },
  small: { container: 'gap-1 px-5', circle: 'mb-2 h-16 w-16', iconSize: 28, titleSize: 'subtitle' },
} as const;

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
  /** No header shares the height, so the icon also fits a short window. */
  isFullHeight?: boolean;
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  tone = 'accent',
  isFullHeight = false,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const layout = height >= MIN_HEIGHT_WITH_LARGE_LAYOUT ? LAYOUTS.large : LAYOUTS.small;

  return (
    <View
      className={clsx(
        'max-w-md grow items-center justify-center self-center pt-2',
        layout.container,
        isShortWindow ? 'pb-2' : 'pb-toast',
      )}
    >
      {(isFullHeight || !isShortWindow) && (
        <View
          className={clsx('items-center justify-center rounded-full', layout.circle, TONES[tone])}
        >
          <Icon name={icon} size={layout.iconSize} color={colors[tone]} />
        </View>
      )}
      <Text role="heading" size={layout.titleSize} weight="extrabold" className="text-center">
        {title}
      </Text>
      {description && (
        <Text size="small" tone="secondary" className="text-center">
          {description}
        </Text>
      )}
      {action && (
        <View className="mt-2.5">
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}
