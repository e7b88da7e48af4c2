import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { logError } from '@/utils/logError';
import { runBackgroundRefresh } from '@/widget/runBackgroundRefresh';

import type { AppServices } from './AppServices';
import type { Runtime } from './createRuntime';
import { createRuntimeGetter } from './createRuntimeGetter';
import { Launcher } from './Launcher';

/** Registers the app's root component, and returns the getter of its runtime. */
export function startApp(services: AppServices): () => Promise<Runtime> {
  SplashScreen.preventAutoHideAsync().catch(logError);
  const getRuntime = createRuntimeGetter(services);
  services.backgroundScheduler
    .schedulePeriodicTask(async (signal) => runBackgroundRefresh(await getRuntime(), signal))
    .catch(logError);

  registerRootComponent(() => (
    <Launcher getRuntime={getRuntime} devicePreferences={services.devicePreferences} />
  ));
  return getRuntime;
}
