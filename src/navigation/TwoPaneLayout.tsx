import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArticleView } from '@/components/article/ArticleView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsTwoPane } from '@/hooks/useIsTwoPane';

import { useArticleSelection } from './ArticleSelection';

const LIST_WIDTH_RATIO = 0.4;
const MIN_LIST_WIDTH = 340;
const MAX_LIST_WIDTH = 420;

/** Puts the open article beside its children when there is room. The children never remount. */
export function TwoPaneLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTwoPane = useIsTwoPane();
  const { width } = useWindowDimensions();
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
  const listWidth = Math.min(Math.max(width * LIST_WIDTH_RATIO, MIN_LIST_WIDTH), MAX_LIST_WIDTH);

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
