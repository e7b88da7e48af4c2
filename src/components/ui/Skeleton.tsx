import { useLingui } from '@lingui/react/macro';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses its children, which are `SkeletonBlock`s in the shape of the content to come. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useLingui();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t`Loading`} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

/** `className` gives the size and the radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-border ${className}`} />;
}
