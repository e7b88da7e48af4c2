import { useLingui } from '@lingui/react/macro';
import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';

import { useRemoveBookmark } from '@/components/feed/useCardActions';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { ArticleCard } from '@/domain/article';
import type { Block } from '@/domain/body/blocks';
import { formatClipboardText } from '@/domain/body/plainText';
import { useArticleActions, useIsBookmarked } from '@/hooks/useBookmarks';
import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/utils/logError';

import { ReadingSettingsSheet } from './ReadingSettingsSheet';

interface ArticleActionsProps {
  card: ArticleCard;
  blocks: readonly Block[];
}

export function ArticleActions({ card, blocks }: ArticleActionsProps): ReactElement {
  const { t } = useLingui();
  const { shareSheet } = useRuntime().services;
  const showToast = useShowToast();
  const isBookmarked = useIsBookmarked(card.id);
  const { addBookmark } = useArticleActions();
  const removeBookmark = useRemoveBookmark();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function copyArticle(): Promise<void> {
    const text = formatClipboardText(card, blocks);
    const isCopied = await Clipboard.setStringAsync(text).catch(logError);
    showToast(
      isCopied
        ? { message: t`Article copied`, icon: 'check' }
        : { message: t`Couldn't copy the article`, icon: 'alert-circle' },
    );
  }

  return (
    <>
      <RoundButton
        icon={
          <Text weight="bold" allowFontScaling={false}>
            Aa
          </Text>
        }
        label={t`Reading settings`}
        onPress={() => setIsSheetOpen(true)}
      />
      <RoundButton icon="copy" label={t`Copy`} onPress={() => void copyArticle()} />
      <RoundButton
        icon="share"
        label={t`Share`}
        onPress={() => shareSheet.shareLink({ title: card.title, link: card.link }).catch(logError)}
      />
      <RoundButton
        icon={isBookmarked ? 'bookmark-filled' : 'bookmark'}
        label={isBookmarked ? t`Remove bookmark` : t`Bookmark`}
        isActive={isBookmarked}
        onPress={() => (isBookmarked ? removeBookmark(card.id) : addBookmark(card)).catch(logError)}
      />
      {isSheetOpen && <ReadingSettingsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
