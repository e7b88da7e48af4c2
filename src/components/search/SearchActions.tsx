import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/theme/ThemeContext';

interface SearchActionProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function SearchAction({ label, isPrimary = false, onPress }: SearchActionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      containerStyle={{ flexGrow: 1, maxWidth: '100%' }}
      className={clsx(
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-control px-2.5 py-1.5',
        isPrimary ? 'bg-accent' : 'bg-accent-muted',
      )}
    >
      {isPrimary && <Icon name="filter" size={15} color={colors.onAccent} />}
      <Text size="small" weight="bold" tone={isPrimary ? 'onAccent' : 'accent'} className="shrink">
        {label}
      </Text>
    </ScalePressable>
  );
}

/** The two ways to carry the searched tags over to My feed. */
export function SearchActions({ tags }: { tags: string[] }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { filters } = useRuntime();
  // A search matches any of its tags, but active tags combine with AND, so only one carries over.
  const onlyTag = tags.length === 1 ? tags[0] : undefined;

  function showInMyFeed(tag: string): void {
    filters.clearFilters();
    filters.activateTag(tag);
    navigation.navigate('Tabs', { screen: 'MyFeed' });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <SearchAction
        label={t`Save as feed filter`}
        isPrimary
        onPress={() => navigation.navigate('FilterEditor', { includeTags: tags })}
      />
      {onlyTag !== undefined && (
        <SearchAction label={t`Show in feed`} onPress={() => showInMyFeed(onlyTag)} />
      )}
    </View>
  );
}
