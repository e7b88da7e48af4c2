import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { NumberRange } from '@/domain/settings';
import { useTheme } from '@/theme/ThemeContext';

import { Text } from './Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LabeledSliderProps {
  label: string;
  /** Replaces `label` for screen readers when `label` does not name the setting. */
  accessibilityLabel?: string;
  value: number;
  valueText: string;
  range: NumberRange;
  onValueChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
}

export function LabeledSlider({
  label,
  accessibilityLabel = label,
  value,
  valueText,
  range: { min, max, step },
  onValueChange,
  onSlidingStart,
  onSlidingComplete,
}: LabeledSliderProps): ReactElement {
  const { kind, colors } = useTheme();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onValueChange(Math.min(value + step, max));
    if (nativeEvent.actionName === 'decrement') onValueChange(Math.max(value - step, min));
  }

  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="small" weight="medium">
          {label}
        </Text>
        <Text size="small" tone="secondary">
          {valueText}
        </Text>
      </View>
      {/* The native slider ignores aria-* props, and iOS maps role="slider" to no trait. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            onValueChange={onValueChange}
            onSlidingStart={onSlidingStart}
            onSlidingComplete={onSlidingComplete}
            tapToSeek
            thumbSize={22}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={kind === 'dark' ? colors.textPrimary : colors.accent}
            style={{ height: 44 }}
          />
        </View>
      </View>
    </View>
  );
}
