import { PLATFORMS } from '../../dev/widget/layoutRuntime';
import { loadAppWidgets } from '../../dev/widget/loadAppWidgets';
import { buildWidgetSnapshot, WIDGET_UPDATE_TIME } from '../fakes/buildWidgetSnapshot';
import { getEmbeddedWidget, renderWidget } from './support/renderWidget';

const snapshot = buildWidgetSnapshot();

afterEach(() => {
  jest.useRealTimers();
});

// On launch the app replaces the embedded layout with one compiled by its own Babel configuration.
describe.each(PLATFORMS)('the layout that the %s app registers', (platform) => {
  it.each(['development', 'production'] as const)('equals the embedded one in %s', (envName) => {
    const variant = { platform, size: 'large' } as const;
    const { layout } = loadAppWidgets(platform, envName).widgets.Headlines!;

    const actual = [undefined, snapshot].map((state) =>
      renderWidget(variant, { snapshot: state, layout }),
    );

    const expected = [undefined, snapshot].map((state) =>
      renderWidget(variant, { snapshot: state }),
    );
    expect(JSON.stringify(actual)).toBe(JSON.stringify(expected));
  });
});

describe('updateWidgets', () => {
  it('schedules an entry for now and one for midnight on iOS', () => {
    jest.useFakeTimers({ now: WIDGET_UPDATE_TIME });
    const { widgets, updateWidgets } = loadAppWidgets('ios', 'production');

    updateWidgets(snapshot);

    const { initialProps } = getEmbeddedWidget({ platform: 'ios', size: 'large' });
    expect(widgets.Headlines!.updates).toEqual([
      [
        { date: WIDGET_UPDATE_TIME, props: { ...initialProps, snapshot } },
        { date: new Date(2027, 0, 12), props: { ...initialProps, snapshot } },
      ],
    ]);
  });

  it.each([
    ['Headlines', 'medium'],
    ['LargeHeadlines', 'large'],
  ] as const)('updates %s on Android', (name, size) => {
    const { widgets, updateWidgets } = loadAppWidgets('android', 'production');

    updateWidgets(snapshot);

    const { initialProps } = getEmbeddedWidget({ platform: 'android', size });
    expect(widgets[name]!.updates).toEqual([{ ...initialProps, snapshot }]);
  });
});
