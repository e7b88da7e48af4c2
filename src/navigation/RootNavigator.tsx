import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { useSetting } from '@/hooks/useSettings';
import { AppSettingsScreen } from '@/screens/AppSettingsScreen';
import { ArticleScreen } from '@/screens/ArticleScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { FeedSettingsScreen } from '@/screens/FeedSettingsScreen';
import { FilterEditorScreen } from '@/screens/FilterEditorScreen';
import { LicencesScreen } from '@/screens/LicencesScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { useTheme } from '@/theme/ThemeContext';
import type { Theme } from '@/theme/themes';

import { ArticleSelectionProvider } from './ArticleSelection';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';
import type { PendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ kind, colors }: Theme): NavigationTheme {
  return {
    dark: kind === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const isOnboarded = useSetting('onboarded');
  const [isMounted, setIsMounted] = useState(false);
  useDeepLinks(navigation, pendingLink, isMounted && isOnboarded);

  return (
    <ArticleSelectionProvider>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        onReady={() => setIsMounted(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Article" component={ArticleScreen} />
              <Stack.Screen name="FilterEditor" component={FilterEditorScreen} />
              <Stack.Screen name="FeedSettings" component={FeedSettingsScreen} />
              <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
              <Stack.Screen name="Feedback" component={FeedbackScreen} />
              <Stack.Screen name="Licences" component={LicencesScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ArticleSelectionProvider>
  );
}
