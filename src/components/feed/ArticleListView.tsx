import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import type { ArticleCard } from '@/domain/article';
import type { FeedRow } from '@/domain/feedRows';
import type { ListSource } from '@/domain/listQuery';
import { useArticleList } from '@/hooks/useArticleList';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSetting } from '@/hooks/useSettings';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { useTheme } from '@/theme/ThemeContext';

import { ArticleListItem } from './ArticleListItem';
import { CardActionSheet } from './CardActionSheet';
import { ListCell } from './ListCell';
import { ListFooterView } from './ListFooterView';
import { ListPlaceholder } from './ListPlaceholder';
import { NewArticlesButton } from './NewArticlesButton';
import { OfflineBanner } from './OfflineBanner';
import { SponsorCard } from './SponsorCard';
import { useListScroll } from './useListScroll';

/** The next page starts to load this many screens before the last row. */
const END_THRESHOLD_SCREENS = 1.5;

interface ArticleListViewProps {
  source: ListSource;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** Shown when nothing matches. Failures and loading have states of their own. */
  emptyState: ReactElement;
  /** False for a list that stays mounted behind another, which a press of the tab must not scroll. */
  isActive?: boolean;
}

export function ArticleListView({
  source,
  header,
  emptyState,
  isActive = true,
}: ArticleListViewProps): ReactElement {
  const { colors } = useTheme();
  const list = useArticleList(source);
  const { rows, status, generation } = list;
  const isOffline = useIsOffline();
  const { listRef, visibleHeaderHeight, isAtTop, handleScroll, handleLayoutCommit } = useListScroll(
    generation,
    isActive,
  );
  const [sheetCard, setSheetCard] = useState<ArticleCard | null>(null);
  // In a short window one expanded card fills the list, so only the mode "always" expands cards.
  const hasRoomToExpand = !useIsShortWindow();
  const canExpand = useSetting('expandedMode') === 'always' || hasRoomToExpand;
  const isShowingSaved = isOffline || (source.kind === 'search' && list.isFromCache);
  const hasBanner = isShowingSaved && (status === 'ready' || status === 'empty');
  // A failed page is retried by the footer's button only, or every failure would start a request.
  const canLoadMore = status === 'ready' && list.footer === 'idle';

  const refreshList = (): void => list.refresh(isAtTop);

  // Keys differ between generations, or FlashList would hold the old first row in view.
  const getRowKey = useCallback((row: FeedRow) => `${generation}:${row.key}`, [generation]);
  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<FeedRow>) => (
      <ListCell>
        {row.type === 'sponsor' ? (
          <SponsorCard sponsor={row.sponsor} />
        ) : (
          <ArticleListItem
            card={row.card}
            variant={canExpand ? row.type : 'compact'}
            onLongPress={setSheetCard}
          />
        )}
      </ListCell>
    ),
    [canExpand],
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="article-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <View className="w-full max-w-column self-center">
            {header}
            {hasBanner && <OfflineBanner />}
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder status={status} emptyState={emptyState} onRetry={refreshList} />
        }
        ListFooterComponent={
          status === 'ready' ? (
            <ListFooterView footer={list.footer} onRetry={list.loadMore} />
          ) : null
        }
        refreshControl={
          <RefreshControl
            refreshing={list.isPulling}
            onRefresh={refreshList}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        onEndReached={canLoadMore ? list.loadMore : undefined}
        onEndReachedThreshold={END_THRESHOLD_SCREENS}
        onScroll={handleScroll}
        onCommitLayoutEffect={handleLayoutCommit}
        contentContainerStyle={{ flexGrow: 1 }}
        scrollsToTop={isActive}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {list.newCount > 0 && (
        <NewArticlesButton
          count={list.newCount}
          visibleHeaderHeight={visibleHeaderHeight}
          onPress={list.showNew}
        />
      )}
      {sheetCard && <CardActionSheet card={sheetCard} onClose={() => setSheetCard(null)} />}
    </View>
  );
}
