import { SNAPSHOT_STORAGE_KEY } from '../../dev/widget/snapshotStorage';
import {
  homeScreenFixtures,
  type HomeScreenFixtures,
  type HomeScreenWorkerFixtures,
} from '../e2e/support/HomeScreen';
import { test as screenshotTest } from './support';

const test = screenshotTest.extend<HomeScreenFixtures, HomeScreenWorkerFixtures>(
  homeScreenFixtures,
);

// Fits every frame of the preview.
const PREVIEW_VIEWPORT = { width: 1190, height: 1320 };

test('the widget in every size and state', async ({
  page,
  phone,
  homeScreen,
  themeId,
  capture,
}) => {
  async function captureWithHeadlineCount(name: string, headlineCount: number) {
    await page.evaluate(
      ([key, count]) => {
        const snapshot = JSON.parse(localStorage.getItem(key)!);
        snapshot.headlines.length = count;
        localStorage.setItem(key, JSON.stringify(snapshot));
      },
      [SNAPSHOT_STORAGE_KEY, headlineCount] as const,
    );
    await homeScreen.open();
    await capture(name);
  }

  await page.setViewportSize(PREVIEW_VIEWPORT);
  await page.emulateMedia({ colorScheme: themeId === 'light' ? 'light' : 'dark' });
  await homeScreen.open();
  await capture('widget-no-snapshot');

  await phone.launchAndOnboard();
  await homeScreen.waitForSnapshot('thumbnailUri');
  await homeScreen.open();
  await capture('widget');

  await page.clock.setFixedTime(Date.now() + 24 * 60 * 60 * 1000);
  await captureWithHeadlineCount('widget-two-headlines-next-day', 2);
  await captureWithHeadlineCount('widget-no-matches', 0);
});
