import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
