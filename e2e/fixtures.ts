import { randomInt, randomUUID } from 'node:crypto';

import { test as baseTest, type Page } from '@playwright/test';

import type { PreviewOptions } from '@/dev/preview';
import { ensureAccount } from '@/dev/stack/accounts';
import type { Backend } from '@/dev/stack/backend';
import { startTemporaryBackend } from '@/dev/stack/temporary-backend';
import type { Login } from '@/dev/test-logins';

import { openApp } from './device';

type TestFixtures = {
  /** An address and password that the server has not seen. */
  newLogin: Login;
  /** A verified account without records. */
  account: Login;
  /** Opens a new device, with its own storage, that uses the Go server. */
  openDevice(options?: Omit<PreviewOptions, 'apiUrl' | 'seed'>): Promise<Page>;
};

/** A header that gives one device its own rate limit. Nothing connects to the address in it. */
function createClientHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(1, 255)}` };
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const backend = await startTemporaryBackend({ CORS_ORIGINS: process.env.PREVIEW_URL ?? '' });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  newLogin: ({}, provide) =>
    provide({ email: `${randomUUID()}@example.com`, password: 'a long password' }),
  async account({ backend, newLogin }, provide) {
    await ensureAccount(backend, newLogin, createClientHeaders());
    await provide(newLogin);
  },
  async openDevice({ backend, browser }, provide) {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await browser.newPage();
      pages.push(page);
      const clientHeaders = createClientHeaders();
      await page.route(`${backend.apiUrl}/auth/**`, (route) =>
        route.continue({ headers: { ...route.request().headers(), ...clientHeaders } }),
      );
      await openApp(page, { ...options, apiUrl: backend.apiUrl });
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect } from '@playwright/test';
