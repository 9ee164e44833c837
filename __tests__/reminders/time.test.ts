import { findNextReminder, formatNextReminder, formatSchedule } from '@/lib/reminders/descriptions';
import { findNextOccurrence, formatTimeOfDay } from '@/lib/reminders/time';

const ENGLISH = { locale: 'en', uses24HourClock: true } as const;
const PORTUGUESE = { locale: 'pt-PT', uses24HourClock: true } as const;
const CHOICES = { enabled: true, weekdays: [1, 4], time: '18:00' };
const THURSDAY_MORNING = new Date('2027-01-28T09:41:00Z');

describe('findNextOccurrence in Lisbon', () => {
  test.each([
    ['later today', [1, 4], '18:00', '2027-01-28T09:41:00Z', '2027-01-28T18:00:00Z'],
    [
      'the next chosen day, at the exact time',
      [1, 4],
      '18:00',
      '2027-01-28T18:00:00Z',
      '2027-02-01T18:00:00Z',
    ],
    ['the same weekday a week later', [4], '09:00', '2027-01-28T09:41:00Z', '2027-02-04T09:00:00Z'],
    ['midnight', [5], '00:00', '2027-01-28T23:59:30Z', '2027-01-29T00:00:00Z'],
    [
      '18:00 local after the spring change',
      [1, 4],
      '18:00',
      '2027-03-25T19:00:00Z',
      '2027-03-29T17:00:00Z',
    ],
    [
      '18:00 local after the autumn change',
      [1, 4],
      '18:00',
      '2027-10-28T19:00:00Z',
      '2027-11-01T18:00:00Z',
    ],
    [
      '02:30 for the 01:30 that spring skips',
      [0],
      '01:30',
      '2027-03-27T12:00:00Z',
      '2027-03-28T01:30:00Z',
    ],
    [
      'the first 01:30 that autumn repeats',
      [0],
      '01:30',
      '2027-10-30T12:00:00Z',
      '2027-10-31T00:30:00Z',
    ],
  ])('returns %s', (_title, weekdays, time, now, expected) => {
    expect(findNextOccurrence(weekdays, time, new Date(now))).toEqual(new Date(expected));
  });

  test('returns null without weekdays', () => {
    expect(findNextOccurrence([], '18:00', THURSDAY_MORNING)).toBeNull();
  });
});

test.each([
  ['before the weekly reminder', '2027-01-28T10:41:00Z', '2027-01-28T10:41:00Z'],
  ['after the weekly reminder', '2027-01-28T18:30:00Z', '2027-01-28T18:00:00Z'],
  ['in the past', '2027-01-28T09:00:00Z', '2027-01-28T18:00:00Z'],
])('findNextReminder with a snooze %s', (_title, snoozedUntil, expected) => {
  expect(findNextReminder(CHOICES, Date.parse(snoozedUntil), THURSDAY_MORNING)).toEqual(
    new Date(expected),
  );
});

test.each([
  ['2027-01-28T18:00:00Z', ENGLISH, 'Next reminder: today, around 18:00.'],
  ['2027-01-29T08:00:00Z', ENGLISH, 'Next reminder: tomorrow, around 08:00.'],
  ['2027-02-04T09:00:00Z', ENGLISH, 'Next reminder: Thursday 4 February, around 09:00.'],
  [
    '2027-02-01T18:00:00Z',
    PORTUGUESE,
    'Próximo lembrete: segunda-feira, 1 de fevereiro, por volta das 18:00.',
  ],
])('formatNextReminder names the day of %s', (date, timeFormat, expected) => {
  expect(formatNextReminder(new Date(date), THURSDAY_MORNING, timeFormat)).toBe(expected);
});

test.each([
  [[1, 4], ENGLISH, 'Mon, Thu 18:00'],
  [[1, 4], PORTUGUESE, 'Seg, qui 18:00'],
  [[1, 2, 3, 4, 5, 6, 0], ENGLISH, 'Every day 18:00'],
])('formatSchedule summarises weekdays %j', (weekdays, timeFormat, expected) => {
  expect(formatSchedule({ ...CHOICES, weekdays }, 'shortWeekday', timeFormat)).toBe(expected);
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['18:30', '6:30 pm'],
])('formatTimeOfDay shows %s on a 12-hour phone as %s', (time, expected) => {
  expect(formatTimeOfDay(time, false)).toBe(expected);
});
