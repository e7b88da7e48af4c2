import type { Notifier } from '@/platform/Notifier';

/** Logs each notification in place of scheduling it. */
export function createDevNotifier(): Notifier {
  return {
    requestPermission: async () => true,
    schedule: async (notification) => console.info('Notification scheduled', notification),
  };
}
