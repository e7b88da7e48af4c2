import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler, BackgroundTask } from './BackgroundScheduler';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 30;
// Android stops a task after 10 minutes without notice; iOS announces its own, variable limit.
const TIMEOUT_MS = 2 * 60 * 1000;

async function runWithTimeLimit(task: BackgroundTask): Promise<BackgroundTaskResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const expirationSubscription = addExpirationListener(() => controller.abort());
  try {
    await task(controller.signal);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    clearTimeout(timer);
    expirationSubscription.remove();
  }
}

export function createExpoBackgroundScheduler(): BackgroundScheduler {
  return {
    async schedulePeriodicTask(task) {
      defineTask(TASK_NAME, () => runWithTimeLimit(task));
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
