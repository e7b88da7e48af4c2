import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { Toast, type ToastContent } from './Toast';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 6_000;
// A screen reader reaches the action only after the announcement and several gestures.
const DURATION_WITH_SCREEN_READER_ACTION_MS = 20_000;

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time over its children; a new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const actionDurationMs = useIsScreenReaderEnabled()
    ? DURATION_WITH_SCREEN_READER_ACTION_MS
    : DURATION_WITH_ACTION_MS;

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? actionDurationMs : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, actionDurationMs]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
