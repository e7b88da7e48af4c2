import { createFetch } from '@/platform/phone/fetch';

import { API_URL } from '../../fakes/builders';

test('bypasses the native HTTP cache with a header, and keeps the other headers', async () => {
  const globalFetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await createFetch()(API_URL, { headers: { 'If-None-Match': '"1"' } });

  const [, init] = globalFetch.mock.lastCall!;
  expect(init?.headers).toEqual(
    new Headers({ 'If-None-Match': '"1"', 'Cache-Control': 'no-cache, no-store' }),
  );
});
