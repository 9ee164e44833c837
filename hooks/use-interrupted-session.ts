import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useIsSessionActive } from '@/hooks/use-player';
import { readCheckpoint } from '@/lib/player/checkpoint';
import type { Session } from '@/lib/player/session';

/** The checkpoint of a session that no open player is running, or null. */
export function useInterruptedSession(): Session | null {
  const isSessionActive = useIsSessionActive();
  const { data } = useDatabaseQuery(['interruptedSession', isSessionActive], async (reader) =>
    isSessionActive ? null : readCheckpoint(reader),
  );
  return data ?? null;
}
