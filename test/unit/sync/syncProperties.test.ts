import * as fc from 'fast-check';

import { clearCache } from '@/bootstrap/runtimeActions';
import { DAY_MS, HOUR_MS, toTimestamp } from '@/domain/time';

import { buildArticles } from '../../fakes/builders';
import {
  flushPromises,
  getIds,
  launchApp,
  listCachedCards,
  openList,
  refreshApp,
  scrollToEnd,
  type TestApp,
} from '../support';

const PARAMETERS = { seed: 20_270_111, numRuns: 60 };

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'publish',
    'publish',
    'edit',
    'wait',
    'refresh',
    'racingRefresh',
    'failingRefresh',
    'scroll',
    'evict',
    'restart',
    'clear',
  ),
  amount: fc.integer({ min: 1, max: 40 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Publication times are whole hours up to `amount` hours late, so ties and late items are common. */
function publishArticles({ services: { server } }: TestApp, amount: number): void {
  const getOverrides = (index: number): object => ({
    publishedAt: toTimestamp(server.nowMs - ((index * 7) % amount) * HOUR_MS),
    rubricId: index % 3 === 0 ? 'sport' : 'war',
  });
  server.publish(...buildArticles(amount, getOverrides));
}

function editArticles({ services: { server } }: TestApp, interval: number): void {
  for (const { id, title } of server.listArticles().filter((_, index) => index % interval === 0)) {
    server.updateArticle(id, { title: `${title}!` });
  }
}

async function runStep(app: TestApp, { action, amount }: Step): Promise<TestApp> {
  const { server, clock } = app.services;
  let requestCount = 0;
  switch (action) {
    case 'publish':
      publishArticles(app, amount);
      break;
    case 'edit':
      editArticles(app, (amount % 4) + 1);
      break;
    case 'wait':
      clock.nowMs = server.nowMs += amount * HOUR_MS;
      break;
    case 'refresh':
      await refreshApp(app);
      break;
    case 'racingRefresh':
      server.fault = () => {
        publishArticles(app, (amount % 5) + 1);
        editArticles(app, 7);
        return null;
      };
      await refreshApp(app);
      break;
    case 'failingRefresh':
      server.fault = () => (++requestCount > amount % 4 ? 500 : null);
      await refreshApp(app);
      break;
    case 'scroll':
      await (
        await openList(app, amount % 2 ? { kind: 'myFeed' } : { kind: 'rubric', rubricId: 'sport' })
      ).loadMore();
      break;
    case 'evict':
      await app.runtime.cache.evict({
        excessBytes: amount * 1000,
        expiresBefore: null,
        protectedIds: new Set(),
      });
      break;
    case 'clear':
      await clearCache(app.runtime);
      break;
  }
  await flushPromises();
  server.fault = null;
  return action === 'restart' ? launchApp(app.services) : app;
}

function assertAfterAnyHistory(
  includesStep: (step: Step) => boolean,
  check: (app: TestApp) => Promise<void>,
): Promise<void> {
  const historyArbitrary = fc.array(stepArbitrary.filter(includesStep), {
    maxLength: 20,
    size: 'max',
  });
  const property = fc.asyncProperty(historyArbitrary, async (steps) => {
    let app = await launchApp();
    // With every publisher enabled, My feed is unfiltered and its pages shrink ranges.
    app.runtime.settings.setPublisherEnabled('vestnik', true);
    for (const step of steps) app = await runStep(app, step);
    await refreshApp(app);
    await check(app);
  });
  return fc.assert(property, PARAMETERS);
}

test('after any history, My feed lists exactly the articles of the server', async () => {
  await assertAfterAnyHistory(
    () => true,
    async (app) => {
      const list = await openList(app);

      await scrollToEnd(list);

      const actual = list.state.getState().items.map(({ card }) => [card.id, card.title]);
      expect(actual).toEqual(
        app.services.server.listArticles().map(({ id, title }) => [id, title]),
      );
    },
  );
});

test('after any history without eviction, the current version of the last 24 hours is cached', async () => {
  await assertAfterAnyHistory(
    ({ action }) => action !== 'evict',
    async (app) => {
      const cursor = app.runtime.cache.getSyncState().cursor ?? '';
      const isRecent = ({ publishedAt }: { publishedAt: string }): boolean =>
        Date.parse(publishedAt) > Date.parse(cursor) - DAY_MS;
      const expected = app.services.server.listArticles().filter(isRecent);

      const cards = (await listCachedCards(app)).filter(isRecent);

      expect(getIds(cards)).toEqual(getIds(expected));
      expect(cards.map(({ title }) => title)).toEqual(expected.map(({ title }) => title));
    },
  );
});
