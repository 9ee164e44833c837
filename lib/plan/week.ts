import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, getWeekStart, type LocalDate } from '@/lib/dates';

import type { PlanView } from './plan-view';

/** A past day without a session is `rest`, whether or not one was planned for it. */
export type WeekDay = { date: LocalDate; status: 'done' | 'planned' | 'rest'; isToday: boolean };

/** Monday to Sunday. `doneDates` also covers earlier plans, so a new plan clears no tick. */
export function listWeekDays({ sessions, today }: PlanView, doneDates: LocalDate[]): WeekDay[] {
  const weekStart = getWeekStart(today);
  return Array.from({ length: daysInWeek }, (_, offset) => {
    const date = addLocalDays(weekStart, offset);
    const isPlanned = sessions.some((session) => session.scheduledDate === date);
    const status = doneDates.includes(date) ? 'done' : isPlanned ? 'planned' : 'rest';
    return { date, status, isToday: date === today };
  });
}
