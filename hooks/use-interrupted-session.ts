import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useIsSessionActive } from '@/hooks/use-player';
import { readCheckpoint } from '@/lib/player/checkpoint';
import type { Session } from '@/lib/player/session';

/** The session that the process ended under, or null. */
export function useInterruptedSession(): Session | null {
  const isSessionActive = useIsSessionActive();
  const { data } = useDatabaseQuery(['interruptedSession', isSessionActive], async (reader) =>
    isSessionActive ? null : readCheckpoint(reader),
  );
  return data ?? null;
}
