import { BACKGROUND_TIMEOUT_MS, runBackgroundRefresh } from '@/widget/runBackgroundRefresh';

import { buildArticle, buildImageFields } from '../../fakes/builders';
import { flushPromises, listCachedIds } from '../support';
import { getSnapshot, launchAppWithWidget, listHeadlineIds, type WidgetTestApp } from './support';

let app: WidgetTestApp;
let expiration: AbortController;

function runTask(): Promise<boolean> {
  return runBackgroundRefresh(app.runtime, expiration.signal);
}

beforeEach(async () => {
  jest.useFakeTimers();
  expiration = new AbortController();
  app = await launchAppWithWidget();
  app.services.lifecycle.setForeground(false);
  app.services.server.publish(buildArticle({ id: 'news', ...buildImageFields('photo') }));
});

it('has updated the cache and the widget, thumbnail included, when it resolves', async () => {
  const hasSucceeded = await runTask();

  expect(hasSucceeded).toBe(true);
  expect(getSnapshot(app).headlines).toMatchObject([
    { articleId: 'news', thumbnailUri: expect.any(String) },
  ]);
  expect(await listCachedIds(app)).toEqual(['news']);
});

it('reports a server error to the system, without a toast', async () => {
  app.services.server.fault = 500;

  const hasSucceeded = await runTask();

  expect(hasSucceeded).toBe(false);
  expect(app.events).toEqual([]);
});

it('ends within its timeout when an image never arrives', async () => {
  app.services.fileStore.downloadFile = () => new Promise(() => undefined);
  const task = runTask();
  await flushPromises();

  await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS);
  await task;

  expect(listHeadlineIds(app)).toEqual(['news']);
});

it('cancels the refresh when the system ends the task', async () => {
  app.services.server.fault = 'hang';
  const task = runTask();
  await flushPromises();

  expiration.abort();

  await expect(task).resolves.toBe(false);
  expect(app.runtime.refresher.state.getState().lastOutcome).toBe('cancelled');
});

it('lets the refresh continue if the reader has opened the app meanwhile', async () => {
  app.services.server.fault = 'hang';
  const task = runTask();
  await flushPromises();
  app.services.lifecycle.setForeground(true);

  expiration.abort();
  app.services.server.releaseRequests();

  await expect(task).resolves.toBe(true);
});

it('joins a running foreground refresh instead of starting a second one', async () => {
  app.services.server.fault = 'hang';
  void app.runtime.refresher.refresh('automatic');
  await flushPromises();
  const requestCount = app.services.server.requests.length;

  void runTask();
  await flushPromises();

  expect(app.services.server.requests).toHaveLength(requestCount);
});
