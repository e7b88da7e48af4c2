import { THEMES } from '@/theme/themes';
import { getWidgetColors } from '@/widget/layoutProps';
import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

import { getLineLimit, getLinkUrl } from '../../dev/widget/layoutRuntime';
import { buildWidgetHeadline, buildWidgetSnapshot } from '../fakes/buildWidgetSnapshot';
import {
  getBackgroundColor,
  getEmbeddedWidget,
  getLink,
  getText,
  getTextColor,
  listDividerColors,
  listImageUris,
  listNodes,
  listTexts,
  renderWidget,
  VARIANTS,
} from './support/renderWidget';

const snapshot = buildWidgetSnapshot();

describe.each(VARIANTS)('the $size widget on $platform', (variant) => {
  const isLarge = variant.size === 'large';
  // Android lists all five at either size, and the launcher displays as many as fit.
  const positions = variant.platform === 'ios' && !isLarge ? [1, 2, 3] : [1, 2, 3, 4, 5];

  it('displays the header, then each headline with its publisher, in order', () => {
    const widget = renderWidget(variant, { snapshot });

    expect(listTexts(widget)).toEqual([
      'Hortai',
      'Updated 09:41',
      ...positions.flatMap((position) => [
        `Title ${position}`,
        isLarge ? `Publisher ${position} · 09:30` : `Publisher ${position}`,
      ]),
    ]);
  });

  it('links the header to My feed and each row to its article', () => {
    const widget = renderWidget(variant, { snapshot });

    expect(listNodes(widget).map(getLinkUrl).filter(Boolean)).toEqual([
      'app://feed',
      ...positions.map((position) => `app://article/a${position}`),
    ]);
  });

  it('keeps each title inside the link to its own article', () => {
    const widget = renderWidget(variant, { snapshot });

    expect(listTexts(getLink(widget, 'app://article/a2'))).toContain('Title 2');
  });

  it(`displays ${isLarge ? 'the' : 'no'} thumbnail in a row`, () => {
    const widget = renderWidget(variant, { snapshot });

    const expected = isLarge ? ['file:///images/a2.jpg'] : [];
    expect(listImageUris(getLink(widget, 'app://article/a2'))).toEqual(expected);
  });

  it('displays only the logo when a headline has no thumbnail', () => {
    const headlines = [buildWidgetHeadline(1, { thumbnailUri: undefined })];

    const widget = renderWidget(variant, { snapshot: buildWidgetSnapshot({ headlines }) });

    expect(listImageUris(widget)).toEqual([getEmbeddedWidget(variant).initialProps.logoUri]);
  });

  it('draws one divider between two headlines', () => {
    const headlines = [buildWidgetHeadline(1), buildWidgetHeadline(2)];

    const widget = renderWidget(variant, { snapshot: buildWidgetSnapshot({ headlines }) });

    expect(listDividerColors(widget)).toEqual([snapshot.colors.border]);
  });

  it('limits the lines of a very long title', () => {
    const title = 'Дуже довгий заголовок '.repeat(30);
    const headlines = [buildWidgetHeadline(1, { title })];

    const widget = renderWidget(variant, { snapshot: buildWidgetSnapshot({ headlines }) });

    expect(getLineLimit(getText(widget, title))).toBe(isLarge ? 2 : 1);
  });

  it.each(Object.values(THEMES))('uses the $id theme, whatever the system appearance', (theme) => {
    const colorScheme = theme.kind === 'dark' ? 'light' : 'dark';

    const widget = renderWidget(variant, {
      snapshot: buildWidgetSnapshot({ colors: getWidgetColors(theme) }),
      environment: { colorScheme },
    });

    expect(getBackgroundColor(widget)).toBe(theme.colors.surface);
    expect(getTextColor(widget, 'Title 1')).toBe(theme.colors.textPrimary);
    expect(getTextColor(widget, 'Updated 09:41')).toBe(theme.colors.textSecondary);
  });

  it('adds the date to every time on a later day', () => {
    const widget = renderWidget(variant, { snapshot, now: new Date(2027, 0, 12, 9, 45) });

    const textsWithTime = listTexts(widget).filter((text) => text.includes('09:'));
    expect(textsWithTime).toContain('Updated 11 Jan, 09:41');
    expect(textsWithTime.filter((text) => !text.includes('11 Jan'))).toEqual([]);
  });

  it('explains a feed in which nothing matches the filters', () => {
    const widget = renderWidget(variant, { snapshot: buildWidgetSnapshot({ headlines: [] }) });

    expect(listTexts(widget)).toEqual(['Hortai', 'Updated 09:41', 'No news matches your filters']);
  });

  it('displays no update time when the snapshot has none', () => {
    const clearedSnapshot = buildWidgetSnapshot({ headlines: [], updatedAt: undefined });

    const widget = renderWidget(variant, { snapshot: clearedSnapshot });

    expect(listTexts(widget)).toEqual(['Hortai', clearedSnapshot.emptyText]);
  });

  describe('without a snapshot', () => {
    it.each([
      ['en-US', 'Hortai', 'Open the app to load news'],
      ['uk-UA', 'Гортай', 'Відкрийте застосунок, щоб завантажити новини'],
      ['ru', 'Гортай', 'Откройте приложение, чтобы загрузить новости'],
      ['pl-PL', 'Hortai', 'Open the app to load news'],
    ])('asks to open the app on a device set to %s', (deviceLocale, ...expected) => {
      const widget = renderWidget(variant, { deviceLocale });

      expect(listTexts(widget)).toEqual(expected);
    });

    it('follows the dark system appearance', () => {
      const widget = renderWidget(variant, { environment: { colorScheme: 'dark' } });

      expect(getBackgroundColor(widget)).toBe(THEMES.graphite.colors.surface);
    });
  });

  it('treats a snapshot of another version as no snapshot', () => {
    const futureSnapshot = { version: 2, stories: [] } as unknown as WidgetSnapshot;

    const widget = renderWidget(variant, { snapshot: futureSnapshot });

    expect(listTexts(widget)).toEqual(['Hortai', 'Open the app to load news']);
  });
});
