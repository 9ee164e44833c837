import type { Reader } from '@/db/database';
import type { SessionRequest } from '@/lib/navigation';
import { readDayChoices } from '@/lib/plan/day-choices';
import { loadPlanView } from '@/lib/plan/load-plan';
import { getDayState } from '@/lib/plan/plan-view';
import { getTodaySession } from '@/lib/plan/today-session';

/**
 * The session that a reminder's action starts. Null when the plan is paused or finished, or
 * today's session is done. `start` keeps a low-energy mode that Today has selected.
 */
export async function findSessionRequest(
  reader: Reader,
  action: 'start' | 'startLowEnergy',
  now: Date,
): Promise<SessionRequest | null> {
  const view = await loadPlanView(reader, now);
  if (!view) return null;
  const day = getDayState(view);
  if (day.kind !== 'due' && day.kind !== 'rest') return null;
  const { lowEnergy } = getTodaySession(view, day.session, await readDayChoices(reader));
  return { kind: 'planned', lowEnergy: lowEnergy || action === 'startLowEnergy' };
}
