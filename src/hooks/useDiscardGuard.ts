import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  /** True from an attempt to leave the screen until `confirm` or `cancel`. */
  isConfirming: boolean;
  confirm(): void;
  cancel(): void;
  /** Lets every later navigation through, for use once the edits are stored. */
  disable(): void;
}

/** Intercepts the back button, Android's Back and the iOS swipe while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // React Navigation does not intercept an action a second time.
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirm() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel() {
      setBlockedAction(null);
    },
    disable() {
      isDisabledRef.current = true;
    },
  };
}
