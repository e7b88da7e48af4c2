import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playLightHaptic } from './haptics';

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { stiffness: 400, damping: 25, mass: 1 };

export interface ScalePressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  className?: string;
  /** Positions the control in its parent (`flex`, `width`); `className` styles its surface. */
  containerStyle?: ViewStyle;
}

/** The base of every button and card. Reanimated skips the spring under reduced motion. */
export function ScalePressable({
  onPress,
  containerStyle,
  role = 'button',
  ...props
}: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    playLightHaptic();
    onPress();
  }

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role={role}
        onPress={handlePress}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
        onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
        {...props}
      />
    </Animated.View>
  );
}
