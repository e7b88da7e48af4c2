import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ArticleCard } from '@/domain/article';
import { parseBody } from '@/domain/body/parseBody';
import { useArticle } from '@/hooks/useArticle';
import { useArticleSelection } from '@/navigation/ArticleSelection';

import { ArticleActions } from './ArticleActions';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeader } from './ArticleHeader';
import { ArticleScrollView } from './ArticleScrollView';
import { ArticleSkeleton } from './ArticleSkeleton';
import { BodyBlocks } from './body/BodyBlocks';
import { BodyFallback } from './BodyFallback';
import { UnknownArticle } from './UnknownArticle';

interface ArticleViewProps {
  articleId: string;
  /** False in the second pane. */
  hasBackButton: boolean;
}

export function ArticleView({ articleId, hasBackButton }: ArticleViewProps): ReactElement {
  const navigation = useNavigation();
  const selectArticle = useArticleSelection((state) => state.selectArticle);
  const { card, body, retry } = useArticle(articleId);
  const html = body.status === 'ready' ? body.html : '';
  const blocks = useMemo(() => parseBody(html), [html]);
  const status = body.status === 'ready' && blocks.length === 0 ? 'unavailable' : body.status;

  function closeArticle(): void {
    if (hasBackButton) {
      navigation.goBack();
    } else {
      selectArticle(null);
    }
  }

  function renderBody({ summary }: ArticleCard): ReactElement {
    if (status === 'ready') return <BodyBlocks blocks={blocks} />;
    if (status === 'loading') return <ArticleSkeleton />;
    return <BodyFallback summary={summary} status={status} onRetry={retry} />;
  }

  function renderContent(): ReactElement {
    if (card) {
      const isOriginalPrimary = ['unavailable', 'pending', 'missing'].includes(status);
      return (
        <>
          <ArticleHeader card={card} blocks={blocks} />
          <View className={status === 'ready' ? 'mb-7' : 'mb-3'}>{renderBody(card)}</View>
          <ArticleFooter card={card} isOriginalPrimary={isOriginalPrimary} />
        </>
      );
    }
    if (status === 'loading' || status === 'ready') return <ArticleSkeleton hasHeader />;
    return <UnknownArticle status={status} onRetry={retry} onClose={closeArticle} />;
  }

  const actions = card && <ArticleActions card={card} blocks={blocks} />;

  return (
    <Screen>
      {hasBackButton ? (
        <StackHeader actions={actions} />
      ) : (
        <View className="min-h-[60px] flex-row justify-end gap-2 px-4 py-2">{actions}</View>
      )}
      <ArticleScrollView articleId={articleId} hasFullText={status === 'ready'}>
        {renderContent()}
      </ArticleScrollView>
    </Screen>
  );
}
