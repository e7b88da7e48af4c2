import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useIsTwoPane } from '@/hooks/useIsTwoPane';

/** The article in the second pane. With one pane the open article is a route instead. */
interface ArticleSelection {
  articleId: string | null;
  selectArticle: (articleId: string | null) => void;
}

const ArticleSelectionContext = createContext<StoreApi<ArticleSelection> | null>(null);

export function ArticleSelectionProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() =>
    createStore<ArticleSelection>((set) => ({
      articleId: null,
      selectArticle: (articleId) => set({ articleId }),
    })),
  );
  return <ArticleSelectionContext value={store}>{children}</ArticleSelectionContext>;
}

export function useArticleSelection<Value>(select: (state: ArticleSelection) => Value): Value {
  const store = use(ArticleSelectionContext);
  if (store === null) {
    throw new Error('useArticleSelection requires an ArticleSelectionProvider ancestor');
  }
  return useStore(store, select);
}

/** Returns a function that opens an article in the second pane, or as a screen without one. */
export function useOpenArticle(): (articleId: string) => void {
  const navigation = useNavigation();
  const isTwoPane = useIsTwoPane();
  const selectArticle = useArticleSelection((state) => state.selectArticle);

  return useCallback(
    (articleId) => {
      if (isTwoPane) {
        selectArticle(articleId);
      } else {
        navigation.navigate('Article', { articleId });
      }
    },
    [isTwoPane, navigation, selectArticle],
  );
}
