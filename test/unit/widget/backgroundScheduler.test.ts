import { once } from 'node:events';

import { addExpirationListener, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/platform/BackgroundScheduler';
import { createBackgroundScheduler } from '@/platform/phone/backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  addExpirationListener: jest.fn(() => ({ remove() {} })),
  registerTaskAsync: jest.fn(),
}));

/** Schedules `task`, and starts it as the system would. */
function startTask(task: BackgroundTask): Promise<unknown> {
  void createBackgroundScheduler().schedulePeriodicTask(task);
  const [, executor] = jest.mocked(defineTask).mock.lastCall!;
  return (executor as () => Promise<unknown>)();
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('defines the task synchronously, as a background launch requires, and registers it', () => {
  void createBackgroundScheduler().schedulePeriodicTask(async () => true);

  expect(defineTask).toHaveBeenCalledWith('refresh', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 30 });
});

it.each([
  [true, 'success'],
  [false, 'failed'],
])('reports the result %s to the system as %s', async (hasSucceeded, expected) => {
  await expect(startTask(async () => hasSucceeded)).resolves.toBe(expected);
});

it('aborts the signal when iOS announces the expiration', async () => {
  const result = startTask((signal) => once(signal, 'abort').then(() => false));

  const [announceExpiration] = jest.mocked(addExpirationListener).mock.lastCall!;
  announceExpiration();

  await expect(result).resolves.toBe('failed');
});
