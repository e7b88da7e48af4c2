import { THEMES } from '@/theme/themes';
import { getWidgetColors } from '@/widget/layoutProps';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetHeadline,
  type WidgetSnapshot,
} from '@/widget/WidgetSnapshot';

/** In local time, because layouts compare calendar days in the device's time zone. */
export const WIDGET_UPDATE_TIME = new Date(2027, 0, 11, 9, 41);

export function buildWidgetHeadline(
  position: number,
  overrides: Partial<WidgetHeadline> = {},
): WidgetHeadline {
  return {
    articleId: `a${position}`,
    url: `app://article/a${position}`,
    title: `Title ${position}`,
    publisherName: `Publisher ${position}`,
    publishedAt: {
      timestamp: new Date(2027, 0, 11, 9, 30).getTime(),
      sameDayText: '09:30',
      otherDayText: '11 Jan, 09:30',
    },
    thumbnailUri: `file:///images/a${position}.jpg`,
    ...overrides,
  };
}

export function buildWidgetSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    appName: 'Hortai',
    colors: getWidgetColors(THEMES.light),
    headlines: [1, 2, 3, 4, 5].map((position) => buildWidgetHeadline(position)),
    emptyText: 'No news matches your filters',
    updatedAt: {
      timestamp: WIDGET_UPDATE_TIME.getTime(),
      sameDayText: 'Updated 09:41',
      otherDayText: 'Updated 11 Jan, 09:41',
    },
    ...overrides,
  };
}
