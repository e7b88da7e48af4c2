import type { LinkSource } from '@/platform/LinkSource';

export const OPEN_LINK_EVENT = 'hortai:open-link';

/** A link reaches the running app as a window event whose `detail` is the URL. */
export function createBrowserLinkSource(initialUrl: string | null): LinkSource {
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
      window.addEventListener(OPEN_LINK_EVENT, handleEvent);
      return () => window.removeEventListener(OPEN_LINK_EVENT, handleEvent);
    },
  };
}
