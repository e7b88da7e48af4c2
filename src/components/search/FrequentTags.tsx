import { useLingui } from '@lingui/react/macro';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useTags } from '@/hooks/useTags';
import { useTheme } from '@/theme/ThemeContext';

const MAX_TAG_COUNT = 10;
const HIGHLIGHTED_TAG_COUNT = 3;

interface FrequentTagsProps {
  /** Most frequent first. */
  tags: readonly string[];
  onSelect: (tag: string) => void;
}

export function FrequentTags({ tags, onSelect }: FrequentTagsProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { getLabel } = useTags();

  function renderRow(tag: string, index: number): ReactElement {
    const isHighlighted = index < HIGHLIGHTED_TAG_COUNT;
    return (
      <Pressable
        key={tag}
        role="button"
        aria-label={getLabel(tag)}
        onPress={() => onSelect(tag)}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-3 border-border px-4 py-2 active:bg-surface-muted',
          index > 0 && 'border-t',
        )}
      >
        <View
          className={clsx(
            'h-8 w-8 items-center justify-center rounded-full',
            isHighlighted ? 'bg-accent' : 'bg-accent-muted',
          )}
        >
          <Text
            size="small"
            weight="bold"
            tone={isHighlighted ? 'onAccent' : 'accent'}
            allowFontScaling={false}
          >
            {index + 1}
          </Text>
        </View>
        <Text weight="semibold" className="flex-1">
          {getLabel(tag)}
        </Text>
        <Icon name="chevron-right" size={18} color={colors.textSecondary} />
      </Pressable>
    );
  }

  return (
    <View testID="frequent-tags">
      <View className="min-h-11 justify-center pl-1">
        <SectionLabel>{t`In the news now`}</SectionLabel>
      </View>
      <View className="overflow-hidden rounded-group border border-border bg-surface">
        {tags.slice(0, MAX_TAG_COUNT).map(renderRow)}
      </View>
    </View>
  );
}
