import { I18nProvider } from '@lingui/react';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Language } from '@/domain/language';
import type { ThemeId } from '@/domain/themeId';
import { createI18n } from '@/i18n/createI18n';
import { ThemeContext } from '@/theme/ThemeContext';
import { THEMES } from '@/theme/themes';
import { ThemeScope } from '@/theme/ThemeScope';
import { logError } from '@/utils/logError';

interface AppFrameProps extends PropsWithChildren {
  themeId: ThemeId;
  language: Language;
}

/** Applies a theme and a language to its children and to the system's bars and window. */
export function AppFrame({ themeId, language, children }: AppFrameProps): ReactElement {
  const theme = THEMES[themeId];
  const i18n = useMemo(() => createI18n(language), [language]);

  // The splash screen stays until the window has the theme's colour, so nothing flashes white.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background)
      .catch(logError)
      .finally(SplashScreen.hide);
  }, [theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <StatusBar style={theme.kind === 'dark' ? 'light' : 'dark'} />
            <ThemeScope>{children}</ThemeScope>
          </ThemeContext>
        </I18nProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
