import { formatAge, formatLastRefresh, formatToday } from '@/components/feed/timeLabels';
import { createI18n } from '@/i18n/createI18n';

import { getTimeMinutesAgo, TEST_NOW_MS } from '../../fakes/builders';

const i18n = createI18n('uk');
const MINUTES_PER_DAY = 24 * 60;

test.each([
  [-2, 'щойно'],
  [0.9, 'щойно'],
  [1, '1 хв'],
  [59, '59 хв'],
  [60, '1 год'],
  [MINUTES_PER_DAY - 1, '23 год'],
  [MINUTES_PER_DAY, '1 день'],
  [5 * MINUTES_PER_DAY, '5 днів'],
])('an age of %d minutes reads "%s"', (minutes, expected) => {
  expect(formatAge(i18n, getTimeMinutesAgo(minutes), TEST_NOW_MS).short).toBe(expected);
});

test.each([
  [1, '1 хвилину тому'],
  [2, '2 хвилини тому'],
  [5, '5 хвилин тому'],
  [11, '11 хвилин тому'],
  [21, '21 хвилину тому'],
])('an age of %d minutes is spoken as "%s"', (minutes, expected) => {
  expect(formatAge(i18n, getTimeMinutesAgo(minutes), TEST_NOW_MS).spoken).toBe(expected);
});

test('an article older than a week shows its date', () => {
  const publishedAt = new Date(2027, 0, 2, 12).toISOString();

  expect(formatAge(i18n, publishedAt, TEST_NOW_MS).spoken).toBe('2 січня');
});

test('a device clock that is a year behind gives the full date, not "just now"', () => {
  const publishedAt = new Date(2028, 0, 2, 12).toISOString();

  expect(formatAge(i18n, publishedAt, TEST_NOW_MS).spoken).toMatch(/^2 січня 2028/);
});

test.each([
  [13, 9, 'Оновлено о 09:05'],
  [13, 11, 'Оновлено об 11:05'],
  [12, 11, 'Оновлено 12 січня об 11:05'],
])('a refresh on day %d in hour %d reads "%s"', (day, hour, expected) => {
  const refreshedAtMs = new Date(2027, 0, day, hour, 5).getTime();
  const nowMs = new Date(2027, 0, 13, 12).getTime();

  expect(formatLastRefresh(i18n, refreshedAtMs, nowMs)).toBe(expected);
});

test('the weekday of today is capitalized and in the nominative case', () => {
  expect(formatToday(i18n, new Date(2027, 0, 13, 12).getTime())).toBe('Середа, 13 січня');
});
