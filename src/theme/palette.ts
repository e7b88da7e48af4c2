/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  /** Text and icons on a solid colour, and the thumbs of switches and sliders. */
  white: '#FFFFFF',
  whiteOverlay: 'rgba(255, 255, 255, 0.24)',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
} as const;

/** Backgrounds of rubric tiles and monograms. White text reaches 4.5:1 on each. */
export const SOLID_COLORS = {
  olive: '#4D5B2A',
  blue: '#1D4ED8',
  teal: '#0F766E',
  amber: '#B45309',
  crimson: '#BE123C',
  sky: '#0369A1',
  violet: '#7E22CE',
  green: '#15803D',
  magenta: '#A21CAF',
  pink: '#BE185D',
  orange: '#C2410C',
  slate: '#475569',
} as const;

export type SolidColorName = keyof typeof SOLID_COLORS;

/** Icon colours of settings rows, per theme kind. */
export const ICON_TINTS = {
  amber: { light: '#B45309', dark: '#FBBF24' },
  sky: { light: '#0369A1', dark: '#38BDF8' },
  red: { light: '#C62828', dark: '#F87171' },
  green: { light: '#047857', dark: '#34D399' },
  violet: { light: '#6D28D9', dark: '#A78BFA' },
  pink: { light: '#BE185D', dark: '#F472B6' },
  slate: { light: '#475569', dark: '#A8B3C4' },
} as const;

export type IconTint = keyof typeof ICON_TINTS;

/** The landscape on the sample cards of Feed settings. */
export const SAMPLE_IMAGE_COLORS = {
  sky: '#9FD0F7',
  sun: '#FFF6D6',
  farField: '#F5CE4F',
  nearField: '#DFA520',
} as const;

export const FLOATING_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.28)';

/** Returns `hexColor` (#RRGGBB) at the opacity of an icon circle's background. */
export function createTintBackground(hexColor: string): string {
  return `${hexColor}24`;
}
