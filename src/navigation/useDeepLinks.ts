import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseDeepLink } from '@/domain/deepLink';

import type { RootStackParamList } from './routes';
import type { PendingLink } from './usePendingLink';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

/**
 * Opens My feed, and the linked article above it, so that Back leads to My feed. It is one action,
 * so a form with unsaved edits allows or blocks all of it.
 */
function openLink(navigation: RootNavigation, url: string): void {
  const state = navigation.getRootState();
  if (!state) return;

  const link = parseDeepLink(url);
  // The tabs keep their key and state, and therefore their scroll positions.
  const currentTabs = state.routes.find(({ name }) => name === 'Tabs');
  const tabs = { ...currentTabs, name: 'Tabs', params: { screen: 'MyFeed' } };
  const routes =
    link.kind === 'article'
      ? [tabs, { name: 'Article', params: { articleId: link.articleId } }]
      : [tabs];
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** Opens `pendingLink` once `isReady`, so a link waits for the end of onboarding. */
export function useDeepLinks(
  navigation: RootNavigation,
  pendingLink: PendingLink,
  isReady: boolean,
): void {
  useEffect(() => {
    if (!isReady || pendingLink.url === null) return;
    pendingLink.clear();
    openLink(navigation, pendingLink.url);
  }, [isReady, navigation, pendingLink]);
}
