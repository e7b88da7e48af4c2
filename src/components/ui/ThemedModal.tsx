import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useRuntime } from '@/hooks/useRuntime';
import { ThemeScope } from '@/theme/ThemeScope';

interface ThemedModalProps extends PropsWithChildren {
  /** Must unmount the modal immediately. Called when a link arrives, which it would cover. */
  onClose: () => void;
  /** Replaces `onClose` for Android's Back button, to animate first. */
  onRequestClose?: () => void;
}

/** A transparent full-screen layer. It is a separate native window, so it needs its own roots. */
export function ThemedModal({
  onClose,
  onRequestClose = onClose,
  children,
}: ThemedModalProps): ReactElement {
  const { linkSource } = useRuntime().services;
  useEffect(() => linkSource.subscribe(() => onClose()), [linkSource, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
