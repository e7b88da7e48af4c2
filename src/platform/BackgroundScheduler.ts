/** `signal` aborts when the system's time limit is reached. A rejection is reported as a failure. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundScheduler {
  /**
   * Asks the system to run `task` periodically while the app is closed. Call it during the first
   * evaluation of the entry point: a background launch renders no component.
   */
  schedulePeriodicTask(task: BackgroundTask): Promise<void>;
}
