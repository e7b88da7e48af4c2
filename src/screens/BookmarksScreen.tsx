import { useLingui } from '@lingui/react/macro';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BookmarkRow } from '@/components/feed/BookmarkRow';
import { CardActionSheet } from '@/components/feed/CardActionSheet';
import { ListCell } from '@/components/feed/ListCell';
import { ListSkeleton } from '@/components/feed/ListSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import type { ArticleCard } from '@/domain/article';
import { useBookmarks, type BookmarksView } from '@/hooks/useBookmarks';

const SKELETON_CARD_COUNT = 3;

function BookmarksPlaceholder({ status, retry }: Omit<BookmarksView, 'cards'>): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();

  if (status === 'loading') return <ListSkeleton cardCount={SKELETON_CARD_COUNT} />;
  if (status === 'error') {
    return (
      <EmptyState
        tone="warning"
        icon="alert-triangle"
        title={t`Couldn't open your bookmarks`}
        description={t`They are still on your phone. Try again in a moment.`}
        action={{ label: t`Retry`, onPress: retry }}
      />
    );
  }
  return (
    <EmptyState
      icon="bookmark"
      title={t`Save articles to read later`}
      description={t`They stay on your phone with their images and open without a connection.`}
      action={{
        label: t`Go to the feed`,
        onPress: () => navigation.navigate('Tabs', { screen: 'MyFeed' }),
      }}
    />
  );
}

export function BookmarksScreen(): ReactElement {
  const { t } = useLingui();
  const { cards, status, retry } = useBookmarks();
  const [sheetCard, setSheetCard] = useState<ArticleCard | null>(null);
  const listRef = useRef<FlashListRef<ArticleCard>>(null);
  useScrollToTop(listRef);

  const renderRow = useCallback(
    ({ item: card }: ListRenderItemInfo<ArticleCard>) => (
      <ListCell>
        {/* A recycled cell must not inherit the swipe state of a removed row. */}
        <BookmarkRow key={card.id} card={card} onLongPress={setSheetCard} />
      </ListCell>
    ),
    [],
  );

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={cards}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        // A new or restored first bookmark must appear on screen, not above it.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="w-full max-w-column self-center">
            <TabHeader title={t`Bookmarks`} />
          </View>
        }
        ListEmptyComponent={<BookmarksPlaceholder status={status} retry={retry} />}
        ListFooterComponent={
          status === 'ready' ? (
            <Text size="caption" tone="secondary" className="px-8 pb-6 pt-3 text-center">
              {t`To remove a bookmark, swipe it left, or touch and hold it.`}
            </Text>
          ) : null
        }
        contentContainerStyle={{ flexGrow: 1 }}
      />
      {sheetCard && <CardActionSheet card={sheetCard} onClose={() => setSheetCard(null)} />}
    </Screen>
  );
}
