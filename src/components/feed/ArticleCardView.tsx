import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PublisherByline } from '@/components/publisher/PublisherByline';
import type { PublisherIdentity } from '@/components/publisher/PublisherLogo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useListWidth } from '@/hooks/useListWidth';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/theme/ThemeContext';

import { CardSurface } from './CardSurface';

const MAX_TITLE_LINE_COUNT = 4;
// Keeps the title of an expanded card on screen in landscape.
const MAX_LEAD_IMAGE_HEIGHT_RATIO = 0.3;
// In a narrower list the byline runs under the thumbnail, so that publishers' names still fit.
const MIN_WIDTH_WITH_INLINE_BYLINE = 370;

export type CardVariant = 'compact' | 'expanded';

export interface ArticleCardViewProps {
  variant: CardVariant;
  title: string;
  summary: string;
  publisher: PublisherIdentity | undefined;
  age: string;
  /** Fills its frame. It is not mounted when the settings leave the card without an image. */
  image: ReactElement | null;
  isRead?: boolean;
  isBookmarked?: boolean;
  isSelected?: boolean;
}

function CardTitle({ variant, title, isRead }: ArticleCardViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const unreadWeight = variant === 'expanded' ? 'bold' : 'semibold';
  return (
    <Text
      size={variant === 'expanded' ? 'subtitle' : 'regular'}
      weight={isRead ? 'regular' : unreadWeight}
      tone={isRead ? 'secondary' : 'primary'}
      // Larger text fits fewer words on a line, so it gets more lines.
      numberOfLines={Math.round(MAX_TITLE_LINE_COUNT * Math.max(fontScale, 1))}
    >
      {title}
    </Text>
  );
}

function CardByline({ publisher, age, isRead, isBookmarked }: ArticleCardViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PublisherByline publisher={publisher} trailingText={age}>
      {isBookmarked && <Icon name="bookmark-filled" size={12} color={colors.accent} />}
      {!isRead && <View className="h-[7px] w-[7px] rounded-full bg-accent" />}
    </PublisherByline>
  );
}

function CompactContent(props: ArticleCardViewProps): ReactElement {
  const { image, isRead } = props;
  const { fontScale } = useWindowDimensions();
  const isDense = useSetting('cardDensity') === 'compact';
  const isNarrow = useListWidth() / fontScale < MIN_WIDTH_WITH_INLINE_BYLINE;
  const gap = isDense ? 'gap-1' : 'gap-2';

  return (
    <View className={clsx('pl-4 pr-3.5', gap, isDense ? 'py-2.5' : 'py-3.5')}>
      <View className="flex-row gap-3">
        <View className={clsx('flex-1 justify-between', gap)}>
          <CardTitle {...props} />
          {!isNarrow && <CardByline {...props} />}
        </View>
        {image && !isDense && (
          <View
            className={clsx(
              'overflow-hidden rounded-[14px] bg-surface-muted',
              isNarrow ? 'h-16 w-16' : 'h-20 w-20',
              isRead && 'opacity-60',
            )}
          >
            {image}
          </View>
        )}
      </View>
      {isNarrow && <CardByline {...props} />}
    </View>
  );
}

function ExpandedContent(props: ArticleCardViewProps): ReactElement {
  const { image, summary, isRead } = props;
  const { height } = useWindowDimensions();
  const isDense = useSetting('cardDensity') === 'compact';
  const showDividers = useSetting('showDividers');

  return (
    <>
      {image && (
        <View
          className={clsx(
            'justify-center overflow-hidden bg-surface-muted',
            !showDividers && 'ml-4 mr-3.5 mt-3 rounded-control',
            isRead && 'opacity-60',
          )}
          style={{ maxHeight: height * MAX_LEAD_IMAGE_HEIGHT_RATIO }}
        >
          <View className="aspect-[2] w-full">{image}</View>
        </View>
      )}
      <View className={clsx('px-4', isDense ? 'gap-1 py-2.5' : 'gap-2 py-3.5')}>
        <CardTitle {...props} />
        {summary !== '' && (
          <Text size="small" tone="secondary" numberOfLines={isDense ? 2 : 3}>
            {summary}
          </Text>
        )}
        <CardByline {...props} />
      </View>
    </>
  );
}

/** A card without behaviour. It follows the density, image and divider settings. */
export function ArticleCardView(props: ArticleCardViewProps): ReactElement {
  const isExpanded = props.variant === 'expanded';
  const Content = isExpanded ? ExpandedContent : CompactContent;
  const image = useSetting('showImages') ? props.image : null;

  return (
    <CardSurface isLarge={isExpanded} isSelected={props.isSelected}>
      <Content {...props} image={image} />
    </CardSurface>
  );
}
