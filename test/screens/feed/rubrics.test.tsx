import { act, screen, waitFor, within } from '@testing-library/react-native';

import { INITIAL_SOURCES } from '@/domain/initialSources';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { renderApp } from '../renderApp';
import { createServicesWith, listCardTitles, pressTab } from './support';

const RUBRIC_IDS = INITIAL_SOURCES.rubrics.map(({ id }) => id);

test('lists the enabled rubrics in the order of the reader', async () => {
  await renderApp(createTestServices(), {
    rubricOrder: ['sport', 'world', 'war'],
    disabledRubricIds: RUBRIC_IDS.filter((id) => id !== 'sport' && id !== 'war'),
  });

  await pressTab('Rubrics');

  const tabs = screen.getAllByRole('tab', { name: /Sport|World|War/ });
  expect(tabs.map((tab) => within(tab).getByText(/./).props.children)).toEqual(['Sport', 'War']);
});

test('shows the articles of the chosen rubric only', async () => {
  const services = createServicesWith(
    buildArticle({ title: 'Front', rubricId: 'war' }),
    buildArticle({ title: 'Final', rubricId: 'sport' }),
  );
  await renderApp(services);
  await pressTab('Rubrics');

  await pressTab('Sport');

  await waitFor(() => expect(listCardTitles()).toEqual(['Final']));
});

test('selects the first rubric when the chosen one is switched off', async () => {
  const runtime = await renderApp(createTestServices());
  await pressTab('Rubrics');
  await pressTab('Sport');

  await act(async () => runtime.settings.setRubricEnabled('sport', false));

  expect(screen.getByRole('tab', { name: 'War' })).toBeSelected();
});

test('explains a rubric without news', async () => {
  await renderApp(createTestServices());

  await pressTab('Rubrics');

  expect(await screen.findByText('No news in this rubric yet')).toBeOnTheScreen();
});

test('offers the settings when every rubric is off', async () => {
  await renderApp(createTestServices(), { disabledRubricIds: RUBRIC_IDS });

  await pressTab('Rubrics');

  expect(await screen.findByRole('button', { name: 'Choose rubrics' })).toBeOnTheScreen();
});
