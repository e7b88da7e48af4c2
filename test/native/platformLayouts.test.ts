import { findModifier, getLinkUrl } from '../../dev/widget/layoutRuntime';
import { buildWidgetSnapshot, WIDGET_UPDATE_TIME } from '../fakes/buildWidgetSnapshot';
import {
  getLink,
  getTextColor,
  listDividerColors,
  listNodes,
  listTexts,
  renderWidget,
  type WidgetVariant,
} from './support/renderWidget';

const snapshot = buildWidgetSnapshot();

describe('on iOS', () => {
  const variant: WidgetVariant = { platform: 'ios', size: 'large' };
  const tintedEnvironment = { widgetRenderingMode: 'accented' };

  it('separates title, caption and divider by opacity in tinted mode', () => {
    const widget = renderWidget(variant, { snapshot, environment: tintedEnvironment });

    expect(getTextColor(widget, 'Title 1')).toBe('#FFFFFF');
    expect(getTextColor(widget, 'Publisher 1 · 09:30')).toBe('#FFFFFFBF');
    expect(listDividerColors(widget)[0]).toBe('#FFFFFF33');
  });

  it('draws no opaque background in tinted mode', () => {
    const widget = renderWidget(variant, { snapshot, environment: tintedEnvironment });

    expect(listNodes(widget).filter((node) => findModifier(node, 'background'))).toEqual([]);
  });

  it('keeps the detail of every image in tinted mode', () => {
    const widget = renderWidget(variant, { snapshot, environment: tintedEnvironment });

    const renderingModes = listNodes(widget)
      .filter((node) => node.type === 'ImageView')
      .map((node) => findModifier(node, 'widgetAccentedRenderingMode')?.renderingMode);
    expect(renderingModes).toEqual(Array(6).fill('desaturated'));
  });

  it('draws an ordinary background on iOS 16, which has no container background', () => {
    const environment = { widgetContentMargins: undefined };

    const widget = renderWidget(variant, { snapshot, environment });

    expect(findModifier(widget, 'background')?.style).toMatchObject({ color: '#FFFFFF' });
  });

  it.each([
    ['app://feed', 'Hortai, Updated 09:41'],
    ['app://article/a1', 'Title 1, Publisher 1, 09:30'],
  ])('labels the link to %s for VoiceOver', (url, expected) => {
    const widget = renderWidget(variant, { snapshot });

    expect(findModifier(getLink(widget, url), 'accessibilityLabel')?.label).toBe(expected);
  });

  it('opens My feed from any area outside a link', () => {
    const widget = renderWidget(variant);

    expect(findModifier(widget, 'widgetURL')?.url).toBe('app://feed');
  });

  it('includes the date in the midnight entry, which is rendered the day before', () => {
    const environment = { timestamp: new Date(2027, 0, 12).getTime() };

    const widget = renderWidget(variant, { snapshot, environment });

    expect(listTexts(widget)).toContain('Updated 11 Jan, 09:41');
  });

  it("includes the date when yesterday's entry is rendered again", () => {
    const environment = { timestamp: WIDGET_UPDATE_TIME.getTime() };

    const widget = renderWidget(variant, { snapshot, environment, now: new Date(2027, 0, 12, 8) });

    expect(listTexts(widget)).toContain('Updated 11 Jan, 09:41');
  });
});

describe('on Android', () => {
  const variant: WidgetVariant = { platform: 'android', size: 'large' };

  it('puts the rows in a list that fills the remaining space', () => {
    const widget = renderWidget(variant, { snapshot });

    const list = listNodes(widget).find((node) => node.type === 'LazyColumnView')!;
    expect(findModifier(list, 'fillMaxSize')).toBeDefined();
    expect(listNodes(list).filter(getLinkUrl)).toHaveLength(5);
  });

  it('gives no row a fixed height, so rows grow with the font scale', () => {
    const widget = renderWidget(variant, { snapshot });

    const fixedNodes = listNodes(widget).filter(
      (node) =>
        listTexts(node).length > 0 && (findModifier(node, 'height') ?? findModifier(node, 'size')),
    );
    expect(fixedNodes).toEqual([]);
  });

  it('opens My feed from the no-snapshot message', () => {
    const widget = renderWidget(variant);

    const feedLinks = listNodes(widget).filter((node) => getLinkUrl(node) === 'app://feed');
    expect(feedLinks.flatMap(listTexts)).toContain('Open the app to load news');
  });

  it.each([
    [29, 'Updated 09:41'],
    [30, 'Updated 11 Jan, 09:41'],
  ])('at 23:%i displays "%s", which is true until the next render', (minute, expected) => {
    const widget = renderWidget(variant, { snapshot, now: new Date(2027, 0, 11, 23, minute) });

    expect(listTexts(widget)).toContain(expected);
  });
});
