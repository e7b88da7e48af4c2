import { screen, userEvent } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';

import { createTestServices } from '../fakes/createTestServices';
import { renderApp } from './renderApp';

test('starts on the My feed tab', async () => {
  await renderApp(createTestServices());

  expect(await screen.findByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
});

test('selects the tab that is pressed', async () => {
  await renderApp(createTestServices());

  await userEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Bookmarks' }));

  expect(screen.getByRole(TAB_ROLE, { name: 'Bookmarks' })).toBeSelected();
});

test('names the tabs in the interface language', async () => {
  await renderApp(createTestServices(), { language: 'uk' });

  expect(await screen.findByRole(TAB_ROLE, { name: 'Закладки' })).toBeOnTheScreen();
});
