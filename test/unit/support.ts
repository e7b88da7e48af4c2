import type * as Api from '@/api/generated/hortai.schemas';
import { createRuntime, type Runtime } from '@/bootstrap/createRuntime';
import type { AppEvent } from '@/domain/appEvent';
import type { ArticleCard } from '@/domain/article';
import type { ListSource } from '@/domain/listQuery';
import { ArticleList } from '@/store/ArticleList';

import { createTestServices, type TestServices } from '../fakes/createTestServices';

export interface TestApp {
  services: TestServices;
  runtime: Runtime;
  events: AppEvent['type'][];
}

const { setImmediate: realSetImmediate } = globalThis;

/** The fakes use promises only, so all their work completes before the next macrotask. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => realSetImmediate(resolve));
}

export async function launchApp(services = createTestServices()): Promise<TestApp> {
  const runtime = await createRuntime(services);
  const events: AppEvent['type'][] = [];
  runtime.events.subscribe(({ type }) => events.push(type));
  return { services, runtime, events };
}

export async function refreshApp({ runtime }: TestApp): Promise<void> {
  await runtime.refresher.refresh('automatic');
  await flushPromises();
}

export async function launchRefreshedApp(articles: Api.Article[]): Promise<TestApp> {
  const app = await launchApp();
  app.services.server.publish(...articles);
  await refreshApp(app);
  return app;
}

export function setConnection(app: TestApp, connection: 'wifi' | 'cellular' | 'none'): void {
  app.services.networkMonitor.setConnection(connection);
  app.runtime.connectivity.setNetworkStatus(app.services.networkMonitor.status);
}

export function listCachedCards({ runtime }: TestApp): Promise<ArticleCard[]> {
  return runtime.cache.findCards({ required: [], excluded: [] }, null, 100_000);
}

export async function listCachedIds(app: TestApp): Promise<string[]> {
  return getIds(await listCachedCards(app));
}

export function getIds(articles: readonly { id: string }[]): string[] {
  return articles.map(({ id }) => id);
}

export async function openList(
  { runtime }: TestApp,
  source: ListSource = { kind: 'myFeed' },
): Promise<ArticleList> {
  const list = new ArticleList(runtime, source);
  list.open();
  await flushPromises();
  return list;
}

export function getListIds(list: ArticleList): string[] {
  return list.state.getState().items.map(({ card }) => card.id);
}

export async function scrollToEnd(list: ArticleList): Promise<void> {
  while (list.state.getState().hasMore) {
    await list.loadMore();
    await flushPromises();
  }
}
