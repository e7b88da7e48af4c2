import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

interface NewArticlesButtonProps {
  count: number;
  /** The button floats below the part of the list's header that is still on screen. */
  visibleHeaderHeight: SharedValue<number>;
  onPress: () => void;
}

export function NewArticlesButton({
  count,
  visibleHeaderHeight,
  onPress,
}: NewArticlesButtonProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const label = t`${plural(count, { one: '# new', other: '# new' })}`;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: visibleHeaderHeight.get() }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', top: 2, alignSelf: 'center' }, offsetStyle]}>
      <ScalePressable aria-label={label} aria-live="polite" onPress={onPress} className="py-1">
        <View
          className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-accent px-4 py-1"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon name="arrow-up" size={16} color={colors.onAccent} />
          <Text size="small" weight="bold" tone="onAccent">
            {label}
          </Text>
        </View>
      </ScalePressable>
    </Animated.View>
  );
}
