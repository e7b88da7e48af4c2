import { startApp } from '@/bootstrap/startApp';
import { THEME_IDS } from '@/domain/themeId';
import type { PurchaseOutcome } from '@/platform/Billing';
import { createAppLifecycle } from '@/platform/phone/appLifecycle';
import { createClock } from '@/platform/phone/clock';
import { createDevicePreferences } from '@/platform/phone/devicePreferences';

import { createDevBilling } from '../billing';
import { createDevNotifier } from '../notifier';
import { createBrowserWidgetBridge } from '../widget/browserWidgetBridge';
import { createBrowserFileStore } from './fileStore';
import { createBrowserKeyValueStore } from './keyValueStore';
import { createBrowserLinkSource } from './linkSource';
import { createBrowserNetworkMonitor } from './networkMonitor';
import { keepCoveredScreensLaidOut } from './screenLayout';
import { createBrowserShareSheet } from './shareSheet';

// The query string takes `apiUrl`, `theme`, `link` (the link that launched the app) and `purchase`
// (the outcome of every purchase).
const query = new URLSearchParams(location.search);

keepCoveredScreensLaidOut();

const getRuntime = startApp({
  apiUrl: query.get('apiUrl') ?? `http://${location.hostname}:8080`,
  fetch: (url, options) => fetch(url, options),
  keyValueStore: createBrowserKeyValueStore(),
  fileStore: createBrowserFileStore(),
  // A page cannot clear the browser's HTTP cache.
  imageCache: { clear: async () => undefined },
  networkMonitor: createBrowserNetworkMonitor(),
  clock: createClock(),
  lifecycle: createAppLifecycle(),
  devicePreferences: createDevicePreferences(),
  billing: createDevBilling((query.get('purchase') ?? 'owned') as PurchaseOutcome),
  widgetBridge: createBrowserWidgetBridge(),
  // A closed page runs no code.
  backgroundScheduler: { schedulePeriodicTask: async () => undefined },
  linkSource: createBrowserLinkSource(query.get('link')),
  shareSheet: createBrowserShareSheet(),
  notifier: createDevNotifier(),
});

const themeId = THEME_IDS.find((id) => id === query.get('theme'));
if (themeId) void getRuntime().then(({ settings }) => settings.selectTheme(themeId));
