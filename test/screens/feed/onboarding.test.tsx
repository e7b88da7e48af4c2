import { screen, userEvent } from '@testing-library/react-native';

import { buildArticle } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { quitApp, renderApp } from '../renderApp';
import { createServicesWith, findCard, listCardTitles, pressButton } from './support';

test('starts with every rubric on, also without a network', async () => {
  const services = createTestServices();
  services.networkMonitor.setConnection('none');

  await renderApp(services, { onboarded: false });

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(12);
});

test('leaves an unchecked rubric out of My feed', async () => {
  const services = createServicesWith(
    buildArticle({ title: 'Final', rubricId: 'sport' }),
    buildArticle({ title: 'Budget', rubricId: 'economy' }),
  );
  await renderApp(services, { onboarded: false });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Sport' }));
  await pressButton('Continue');

  await findCard('Budget');
  expect(listCardTitles()).toEqual(['Budget']);
});

test('cannot continue without a rubric', async () => {
  await renderApp(createTestServices(), { onboarded: false });

  for (const checkbox of await screen.findAllByRole('checkbox')) await userEvent.press(checkbox);

  expect(screen.getByRole('button', { name: 'Choose at least one rubric' })).toBeDisabled();
});

test('changes the language at once', async () => {
  await renderApp(createTestServices(), { onboarded: false });

  await userEvent.press(await screen.findByRole('radio', { name: 'Українська' }));

  expect(screen.getByRole('checkbox', { name: 'Економіка' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Продовжити' })).toBeOnTheScreen();
});

test('keeps the choices of an interrupted onboarding', async () => {
  const services = createTestServices();
  const runtime = await renderApp(services, { onboarded: false });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Sport' }));
  await quitApp(runtime);

  await renderApp(services, { onboarded: false });

  expect(await screen.findByRole('checkbox', { name: 'Sport' })).not.toBeChecked();
});
