import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { CurrentTimeProvider } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting, useThemeId } from '@/hooks/useSettings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/FailureScreen';

import { AppFrame } from './AppFrame';
import { EventToasts } from './EventToasts';
import { startRuntime } from './startRuntime';

export function App(): ReactElement {
  const runtime = useRuntime();
  const themeId = useThemeId();
  const language = useSetting('language');
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <AppFrame themeId={themeId} language={language}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
      >
        <ToastProvider>
          <EventToasts />
          <CurrentTimeProvider>
            <RootNavigator />
          </CurrentTimeProvider>
        </ToastProvider>
      </ErrorBoundary>
    </AppFrame>
  );
}
