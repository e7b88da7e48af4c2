import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { FadingImage } from '@/components/ui/FadingImage';
import { playLightHaptic } from '@/components/ui/haptics';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { ArticleCard } from '@/domain/article';
import { useIsBookmarked } from '@/hooks/useBookmarks';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOptionalImage } from '@/hooks/useOptionalImage';
import { useIsRead } from '@/hooks/useReadState';
import { usePublisher } from '@/hooks/useSources';
import { useArticleSelection, useOpenArticle } from '@/navigation/ArticleSelection';
import { logError } from '@/utils/logError';

import { ArticleCardView, type CardVariant } from './ArticleCardView';
import { formatAge } from './timeLabels';
import { useCardActions } from './useCardActions';

/** Without a delay, the touch that starts a scroll shrinks the card under it. */
const PRESS_DELAY_MS = 80;

interface ArticleListItemProps {
  card: ArticleCard;
  variant: CardVariant;
  isDisabled?: boolean;
  onLongPress: (card: ArticleCard) => void;
}

/** Subscribes to the state of its own article only, so a change re-renders no other card. */
export const ArticleListItem = memo(function ArticleListItem({
  card,
  variant,
  isDisabled = false,
  onLongPress,
}: ArticleListItemProps): ReactElement {
  const { t, i18n } = useLingui();
  const openArticle = useOpenArticle();
  const actions = useCardActions(card);
  const publisher = usePublisher(card.publisherId);
  const isRead = useIsRead(card);
  const isBookmarked = useIsBookmarked(card.id);
  const isSelected = useArticleSelection((state) => state.articleId === card.id);
  const image = useOptionalImage(variant === 'expanded' ? card.imageUrl : card.thumbnailUrl);
  const age = formatAge(i18n, card.publishedAt, useCurrentTime());
  const labelParts = [
    card.title,
    publisher?.name,
    age.spoken,
    isBookmarked && t`bookmarked`,
    isRead ? t`read` : t`unread`,
  ];

  function handleLongPress(): void {
    playLightHaptic();
    onLongPress(card);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    action?.run().catch(logError);
  }

  return (
    <ScalePressable
      testID={`${variant}-card`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      disabled={isDisabled}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => openArticle(card.id)}
      onLongPress={handleLongPress}
    >
      <ArticleCardView
        variant={variant}
        title={card.title}
        summary={card.summary}
        publisher={publisher}
        age={age.short}
        image={image && <FadingImage image={image} />}
        isRead={isRead}
        isBookmarked={isBookmarked}
        isSelected={isSelected}
      />
    </ScalePressable>
  );
});
