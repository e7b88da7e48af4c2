import { z } from 'zod';

import { LANGUAGES, type Language } from './language';
import { SEASONS, type Season } from './season';
import { THEME_IDS, type ThemeId } from './themeId';

export const FONT_FAMILIES = ['literata', 'onest', 'system'] as const;
export const CARD_DENSITIES = ['compact', 'comfortable'] as const;
export const EXPANDED_MODES = ['always', 'sometimes', 'never'] as const;
export const IMAGE_SAVING_MODES = ['always', 'wifi', 'never'] as const;

export type FontFamily = (typeof FONT_FAMILIES)[number];
export type CardDensity = (typeof CARD_DENSITIES)[number];
export type ExpandedMode = (typeof EXPANDED_MODES)[number];
export type ImageSavingMode = (typeof IMAGE_SAVING_MODES)[number];

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const FONT_SIZE_RANGE: NumberRange = { min: 14, max: 24, step: 1 };
export const LINE_SPACING_RANGE: NumberRange = { min: 1.2, max: 1.8, step: 0.1 };
export const CACHE_LIMIT_MB_RANGE: NumberRange = { min: 50, max: 500, step: 10 };
export const BYTES_PER_MB = 1024 * 1024;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const settingsSchema = z.object({
  themeId: z.enum(THEME_IDS),
  seasonAuto: z.boolean(),
  seasonThemes: z.record(z.enum(SEASONS), z.enum(THEME_IDS)),
  language: z.enum(LANGUAGES),
  fontSize: createRangeSchema(FONT_SIZE_RANGE),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE),
  fontFamily: z.enum(FONT_FAMILIES),
  cardDensity: z.enum(CARD_DENSITIES),
  showImages: z.boolean(),
  showDividers: z.boolean(),
  expandedMode: z.enum(EXPANDED_MODES),
  imageSaving: z.enum(IMAGE_SAVING_MODES),
  cacheLimitMb: createRangeSchema(CACHE_LIMIT_MB_RANGE),
  adsRemoved: z.boolean(),
  onboarded: z.boolean(),
  disabledRubricIds: z.array(z.string()),
  rubricOrder: z.array(z.string()),
  /** Explicit switches only; any other publisher follows the language default. */
  publisherChoices: z.record(z.string(), z.boolean()),
});

export type Settings = z.infer<typeof settingsSchema>;

function selectLanguage(languageCodes: readonly string[]): Language {
  const supported = languageCodes.flatMap((code) => LANGUAGES.filter((other) => other === code));
  return supported[0] ?? 'uk';
}

export function createDefaultSettings(
  deviceLanguageCodes: readonly string[],
  isDeviceDark: boolean,
): Settings {
  return {
    themeId: isDeviceDark ? 'graphite' : 'light',
    seasonAuto: false,
    seasonThemes: { winter: 'midnight', spring: 'forest', summer: 'light', autumn: 'plum' },
    language: selectLanguage(deviceLanguageCodes),
    fontSize: 18,
    lineSpacing: 1.5,
    fontFamily: 'literata',
    cardDensity: 'comfortable',
    showImages: true,
    showDividers: true,
    expandedMode: 'sometimes',
    imageSaving: 'wifi',
    cacheLimitMb: 150,
    adsRemoved: false,
    onboarded: false,
    disabledRubricIds: [],
    rubricOrder: [],
    publisherChoices: {},
  };
}

function clampToRange(value: number, { min, max }: NumberRange, fractionDigits: number): number {
  return Math.min(max, Math.max(min, Number(value.toFixed(fractionDigits))));
}

/** Sliders report values such as 1.8000001, which `settingsSchema` would reject on the next read. */
export function applySettingsChanges(settings: Settings, changes: Partial<Settings>): Settings {
  const changed = { ...settings, ...changes };
  return {
    ...changed,
    fontSize: clampToRange(changed.fontSize, FONT_SIZE_RANGE, 0),
    lineSpacing: clampToRange(changed.lineSpacing, LINE_SPACING_RANGE, 1),
    cacheLimitMb: clampToRange(changed.cacheLimitMb, CACHE_LIMIT_MB_RANGE, 0),
  };
}

export function getEffectiveThemeId(settings: Settings, season: Season): ThemeId {
  return settings.seasonAuto ? settings.seasonThemes[season] : settings.themeId;
}
