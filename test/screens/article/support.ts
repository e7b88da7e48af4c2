import { screen } from '@testing-library/react-native';

import type { Article } from '@/api/generated/hortai.schemas';
import type { Settings } from '@/domain/settings';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

export const TITLE = 'The bridge reopens';
export const LINK = 'https://outlet.test/bridge';
export const ARTICLE_ID = 'bridge';

/** Renders My feed with one article. */
export async function renderFeed(
  overrides: Partial<Article> = {},
  settings: Partial<Settings> = {},
) {
  const services = createTestServices();
  services.server.publish(buildArticle({ id: ARTICLE_ID, title: TITLE, link: LINK, ...overrides }));
  const runtime = await renderApp(services, settings);
  await screen.findByText(TITLE);
  return { services, runtime };
}

export async function pressCard() {
  await pressButton(new RegExp(`^${TITLE}`));
  await screen.findByRole('heading', { name: TITLE });
}

export async function openArticle(
  overrides: Partial<Article> = {},
  settings: Partial<Settings> = {},
) {
  const app = await renderFeed(overrides, settings);
  await pressCard();
  return app;
}
