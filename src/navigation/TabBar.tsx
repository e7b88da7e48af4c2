import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScalePressable } from '@/components/ui/ScalePressable';
import { TAB_ROLE } from '@/components/ui/tabRole';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeContext';

const ICON_SIZE = 22;
// Five labels share the width, so they scale less than the content, as in the system's tab bars.
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        const color = isFocused ? colors.accent : colors.textSecondary;

        function handlePress(): void {
          // Lists scroll to the top, and a nested stack pops, on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(route.name);
        }

        return (
          <ScalePressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={options?.tabBarAccessibilityLabel ?? options?.title}
            aria-selected={isFocused}
            onPress={handlePress}
            containerStyle={{ flex: 1 }}
            className="items-center gap-1 pb-1 pt-2.5"
          >
            {options?.tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
            <Text
              size="tab"
              weight="semibold"
              tone={isFocused ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {options?.title}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
