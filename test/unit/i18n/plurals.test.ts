import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import type { Language } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';

const COUNTS = [1, 2, 5, 11, 21];
const MATCH_COUNT = '{matchCount, plural, one {# article} other {# articles}}';
const SAVED_COUNT = '{articleCount, plural, one {# article saved} other {# articles saved}}';
const MINUTES_AGO = '{minutes, plural, one {# minute ago} other {# minutes ago}}';

function formatCounts(language: Language, message: string, placeholder: string) {
  const i18n = createI18n(language);
  return COUNTS.map((count) => i18n._(generateMessageId(message), { [placeholder]: count }));
}

test.each<[Language, string[]]>([
  ['uk', ['1 стаття', '2 статті', '5 статей', '11 статей', '21 стаття']],
  ['ru', ['1 статья', '2 статьи', '5 статей', '11 статей', '21 статья']],
  ['en', ['1 article', '2 articles', '5 articles', '11 articles', '21 articles']],
])('counts matching articles in %s', (language, expected) => {
  expect(formatCounts(language, MATCH_COUNT, 'matchCount')).toEqual(expected);
});

test.each<[Language, string[]]>([
  [
    'uk',
    [
      'Збережено 1 статтю',
      'Збережено 2 статті',
      'Збережено 5 статей',
      'Збережено 11 статей',
      'Збережено 21 статтю',
    ],
  ],
  [
    'ru',
    [
      'Сохранена 1 статья',
      'Сохранено 2 статьи',
      'Сохранено 5 статей',
      'Сохранено 11 статей',
      'Сохранена 21 статья',
    ],
  ],
])('counts saved articles in %s', (language, expected) => {
  expect(formatCounts(language, SAVED_COUNT, 'articleCount')).toEqual(expected);
});

test.each<[Language, string[]]>([
  [
    'uk',
    ['1 хвилину тому', '2 хвилини тому', '5 хвилин тому', '11 хвилин тому', '21 хвилину тому'],
  ],
  [
    'ru',
    ['1 минуту назад', '2 минуты назад', '5 минут назад', '11 минут назад', '21 минуту назад'],
  ],
])('counts minutes in %s', (language, expected) => {
  expect(formatCounts(language, MINUTES_AGO, 'minutes')).toEqual(expected);
});
