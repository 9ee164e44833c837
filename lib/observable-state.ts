import type { Unsubscribe } from '@/lib/device';
import { createEmitter } from '@/lib/emitter';

/** In-memory state, in the form that `useSyncExternalStore` reads. */
export type ObservableState<State> = {
  getSnapshot(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
};

export function createObservableState<State>(initialState: State): ObservableState<State> {
  const updates = createEmitter();
  let state = initialState;
  return {
    getSnapshot: () => state,
    update(changes) {
      state = { ...state, ...changes };
      updates.emit();
    },
    subscribe: updates.subscribe,
  };
}
