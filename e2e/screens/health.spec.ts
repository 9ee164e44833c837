import { expect } from '@playwright/test';

import { createSeed } from '@/test/fixtures';

import { findControl, tap } from '../device';
import { defineScenario } from './scenario';

defineScenario('health store', async ({ page, texts: { common, health }, open, capture }) => {
  const switchName = new RegExp(`^${health.title}`);
  await open({ seed: createSeed() });
  await tap(page, common.tabs.Settings, 'tab');

  for (const [access, name, closeLabel] of [
    ['unavailable', 'health-unavailable', common.close],
    ['installRequired', 'health-install', common.notNow],
    ['denied', 'health-denied', common.notNow],
  ] as const) {
    await page.evaluate((state) => Object.assign(window.services.healthStore.state, state), {
      access,
      promptAnswer: 'denied',
    });
    await tap(page, switchName, 'switch');
    await expect(page.getByText(health[access].title)).toBeVisible();
    await capture(name);
    await tap(page, closeLabel);
  }

  await page.evaluate(() => (window.services.healthStore.state.promptAnswer = 'granted'));
  await tap(page, switchName, 'switch');
  await expect(findControl(page, switchName, 'switch')).toBeChecked();
  await capture('health-on');

  await page.evaluate(() => {
    window.services.healthStore.state.access = 'denied';
    window.services.appLifecycle.setForeground(true);
  });
  await expect(page.getByText(health.needsAccess)).toBeVisible();
  await capture('health-revoked');
});
