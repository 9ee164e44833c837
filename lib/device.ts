import type { ColorScheme } from '@/constants/design-tokens';
import type { Locale } from '@/lib/records';

export type Unsubscribe = () => void;

export type Clock = {
  /** Wall-clock time, which can jump. */
  getNow(): Date;
  /** Includes device sleep. Values are comparable only within one process. */
  getMonotonicMs(): number;
  /** Returns the function that cancels the timer. A suspended process fires its timers late. */
  setTimeout(callback: () => void, delayMs: number): () => void;
};

export type AppLifecycle = {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type DeviceLocale = {
  /** The supported language that the device prefers. */
  getLocale(): Locale;
  getTimeZone(): string;
  uses24HourClock(): boolean;
};

export type SystemUi = {
  /** Sets the scheme of system bars, keyboards and pickers. */
  setColorScheme(scheme: ColorScheme | 'system'): void;
  setBackgroundColor(color: string): Promise<void>;
  hideSplashScreen(): void;
  /** Starts a new JavaScript runtime. */
  reloadApp(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};

export type Logger = { logError(message: string, error: unknown): void };
