import { type ReactElement, useState } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

const SKIPPED_SEC = 90;
const STEP_MS = 250;

export function LockSection({ services }: Props): ReactElement {
  const { appLifecycle, backgroundExecution, clock, wakeLock } = services;
  const [isSkipping, setIsSkipping] = useState(false);
  const isLocked = !appLifecycle.isForeground();

  function setLock(state: 'running' | 'suspended' | 'unlocked'): void {
    appLifecycle.setForeground(state === 'unlocked');
    clock.setSuspended(state === 'suspended');
    // Hidden like a locked screen, and still laid out.
    document.body.style.visibility = state === 'unlocked' ? '' : 'hidden';
  }

  /** Time passes in small steps, so that a running process sees its timers on time. */
  async function skipSeconds(): Promise<void> {
    setIsSkipping(true);
    for (let skippedMs = 0; skippedMs < SKIPPED_SEC * 1000; skippedMs += STEP_MS) {
      clock.skip(STEP_MS);
      await new Promise((resolve) => setTimeout(resolve));
    }
    setIsSkipping(false);
  }

  return (
    <fieldset>
      <legend>Lock</legend>
      <pre>
        {`Screen: ${isLocked ? 'locked' : 'unlocked'}
Wake lock: ${wakeLock.state.isHeld ? 'held' : 'released'}
Background execution: ${backgroundExecution.state.isRunning ? 'running' : 'stopped'}`}
      </pre>
      <button disabled={isLocked} onClick={() => setLock('running')}>
        Lock, process running
      </button>
      <button disabled={isLocked} onClick={() => setLock('suspended')}>
        Lock, process suspended
      </button>
      <button disabled={isSkipping} onClick={() => void skipSeconds()}>
        +{SKIPPED_SEC} seconds
      </button>
      <button disabled={!isLocked || isSkipping} onClick={() => setLock('unlocked')}>
        Unlock
      </button>
    </fieldset>
  );
}
