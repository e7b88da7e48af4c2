import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FIXED_COLORS } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Text } from './Text';

interface ChipProps extends Omit<ScalePressableProps, 'children' | 'className'> {
  label: string;
  isSelected?: boolean;
  /** A solid colour that replaces the accent while the chip is selected. */
  selectedColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A 36-point pill in a 44-point touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  isSelected = false,
  selectedColor,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const selectedColors = selectedColor
    ? { background: selectedColor, content: FIXED_COLORS.white }
    : { background: colors.accentMuted, content: colors.accent };
  const { background, content } = isSelected
    ? selectedColors
    : { background: colors.surface, content: colors.textSecondary };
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
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1"
        style={{
          backgroundColor: background,
          borderColor: isSelected ? background : colors.border,
        }}
      >
        {icon && <Icon name={icon} size={14} color={content} />}
        <Text
          size="small"
          weight="semibold"
          style={{ color: content }}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
      </View>
    </ScalePressable>
  );
}
