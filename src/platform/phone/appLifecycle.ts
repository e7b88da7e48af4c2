import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

/** The iOS state `inactive` (a system dialog, Control Centre) counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
  const isInForeground = (): boolean => AppState.currentState !== 'background';

  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', (state) => {
        if ((state !== 'background') === wasInForeground) return;
        wasInForeground = !wasInForeground;
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}
