import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-accent-muted', tone: 'accent' },
  danger: { className: 'bg-surface-muted', tone: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className, tone } = VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-6 py-3',
        className,
        isDisabled && 'opacity-50',
      )}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={colors[tone]} />}
      <Text weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </ScalePressable>
  );
}
