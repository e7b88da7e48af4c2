import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ThemeId } from '@/domain/themeId';
import { THEMES } from '@/theme/themes';

/** Decorative: a sample of the theme `themeId`, whichever theme is in effect. */
export function ThemeSwatch({ themeId }: { themeId: ThemeId }): ReactElement {
  const { colors } = THEMES[themeId];
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full border"
      style={{ backgroundColor: colors.surface, borderColor: colors.border }}
    >
      <Text weight="bold" allowFontScaling={false} style={{ color: colors.accent }}>
        Aa
      </Text>
    </View>
  );
}
