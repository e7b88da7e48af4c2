import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArticleView } from '@/components/article/ArticleView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsTwoPane } from '@/hooks/useIsTwoPane';
import { useListWidth } from '@/hooks/useListWidth';

import { useArticleSelection } from './ArticleSelection';

/** Puts the open article beside its children when there is room. The children never remount. */
export function TwoPaneLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTwoPane = useIsTwoPane();
  const listWidth = useListWidth();
  const insets = useSafeAreaInsets();
  const { articleId, selectArticle } = useArticleSelection((state) => state);

  // Rotating to one pane turns the selection into a route; ArticleScreen does the reverse.
  useEffect(() => {
    if (isTwoPane || !isFocused || articleId === null) return;
    selectArticle(null);
    navigation.navigate('Article', { articleId });
  }, [articleId, isFocused, isTwoPane, navigation, selectArticle]);

  const listInsets = useMemo(
    () => (isTwoPane ? { ...insets, right: 0 } : insets),
    [insets, isTwoPane],
  );
  const articleInsets = useMemo(() => ({ ...insets, left: 0 }), [insets]);

  return (
    <View className="flex-1 flex-row">
      <View style={{ width: isTwoPane ? listWidth + insets.left : '100%' }}>
        <SafeAreaInsetsContext value={listInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {isTwoPane && (
        <View className="flex-1 border-l border-border">
          <SafeAreaInsetsContext value={articleInsets}>
            {articleId === null ? (
              <Screen>
                <EmptyState
                  isFullHeight
                  icon="newspaper"
                  title={t`Choose an article`}
                  description={t`It will open here, beside the list.`}
                />
              </Screen>
            ) : (
              <ArticleView key={articleId} articleId={articleId} hasBackButton={false} />
            )}
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
