import { act, screen, waitFor, within } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { INITIAL_SOURCES } from '@/domain/initialSources';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { renderApp } from '../renderApp';
import { createServicesWith, listCardTitles, pressButton, pressTab } from './support';

const RUBRIC_IDS = INITIAL_SOURCES.rubrics.map(({ id }) => id);

test('lists the enabled rubrics in the order of the reader', async () => {
  await renderApp(createTestServices(), {
    rubricOrder: ['sport', 'world', 'war'],
    disabledRubricIds: RUBRIC_IDS.filter((id) => id !== 'sport' && id !== 'war'),
  });

  await pressTab('Rubrics');

  const tabs = screen.getAllByRole(TAB_ROLE, { name: /Sport|World|War/ });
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

  expect(screen.getByRole(TAB_ROLE, { name: 'War' })).toBeSelected();
});

test('explains a rubric without news', async () => {
  await renderApp(createTestServices());

  await pressTab('Rubrics');

  expect(await screen.findByText('No news in this rubric yet')).toBeOnTheScreen();
});

test('leads to the settings when every rubric is off', async () => {
  await renderApp(createTestServices(), { disabledRubricIds: RUBRIC_IDS });
  await pressTab('Rubrics');
  await screen.findByRole('heading', { name: 'All rubrics are switched off' });

  await pressButton('Choose rubrics');

  expect(await screen.findByRole('heading', { name: 'Feed settings' })).toBeOnTheScreen();
});
