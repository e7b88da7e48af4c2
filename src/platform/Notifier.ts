export interface ScheduledNotification {
  title: string;
  body: string;
  deliverAtMs: number;
}

/** This release sends no notifications and binds no vendor. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  schedule(notification: ScheduledNotification): Promise<void>;
}
