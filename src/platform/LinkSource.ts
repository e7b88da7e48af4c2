import type { Unsubscribe } from '@/utils/Emitter';

/** The `app://` links that the system opens the app with. */
export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}
