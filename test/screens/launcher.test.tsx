import { render, screen, userEvent } from '@testing-library/react-native';

import { createRuntimeGetter } from '@/bootstrap/createRuntimeGetter';
import { Launcher } from '@/bootstrap/Launcher';

import { createTestServices } from '../fakes/createTestServices';

async function launchWithUnreadableStorage() {
  const services = createTestServices();
  const readValues = jest.spyOn(services.keyValueStore, 'getMany');
  readValues.mockRejectedValue(new Error('disk I/O error'));
  await render(
    <Launcher
      getRuntime={createRuntimeGetter(services)}
      devicePreferences={services.devicePreferences}
    />,
  );
  return { repairStorage: () => readValues.mockRestore() };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test('explains a failure to read device storage', async () => {
  await launchWithUnreadableStorage();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('opens the app on Retry once device storage is readable', async () => {
  const { repairStorage } = await launchWithUnreadableStorage();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  repairStorage();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
