/** Resolves to whether the work succeeded. `expirationSignal` aborts when the system ends the task. */
export type BackgroundTask = (expirationSignal: AbortSignal) => Promise<boolean>;

export interface BackgroundScheduler {
  /**
   * Asks the system to run `task` periodically while the app is closed. Call it during the first
   * evaluation of the entry point: a background launch renders no component.
   */
  schedulePeriodicTask(task: BackgroundTask): Promise<void>;
}
