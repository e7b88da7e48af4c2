import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOpenLink } from '@/components/ui/useOpenLink';
import type { ArticleCard } from '@/domain/article';
import { useTags } from '@/hooks/useTags';

interface ArticleFooterProps {
  card: ArticleCard;
  /** The original is the only way to read the text, so it is the main action. */
  isOriginalPrimary: boolean;
}

export function ArticleFooter({ card, isOriginalPrimary }: ArticleFooterProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { resolveTags, getLabel } = useTags();
  const tags = resolveTags(card.tags);

  function searchTag(tag: string): void {
    navigation.navigate('Tabs', { screen: 'Search', params: { tag } }, { pop: true });
  }

  return (
    <View className="gap-6">
      <Button
        label={t`Open original`}
        icon="external-link"
        variant={isOriginalPrimary ? 'primary' : 'secondary'}
        onPress={() => openLink(card.link)}
      />
      {tags.length > 0 && (
        <View className="gap-1.5">
          <SectionLabel>{t`Tags`}</SectionLabel>
          <View className="flex-row flex-wrap gap-x-2">
            {tags.map((tag) => (
              <Chip key={tag} label={getLabel(tag)} icon="hash" onPress={() => searchTag(tag)} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
