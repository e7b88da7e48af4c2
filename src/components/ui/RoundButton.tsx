import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface RoundButtonProps {
  /** An icon's name, or the element to draw in its place. */
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function RoundButton({ icon, label, onPress, isActive }: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        isActive ? 'bg-accent-muted' : 'bg-surface-muted',
      )}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} color={isActive ? colors.accent : colors.textPrimary} />
      ) : (
        icon
      )}
    </ScalePressable>
  );
}
