import { once } from 'node:events';

import { addExpirationListener, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/platform/BackgroundScheduler';
import { createExpoBackgroundScheduler } from '@/platform/expoBackgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  addExpirationListener: jest.fn(() => ({ remove() {} })),
  registerTaskAsync: jest.fn(),
}));

/** Schedules `task`, and starts it as the system would. */
function startTask(task: BackgroundTask): Promise<unknown> {
  void createExpoBackgroundScheduler().schedulePeriodicTask(task);
  const [, executor] = jest.mocked(defineTask).mock.lastCall!;
  return (executor as () => Promise<unknown>)();
}

async function waitUntilAborted(signal: AbortSignal): Promise<void> {
  await once(signal, 'abort');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('defines the task synchronously, as a background launch requires, and registers it', () => {
  void createExpoBackgroundScheduler().schedulePeriodicTask(async () => {});

  expect(defineTask).toHaveBeenCalledWith('refresh', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 30 });
});

it('reports a rejected task as failed', async () => {
  const result = startTask(() => Promise.reject(new Error('The server is unreachable.')));

  await expect(result).resolves.toBe('failed');
});

it('aborts the task after two minutes', async () => {
  const result = startTask(waitUntilAborted);

  jest.advanceTimersByTime(2 * 60 * 1000);

  await expect(result).resolves.toBe('success');
});

it('aborts the task when iOS announces its expiration', async () => {
  const result = startTask(waitUntilAborted);

  const [announceExpiration] = jest.mocked(addExpirationListener).mock.lastCall!;
  announceExpiration();

  await expect(result).resolves.toBe('success');
});
