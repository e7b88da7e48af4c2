import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';

import { LANGUAGES, type Language } from '@/domain/language';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../../src/i18n/locales');

interface Placeholder {
  name: string;
  /** The plural categories, or null for a plain value. */
  forms: Record<string, CompiledMessage> | null;
}

function readEntries(language: Language) {
  const filename = path.join(LOCALES_DIRECTORY, `${language}.po`);
  const options = { locale: language, sourceLocale: 'en', filename };
  const catalog = formatter().parse(readFileSync(filename, 'utf8'), options);
  return Object.values(catalog).map(({ message = '', translation }) => ({ message, translation }));
}

function collectPlaceholders(tokens: CompiledMessage): Placeholder[] {
  return [tokens].flat().flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, type, options] = token;
    if (type !== 'plural') return [{ name, forms: null }];
    const { offset, ...forms } = options as Record<string, CompiledMessage>;
    return [{ name, forms }, ...Object.values(forms).flatMap(collectPlaceholders)];
  });
}

function listPlaceholders(message: string) {
  return collectPlaceholders(compileMessageOrThrow(message));
}

function joinPlaceholderNames(message: string) {
  const names = new Set(listPlaceholders(message).map(({ name }) => name));
  return [...names].sort().join();
}

function listPluralForms(message: string) {
  return listPlaceholders(message).flatMap(({ forms }) => (forms ? [Object.keys(forms)] : []));
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const entries = readEntries(language);

  test('translates every message', () => {
    expect(entries.filter(({ translation }) => translation === '')).toEqual([]);
  });

  test('keeps the placeholders of every message', () => {
    const mismatches = entries.filter(
      ({ message, translation }) =>
        joinPlaceholderNames(message) !== joinPlaceholderNames(translation),
    );

    expect(mismatches).toEqual([]);
  });

  test('gives every plural message all the forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralEntries = entries.filter(({ message }) => listPluralForms(message).length > 0);

    const incomplete = pluralEntries.filter(({ translation }) => {
      const plurals = listPluralForms(translation);
      return (
        plurals.length === 0 ||
        plurals.some((forms) => pluralCategories.some((category) => !forms.includes(category)))
      );
    });

    expect(pluralEntries).not.toEqual([]);
    expect(incomplete).toEqual([]);
  });
});
