/** React Native selects a bundled weight or style by family name, not by `fontWeight`. */
export const FONT_FAMILIES = {
  sans: 'Onest_400Regular',
  sansMedium: 'Onest_500Medium',
  sansSemibold: 'Onest_600SemiBold',
  sansBold: 'Onest_700Bold',
  sansExtrabold: 'Onest_800ExtraBold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_700Bold',
  serifBoldItalic: 'Literata_700Bold_Italic',
} as const;
