export type WakeLock = Record<never, never>;
