import { screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seed';

import { renderApp, type TestApp } from './render-app';
import { createPlayerSeed } from './session-builders';

/** Starts the app and today's session. No time has passed in the session. */
export async function openPlayer(seed: Seed = createPlayerSeed()): Promise<TestApp> {
  const app = await renderApp({ seed });
  await app.pressNow(/^(Start session|Começar treino)$/);
  await screen.findByRole('timer');
  return app;
}

export function getCountdownSec(): number {
  return Number(/\d+/.exec(screen.getByRole('timer').props['aria-label'])?.[0]);
}

/** Moves the session forward in one step, without rendering the seconds in between. */
export function skipSessionTime(app: TestApp, durationMs: number): Promise<void> {
  app.services.clock.suspend(durationMs);
  return app.advance(0);
}
