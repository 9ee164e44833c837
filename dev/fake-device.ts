import { createFakeNotifier, type FakeNotifier } from '@/test/fake-notifier';
import { createFakeWakeLock, type FakeWakeLock } from '@/test/fake-wake-lock';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import {
  createFakeBackgroundExecution,
  type FakeBackgroundExecution,
} from './fake-background-execution';
import { createFakeDocumentSharer, type FakeDocumentSharer } from './fake-document-sharer';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeLinkSource, type FakeLinkSource } from './fake-link-source';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fake-network-monitor';
import { createFakeSystemUi, type FakeSystemUi } from './fake-system-ui';
import { createFakeTimePicker, type FakeTimePicker } from './fake-time-picker';
import { createFakeTokenStore, type FakeTokenStore } from './fake-token-store';
import { createFakeWidgetStore, type FakeWidgetStore } from './fake-widget-store';

/** The stand-ins that the preview and Jest share. */
export type FakeDevice = {
  appLifecycle: FakeAppLifecycle;
  backgroundExecution: FakeBackgroundExecution;
  documentSharer: FakeDocumentSharer;
  healthStore: FakeHealthStore;
  linkSource: FakeLinkSource;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  systemUi: FakeSystemUi;
  timePicker: FakeTimePicker;
  tokenStore: FakeTokenStore;
  wakeLock: FakeWakeLock;
  widgetStore: FakeWidgetStore;
};

/** `storage` keeps the session token across page loads. */
export function createFakeDevice(storage?: Storage): FakeDevice {
  return {
    appLifecycle: createFakeAppLifecycle(),
    backgroundExecution: createFakeBackgroundExecution(),
    documentSharer: createFakeDocumentSharer(),
    healthStore: createFakeHealthStore(),
    linkSource: createFakeLinkSource(),
    networkMonitor: createFakeNetworkMonitor(),
    notifier: createFakeNotifier(),
    systemUi: createFakeSystemUi(),
    timePicker: createFakeTimePicker(),
    tokenStore: createFakeTokenStore(storage),
    wakeLock: createFakeWakeLock(),
    widgetStore: createFakeWidgetStore(),
  };
}
