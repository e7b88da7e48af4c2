import { useLingui } from '@lingui/react/macro';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { getRubricStyle } from '@/components/feed/rubricStyles';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useRuntime } from '@/hooks/useRuntime';
import type { RubricOption } from '@/hooks/useSources';
import { FIXED_COLORS } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

import { RowLabel } from './RowLabel';
import { ROW_CLASS_NAME } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

function RubricIcon({ rubric }: { rubric: RubricOption }): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = getRubricStyle(rubric.id);
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: rubric.isEnabled ? color : colors.surfaceMuted }}
    >
      <Icon
        name={icon}
        size={18}
        color={rubric.isEnabled ? FIXED_COLORS.white : colors.textSecondary}
      />
    </View>
  );
}

/** An item of a `Sortable.Grid` with `customHandle`. */
export function DraggableRubricRow({ rubric }: { rubric: RubricOption }): ReactElement {
  const { colors } = useTheme();
  const { settings } = useRuntime();

  return (
    <View className="flex-row bg-surface">
      <View className="-mr-3 flex-1">
        <SwitchRow
          leading={<RubricIcon rubric={rubric} />}
          label={rubric.title}
          isOn={rubric.isEnabled}
          onChange={(isEnabled) => settings.setRubricEnabled(rubric.id, isEnabled)}
        />
      </View>
      <Sortable.Handle>
        <View
          testID={`drag-handle-${rubric.id}`}
          className="min-h-[60px] w-12 grow items-center justify-center border-t border-border bg-surface"
        >
          <Icon name="menu" size={18} color={colors.textSecondary} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

interface MoveButtonProps {
  icon: 'arrow-up' | 'arrow-down';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function MoveButton({ icon, label, isDisabled, onPress }: MoveButtonProps): ReactElement {
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx('p-1', isDisabled && 'opacity-30')}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
        <Icon name={icon} size={18} />
      </View>
    </ScalePressable>
  );
}

interface MovableRubricRowProps {
  rubric: RubricOption;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function MovableRubricRow({
  rubric,
  isFirst,
  isLast,
  onMove,
}: MovableRubricRowProps): ReactElement {
  const { t } = useLingui();
  const rubricTitle = rubric.title;

  return (
    <View className={ROW_CLASS_NAME}>
      <RubricIcon rubric={rubric} />
      <RowLabel label={rubricTitle} />
      <View className="-my-1 -mr-2 flex-row">
        <MoveButton
          icon="arrow-up"
          label={t`Move ${rubricTitle} up`}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <MoveButton
          icon="arrow-down"
          label={t`Move ${rubricTitle} down`}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
      </View>
    </View>
  );
}
