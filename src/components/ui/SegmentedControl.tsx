import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  fontFamily?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[14px] bg-surface-muted px-1"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <ScalePressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            containerStyle={{ flexGrow: 1 }}
            className="py-1"
          >
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-[10px] px-2',
                isSelected && 'bg-surface',
              )}
            >
              <Text
                size="small"
                weight="semibold"
                tone={isSelected ? 'accent' : 'secondary'}
                style={segment.fontFamily ? { fontFamily: segment.fontFamily } : undefined}
              >
                {segment.label}
              </Text>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}
