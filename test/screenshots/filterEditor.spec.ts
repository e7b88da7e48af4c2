import type { Sources } from '@/api/generated/hortai.schemas';

import { closeSheet, getButton, scrollTo } from './controls';
import { test } from './support';

const FILTER_NAME = 'Світло й тепло';
const PLACE_NAMES = ['Вербоград', 'Заріччя', 'Лугове', 'Старий Міст', 'Поромна', 'Чаплин'];
const OUTLET_NAMES = ['Вісті', 'Голос', 'Новини', 'Кур’єр', 'Ранок', 'Панорама', 'Час', 'Обрій'];

test('filter editor', async ({ page, phone, t, capture }) => {
  const includeField = page.getByRole('searchbox', { name: t('Include tags') });
  const excludeField = page.getByRole('searchbox', { name: t('Exclude tags') });
  await phone.launchAndOnboard();
  await page.getByTestId('compact-card').first().waitFor();
  await getButton(page, t('Add filter')).click();
  await capture('filter-new');

  await includeField.fill('ен');
  await capture('filter-suggestions');

  await includeField.fill('energy');
  await includeField.press('Enter');
  await excludeField.fill('energy');
  await getButton(page, t('Save')).click();
  await capture('filter-errors');

  await getButton(page, t('Back')).click();
  await capture('filter-discard');
  await closeSheet(page);

  await page
    .getByRole('button', { name: t('Remove tag {tagLabel}').replace('{tagLabel}', '') })
    .last()
    .click();
  await excludeField.fill('football');
  await page.getByRole('textbox', { name: t('Name') }).fill(FILTER_NAME);
  await page.getByRole('switch', { name: t('Pinned') }).click();
  await getButton(page, t('Save')).click();
  await page.getByRole('button', { name: FILTER_NAME }).click();
  await capture('filter-edit');

  await getButton(page, t('Delete')).click();
  await capture('filter-delete');
});

test('filter editor with 48 publishers', async ({ page, phone, t, capture }) => {
  const names = OUTLET_NAMES.flatMap((outlet) => PLACE_NAMES.map((place) => `${outlet} ${place}`));
  await page.route('**/v1/sources', async (route) => {
    const response = await route.fetch();
    const sources: Sources = await response.json();
    const publishers = names.map((name, index) => ({
      ...sources.publishers[0],
      id: sources.publishers[index]?.id ?? `publisher-${index}`,
      name,
    }));
    await route.fulfill({ response, json: { ...sources, publishers } });
  });
  await phone.launchAndOnboard();
  await getButton(page, t('Add filter')).click();
  await page.getByRole('checkbox').nth(2).click();
  await page.getByRole('checkbox', { name: 'Вісті Заріччя' }).click();
  await scrollTo(page.getByRole('checkbox').last());
  await capture('filter-publishers');

  await page.getByRole('searchbox', { name: t('Find a publisher') }).fill('заріччя');
  await capture('filter-publishers-search');
});
