import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Banner } from '@/components/ui/Banner';
import { playLightHaptic } from '@/components/ui/haptics';
import { useRuntime } from '@/hooks/useRuntime';
import { useRubrics, type RubricOption } from '@/hooks/useSources';

import { DraggableRubricRow, MovableRubricRow } from './RubricRows';
import { SettingsGroup } from './SettingsGroup';

function renderDraggableRow({ item }: { item: RubricOption }): ReactElement {
  return <DraggableRubricRow rubric={item} />;
}

interface RubricSettingsProps {
  /** The scroll view to move when a dragged row reaches its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** Rubrics are ordered by drag, or by arrow buttons for readers who cannot drag. */
export function RubricSettings({ scrollRef }: RubricSettingsProps): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const rubrics = useRubrics();
  const [hasArrows, setHasArrows] = useState(false);
  const enabledCount = rubrics.filter(({ isEnabled }) => isEnabled).length;
  const totalCount = rubrics.length;

  function saveOrder(orderedRubrics: readonly RubricOption[]): void {
    settings.update({ rubricOrder: orderedRubrics.map(({ id }) => id) });
  }

  function moveRubric(rubric: RubricOption, newIndex: number): void {
    const others = rubrics.filter((other) => other !== rubric);
    saveOrder([...others.slice(0, newIndex), rubric, ...others.slice(newIndex)]);
    const position = newIndex + 1;
    AccessibilityInfo.announceForAccessibility(t`Position ${position} of ${totalCount}`);
  }

  return (
    <>
      <SettingsGroup
        title={t`${enabledCount} of ${totalCount} on`}
        action={{
          label: hasArrows ? t`Done` : t`Reorder`,
          onPress: () => setHasArrows(!hasArrows),
        }}
        footnote={t`Drag a rubric by its handle to change the order on the Rubrics tab.`}
      >
        {hasArrows ? (
          rubrics.map((rubric, index) => (
            <MovableRubricRow
              key={rubric.id}
              rubric={rubric}
              isFirst={index === 0}
              isLast={index === totalCount - 1}
              onMove={(offset) => moveRubric(rubric, index + offset)}
            />
          ))
        ) : (
          <Sortable.Grid
            data={rubrics}
            renderItem={renderDraggableRow}
            customHandle
            scrollableRef={scrollRef}
            overDrag="none"
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            activeItemScale={1}
            inactiveItemOpacity={0.6}
            onDragStart={playLightHaptic}
            onDragEnd={({ data }) => saveOrder(data)}
          />
        )}
      </SettingsGroup>
      {enabledCount === 0 && (
        <Banner icon="alert-triangle" title={t`My feed is empty while every rubric is off`} />
      )}
    </>
  );
}
