import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/theme/ThemeContext';

import { READING_FONTS, type ReadingFont } from '../readingFonts';

/** `scale` multiplies the reader's font size. */
const INTERFACE_FONT_VARIANTS = {
  heading2: { scale: 1.2, lineSpacing: 1.25, colorRole: 'textPrimary', isBold: true },
  heading3: { scale: 1.05, lineSpacing: 1.3, colorRole: 'textPrimary', isBold: true },
  caption: { scale: 0.78, lineSpacing: 1.4, colorRole: 'textSecondary', isBold: false },
  tableHeader: { scale: 0.8, lineSpacing: 1.35, colorRole: 'textPrimary', isBold: true },
  tableCell: { scale: 0.8, lineSpacing: 1.35, colorRole: 'textBody', isBold: false },
} as const;

const MIN_FONT_SIZE = 12;
const BLOCK_GAP_PER_LINE_HEIGHT = 0.55;

export type TextVariant = 'body' | keyof typeof INTERFACE_FONT_VARIANTS;

export interface Typography {
  font: ReadingFont;
  isBold: boolean;
  fontSize: number;
  lineHeight: number;
  color: string;
}

export function useTypography(variant: TextVariant): Typography {
  const { colors } = useTheme();
  const bodyFontSize = useSetting('fontSize');
  const bodyLineSpacing = useSetting('lineSpacing');
  const fontFamily = useSetting('fontFamily');

  if (variant === 'body') {
    return {
      font: READING_FONTS[fontFamily],
      isBold: false,
      fontSize: bodyFontSize,
      lineHeight: Math.round(bodyFontSize * bodyLineSpacing),
      color: colors.textBody,
    };
  }
  const { scale, lineSpacing, colorRole, isBold } = INTERFACE_FONT_VARIANTS[variant];
  const fontSize = Math.max(Math.round(bodyFontSize * scale), MIN_FONT_SIZE);
  return {
    font: fontFamily === 'system' ? READING_FONTS.system : READING_FONTS.onest,
    isBold,
    fontSize,
    lineHeight: Math.round(fontSize * lineSpacing),
    color: colors[colorRole],
  };
}

/** The distance between paragraphs, which follows the reader's size and spacing. */
export function useBlockGap(): number {
  return Math.round(useTypography('body').lineHeight * BLOCK_GAP_PER_LINE_HEIGHT);
}
