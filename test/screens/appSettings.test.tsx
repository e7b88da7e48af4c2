import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings';
import type { PurchaseOutcome, RestoreOutcome } from '@/platform/Billing';

import { buildArticles } from '../fakes/builders';
import { createTestServices } from '../fakes/createTestServices';
import { adjustSlider, getNativeSlider, pressButton, pressControl } from './formActions';
import { renderApp } from './renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

async function openSettings(settings: Partial<Settings> = {}, services = createTestServices()) {
  const runtime = await renderApp(services, settings);
  await pressButton('App settings');
  return () => runtime.settings.state.getState();
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

describe('themes', () => {
  test('applies the theme that is pressed', async () => {
    await openSettings();

    await pressControl('radio', 'Forest');

    expect(getRadio('Forest')).toBeChecked();
  });

  test('wraps the swatches when their own container is narrow', async () => {
    await openSettings();

    await fireEvent(screen.getByLabelText('Theme'), 'layout', {
      nativeEvent: { layout: { width: 280 } },
    });

    expect(getRadio('Forest').parent).toHaveStyle({ width: '33.33%' });
  });

  test('applies the theme of the season when the switch is turned on', async () => {
    await openSettings();

    await pressControl('switch', 'Switch by season');

    expect(getRadio('Midnight')).toBeChecked();
  });

  test('applies a new theme for the current season', async () => {
    await openSettings({ seasonAuto: true });

    await pressButton('Winter (now), Midnight');
    const winterThemes = within(screen.getByLabelText('Winter'));
    await userEvent.press(winterThemes.getByRole('radio', { name: 'Ocean' }));

    expect(screen.getByRole('button', { name: 'Winter (now), Ocean' })).toBeOnTheScreen();
    expect(getRadio('Ocean')).toBeChecked();
  });

  test('follows the season when the app resumes', async () => {
    const services = createTestServices();
    await openSettings({ seasonAuto: true }, services);

    await act(() => services.lifecycle.setForeground(false));
    services.clock.nowMs = Date.UTC(2027, 2, 2);
    await act(() => services.lifecycle.setForeground(true));

    expect(getRadio('Forest')).toBeChecked();
  });

  test('turns the season switch off when a manual theme is confirmed', async () => {
    await openSettings({ seasonAuto: true });

    await pressControl('radio', 'Plum');
    await pressButton('Turn off');

    expect(getRadio('Plum')).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Switch by season' })).not.toBeChecked();
  });

  test('keeps the season theme when a manual theme is cancelled', async () => {
    await openSettings({ seasonAuto: true });

    await pressControl('radio', 'Plum');
    await pressButton('Cancel');

    expect(getRadio('Midnight')).toBeChecked();
    expect(screen.queryByText('Turn off switching by season?')).toBeNull();
  });
});

describe('offline reading', () => {
  function createServicesWithArticles(count: number) {
    const services = createTestServices();
    services.server.publish(...buildArticles(count));
    return services;
  }

  test('keeps the stored limit while the slider is dragged', async () => {
    const getSettings = await openSettings();
    const slider = getNativeSlider('Cache size limit');

    await fireEvent(slider, 'slidingStart', 150);
    await fireEvent(slider, 'valueChange', 50);

    expect(screen.getByText(/ of 50 MB$/)).toBeOnTheScreen();
    expect(getSettings().cacheLimitMb).toBe(150);
  });

  test('stores the limit when the slider is released', async () => {
    const getSettings = await openSettings();
    const slider = getNativeSlider('Cache size limit');

    await fireEvent(slider, 'slidingStart', 150);
    await fireEvent(slider, 'slidingComplete', 300);

    expect(getSettings().cacheLimitMb).toBe(300);
  });

  test('stores the step of a screen reader at once', async () => {
    const getSettings = await openSettings();

    await adjustSlider('Cache size limit', 'increment');

    expect(getSettings().cacheLimitMb).toBe(160);
  });

  test('keeps the step of a screen reader within the range', async () => {
    await openSettings({ cacheLimitMb: 50 });

    await adjustSlider('Cache size limit', 'decrement');

    expect(screen.getByText(/ of 50 MB$/)).toBeOnTheScreen();
  });

  test('changes when images are saved', async () => {
    await openSettings();

    await pressButton('Save images, On Wi-Fi');
    await pressControl('radio', 'Never');

    expect(screen.getByRole('button', { name: 'Save images, Never' })).toBeOnTheScreen();
  });

  test('clears the cache after confirmation', async () => {
    await openSettings({}, createServicesWithArticles(3));
    await screen.findByText('3 articles saved');

    await pressButton('Clear cache');
    await pressButton('Clear');

    expect(await screen.findByText('Cache cleared')).toBeOnTheScreen();
    expect(screen.getByText('0 articles saved')).toBeOnTheScreen();
  });

  test('keeps the cache when clearing is cancelled', async () => {
    await openSettings({}, createServicesWithArticles(3));
    await screen.findByText('3 articles saved');

    await pressButton('Clear cache');
    await pressButton('Cancel');

    expect(screen.getByText('3 articles saved')).toBeOnTheScreen();
  });

  test('reports a cache that could not be cleared', async () => {
    const runtime = await renderApp(createServicesWithArticles(3));
    jest.spyOn(runtime.maintenance, 'clear').mockRejectedValue(new Error('Storage failed'));
    await pressButton('App settings');

    await pressButton('Clear cache');
    await pressButton('Clear');

    expect(await screen.findByText("Couldn't clear the cache. Try again.")).toBeOnTheScreen();
  });
});

describe('removing ads', () => {
  test.each<[PurchaseOutcome, string, boolean]>([
    ['owned', 'Purchase complete. Thank you!', true],
    ['cancelled', 'Purchase cancelled.', false],
    ['error', "Couldn't complete the purchase. Try again later.", false],
    ['unavailable', 'The store is unavailable in this version of the app.', false],
  ])('reports the purchase outcome %s', async (outcome, message, expectedAdsRemoved) => {
    const services = createTestServices();
    services.billing.purchaseOutcome = outcome;
    const getSettings = await openSettings({}, services);

    await pressButton('Remove ads');
    await pressButton('Buy');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getSettings().adsRemoved).toBe(expectedAdsRemoved);
  });

  test.each<[RestoreOutcome, string, boolean]>([
    ['owned', 'Purchase restored.', true],
    ['notOwned', 'This store account has no purchase.', false],
    ['error', "Couldn't check the purchase. Try again later.", true],
    ['unavailable', 'The store is unavailable in this version of the app.', true],
  ])('reports the restore outcome %s to an owner', async (outcome, message, expectedAdsRemoved) => {
    const services = createTestServices();
    services.billing.restoreOutcome = outcome;
    const getSettings = await openSettings({ adsRemoved: true }, services);

    await pressButton('Ads are removed');
    await pressButton('Restore purchase');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getSettings().adsRemoved).toBe(expectedAdsRemoved);
  });

  test('disables both actions with a message while offline', async () => {
    const services = createTestServices();
    services.networkMonitor.setConnection('none');
    await openSettings({}, services);

    await pressButton('Remove ads');

    expect(screen.getByText('Connect to the internet to buy or restore.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test('enables the purchase when the connection returns', async () => {
    const services = createTestServices();
    services.networkMonitor.setConnection('none');
    await openSettings({}, services);
    await pressButton('Remove ads');

    await act(() => services.networkMonitor.setConnection('wifi'));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled());
  });
});

test('applies a new language at once', async () => {
  await openSettings();

  await pressButton('Language, English');
  await pressControl('radio', 'Українська');

  expect(screen.getByRole('heading', { name: 'Налаштування' })).toBeOnTheScreen();
});

test('shows the version of the app', async () => {
  await openSettings();

  expect(screen.getByText('Hortai, version 2.3.4')).toBeOnTheScreen();
});
