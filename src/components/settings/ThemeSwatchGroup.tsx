import { useLingui } from '@lingui/react/macro';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { THEME_IDS, type ThemeId } from '@/domain/themeId';

import { THEME_NAMES } from './themeNames';
import { ThemeSwatch } from './ThemeSwatch';

// Below this width, divided by the font scale, six names do not fit in one row.
const MIN_SINGLE_ROW_WIDTH = 305;

interface ThemeSwatchGroupProps {
  label: string;
  value: ThemeId;
  onChange: (themeId: ThemeId) => void;
}

export function ThemeSwatchGroup({ label, value, onChange }: ThemeSwatchGroupProps): ReactElement {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const swatchWidth = width / fontScale >= MIN_SINGLE_ROW_WIDTH ? '16.66%' : '33.33%';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-y-2"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {THEME_IDS.map((themeId) => {
        const isSelected = themeId === value;
        const name = t(THEME_NAMES[themeId]);
        return (
          <ScalePressable
            key={themeId}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(themeId)}
            containerStyle={{ width: swatchWidth }}
            className="items-center gap-1"
          >
            <View
              className={clsx(
                'rounded-full border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <ThemeSwatch themeId={themeId} />
            </View>
            <Text
              size="tab"
              weight={isSelected ? 'semibold' : 'regular'}
              tone={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
            >
              {name}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
