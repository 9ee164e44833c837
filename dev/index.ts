import { enableScreens } from 'react-native-screens';

import { registerApp } from '@/app/register-app';
import { createCuePlayer } from '@/native/cue-player';
import { createDeviceDatabase } from '@/native/database';
import { createDeviceLocale } from '@/native/device-locale';
import { createLogger } from '@/native/logger';

import { createAdjustableClock } from './adjustable-clock';
import { createDevApiClient } from './api-client';
import { createFakeDevice } from './fake-device';
import { applyFontScale } from './font-scale';
import { mountDevicePanel } from './panel/device-panel';
import type { PreviewOptions, PreviewServices } from './preview';
import { applySeed } from './seed';
import { createStandInServer } from './stand-in-server';

const FIRST_LOAD_STORAGE_KEY = 'hasLoaded';

async function startPreview(): Promise<void> {
  const options: PreviewOptions = window.previewOptions ?? {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
  };
  const clock = createAdjustableClock();
  const device = createFakeDevice(localStorage);
  const services: PreviewServices = {
    ...device,
    api: createDevApiClient(options.apiUrl ?? createStandInServer(clock), device.networkMonitor),
    clock,
    cuePlayer: createCuePlayer(),
    // A browser's storage has no backup to be excluded from.
    database: createDeviceDatabase(clock, () => undefined),
    deviceLocale: createDeviceLocale(),
    logger: createLogger(),
  };
  window.services = services;

  if (!localStorage.getItem(FIRST_LOAD_STORAGE_KEY)) {
    localStorage.setItem(FIRST_LOAD_STORAGE_KEY, 'true');
    if (options.now) clock.setNow(new Date(options.now));
    if (options.seed) await applySeed(services, options.seed);
  }
  if (options.fontScale) applyFontScale(options.fontScale);
  if (!options.hidePanel) mountDevicePanel(services);
  registerApp(services);
}

// expo-audio's web player drops the promise of `play()`, which rejects when a clip is stopped while
// it loads, or plays before the first tap.
window.addEventListener('unhandledrejection', (event) => {
  if (['AbortError', 'NotAllowedError'].includes(event.reason?.name)) event.preventDefault();
});

// Detaches the inactive tabs, as on a phone. In a browser the default is to draw them all.
enableScreens();

void startPreview();
