import type { Fetch } from '@/api/ApiClient';

/**
 * Expo's `fetch` ignores the `cache` option, and OkHttp and URLSession both have a disk cache. The
 * header keeps a page from being older than the sync cursor, and from being stored a second time.
 */
export function createFetch(): Fetch {
  return (url, init) => {
    const headers = new Headers(init.headers);
    headers.set('Cache-Control', 'no-cache, no-store');
    return fetch(url, { ...init, headers });
  };
}
