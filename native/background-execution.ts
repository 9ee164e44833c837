import type { BackgroundExecution } from '@/lib/player/background-execution';

export function createBackgroundExecution(): BackgroundExecution {
  return {};
}
