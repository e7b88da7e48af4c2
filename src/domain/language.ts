export const LANGUAGES = ['uk', 'en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];
