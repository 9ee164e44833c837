import { secondsInMinute } from 'date-fns/constants';

/** The whole minutes that every screen and document shows for `activeSec`. */
export function roundToMinutes(activeSec: number): number {
  return Math.round(activeSec / secondsInMinute);
}
