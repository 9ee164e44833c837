import type { Seed } from '@/dev/seed';
import type { ReminderSettings } from '@/lib/records';

import { createQuestionnaire, createSeed, type SeedOptions } from './fixtures';

/** Monday and Thursday at 18:00, chosen under the plan of `createQuestionnaire()`. */
export function createReminderSettings(
  overrides: Partial<ReminderSettings> = {},
): ReminderSettings {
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
