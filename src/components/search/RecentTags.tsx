import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useTags } from '@/hooks/useTags';

interface RecentTagsProps {
  tags: readonly string[];
  onSelect: (tag: string) => void;
}

export function RecentTags({ tags, onSelect }: RecentTagsProps): ReactElement {
  const { t } = useLingui();
  const { history } = useRuntime();
  const { getLabel } = useTags();

  return (
    <View testID="recent-tags">
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <SectionLabel>{t`Recent tags`}</SectionLabel>
        <Pressable
          role="button"
          aria-label={t`Clear recent tags`}
          onPress={() => history.clearRecentTags()}
          className="min-h-11 min-w-11 justify-center px-1 active:opacity-50"
        >
          <Text size="small" weight="semibold" tone="accent">{t`Clear`}</Text>
        </Pressable>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Chip key={tag} label={getLabel(tag)} icon="clock" onPress={() => onSelect(tag)} />
        ))}
      </View>
    </View>
  );
}
