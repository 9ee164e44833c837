import { registerApp } from '@/app/register-app';
import { createNativeApiClient } from '@/native/api-client';
import { getApiUrl } from '@/native/api-url';
import { createAppLifecycle } from '@/native/app-lifecycle';
import { createBackgroundExecution } from '@/native/background-execution';
import { excludeDatabaseFromBackup } from '@/native/backup-exclusion';
import { createClock } from '@/native/clock';
import { createCuePlayer } from '@/native/cue-player';
import { createDeviceDatabase } from '@/native/database';
import { createDeviceLocale } from '@/native/device-locale';
import { createDocumentSharer } from '@/native/document-sharer';
import { createHealthStore } from '@/native/health-store';
import { createLinkSource } from '@/native/link-source';
import { createLogger } from '@/native/logger';
import { createNetworkMonitor } from '@/native/network-monitor';
import { createNotifier } from '@/native/notifier';
import { createSystemUi } from '@/native/system-ui';
import { createTimePicker } from '@/native/time-picker';
import { createTokenStore } from '@/native/token-store';
import { createWakeLock } from '@/native/wake-lock';
import { createWidgetStore } from '@/native/widget-store';

const clock = createClock();
const logger = createLogger();
const deviceLocale = createDeviceLocale();

registerApp({
  api: createNativeApiClient(getApiUrl()),
  appLifecycle: createAppLifecycle(),
  backgroundExecution: createBackgroundExecution(),
  clock,
  cuePlayer: createCuePlayer(),
  database: createDeviceDatabase(clock, excludeDatabaseFromBackup),
  deviceLocale,
  documentSharer: createDocumentSharer(clock, logger),
  healthStore: createHealthStore(),
  linkSource: createLinkSource(),
  logger,
  networkMonitor: createNetworkMonitor(),
  notifier: createNotifier(),
  systemUi: createSystemUi(),
  timePicker: createTimePicker(),
  tokenStore: createTokenStore(),
  wakeLock: createWakeLock(),
  widgetStore: createWidgetStore({ clock, deviceLocale }),
});
