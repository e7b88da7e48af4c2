import { useLingui } from '@lingui/react/macro';
import * as WebBrowser from 'expo-web-browser';

import { isWebUrl } from '@/domain/webUrl';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/theme/ThemeContext';

import { useShowToast } from './ToastProvider';

/** Returns a function that opens an http(s) URL in the in-app browser and reports any failure. */
export function useOpenLink(): (url: string) => void {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { linkSource } = useRuntime().services;
  const showToast = useShowToast();

  function reportFailure(): void {
    showToast({ message: t`Couldn't open the link`, icon: 'alert-circle' });
  }

  return (url) => {
    if (!isWebUrl(url)) return reportFailure();
    const options = { toolbarColor: colors.surface, controlsColor: colors.accent };
    // On iOS the browser would cover a linked article, and the promise is pending while it is open.
    const unsubscribe = linkSource.subscribe(() => void WebBrowser.dismissBrowser());
    WebBrowser.openBrowserAsync(url, options).catch(reportFailure).finally(unsubscribe);
  };
}
