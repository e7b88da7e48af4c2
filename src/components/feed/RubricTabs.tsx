import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScrollView, type ChipScrollViewRef } from '@/components/ui/ChipScrollView';
import { TAB_ROLE } from '@/components/ui/tabRole';
import type { RubricOption } from '@/hooks/useSources';

import { getRubricStyle } from './rubricStyles';

/** A selected tab scrolls this far from the edge, which keeps its predecessor visible. */
const SELECTED_TAB_INSET = 72;

interface RubricTabsProps {
  rubrics: RubricOption[];
  selectedId: string;
  onSelect: (rubricId: string) => void;
}

export function RubricTabs({ rubrics, selectedId, onSelect }: RubricTabsProps): ReactElement {
  const { t } = useLingui();
  const scrollViewRef = useRef<ChipScrollViewRef>(null);
  const tabOffsets = useRef(new Map<string, number>());

  function selectTab(rubricId: string): void {
    const offset = tabOffsets.current.get(rubricId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(offset - SELECTED_TAB_INSET, 0) });
    onSelect(rubricId);
  }

  return (
    <View role="tablist" aria-label={t`Rubrics`}>
      <ChipScrollView ref={scrollViewRef}>
        {rubrics.map(({ id, title }) => (
          <View
            key={id}
            onLayout={({ nativeEvent }) => tabOffsets.current.set(id, nativeEvent.layout.x)}
          >
            <Chip
              role={TAB_ROLE}
              label={title}
              icon={getRubricStyle(id).icon}
              isSelected={id === selectedId}
              selectedColor={getRubricStyle(id).color}
              onPress={() => selectTab(id)}
            />
          </View>
        ))}
      </ChipScrollView>
    </View>
  );
}
