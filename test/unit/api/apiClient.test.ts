import { ApiClient, REQUEST_TIMEOUT_MS, type Fetch } from '@/api/ApiClient';

import { API_URL, buildArticle, buildPublisher, buildSources } from '../../fakes/builders';
import { FakeApiServer } from '../../fakes/FakeApiServer';
import { getIds } from '../support';

function createClient(): { server: FakeApiServer; api: ApiClient } {
  const server = new FakeApiServer();
  return { server, api: new ApiClient(`${API_URL}/`, server.fetch) };
}

afterEach(() => jest.useRealTimers());

test('times out when the headers arrive but the body does not', async () => {
  jest.useFakeTimers();
  const fetch: Fetch = async () => ({
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  });
  const result = new ApiClient(API_URL, fetch).listArticles({}).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ kind: 'unreachable' });
});

test('does not report a cancelled request as a lack of connection', async () => {
  const { server, api } = createClient();
  const listener = jest.fn();
  const controller = new AbortController();
  api.reachability.subscribe(listener);
  server.fault = 'hang';
  const request = api.listArticles({}, controller.signal);

  controller.abort();

  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  expect(listener).not.toHaveBeenCalled();
});

test('returns null for sources whose ETag is current', async () => {
  const { api } = createClient();
  const first = await api.getSources(null);

  expect(await api.getSources(first?.etag ?? null)).toBeNull();
});

test('returns null when the HTTP cache of iOS turns the 304 into a 200', async () => {
  const server = new FakeApiServer();
  const api = new ApiClient(API_URL, (url) => server.fetch(url, {}));
  const first = await api.getSources(null);

  expect(await api.getSources(first?.etag ?? null)).toBeNull();
});

test.each([
  ['an empty title', { title: '' }],
  ['an impossible date', { publishedAt: '2027-13-45T00:00:00.000Z' }],
  ['a script link', { link: 'javascript:void(0)' }],
  ['an id with a separator', { id: 'a.b c' }],
])('skips an article with %s', async (_, overrides) => {
  const { server, api } = createClient();
  server.publish(buildArticle(overrides), buildArticle({ id: 'valid' }));

  expect(getIds((await api.listArticles({})).articles)).toEqual(['valid']);
});

test('skips a publisher in a language that this release does not know', async () => {
  const { server, api } = createClient();
  const unknown = buildPublisher({ id: 'polish', language: 'pl' as never });
  server.sources = buildSources({ publishers: [unknown, buildPublisher({ id: 'known' })] });

  expect((await api.getSources(null))?.sources.publishers).toMatchObject([{ id: 'known' }]);
});

test('does not take a login page as confirmation of feedback', async () => {
  const { server, api } = createClient();
  server.fault = 'loginPage';

  const request = api.sendFeedback({ id: 'message', type: 'idea', text: 'A long enough text' });

  await expect(request).rejects.toMatchObject({ status: 200 });
});
