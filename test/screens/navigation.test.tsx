import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '../fakes/createTestServices';
import { renderApp } from './renderApp';

test('starts on the My feed tab', async () => {
  await renderApp(createTestServices());

  expect(await screen.findByRole('tab', { name: 'My feed' })).toBeSelected();
});

test('selects the tab that is pressed', async () => {
  await renderApp(createTestServices());

  await userEvent.press(await screen.findByRole('tab', { name: 'Bookmarks' }));

  expect(screen.getByRole('tab', { name: 'Bookmarks' })).toBeSelected();
});

test('names the tabs in the interface language', async () => {
  await renderApp(createTestServices(), { language: 'uk' });

  expect(await screen.findByRole('tab', { name: 'Закладки' })).toBeOnTheScreen();
});
