import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/theme/ThemeScope';

interface ThemedModalProps extends PropsWithChildren {
  /** Called on Android's Back button. */
  onClose: () => void;
}

/** A transparent full-screen layer. It is a separate native window, so it needs its own roots. */
export function ThemedModal({ onClose, children }: ThemedModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
