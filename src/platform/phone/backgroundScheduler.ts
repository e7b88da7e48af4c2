import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler, BackgroundTask } from '../BackgroundScheduler';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

async function runTask(task: BackgroundTask): Promise<BackgroundTaskResult> {
  const controller = new AbortController();
  const subscription = addExpirationListener(() => controller.abort());
  try {
    const hasSucceeded = await task(controller.signal);
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  } finally {
    subscription.remove();
  }
}

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    async schedulePeriodicTask(task) {
      defineTask(TASK_NAME, () => runTask(task));
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
