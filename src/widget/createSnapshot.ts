import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Runtime } from '@/bootstrap/createRuntime';
import type { ArticleCard } from '@/domain/article';
import { createI18n } from '@/i18n/createI18n';
import { THEMES } from '@/theme/themes';

import { getWidgetColors } from './layoutProps';
import systemTexts from './systemTexts.json';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetHeadline,
  type WidgetSnapshot,
  type WidgetTime,
} from './WidgetSnapshot';

const HEADLINE_COUNT = 5;

function formatTime(timestamp: number, i18n: I18n): WidgetTime {
  const date = new Date(timestamp);
  const timeText = i18n.date(date, { hour: '2-digit', minute: '2-digit' });
  const dateText = i18n.date(date, { day: 'numeric', month: 'short' });
  return { timestamp, sameDayText: timeText, otherDayText: `${dateText}, ${timeText}` };
}

function formatUpdateTime(timestamp: number, i18n: I18n): WidgetTime {
  const { sameDayText, otherDayText } = formatTime(timestamp, i18n);
  const addLabel = (time: string): string => i18n._(msg`Updated ${time}`);
  return { timestamp, sameDayText: addLabel(sameDayText), otherDayText: addLabel(otherDayText) };
}

async function createHeadline(
  card: ArticleCard,
  { catalog, savedImages, settings }: Runtime,
  i18n: I18n,
): Promise<WidgetHeadline> {
  const { publishers } = catalog.state.getState().sources;
  const thumbnailUrl = settings.state.getState().showImages ? card.thumbnailUrl : null;
  const thumbnailUri = thumbnailUrl === null ? null : await savedImages.getUri(thumbnailUrl);
  return {
    articleId: card.id,
    url: `app://article/${card.id}`,
    title: card.title,
    publisherName: publishers.find(({ id }) => id === card.publisherId)?.name ?? card.publisherId,
    publishedAt: formatTime(Date.parse(card.publishedAt), i18n),
    ...(thumbnailUri !== null && { thumbnailUri }),
  };
}

/** Returns the top of My feed in the app's current language and theme. */
export async function createSnapshot(runtime: Runtime): Promise<WidgetSnapshot> {
  const { language } = runtime.settings.state.getState();
  const i18n = createI18n(language);
  const cards = await runtime.queries.listMyFeedCards(HEADLINE_COUNT);
  // Read after the cards, which may come from a refresh that has ended during the query.
  const { lastRefreshAtMs } = runtime.cache.state.getState();
  const snapshot: WidgetSnapshot = {
    version: WIDGET_SNAPSHOT_VERSION,
    appName: systemTexts[language].appName,
    colors: getWidgetColors(THEMES[runtime.settings.getThemeId()]),
    headlines: await Promise.all(cards.map((card) => createHeadline(card, runtime, i18n))),
    emptyText: systemTexts[language].noSnapshot,
  };
  if (lastRefreshAtMs === null) return snapshot;
  return {
    ...snapshot,
    emptyText: i18n._(msg`No news matches your filters`),
    updatedAt: formatUpdateTime(lastRefreshAtMs, i18n),
  };
}
