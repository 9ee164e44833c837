import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { WriteOptions } from '@/db/database';
import type { Unsubscribe } from '@/lib/device';
import { createEmitter } from '@/lib/emitter';
import type { SessionRequest, SessionResult } from '@/lib/navigation';
import type { Services } from '@/lib/services';

import { type OpenResult, openSession, storeSession, updateCheckpoint } from './checkpoint';
import type { Control } from './controls';
import type { CueOptions } from './cue-scheduler';
import { endPause, getLastActiveAt, isFinished, type Session } from './session';
import { createSessionRunner } from './session-runner';
import { DEFAULT_SOUND_SETTINGS } from './sound-settings';

/** `tooShort` and `discarded` store no workout: the first ran to its end, the second was ended. */
export type SessionStatus =
  'running' | 'paused' | 'saving' | 'saveFailed' | 'saved' | 'tooShort' | 'discarded';

export type PlayerState =
  | { status: 'idle' | 'opening' | 'openFailed' | 'outdated' | 'unavailable'; session?: undefined }
  | { status: Exclude<SessionStatus, 'saved'>; session: Session }
  | { status: 'saved'; session: Session; result: SessionResult };

export type SessionController = {
  getState(): PlayerState;
  subscribe(listener: () => void): Unsubscribe;
  setCueOptions(options: CueOptions): void;
  /** A new session runs at once; a restored one is paused. */
  open(request: SessionRequest): void;
  pause(): void;
  resume(): void;
  /** Ignored unless the session is running. */
  applyControl(control: Control): void;
  /** Stores what was done. Call it again after `saveFailed`. */
  end(): void;
  /** Stops everything. A session that has not ended keeps its checkpoint. */
  close(): void;
  /** Cancels the notifications of a session that an earlier process was running. */
  cleanUpAfterTermination(): void;
};

export function createSessionController(services: Services): SessionController {
  const { clock, database, deviceLocale, logger } = services;
  const changes = createEmitter();
  let state: PlayerState = { status: 'idle' };
  let pausedAtMs = 0;
  let cueOptions: CueOptions = { ...DEFAULT_SOUND_SETTINGS, locale: deviceLocale.getLocale() };

  const runner = createSessionRunner(services, () => cueOptions, {
    onTick: (session) => setState({ status: 'running', session }),
    // No query reads the checkpoint of a running session.
    onCheckpoint: (session) => saveCheckpoint(session, { isSilent: true }),
    onFinish: saveWorkout,
  });

  function setState(nextState: PlayerState): void {
    state = nextState;
    changes.emit();
  }

  /** Shows `pendingState` until `outcome` settles, unless the player has closed meanwhile. */
  function awaitOutcome<Result>(
    pendingState: PlayerState,
    outcome: Promise<Result>,
    onSuccess: (result: Result) => void,
    failedState: PlayerState,
  ): void {
    setState(pendingState);
    outcome.then(
      (result) => state === pendingState && onSuccess(result),
      (error: unknown) => {
        logger.logError(`Session write failed with status "${pendingState.status}"`, error);
        if (state === pendingState) setState(failedState);
      },
    );
  }

  function saveCheckpoint(session: Session, options?: WriteOptions): void {
    database
      .write((transaction) => updateCheckpoint(transaction, session), options)
      .catch((error: unknown) => logger.logError('Checkpoint write failed', error));
  }

  function saveWorkout(session: Session): void {
    const unsavedStatus = isFinished(session) ? 'tooShort' : 'discarded';
    awaitOutcome(
      { status: 'saving', session },
      database.write((transaction) => storeSession(transaction, session)),
      (result) =>
        setState(
          result ? { status: 'saved', session, result } : { status: unsavedStatus, session },
        ),
      { status: 'saveFailed', session },
    );
  }

  function setPaused(session: Session, elapsedPauseMs = 0): void {
    pausedAtMs = clock.getMonotonicMs() - elapsedPauseMs;
    setState({ status: 'paused', session });
  }

  function handleOpenResult(result: OpenResult): void {
    if (!('session' in result)) return setState({ status: result.kind });
    const { kind, session } = result;
    if (kind === 'new') return runner.start(session);
    if (isFinished(session)) return saveWorkout(session);
    // Only the wall clock can measure the time since another process ran.
    setPaused(
      session,
      Math.max(0, differenceInMilliseconds(clock.getNow(), getLastActiveAt(session))),
    );
  }

  function pause(): void {
    const session = runner.pause();
    if (!session) return;
    setPaused(session);
    saveCheckpoint(session);
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setCueOptions(options) {
      cueOptions = options;
    },
    open(request) {
      awaitOutcome(
        { status: 'opening' },
        database.write((transaction) => openSession(transaction, request)),
        handleOpenResult,
        { status: 'openFailed' },
      );
    },
    pause,
    resume() {
      if (state.status !== 'paused') return;
      const pauseMs = Math.round(clock.getMonotonicMs() - pausedAtMs);
      runner.resume(endPause(state.session, pauseMs, clock.getNow()));
    },
    applyControl: runner.applyControl,
    end() {
      pause();
      if (state.status === 'paused' || state.status === 'saveFailed') saveWorkout(state.session);
    },
    close() {
      pause();
      if (state.status === 'saveFailed') saveCheckpoint(state.session);
      setState({ status: 'idle' });
    },
    cleanUpAfterTermination: runner.stopPlayback,
  };
}
