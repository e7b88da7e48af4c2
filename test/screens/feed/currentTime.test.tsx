import { act, renderHook } from '@testing-library/react-native';

import { createRuntime } from '@/bootstrap/createRuntime';
import { MINUTE_MS } from '@/domain/time';
import { CurrentTimeProvider, useCurrentTime } from '@/hooks/useCurrentTime';
import { RuntimeContext } from '@/hooks/useRuntime';

import { TEST_NOW_MS } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';

afterEach(() => jest.useRealTimers());

test('the current time advances every minute while the app is open', async () => {
  const services = createTestServices();
  const runtime = await createRuntime(services);
  jest.useFakeTimers();
  const { result } = await renderHook(useCurrentTime, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <CurrentTimeProvider>{children}</CurrentTimeProvider>
      </RuntimeContext>
    ),
  });

  services.clock.nowMs += MINUTE_MS;
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe(TEST_NOW_MS + MINUTE_MS);
});
