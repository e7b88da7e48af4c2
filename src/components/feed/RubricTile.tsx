import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import type { RubricOption } from '@/hooks/useSources';
import { FIXED_COLORS } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

import { getRubricStyle } from './rubricStyles';

interface RubricTileProps {
  rubric: RubricOption;
  onToggle: () => void;
}

export function RubricTile({ rubric, onToggle }: RubricTileProps): ReactElement {
  const { colors } = useTheme();
  const { id, title, isEnabled } = rubric;
  const { icon, color } = getRubricStyle(id);

  return (
    <ScalePressable
      role="checkbox"
      aria-label={title}
      aria-checked={isEnabled}
      onPress={onToggle}
      containerStyle={{ flexGrow: 1 }}
      className="min-h-[74px] grow justify-between gap-1 rounded-card border py-2.5 pl-3.5 pr-3"
      style={{
        backgroundColor: isEnabled ? color : colors.surface,
        borderColor: isEnabled ? color : colors.border,
      }}
    >
      <View className="flex-row items-center justify-between">
        <Icon name={icon} color={isEnabled ? FIXED_COLORS.white : colors.textSecondary} />
        <View
          className={clsx(
            'h-[22px] w-[22px] items-center justify-center rounded-full',
            isEnabled ? 'bg-white-overlay' : 'border border-secondary',
          )}
        >
          {isEnabled && <Icon name="check" size={14} color={FIXED_COLORS.white} />}
        </View>
      </View>
      <Text weight="bold" tone={isEnabled ? 'white' : 'secondary'}>
        {title}
      </Text>
    </ScalePressable>
  );
}
