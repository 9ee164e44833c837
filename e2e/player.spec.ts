import { expect, type Page, test } from '@playwright/test';

import { TEST_NOW } from '@/test/fixtures';
import { createPlayerSeed } from '@/test/session-builders';

import { findControl, openApp, skipTime, tap, waitUntilSessionRuns } from './device';

type PlayedClip = { url: string; isLocked: boolean };

/** Records each clip that the real cue player starts, and starts today's session. */
async function startSession(page: Page) {
  await page.addInitScript(() => {
    window.playedClips = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const isLocked = !window.services.appLifecycle.isForeground();
      window.playedClips.push({ url: this.src, isLocked });
      return play.call(this);
    };
  });
  await openApp(page, { seed: createPlayerSeed(), now: TEST_NOW.toISOString() });
  await page.getByText('Device panel').click();
  await tap(page, 'Start session');
  await waitUntilSessionRuns(page);
}

async function listClipNames(page: Page, isLocked: boolean) {
  const clips: PlayedClip[] = await page.evaluate(() => window.playedClips);
  return clips
    .filter((clip) => clip.isLocked === isLocked)
    .map(({ url }) => /audio\/([^.]+)\./.exec(url)?.[1]);
}

/** The countdown and the wall clock, read together. */
function readTimes(page: Page) {
  return page.evaluate(() => ({
    remainingSec: Number(document.querySelector('[role=timer]')?.textContent),
    wallSec: window.services.clock.getNow().getTime() / 1000,
  }));
}

/** Locks during the first work phase, which ends at 40 s. 90 s later, the third ends at 120 s. */
async function lockFor90Seconds(page: Page, lockButtonName: string) {
  await skipTime(page, 9000);
  await expect(page.getByRole('timer')).toHaveText(/^(3[01]|2\d)$/);
  const before = await readTimes(page);
  await findControl(page, lockButtonName).click();
  await findControl(page, '+90 seconds').click();
  await findControl(page, 'Unlock').click();

  await expect(page.getByRole('heading', { name: 'Heel raises' })).toBeVisible();
  const after = await readTimes(page);
  const countedSec = 80 + before.remainingSec - after.remainingSec;
  expect(Math.abs(countedSec - (after.wallSec - before.wallSec))).toBeLessThanOrEqual(1);
}

test('a locked, running process keeps time and plays each transition', async ({ page }) => {
  await startSession(page);
  await lockFor90Seconds(page, 'Lock, process running');
  const tones = (await listClipNames(page, true)).filter((name) => name?.endsWith('_tone'));
  expect(tones).toEqual(['transition_tone', 'start_tone', 'transition_tone', 'start_tone']);
});

test('a suspended process keeps time, and plays no overdue cue', async ({ page }) => {
  await startSession(page);
  await expect(page.locator('#device-panel')).toContainText('s: Session complete');
  await lockFor90Seconds(page, 'Lock, process suspended');
  expect(await listClipNames(page, true)).toEqual([]);
  expect(await listClipNames(page, false)).not.toContain('start_tone');
});

test('the countdown is spoken, and a pause stops background execution', async ({ page }) => {
  await startSession(page);
  await expect.poll(() => listClipNames(page, false)).toContain('en/countdown');
  await expect(page.locator('#device-panel')).toContainText('Background execution: running');
  await tap(page, 'Pause');
  await expect(page.locator('#device-panel')).toContainText('Background execution: stopped');
});

test('after a reload, the session resumes paused at its checkpoint', async ({ page }) => {
  await startSession(page);
  await skipTime(page, 200_000);
  await tap(page, 'Easier version');
  await expect(findControl(page, 'Usual version')).toBeVisible();
  // The database runs one task at a time, so this read follows the checkpoint's write.
  await page.evaluate(() => window.services.database.read(async () => undefined));
  await page.reload();
  await tap(page, 'Resume session');
  await tap(page, 'Resume');
  await expect(page.getByText('Round 2 of 3')).toBeVisible();
  await expect(findControl(page, 'Usual version')).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
]) {
  test(`controls never move at ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const seed = createPlayerSeed(undefined, { profile: { locale: 'pt-PT' } });
    await openApp(page, { seed, now: TEST_NOW.toISOString(), hidePanel: true });
    await tap(page, 'Começar treino');
    await waitUntilSessionRuns(page);
    const names = [/^(Versão|Mais 15)/, 'Anterior', 'Pausa', 'Saltar', 'Terminar treino'];
    const measureControls = () =>
      Promise.all(names.map((name) => findControl(page, name).boundingBox()));
    const initialBoxes = await measureControls();

    for (const [skippedSec, text] of [
      [50, 'Série 2 de 3'],
      [75, 'Hora de descansar'],
      [265, 'Último exercício'],
    ] as const) {
      await skipTime(page, skippedSec * 1000);
      await page.getByText(text).waitFor();
      expect(await measureControls()).toEqual(initialBoxes);
    }
  });
}
