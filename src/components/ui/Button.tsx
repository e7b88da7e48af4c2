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
// Not dimmed by opacity: the label can say why the button is disabled, so it must stay legible.
const DISABLED_VARIANT = { className: 'bg-surface-muted', tone: 'secondary' } as const;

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
  const { className, tone } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const contentColor = colors[tone === 'secondary' ? 'textSecondary' : tone];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-6 py-3',
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={contentColor} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={contentColor} />}
      <Text weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </ScalePressable>
  );
}
