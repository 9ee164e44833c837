import type { Seed } from '@/dev/seed';
import { toLocalDate } from '@/lib/dates';
import type { ReminderSettings } from '@/lib/records';

import { createQuestionnaire, createSeed, type SeedOptions, TEST_NOW } from './fixtures';
import { changePlan } from './today-seeds';

/** A session's notification, which reminders must leave pending. */
export const TRANSITION = {
  kind: 'transition',
  id: 'transition-1',
  title: 'Rest',
  body: '30 s',
  trigger: { kind: 'interval', delaySec: 30 },
} as const;

/** Monday and Thursday at 18:00, chosen under the plan of `createQuestionnaire()`. */
function createReminderSettings(overrides: Partial<ReminderSettings> = {}): ReminderSettings {
  return {
    enabled: true,
    weekdays: [1, 4],
    time: '18:00',
    planWeekdays: createQuestionnaire().weekdays,
    ...overrides,
  };
}

export function createReminderSeed(
  settings: Partial<ReminderSettings> = {},
  options: SeedOptions = {},
): Seed {
  return { ...createSeed(options), reminderSettings: createReminderSettings(settings) };
}

/** The account just after "Start plan". */
export function createNewPlanSeed(): Seed {
  return changePlan(createSeed(), { createdOn: toLocalDate(TEST_NOW) });
}
