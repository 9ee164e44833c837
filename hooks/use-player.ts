import { createContext, use, useSyncExternalStore } from 'react';

import type { PlayerState, SessionController } from '@/lib/player/session-controller';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = use(SessionControllerContext);
  if (!controller) throw new Error('useSessionController requires a PlayerProvider');
  return controller;
}

export function usePlayerState(): PlayerState {
  const { subscribe, getState } = useSessionController();
  return useSyncExternalStore(subscribe, getState);
}

/** True from the start of a session until the player closes, pauses included. */
export function useIsSessionActive(): boolean {
  const { subscribe, getState } = useSessionController();
  return useSyncExternalStore(subscribe, () => getState().status !== 'idle');
}
