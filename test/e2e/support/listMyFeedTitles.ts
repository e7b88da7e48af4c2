import type { Article, ArticlePage, Sources } from '@/api/generated/hortai.schemas';

import type { TestServer } from './TestServer';

async function fetchJson<Body>(url: string) {
  return (await (await fetch(url)).json()) as Body;
}

/** What My feed must list for an English interface with the default settings, newest first. */
export async function listMyFeedTitles(server: TestServer) {
  const { publishers } = await fetchJson<Sources>(`${server.url}/v1/sources`);
  const publisherIds = publishers.filter(({ language }) => language !== 'ru').map(({ id }) => id);
  const parameters = new URLSearchParams({ publisherIds: publisherIds.join(',') });
  const articles: Article[] = [];
  for (;;) {
    const page = await fetchJson<ArticlePage>(`${server.url}/v1/articles?${parameters}`);
    articles.push(...page.articles);
    if (page.nextBefore === null) return articles.map(({ title }) => title);
    parameters.set('before', page.nextBefore);
  }
}
