import { useEffect, type ReactElement } from 'react';

import { ArticleView } from '@/components/article/ArticleView';
import { useIsTwoPane } from '@/hooks/useIsTwoPane';
import { useArticleSelection } from '@/navigation/ArticleSelection';
import type { RootScreenProps } from '@/navigation/routes';

export function ArticleScreen({ navigation, route }: RootScreenProps<'Article'>): ReactElement {
  const { articleId } = route.params;
  const isTwoPane = useIsTwoPane();
  const selectArticle = useArticleSelection((state) => state.selectArticle);

  // With room for two panes the article moves beside its list; TwoPaneLayout does the reverse.
  useEffect(() => {
    if (!isTwoPane) return;
    selectArticle(articleId);
    navigation.goBack();
  }, [articleId, isTwoPane, navigation, selectArticle]);

  return <ArticleView key={articleId} articleId={articleId} hasBackButton />;
}
