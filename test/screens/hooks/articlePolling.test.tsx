import { act, renderHook } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useArticle } from '@/hooks/useArticle';
import { RuntimeContext } from '@/hooks/useRuntime';

import { buildArticle } from '../../fakes/builders';
import { launchApp } from '../../unit/support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops polling for a pending body when the server keeps failing', async () => {
  const { runtime, services } = await launchApp();
  const { server } = services;
  server.publish(buildArticle({ id: 'story', bodyHtml: null, bodyStatus: 'pending' }));
  await renderHook(() => useArticle('story'), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(1));
  server.fault = 500;
  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE_MS));
  const expectedCount = server.requests.length;

  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));

  expect(expectedCount).toBeGreaterThan(1);
  expect(server.requests).toHaveLength(expectedCount);
});
