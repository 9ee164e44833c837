import { createEmitter } from '@/lib/emitter';
import type { HealthAccess, HealthStore, HealthWorkout } from '@/lib/health/health-store';

export type FakeHealthStore = HealthStore & {
  state: {
    access: HealthAccess;
    /** The user's answer to the system's prompt. */
    promptAnswer: 'granted' | 'denied';
    /** While true, `saveWorkout` rejects. */
    isFailing: boolean;
    openSettingsCount: number;
  };
  /** Every `saveWorkout` argument, including those of failed calls. */
  saveCalls: HealthWorkout[];
  listWorkouts(): HealthWorkout[];
  requestPrivacyPolicy(): void;
};

export function createFakeHealthStore(): FakeHealthStore {
  const state: FakeHealthStore['state'] = {
    access: 'denied',
    promptAnswer: 'granted',
    isFailing: false,
    openSettingsCount: 0,
  };
  const saveCalls: HealthWorkout[] = [];
  const workouts = new Map<string, HealthWorkout>();
  const privacyRequests = createEmitter();

  return {
    provider: 'appleHealth',
    state,
    saveCalls,
    getAccess: async () => state.access,
    async requestPermission() {
      if (state.access === 'denied') state.access = state.promptAnswer;
      return state.access;
    },
    async saveWorkout(workout) {
      saveCalls.push(workout);
      if (state.access !== 'granted') throw new Error(`Health store access is ${state.access}`);
      if (state.isFailing) throw new Error(`Saving of workout ${workout.id} failed`);
      const storedVersion = workouts.get(workout.id)?.version ?? 0;
      if (workout.version > storedVersion) workouts.set(workout.id, workout);
    },
    async openSettings() {
      state.openSettingsCount += 1;
    },
    subscribeToPrivacyRequests: privacyRequests.subscribe,
    listWorkouts: () => [...workouts.values()],
    requestPrivacyPolicy: () => privacyRequests.emit(),
  };
}
