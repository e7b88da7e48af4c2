import { useLingui } from '@lingui/react/macro';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import type { RubricOption } from '@/hooks/useSources';
import { FIXED_COLORS } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

import { getRubricStyle } from './rubricStyles';

/** A selected tab scrolls this far from the edge, which keeps its predecessor within reach. */
const SELECTED_TAB_INSET = 72;

interface RubricTabProps {
  rubric: RubricOption;
  isSelected: boolean;
  onPress: () => void;
}

function RubricTab({ rubric, isSelected, onPress }: RubricTabProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = getRubricStyle(rubric.id);

  return (
    <ScalePressable
      role="tab"
      aria-label={rubric.title}
      aria-selected={isSelected}
      onPress={onPress}
      className="py-1"
    >
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1"
        style={{
          backgroundColor: isSelected ? color : colors.surface,
          borderColor: isSelected ? color : colors.border,
        }}
      >
        <Icon
          name={icon}
          size={15}
          color={isSelected ? FIXED_COLORS.white : colors.textSecondary}
        />
        <Text size="small" weight="semibold" tone={isSelected ? 'white' : 'secondary'}>
          {rubric.title}
        </Text>
      </View>
    </ScalePressable>
  );
}

interface RubricTabsProps {
  rubrics: RubricOption[];
  selectedId: string;
  onSelect: (rubricId: string) => void;
}

export function RubricTabs({ rubrics, selectedId, onSelect }: RubricTabsProps): ReactElement {
  const { t } = useLingui();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const tabOffsets = useRef(new Map<string, number>());

  function selectTab(rubricId: string): void {
    const offset = tabOffsets.current.get(rubricId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(offset - SELECTED_TAB_INSET, 0) });
    onSelect(rubricId);
  }

  return (
    <View role="tablist" aria-label={t`Rubrics`}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        contentContainerClassName="gap-2 px-4 pb-2.5"
      >
        {rubrics.map((rubric) => (
          <View
            key={rubric.id}
            onLayout={({ nativeEvent }) => tabOffsets.current.set(rubric.id, nativeEvent.layout.x)}
          >
            <RubricTab
              rubric={rubric}
              isSelected={rubric.id === selectedId}
              onPress={() => selectTab(rubric.id)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
