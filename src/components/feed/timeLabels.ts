import type { I18n } from '@lingui/core';
import { msg, plural, select } from '@lingui/core/macro';

import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '@/domain/time';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;
/** An article further in the future means a wrong device clock, so its age is unknown. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export interface AgeLabels {
  /** For a byline: "4 min". */
  short: string;
  /** For screen readers: "4 minutes ago". */
  spoken: string;
}

function formatDate(i18n: I18n, date: Date, nowMs: number, month: 'short' | 'long'): string {
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return i18n.date(date, { day: 'numeric', month, year: isCurrentYear ? undefined : 'numeric' });
}

export function formatAge(i18n: I18n, publishedAt: Timestamp, nowMs: number): AgeLabels {
  const date = new Date(publishedAt);
  const ageMs = nowMs - date.getTime();

  if (ageMs >= MAX_RELATIVE_AGE_MS || ageMs < -MAX_CLOCK_SKEW_MS) {
    return {
      short: formatDate(i18n, date, nowMs, 'short'),
      spoken: formatDate(i18n, date, nowMs, 'long'),
    };
  }
  if (ageMs >= DAY_MS) {
    const days = Math.floor(ageMs / DAY_MS);
    return {
      short: i18n._(msg`${plural(days, { one: '# day', other: '# days' })}`),
      spoken: i18n._(msg`${plural(days, { one: '# day ago', other: '# days ago' })}`),
    };
  }
  if (ageMs >= HOUR_MS) {
    const hours = Math.floor(ageMs / HOUR_MS);
    return {
      short: i18n._(msg`${hours} h`),
      spoken: i18n._(msg`${plural(hours, { one: '# hour ago', other: '# hours ago' })}`),
    };
  }
  if (ageMs >= MINUTE_MS) {
    const minutes = Math.floor(ageMs / MINUTE_MS);
    return {
      short: i18n._(msg`${minutes} min`),
      spoken: i18n._(msg`${plural(minutes, { one: '# minute ago', other: '# minutes ago' })}`),
    };
  }
  const label = i18n._(msg`just now`);
  return { short: label, spoken: label };
}

export function formatLastRefresh(i18n: I18n, refreshedAtMs: number, nowMs: number): string {
  const refreshedAt = new Date(refreshedAtMs);
  const time = i18n.date(refreshedAt, { hour: '2-digit', minute: '2-digit' });
  // The Ukrainian preposition depends on the hour.
  const hour = String(refreshedAt.getHours());
  if (refreshedAt.toDateString() === new Date(nowMs).toDateString()) {
    return i18n._(msg`Updated ${select(hour, { other: 'at' })} ${time}`);
  }
  const date = formatDate(i18n, refreshedAt, nowMs, 'long');
  return i18n._(msg`Updated on ${date} ${select(hour, { other: 'at' })} ${time}`);
}

/** "Monday, 11 January", capitalized in the languages that write weekdays in lower case. */
export function formatToday(i18n: I18n, nowMs: number): string {
  const today = new Date(nowMs);
  // Formatted together with a date, some ICU versions put a Ukrainian weekday in the accusative.
  const weekday = i18n.date(today, { weekday: 'long' });
  const date = formatDate(i18n, today, nowMs, 'long');
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)}, ${date}`;
}
