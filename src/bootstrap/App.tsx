import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { CurrentTimeProvider } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting, useThemeId } from '@/hooks/useSettings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { usePendingLink } from '@/navigation/usePendingLink';
import { FailureScreen } from '@/screens/FailureScreen';

import { AppFrame } from './AppFrame';
import { EventToasts } from './EventToasts';
import { startRuntime } from './startRuntime';

export function App(): ReactElement {
  const runtime = useRuntime();
  const themeId = useThemeId();
  const language = useSetting('language');
  // Outside the error boundary, so that Retry does not open the launch link again.
  const pendingLink = usePendingLink();
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <AppFrame themeId={themeId} language={language}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
      >
        <ToastProvider>
          <EventToasts />
          <CurrentTimeProvider>
            <RootNavigator pendingLink={pendingLink} />
          </CurrentTimeProvider>
        </ToastProvider>
      </ErrorBoundary>
    </AppFrame>
  );
}
