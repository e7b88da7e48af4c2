import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Text } from './Text';

interface LabeledSliderProps extends Pick<
  SliderProps,
  | 'value'
  | 'minimumValue'
  | 'maximumValue'
  | 'step'
  | 'onValueChange'
  | 'onSlidingStart'
  | 'onSlidingComplete'
> {
  label: string;
  valueText: string;
  /** Replaces `label` for screen readers when `label` does not name the setting. */
  accessibilityLabel?: string;
}

export function LabeledSlider({
  label,
  valueText,
  accessibilityLabel = label,
  ...sliderProps
}: LabeledSliderProps): ReactElement {
  const { kind, colors } = useTheme();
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
      <Slider
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        tapToSeek
        thumbSize={22}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={kind === 'dark' ? colors.textPrimary : colors.accent}
        style={{ height: 44 }}
        {...sliderProps}
      />
    </View>
  );
}
