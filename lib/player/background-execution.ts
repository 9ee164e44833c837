/** The text of the notification that Android shows while the service runs. */
export type BackgroundNotice = { title: string; body: string };

/** Keeps the process and its timers running while the screen is locked. */
export type BackgroundExecution = {
  /** Call it while the app is visible. `canBeSuspended` is true when the system gives no guarantee. */
  start(notice: BackgroundNotice): Promise<{ canBeSuspended: boolean }>;
  stop(): Promise<void>;
};
