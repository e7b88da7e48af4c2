import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playLightHaptic } from '@/components/ui/haptics';

import { RowLabel } from './RowLabel';
import { ROW_CLASS_NAME } from './SettingsRow';

const THUMB_OFFSET = 20;
const THUMB_TIMING = { duration: 160 };

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, THUMB_TIMING) }],
  }));

  return (
    <View
      className={clsx(
        'h-7 w-12 flex-row rounded-full border-2',
        isOn ? 'border-accent bg-accent' : 'border-border bg-border',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx('rounded-full', isOn ? 'h-6 w-6 bg-white' : 'm-1 h-4 w-4 bg-secondary')}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps {
  leading: ReactElement;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one stop for a screen reader. */
export function SwitchRow({
  leading,
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  function handlePress(): void {
    playLightHaptic();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={handlePress}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      {leading}
      <RowLabel label={label} description={description} />
      <SwitchIndicator isOn={isOn} />
    </Pressable>
  );
}
