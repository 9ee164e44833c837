import type { Unsubscribe } from '@/lib/device';
import type { Services } from '@/lib/services';

import { createBackgroundGuidance } from './background-guidance';
import type { Control } from './controls';
import { createCueScheduler, type CueOptions } from './cue-scheduler';
import {
  advanceSession,
  getRemainingMs,
  getRemainingSec,
  isFinished,
  type Session,
} from './session';

/** Longer than the finish tone and phrase. */
const FINISH_CUE_MS = 4000;

type Listeners = {
  /** What the player shows has changed: at most once a second, apart from controls. */
  onTick(session: Session): void;
  onCheckpoint(session: Session): void;
  onFinish(session: Session): void;
};

export type SessionRunner = {
  start(session: Session): void;
  resume(session: Session): void;
  applyControl(control: Control): void;
  /** Returns the paused session, or null if none was running or it has just finished. */
  pause(): Session | null;
  /** Stops the cues, background execution and notifications. */
  stopPlayback(): void;
};

/**
 * Moves a session forward by the monotonic time since its last update. Timers only prompt an update,
 * so a late or missing one changes nothing but the cues that it makes overdue.
 */
export function createSessionRunner(
  services: Services,
  getOptions: () => CueOptions,
  { onTick, onCheckpoint, onFinish }: Listeners,
): SessionRunner {
  const { appLifecycle, clock } = services;
  const cues = createCueScheduler(services, getOptions);
  const background = createBackgroundGuidance(services, getOptions);
  let running: { session: Session; updatedAtMs: number } | null = null;
  let cancelTimer: (() => void) | undefined;
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  const getNowMs = (): number => Math.floor(clock.getMonotonicMs());

  function stopPlayback(): void {
    cues.stop();
    background.stop();
  }

  function stopUpdates(): void {
    running = null;
    cancelTimer?.();
    unsubscribeFromLifecycle?.();
  }

  function finish(session: Session, isCuePlaying: boolean): void {
    stopUpdates();
    background.updateNotifications(session, getNowMs());
    onFinish(session);
    if (isCuePlaying) cancelTimer = clock.setTimeout(stopPlayback, FINISH_CUE_MS);
    else stopPlayback();
  }

  function scheduleUpdate(session: Session, updatedAtMs: number): void {
    running = { session, updatedAtMs };
    background.updateNotifications(session, updatedAtMs);
    const nextSecondMs = getRemainingMs(session) % 1000 || 1000;
    cancelTimer?.();
    cancelTimer = clock.setTimeout(update, Math.min(nextSecondMs, cues.getNextCueDelayMs(session)));
  }

  function update(): void {
    if (!running) return;
    const previous = running.session;
    const nowMs = getNowMs();
    const elapsedMs = nowMs - running.updatedAtMs;
    const session = advanceSession(previous, elapsedMs);
    const isCuePlaying = cues.playDueCues(previous, elapsedMs);
    if (isFinished(session)) return finish(session, isCuePlaying);

    scheduleUpdate(session, nowMs);
    const isNewStep = session.stepIndex !== previous.stepIndex;
    if (isNewStep) onCheckpoint(session);
    const isNewSecond = getRemainingSec(session) !== getRemainingSec(previous);
    if (isNewStep || (isNewSecond && appLifecycle.isForeground())) onTick(session);
  }

  function handleLifecycleChange(isForeground: boolean): void {
    update();
    if (!running) return;
    // The system is most likely to end the process after it has left the foreground.
    if (isForeground) onTick(running.session);
    else onCheckpoint(running.session);
  }

  function resume(session: Session): void {
    // Background execution may still be running for the previous session's finish cue.
    stopPlayback();
    unsubscribeFromLifecycle = appLifecycle.subscribe(handleLifecycleChange);
    background.start();
    scheduleUpdate(session, getNowMs());
    onTick(session);
  }

  return {
    start(session) {
      resume(session);
      cues.playOpeningCue(session);
    },
    resume,
    stopPlayback,
    applyControl(control) {
      update();
      if (!running) return;
      const previous = running.session;
      const session = control(previous);
      const isJump =
        session.stepIndex !== previous.stepIndex ||
        session.stepElapsedMs !== previous.stepElapsedMs;
      if (isJump || session.steps !== previous.steps) cues.stop();
      if (isJump) cues.playOpeningCue(session);
      if (isFinished(session)) return finish(session, true);
      scheduleUpdate(session, running.updatedAtMs);
      onCheckpoint(session);
      onTick(session);
    },
    pause() {
      update();
      if (!running) return null;
      const { session } = running;
      stopUpdates();
      stopPlayback();
      return session;
    },
  };
}
