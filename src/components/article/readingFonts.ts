import type { TextStyle } from 'react-native';

import type { FontFamily } from '@/domain/settings';
import { FONT_FAMILIES } from '@/theme/fontFamilies';

type FontFace = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;

export interface ReadingFont {
  regular: FontFace;
  italic: FontFace;
  bold: FontFace;
  boldItalic: FontFace;
}

export const READING_FONTS: Record<FontFamily, ReadingFont> = {
  literata: {
    regular: { fontFamily: FONT_FAMILIES.serif },
    italic: { fontFamily: FONT_FAMILIES.serifItalic },
    bold: { fontFamily: FONT_FAMILIES.serifBold },
    boldItalic: { fontFamily: FONT_FAMILIES.serifBoldItalic },
  },
  // Onest has no italic and iOS synthesizes none, so emphasis is one weight heavier.
  onest: {
    regular: { fontFamily: FONT_FAMILIES.sans },
    italic: { fontFamily: FONT_FAMILIES.sansMedium },
    bold: { fontFamily: FONT_FAMILIES.sansBold },
    boldItalic: { fontFamily: FONT_FAMILIES.sansExtrabold },
  },
  system: {
    regular: {},
    italic: { fontStyle: 'italic' },
    bold: { fontWeight: 'bold' },
    boldItalic: { fontWeight: 'bold', fontStyle: 'italic' },
  },
};
