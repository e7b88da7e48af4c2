import './polyfills';

import { setupI18n, type I18n } from '@lingui/core';

import type { Language } from '@/domain/language';

import { messages as en } from './locales/en.po';
import { messages as ru } from './locales/ru.po';
import { messages as uk } from './locales/uk.po';

/** Formatting locales: English readers in Ukraine expect day-month order and a 24-hour clock. */
const FORMAT_LOCALES: Record<Language, string> = { uk: 'uk-UA', en: 'en-GB', ru: 'ru-UA' };

export function createI18n(language: Language): I18n {
  return setupI18n({
    locale: language,
    locales: [FORMAT_LOCALES[language]],
    messages: { en, ru, uk },
  });
}
