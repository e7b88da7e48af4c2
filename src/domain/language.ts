export const LANGUAGES = ['uk', 'en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that a reader finds it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  uk: 'Українська',
  en: 'English',
  ru: 'Русский',
};
