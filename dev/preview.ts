import type { Services } from '@/lib/services';

import type { AdjustableClock } from './adjustable-clock';
import type { FakeDevice } from './fake-device';
import type { Seed } from './seed';

export type PreviewServices = Omit<Services, keyof FakeDevice | 'clock'> &
  FakeDevice & { clock: AdjustableClock };

/** Set by Playwright before the page loads. */
export type PreviewOptions = {
  /** The Go server's base URL. Without it, the app uses the in-memory stand-in server. */
  apiUrl?: string;
  /** Applied at the first load only. Requires the stand-in server. */
  seed?: Seed;
  /** ISO date and time. Applied at the first load only. */
  now?: string;
  fontScale?: number;
  hidePanel?: boolean;
};

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    services: PreviewServices;
  }
}
