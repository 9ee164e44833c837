import fc from 'fast-check';

import { createFakeAppLifecycle } from '@/dev/fake-app-lifecycle';
import { goToPreviousExercise, skipBlock, toggleEasierVersion } from '@/lib/player/controls';
import { getRemainingMs } from '@/lib/player/session';
import { createSessionController } from '@/lib/player/session-controller';
import { createFakeClock } from '@/test/fake-clock';
import { listNewWorkouts, listPlayedTones, startSession } from '@/test/player-device';
import {
  advanceModel,
  createPlayerModel,
  getModelRemainingMs,
  isModelFinished,
  jumpModel,
  saveModelCheckpoint,
} from '@/test/player-model';

const CONTROLS = { skip: skipBlock, previous: goToPreviousExercise, easier: toggleEasierVersion };

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'wait',
    'togglePause',
    'skip',
    'previous',
    'easier',
    'lockRunning',
    'lockSuspended',
    'changeWallClock',
    'terminateProcess',
  ),
  // A suspension lasts longer than a countdown and the allowed delay of a cue.
  durationMs: fc.integer({ min: 41, max: 500 }).map((ticks) => ticks * 100),
});

async function runActions(actions: { kind: string; durationMs: number }[]) {
  let { services, controller } = await startSession();
  const model = createPlayerModel();
  const { playedCues } = services.cuePlayer.state;

  async function runProcess(durationMs: number) {
    await services.clock.advance(durationMs);
    advanceModel(model, durationMs);
  }

  function lockScreen() {
    services.appLifecycle.setForeground(false);
    if (!model.isPaused) saveModelCheckpoint(model);
  }

  async function suspendProcess(durationMs: number) {
    const phaseEndMs = model.positionMs + getModelRemainingMs(model);
    const cueCount = playedCues.length;
    services.clock.suspend(durationMs);
    advanceModel(model, durationMs, true);
    services.appLifecycle.setForeground(true);
    if (model.positionMs >= phaseEndMs) saveModelCheckpoint(model);
    const lateCues = playedCues.splice(cueCount);
    // Only a countdown or a name that is under a second late may play.
    expect(lateCues.filter((cue) => !/^(phrase:countdown|speech)/.test(cue))).toEqual([]);
    expect(lateCues.length).toBeLessThanOrEqual(1);
  }

  /** The old process keeps its timers and listeners, but its clock never advances again. */
  async function restartProcess() {
    const clock = createFakeClock(services.clock.getNow());
    clock.suspend(12_345);
    services = { ...services, clock, appLifecycle: createFakeAppLifecycle() };
    controller = createSessionController(services);
    controller.cleanUpAfterTermination();
    controller.open({ kind: 'resume' });
    Object.assign(model, model.checkpoint, { isPaused: true });
  }

  function togglePause() {
    if (model.isPaused) controller.resume();
    else controller.pause();
    model.isPaused = !model.isPaused;
    saveModelCheckpoint(model);
  }

  for (const { kind, durationMs } of actions) {
    if (isModelFinished(model)) break;
    if (kind === 'wait') await runProcess(durationMs);
    if (kind === 'togglePause') togglePause();
    if (kind in CONTROLS) controller.applyControl(CONTROLS[kind]);
    if (kind === 'easier' && !model.isPaused) saveModelCheckpoint(model);
    if ((kind === 'skip' || kind === 'previous') && !model.isPaused) jumpModel(model, kind);
    if (kind.startsWith('lock')) lockScreen();
    if (kind === 'lockRunning') await runProcess(durationMs);
    if (kind === 'lockSuspended') await suspendProcess(durationMs);
    if (kind === 'changeWallClock') {
      services.clock.setNow(new Date(services.clock.getNow().getTime() + durationMs * 20));
    }
    if (kind === 'terminateProcess') await restartProcess();
    services.appLifecycle.setForeground(true);
    await services.clock.advance(0);

    const remainingMs = getRemainingMs(controller.getState().session!);
    expect(Math.abs(remainingMs - getModelRemainingMs(model))).toBeLessThanOrEqual(50);
    expect(listPlayedTones(services)).toHaveLength(model.toneCount);
    const countdowns = playedCues.filter((cue) => cue === 'phrase:countdown:en');
    expect(countdowns).toHaveLength(model.countdownCount);
    if (model.isPaused) expect(services.notifier.listPending('transition')).toEqual([]);
  }

  if (model.isPaused) togglePause();
  await runProcess(430_000);
  return { services, model };
}

test('any sequence of actions keeps time, plays each cue once and stores one workout', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 5, maxLength: 40 }),
      async (actions) => {
        const { services, model } = await runActions(actions);
        const expectedWorkouts = model.activeMs < 60_000 ? [] : [Math.round(model.activeMs / 1000)];

        const workouts = await listNewWorkouts(services);
        expect(workouts.map(({ activeSec }) => activeSec)).toEqual(expectedWorkouts);
        expect(listPlayedTones(services)).toHaveLength(model.toneCount);
        expect(services.notifier.listPending('transition')).toEqual([]);
        expect(services.backgroundExecution.state.isRunning).toBe(false);
        expect(services.logger.errors).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});
