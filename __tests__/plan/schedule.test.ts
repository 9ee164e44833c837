import { derivePlanView, getDayState, type PlanView } from '@/lib/plan/plan-view';
import { hasNextSessionMoved } from '@/lib/plan/schedule';
import { listWeekDays } from '@/lib/plan/week';
import type { Workout } from '@/lib/records';
import {
  createPlanRecords,
  createPlanView,
  createSessionWorkout,
  type PlanScenario,
} from '@/test/plan-builders';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const FRIDAY = '2027-01-08';

const listDates = (view: PlanView) => view.sessions.map((session) => session.scheduledDate);

describe('the state of a day', () => {
  it.each<[string, PlanScenario, string, string | undefined]>([
    ['a chosen weekday', { today: MONDAY }, 'due', MONDAY],
    ['another weekday', { doneCount: 1, today: TUESDAY }, 'rest', WEDNESDAY],
    [
      'the day the plan was created',
      { plan: { createdOn: MONDAY }, today: MONDAY },
      'rest',
      WEDNESDAY,
    ],
    ['a rest date', { plan: { restDates: [MONDAY] }, today: MONDAY }, 'rest', WEDNESDAY],
    ['the day of a workout', { doneCount: 1, today: MONDAY }, 'done', WEDNESDAY],
    [
      'a rest day on which the session was started instead',
      { doneCount: 2, feedback: { 2: { localDate: TUESDAY } }, today: TUESDAY },
      'done',
      WEDNESDAY,
    ],
    [
      'the day before a workout, after travel to the west',
      { doneCount: 1, feedback: { 1: { localDate: TUESDAY } }, today: MONDAY },
      'done',
      WEDNESDAY,
    ],
    [
      'an open pause',
      { plan: { pauseIntervals: [{ startDate: MONDAY }] }, today: FRIDAY },
      'paused',
      undefined,
    ],
    [
      'the day of resuming',
      { plan: { pauseIntervals: [{ startDate: MONDAY, endDate: FRIDAY }] }, today: FRIDAY },
      'due',
      FRIDAY,
    ],
    ['any day after session 28', { doneCount: 28 }, 'finished', undefined],
  ])('%s', (_name, scenario, kind, sessionDate) => {
    expect(getDayState(createPlanView(scenario))).toMatchObject({
      kind,
      ...(sessionDate && { sessionDate }),
    });
  });

  it('shows the same pending session on a coming day', () => {
    const view = createPlanView({ today: MONDAY });
    expect(getDayState(view, TUESDAY)).toMatchObject({
      kind: 'rest',
      session: { index: 1 },
      sessionDate: WEDNESDAY,
    });
  });
});

describe('session dates', () => {
  it('fill the chosen weekdays for seven weeks', () => {
    const dates = listDates(createPlanView());
    expect(dates.slice(0, 5)).toEqual([MONDAY, WEDNESDAY, FRIDAY, '2027-01-09', '2027-01-11']);
    expect(dates.at(-1)).toBe('2027-02-20');
  });

  it.each([
    ['2027-03-27', ['2027-03-27', '2027-03-28', '2027-03-29', '2027-04-02']],
    ['2027-10-30', ['2027-10-30', '2027-10-31', '2027-11-01', '2027-11-05']],
  ])('cross the change of daylight saving time after %s', (today, expectedDates) => {
    const view = createPlanView({ answers: { weekdays: [0, 1, 5, 6] }, today });
    expect(listDates(view).slice(0, 4)).toEqual(expectedDates);
  });

  it('follow edited weekdays at once', () => {
    const records = createPlanRecords({});
    const questionnaire = { ...records.questionnaire, weekdays: [2, 3, 4, 5] };
    expect(listDates(derivePlanView({ ...records, questionnaire }, MONDAY))[0]).toBe(TUESDAY);
  });

  it('are unknown while the plan is paused', () => {
    const view = createPlanView({
      doneCount: 1,
      plan: { pauseIntervals: [{ startDate: TUESDAY }] },
    });
    expect(listDates(view)).toEqual([MONDAY, ...Array<null>(27).fill(null)]);
  });
});

describe('session status', () => {
  function listStatuses(workouts: Workout[]) {
    const view = derivePlanView({ ...createPlanRecords({}), workouts }, FRIDAY);
    return view.sessions.slice(0, 3).map((session) => session.status);
  }

  it('is done after a workout that ended early', () => {
    const workouts = [createSessionWorkout(1, { completedFully: false })];
    expect(listStatuses(workouts)).toEqual(['done', 'pending', 'pending']);
  });

  it('does not reopen when an earlier workout is deleted', () => {
    expect(listStatuses([createSessionWorkout(2)])).toEqual(['skipped', 'done', 'pending']);
  });

  it('counts a session once when two devices finished it', () => {
    const workouts = [createSessionWorkout(1), createSessionWorkout(1)];
    expect(listStatuses(workouts)).toEqual(['done', 'pending', 'pending']);
  });

  it('ignores two-minute routines and the workouts of other plans', () => {
    const workouts = [
      createSessionWorkout(1, { plannedSessionId: undefined }),
      createSessionWorkout(2, { plannedSessionId: '11:2' }),
    ];
    expect(listStatuses(workouts)).toEqual(['pending', 'pending', 'pending']);
  });
});

describe('hasNextSessionMoved', () => {
  it.each<[PlanScenario, boolean]>([
    [{ today: TUESDAY }, true],
    [{ doneCount: 1, today: TUESDAY }, false],
    [{ plan: { restDates: [MONDAY] }, today: MONDAY }, true],
    [{ plan: { createdOn: MONDAY }, today: TUESDAY }, false],
    [
      { plan: { pauseIntervals: [{ startDate: MONDAY, endDate: TUESDAY }] }, today: TUESDAY },
      false,
    ],
  ])('with %j is %s', (scenario, expected) => {
    const { plan, history, today } = createPlanView(scenario);
    expect(hasNextSessionMoved(plan, history, today)).toBe(expected);
  });
});

it('shows a day whose session moved as a rest day in the week', () => {
  const days = listWeekDays(createPlanView({ doneCount: 1, today: FRIDAY }), [MONDAY]);
  expect(days.map((day) => day.status).join(' ')).toBe('done rest rest rest planned planned rest');
  expect(days.find((day) => day.isToday)?.date).toBe(FRIDAY);
});
