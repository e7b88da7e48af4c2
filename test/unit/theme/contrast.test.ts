import { FIXED_COLORS, SOLID_COLORS } from '@/theme/palette';
import { THEMES, type ThemeColors } from '@/theme/themes';

type ColorRole = keyof ThemeColors;

/** WCAG 2.2 level AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;
const PAGE_BACKGROUNDS: ColorRole[] = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const BACKGROUNDS_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['textPrimary', PAGE_BACKGROUNDS],
  ['textBody', PAGE_BACKGROUNDS],
  ['textSecondary', PAGE_BACKGROUNDS],
  ['accent', PAGE_BACKGROUNDS],
  ['danger', ['background', 'surface', 'surfaceMuted']],
  ['warning', ['background', 'surface', 'warningMuted']],
  ['onAccent', ['accent', 'danger']],
];
const ROLE_PAIRS = BACKGROUNDS_BY_TEXT_ROLE.flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole] as const),
);

function linearizeChannel(hexChannel: string): number {
  const value = parseInt(hexChannel, 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(hexColor: string): number {
  return (
    0.2126 * linearizeChannel(hexColor.slice(1, 3)) +
    0.7152 * linearizeChannel(hexColor.slice(3, 5)) +
    0.0722 * linearizeChannel(hexColor.slice(5, 7))
  );
}

function computeContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives the reference ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('in the theme $id', ({ colors }) => {
  test.each(ROLE_PAIRS)('%s is legible on %s', (textRole, backgroundRole) => {
    const ratio = computeContrastRatio(colors[textRole], colors[backgroundRole]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(Object.entries(SOLID_COLORS))('white is legible on solid %s', (_name, color) => {
  const ratio = computeContrastRatio(FIXED_COLORS.white, color);

  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
