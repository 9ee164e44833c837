import type { ApiClient } from '@/api/api-client';
import type { Database } from '@/db/database';
import type { LinkSource } from '@/lib/account/link-source';
import type { TokenStore } from '@/lib/account/token-store';
import type { AppLifecycle, Clock, DeviceLocale, Logger, SystemUi } from '@/lib/device';
import type { HealthStore } from '@/lib/health/health-store';
import type { BackgroundExecution } from '@/lib/player/background-execution';
import type { CuePlayer } from '@/lib/player/cue-player';
import type { WakeLock } from '@/lib/player/wake-lock';
import type { DocumentSharer } from '@/lib/progress/document-sharer';
import type { Notifier } from '@/lib/reminders/notifier';
import type { TimePicker } from '@/lib/reminders/time-picker';
import type { NetworkMonitor } from '@/lib/sync/network-monitor';
import type { WidgetStore } from '@/lib/widget/widget-store';

/** Everything outside the app's own code. Each entry point builds one. */
export type Services = {
  api: ApiClient;
  appLifecycle: AppLifecycle;
  backgroundExecution: BackgroundExecution;
  clock: Clock;
  cuePlayer: CuePlayer;
  database: Database;
  deviceLocale: DeviceLocale;
  documentSharer: DocumentSharer;
  healthStore: HealthStore;
  linkSource: LinkSource;
  logger: Logger;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  systemUi: SystemUi;
  timePicker: TimePicker;
  tokenStore: TokenStore;
  wakeLock: WakeLock;
  widgetStore: WidgetStore;
};
