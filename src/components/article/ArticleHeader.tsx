import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PublisherByline } from '@/components/publisher/PublisherByline';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ArticleCard } from '@/domain/article';
import type { Block } from '@/domain/body/blocks';
import { estimateReadingMinutes } from '@/domain/body/plainText';
import { useRuntime } from '@/hooks/useRuntime';
import { usePublisher } from '@/hooks/useSources';
import { useTheme } from '@/theme/ThemeContext';

import { formatPublicationTime } from './formatPublicationTime';
import { LeadImage } from './LeadImage';

// At a larger scale long Ukrainian words no longer fit a line of the headline.
const MAX_TITLE_FONT_SCALE = 1.5;

function ReadingTime({ blocks }: { blocks: readonly Block[] }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const minutes = useMemo(() => estimateReadingMinutes(blocks), [blocks]);

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="clock" size={12} color={colors.textSecondary} />
      <Text size="caption" tone="secondary">{t`${minutes} min read`}</Text>
    </View>
  );
}

interface ArticleHeaderProps {
  card: ArticleCard;
  /** Empty without the full text, which leaves out the reading time. */
  blocks: readonly Block[];
}

export function ArticleHeader({ card, blocks }: ArticleHeaderProps): ReactElement {
  const { i18n } = useLingui();
  const { clock } = useRuntime().services;
  const publisher = usePublisher(card.publisherId);
  const timeText = formatPublicationTime(i18n, card.publishedAt, clock.now());

  return (
    <View className="mb-4">
      <LeadImage url={card.imageUrl} />
      <View className="mb-2.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
        <View className="max-w-full">
          <PublisherByline publisher={publisher} trailingText={timeText} logoSize={22} />
        </View>
        {blocks.length > 0 && <ReadingTime blocks={blocks} />}
      </View>
      <Text
        role="heading"
        selectable
        size="headline"
        weight="extrabold"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {card.title}
      </Text>
    </View>
  );
}
