/** Keeps the screen on. */
export type WakeLock = {
  acquire(): Promise<void>;
  release(): Promise<void>;
};
