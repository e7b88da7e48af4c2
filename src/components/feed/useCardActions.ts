import { useLingui } from '@lingui/react/macro';

import type { IconName } from '@/components/ui/Icon';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { ArticleCard } from '@/domain/article';
import { useArticleActions, useIsBookmarked } from '@/hooks/useBookmarks';
import { useIsRead } from '@/hooks/useReadState';
import { useRuntime } from '@/hooks/useRuntime';

export interface CardAction {
  name: 'bookmark' | 'share' | 'read';
  icon: IconName;
  label: string;
  run(): Promise<void>;
}

/** Returns a function that removes a bookmark and offers Undo in a toast. */
export function useRemoveBookmark(): (articleId: string) => Promise<void> {
  const { t } = useLingui();
  const showToast = useShowToast();
  const { removeBookmark } = useArticleActions();

  return async (articleId) => {
    const undo = await removeBookmark(articleId);
    showToast({ message: t`Bookmark removed`, action: { label: t`Undo`, onPress: undo } });
  };
}

/** The actions of the long-press sheet, which are also the card's accessibility actions. */
export function useCardActions(card: ArticleCard): CardAction[] {
  const { t } = useLingui();
  const { shareSheet } = useRuntime().services;
  const { addBookmark, setRead } = useArticleActions();
  const removeBookmark = useRemoveBookmark();
  const isBookmarked = useIsBookmarked(card.id);
  const isRead = useIsRead(card);

  return [
    {
      name: 'bookmark',
      icon: isBookmarked ? 'bookmark-filled' : 'bookmark',
      label: isBookmarked ? t`Remove bookmark` : t`Bookmark`,
      run: () => (isBookmarked ? removeBookmark(card.id) : addBookmark(card)),
    },
    {
      name: 'share',
      icon: 'share',
      label: t`Share`,
      run: () => shareSheet.shareLink({ title: card.title, link: card.link }),
    },
    {
      name: 'read',
      icon: isRead ? 'circle' : 'check-circle',
      label: isRead ? t`Mark unread` : t`Mark read`,
      run: async () => setRead(card, !isRead),
    },
  ];
}
