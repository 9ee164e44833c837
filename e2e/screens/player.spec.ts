import { expect, type Page } from '@playwright/test';

import { addAchievements } from '@/test/progress-fixtures';
import { createInterruptedSeed, createPlayerSeed, createStructure } from '@/test/session-builders';
import { interruptNextSession } from '@/test/today-seeds';

import { findControl, skipTime, tap, waitUntilSessionRuns } from '../device';
import { defineScenario } from './scenario';

/** Moves the session forward, then holds its timers so that every screenshot shows one moment. */
async function showMoment(page: Page, skippedSec: number) {
  await waitUntilSessionRuns(page);
  await page.evaluate((skippedMs) => {
    const { appLifecycle, clock } = window.services;
    clock.setSuspended(true);
    clock.skip(skippedMs);
    appLifecycle.setForeground(true);
  }, skippedSec * 1000);
}

/** Stops the monotonic clock, apart from skipped time. Screenshots of one state take seconds. */
async function freezeClock(page: Page) {
  await page.evaluate(() => {
    const { clock } = window.services;
    const { getMonotonicMs } = clock;
    const frozenAtMs = performance.now();
    clock.getMonotonicMs = () => getMonotonicMs() - (performance.now() - frozenAtMs);
  });
}

defineScenario('player: phases, sheets and summary', async ({ page, texts, open, capture }) => {
  const structure = createStructure([
    'seated-march',
    'seated-knee-extensions',
    'seated-hamstring-stretch',
    'standing-heel-raises',
    'belly-breathing',
  ]);
  await open({ seed: addAchievements(createPlayerSeed(structure, { doneCount: 9 })) });
  await freezeClock(page);
  await tap(page, texts.today.start);
  await showMoment(page, 1);
  await capture('player-get-ready');
  await showMoment(page, 56);
  await capture('player-work');
  await tap(page, texts.player.easierVersion);
  await capture('player-easier');
  await showMoment(page, 47.5);
  await capture('player-switch-sides');
  await showMoment(page, 110);
  await capture('player-rest');
  await tap(page, texts.player.sound.title);
  await capture('player-sound');
  await tap(page, texts.common.done);
  await showMoment(page, 75);
  await tap(page, texts.player.pause);
  await capture('player-paused');
  await tap(page, texts.player.warningSigns.title);
  await capture('player-warning-signs');
  await tap(page, texts.common.back);
  await tap(page, texts.player.paused.switchToLowEnergy);
  await showMoment(page, 16);
  await capture('player-low-energy');
  await showMoment(page, 600);
  await expect(page.getByText(texts.summary.title)).toBeVisible();
  await capture('summary');
});

defineScenario('player: first session, on the floor', async ({ page, texts, open, capture }) => {
  const structure = { ...createStructure(['shoulder-rolls', 'bird-dog']), rounds: 1 };
  await open({ seed: createPlayerSeed(structure, { doneCount: 0 }) });
  await freezeClock(page);
  await tap(page, texts.today.start);
  await findControl(page, texts.player.firstSession.start).waitFor();
  await capture('player-first-session');
  await tap(page, texts.player.firstSession.start);
  await showMoment(page, 1);
  await tap(page, texts.player.skip);
  await capture('player-to-floor');
  await tap(page, texts.player.skip);
  await expect(page.getByText(texts.player.tooShort.title)).toBeVisible();
  await capture('player-too-short');
});

defineScenario('player: interrupted session', async ({ page, texts, open, capture }) => {
  await open({ seed: createInterruptedSeed(240) });
  await findControl(page, texts.player.interrupted.resume).waitFor();
  await capture('today-interrupted');
  await tap(page, texts.player.interrupted.save_other.replace('{{count}}', '4'));
  await expect(page.getByText(texts.summary.endedEarlyTitle)).toBeVisible();
  await capture('summary-ended-early');
});

defineScenario('player: outdated session', async ({ page, texts, open, capture }) => {
  await open({ seed: interruptNextSession(createPlayerSeed()) });
  // The pause commits between the tap and the player's transaction, as a synced change can.
  await findControl(page, texts.player.interrupted.resume).evaluate((button: HTMLElement) => {
    void window.services.database.write((transaction) =>
      transaction.run(`UPDATE plans SET pause_intervals = '[{"startDate":"2027-01-27"}]'`),
    );
    button.click();
  });
  await expect(page.getByText(texts.player.outdated.title)).toBeVisible();
  await capture('player-outdated');
});

defineScenario('player: failed writes', async ({ page, texts, open, capture }) => {
  const { common, player, today } = texts;
  await open({ seed: createPlayerSeed() });
  await tap(page, today.start);
  await waitUntilSessionRuns(page);
  await page.evaluate(() => {
    window.services.database.write = () => Promise.reject(new Error('expected failure'));
  });
  await skipTime(page, 600_000);
  await expect(page.getByText(player.saveFailed.title)).toBeVisible();
  await capture('player-save-failed');

  await tap(page, player.saveFailed.later);
  await tap(page, player.interrupted.resume);
  await findControl(page, common.tryAgain).waitFor();
  await capture('player-open-failed');
});
