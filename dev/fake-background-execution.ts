import type { BackgroundExecution } from '@/lib/player/background-execution';

export type FakeBackgroundExecution = BackgroundExecution & {
  state: {
    isRunning: boolean;
    /** True as on iOS; false as with Android's foreground service. */
    canBeSuspended: boolean;
    /** Makes `start` fail. */
    error?: Error;
  };
};

export function createFakeBackgroundExecution(): FakeBackgroundExecution {
  const state: FakeBackgroundExecution['state'] = { isRunning: false, canBeSuspended: true };
  return {
    state,
    async start() {
      if (state.error) throw state.error;
      state.isRunning = true;
      return { canBeSuspended: state.canBeSuspended };
    },
    async stop() {
      state.isRunning = false;
    },
  };
}
