import { screen } from '@testing-library/react-native';

import { dependencies } from '../../package.json';
import { createTestServices } from '../fakes/createTestServices';
import { pressButton } from './formActions';
import { renderApp } from './renderApp';

async function openLicences() {
  await renderApp(createTestServices());
  await pressButton('App settings');
  await pressButton('Licences');
}

test('lists every runtime dependency', async () => {
  await openLicences();

  const unlistedNames = Object.keys(dependencies).filter((name) => !screen.queryByText(name));

  expect(unlistedNames).toEqual([]);
});

test('shows the licence text of a font', async () => {
  await openLicences();

  await pressButton('Onest, OFL-1.1');

  expect(screen.getByText(/The Onest Project Authors.+SIL Open Font License/)).toBeOnTheScreen();
});
