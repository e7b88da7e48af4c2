import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Text } from './Text';

interface ChipProps extends Omit<ScalePressableProps, 'children' | 'className'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A 36-point pill in a 44-point touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = isSelected ? colors.accent : colors.textSecondary;
  const isCheckable = role === 'checkbox' || role === 'radio' || role === 'switch';

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      {...(isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      containerStyle={{ maxWidth: '100%' }}
      className="py-1"
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-accent-muted bg-accent-muted' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={14} color={iconColor} />}
        <Text
          size="small"
          weight="semibold"
          tone={isSelected ? 'accent' : 'secondary'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={iconColor} />}
      </View>
    </ScalePressable>
  );
}
