import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Clears the tab bar and a form's footer.
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

export function Toast({ message, icon, action, onDismiss }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={{
        position: 'absolute',
        bottom: bottom + BOTTOM_OFFSET,
        alignSelf: 'center',
        maxWidth: '92%',
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-accent bg-surface-muted px-4"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {icon && <Icon name={icon} size={18} color={colors.accent} />}
        <Text size="small" weight="semibold" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={handleActionPress}
            className="-mr-4 min-h-12 justify-center px-4 active:opacity-50"
          >
            <Text size="small" weight="bold" tone="accent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
