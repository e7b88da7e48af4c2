import type { I18n } from '@lingui/core';

import type { Timestamp } from '@/domain/time';

/** "09:37" today, "10 Jan, 09:37" on another day, with the year if it is not the current one. */
export function formatPublicationTime(i18n: I18n, publishedAt: Timestamp, nowMs: number): string {
  const date = new Date(publishedAt);
  const now = new Date(nowMs);
  const timeText = i18n.date(date, { hour: '2-digit', minute: '2-digit' });
  if (date.toDateString() === now.toDateString()) return timeText;
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return `${i18n.date(date, { day: 'numeric', month: 'short', year })}, ${timeText}`;
}
