import type { Unsubscribe } from '@/lib/device';

/** The URLs that open the app. */
export type LinkSource = {
  /** The URL that started this process. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
};
