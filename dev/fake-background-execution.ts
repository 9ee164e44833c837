import type { BackgroundExecution } from '@/lib/player/background-execution';

export type FakeBackgroundExecution = BackgroundExecution;

export function createFakeBackgroundExecution(): FakeBackgroundExecution {
  return {};
}
