import { useEffect, useState, type ReactElement } from 'react';

import { createDefaultSettings } from '@/domain/settings';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { DevicePreferences } from '@/platform/DevicePreferences';
import { FailureScreen } from '@/screens/FailureScreen';
import { useBundledFonts } from '@/theme/useBundledFonts';
import { logError } from '@/utils/logError';

import { App } from './App';
import { AppFrame } from './AppFrame';
import type { Runtime } from './createRuntime';

interface LauncherProps {
  getRuntime: () => Promise<Runtime>;
  devicePreferences: DevicePreferences;
}

type LaunchState = 'loading' | 'failed' | Runtime;

/** Renders nothing, under the splash screen, until the fonts and device storage are loaded. */
export function Launcher({ getRuntime, devicePreferences }: LauncherProps): ReactElement | null {
  const areFontsLoaded = useBundledFonts();
  const [state, setState] = useState<LaunchState>('loading');

  useEffect(() => {
    if (state !== 'loading') return;
    getRuntime().then(setState, (error) => {
      logError(error);
      setState('failed');
    });
  }, [getRuntime, state]);

  if (!areFontsLoaded || state === 'loading') return null;

  if (state === 'failed') {
    const { themeId, language } = createDefaultSettings(
      devicePreferences.getLanguageCodes(),
      devicePreferences.isDarkMode(),
    );
    return (
      <AppFrame themeId={themeId} language={language}>
        <FailureScreen onRetry={() => setState('loading')} />
      </AppFrame>
    );
  }

  return (
    <RuntimeContext value={state}>
      <App />
    </RuntimeContext>
  );
}
