import { getSeason } from '@/domain/season';
import { createDefaultSettings } from '@/domain/settings';
import { sortRubrics } from '@/domain/sources';

import { buildFilterDraft, buildSources } from '../../fakes/builders';
import { flushPromises, getIds, launchApp, setConnection } from '../support';

test('maps the twelve months to seasons', () => {
  const seasons = Array.from({ length: 12 }, (_, month) =>
    getSeason(new Date(2027, month, 1).getTime()),
  );

  expect(seasons.join(' ')).toBe(
    'winter winter spring spring spring summer summer summer autumn autumn autumn winter',
  );
});

test.each([
  [['pl', 'ru', 'en'], 'ru'],
  [['de'], 'uk'],
])('device languages %j select %s', (languageCodes, expected) => {
  expect(createDefaultSettings(languageCodes, false).language).toBe(expected);
});

test('a dark device starts with Graphite', () => {
  expect(createDefaultSettings([], true).themeId).toBe('graphite');
});

test('rubrics that the reader has not ordered follow the ordered ones', () => {
  const rubrics = sortRubrics(buildSources().rubrics, ['sport', 'economy']);

  expect(getIds(rubrics).slice(0, 3)).toEqual(['sport', 'economy', 'war']);
});

test('the season theme applies after a restart', async () => {
  const { runtime, services } = await launchApp();
  runtime.settings.update({ seasonAuto: true });
  await flushPromises();

  expect((await launchApp(services)).runtime.settings.getThemeId()).toBe('midnight');
});

test('a slider value just outside its range survives a restart', async () => {
  const { runtime, services } = await launchApp();
  runtime.settings.update({ lineSpacing: 1.8000001 });
  await flushPromises();

  expect((await launchApp(services)).runtime.settings.state.getState().lineSpacing).toBe(1.8);
});

test('Clear filters deactivates tags and unpinned filters, and deletes nothing', async () => {
  const { filters } = (await launchApp()).runtime;
  const saved = [
    filters.saveFilter(buildFilterDraft({ name: 'Pinned', pinned: true })),
    filters.saveFilter(buildFilterDraft({ name: 'Active' })),
  ];
  filters.activateTag('kyiv');

  filters.clearFilters();

  expect(filters.state.getState()).toEqual({ filters: saved, activeFilterIds: [], activeTags: [] });
});

test('a repeated recent tag moves to the front', async () => {
  const { history } = (await launchApp()).runtime;

  for (const tag of ['kyiv', 'energy', 'kyiv']) history.addRecentTag(tag);

  expect(history.state.getState().recentTags).toEqual(['kyiv', 'energy']);
});

describe('ad removal', () => {
  test.each([
    ['owned', true],
    ['cancelled', false],
    ['error', false],
    ['unavailable', false],
  ] as const)('a purchase that ends as %s sets adsRemoved to %s', async (outcome, expected) => {
    const { runtime, services } = await launchApp();
    services.billing.purchaseOutcome = outcome;

    await runtime.purchases.purchaseRemoveAds();

    expect(runtime.settings.state.getState().adsRemoved).toBe(expected);
  });

  test.each([
    ['notOwned', false],
    ['error', true],
    ['unavailable', true],
  ] as const)('an owner whose restore ends as %s has adsRemoved %s', async (outcome, expected) => {
    const { runtime, services } = await launchApp();
    runtime.settings.update({ adsRemoved: true });
    services.billing.restoreOutcome = outcome;

    await runtime.purchases.restore();

    expect(runtime.settings.state.getState().adsRemoved).toBe(expected);
  });

  test('is refused offline', async () => {
    const app = await launchApp();
    setConnection(app, 'none');

    expect(await app.runtime.purchases.purchaseRemoveAds()).toBe('offline');
  });
});
