import { useLingui } from '@lingui/react/macro';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconCircle } from '@/components/settings/IconCircle';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { FEEDBACK_TYPES, type FeedbackType } from '@/domain/feedback';

import { FEEDBACK_TYPE_DETAILS } from './feedbackTypes';

const MIN_TILE_WIDTH = 88;

interface FeedbackTypePickerProps {
  value: FeedbackType;
  onChange: (type: FeedbackType) => void;
}

export function FeedbackTypePicker({ value, onChange }: FeedbackTypePickerProps): ReactElement {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={t`Type`} className="flex-row flex-wrap gap-2">
      {FEEDBACK_TYPES.map((type) => {
        const { name, icon, tint } = FEEDBACK_TYPE_DETAILS[type];
        const isSelected = type === value;
        return (
          <ScalePressable
            key={type}
            role="radio"
            aria-label={t(name)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            containerStyle={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
            className={clsx(
              'grow items-center gap-2 rounded-card border px-1 py-3',
              isSelected ? 'border-accent bg-accent-muted' : 'border-border bg-surface',
            )}
          >
            <IconCircle icon={icon} tint={tint} />
            <Text
              size="caption"
              weight="semibold"
              tone={isSelected ? 'accent' : 'primary'}
              className="text-center"
            >
              {t(name)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
