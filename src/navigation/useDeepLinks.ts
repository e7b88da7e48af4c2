import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseDeepLink } from '@/domain/deepLink';
import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/utils/logError';

import type { RootStackParamList } from './routes';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** Opens My feed, and the linked article above it, so that Back leads to My feed. */
function openLink(navigation: RootNavigation, url: string): void {
  const link = parseDeepLink(url);
  navigation.dispatch(CommonActions.navigate('Tabs', { screen: 'MyFeed' }, { pop: true }));
  if (link.kind === 'article') navigation.navigate('Article', { articleId: link.articleId });
}

/** Follows links while `isReady`. The launch link therefore waits for the end of onboarding. */
export function useDeepLinks(navigation: RootNavigation, isReady: boolean): void {
  const { linkSource } = useRuntime().services;

  useEffect(() => {
    if (!isReady) return;
    linkSource
      .getInitialUrl()
      .then((url) => url && openLink(navigation, url))
      .catch(logError);
    return linkSource.subscribe((url) => openLink(navigation, url));
  }, [isReady, linkSource, navigation]);
}
