import type { Config } from 'tailwindcss';

import { toColorClassName, toColorVariable } from './src/theme/colorVariables';
import { FONT_FAMILIES } from './src/theme/fontFamilies';
import { FIXED_COLORS } from './src/theme/palette';
import { THEMES } from './src/theme/themes';

const themeColors = Object.keys(THEMES.light.colors).map((role) => [
  toColorClassName(role),
  `var(${toColorVariable(role)})`,
]);
const fixedColors = Object.entries(FIXED_COLORS).map(([name, color]) => [
  toColorClassName(name),
  color,
]);

export default {
  // Absolute, because dev/ is a second Expo root with another working directory.
  content: [`${__dirname}/src/**/*.tsx`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings export nothing
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries([...themeColors, ...fixedColors]),
    fontFamily: {
      sans: FONT_FAMILIES.sans,
      'sans-medium': FONT_FAMILIES.sansMedium,
      'sans-semibold': FONT_FAMILIES.sansSemibold,
      'sans-bold': FONT_FAMILIES.sansBold,
      'sans-extrabold': FONT_FAMILIES.sansExtrabold,
    },
    fontSize: {
      display: ['32px', { lineHeight: '38px', letterSpacing: '-0.6px' }],
      headline: ['26px', { lineHeight: '31px', letterSpacing: '-0.4px' }],
      title: ['22px', { lineHeight: '28px', letterSpacing: '-0.3px' }],
      subtitle: ['19px', { lineHeight: '25px', letterSpacing: '-0.2px' }],
      regular: ['16px', { lineHeight: '22px' }],
      small: ['14px', { lineHeight: '20px' }],
      caption: ['12px', { lineHeight: '16px' }],
      overline: ['11px', { lineHeight: '16px', letterSpacing: '0.4px' }],
      tab: ['11px', { lineHeight: '14px' }],
    },
    extend: {
      borderRadius: { control: '16px', card: '18px', 'card-large': '20px', group: '24px' },
      // The height above the tab bar that a toast can cover.
      padding: { toast: '84px' },
      maxWidth: { column: '680px' },
    },
  },
} satisfies Config;
