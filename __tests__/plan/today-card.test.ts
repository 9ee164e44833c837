import { addHours } from 'date-fns/addHours';

import type { DayChoices } from '@/lib/plan/day-choices';
import { getTodayCard } from '@/lib/plan/today-card';
import { createPlanView, type PlanScenario, type SessionFeedback } from '@/test/plan-builders';

const FIXED = { fixedDuration: true };
const AFTER_CHECK_IN_HOURS = 100;

function getCard(scenario: PlanScenario, hoursAfterWorkout: number, choices: DayChoices = {}) {
  const view = createPlanView(scenario);
  const now = addHours(view.history.at(-1)!.endedAt, hoursAfterWorkout);
  return getTodayCard(view, choices, now.getTime());
}

describe('check-in', () => {
  it.each([
    [19.9, undefined],
    [20, 'checkIn'],
    [72, 'checkIn'],
    [72.1, undefined],
  ])('%d hours after a workout, the card is %s', (hours, expectedKind) => {
    expect(getCard({ doneCount: 1 }, hours)?.kind).toBe(expectedKind);
  });

  it.each<[boolean, SessionFeedback['answers'], number, string | undefined]>([
    [false, { 24: 'same' }, 50, undefined],
    [true, { 24: 'same' }, 47, undefined],
    [true, { 24: 'same' }, 48, 'checkIn'],
    [true, { 49: 'same' }, 60, undefined],
  ])(
    'with fixedDuration %s and answers %j, at %i hours the card is %s',
    (fixedDuration, answers, hours, kind) => {
      const scenario = { answers: { fixedDuration }, doneCount: 1, feedback: { 1: { answers } } };
      expect(getCard(scenario, hours)?.kind).toBe(kind);
    },
  );

  it('also follows the plan’s last session', () => {
    expect(getCard({ doneCount: 28 }, 24)?.kind).toBe('checkIn');
  });

  it('stays dismissed until the next question is due', () => {
    const scenario = { answers: FIXED, doneCount: 1 };
    const choices = { dismissedCardIds: { checkIn: getCard(scenario, 24)!.id } };
    expect(getCard(scenario, 30, choices)).toBeNull();
    expect(getCard(scenario, 48, choices)?.kind).toBe('checkIn');
  });

  it('comes before the explanation of a change', () => {
    const scenario = { doneCount: 10, feedback: { 10: { effort: 5 } } };
    expect(getCard(scenario, 24)?.kind).toBe('checkIn');
    expect(getCard(scenario, AFTER_CHECK_IN_HOURS)).toMatchObject({ kind: 'change', minutes: 11 });
  });
});

describe('pause suggestion', () => {
  const worse: SessionFeedback = { answers: { 24: 'worse' } };

  it.each<[string, PlanScenario, string | undefined]>([
    [
      'two worse answers in a row',
      { doneCount: 2, feedback: { 1: worse, 2: worse } },
      'pauseSuggestion',
    ],
    ['one worse answer', { doneCount: 2, feedback: { 2: worse } }, undefined],
    [
      'another answer between two',
      { doneCount: 3, feedback: { 1: worse, 2: { answers: { 24: 'same' } }, 3: worse } },
      undefined,
    ],
    ['a session done since', { doneCount: 3, feedback: { 1: worse, 2: worse } }, undefined],
    [
      'a pause taken since',
      {
        doneCount: 2,
        feedback: { 1: worse, 2: worse },
        plan: { pauseIntervals: [{ startDate: '2027-01-07', endDate: '2027-01-09' }] },
      },
      undefined,
    ],
  ])('after %s', (_name, scenario, expectedKind) => {
    expect(getCard(scenario, AFTER_CHECK_IN_HOURS)?.kind).toBe(expectedKind);
  });
});

describe('rule 4: the offer of one more minute', () => {
  const comfortable: SessionFeedback = { effort: 3, answers: { 48: 'same' } };
  const eightComfortable = Object.fromEntries(
    Array.from({ length: 8 }, (_, offset) => [offset + 1, comfortable]),
  );

  function getOfferCard({ feedback, ...changes }: PlanScenario) {
    const scenario = {
      answers: FIXED,
      doneCount: 8,
      feedback: { ...eightComfortable, ...feedback },
    };
    return getCard({ ...scenario, ...changes }, AFTER_CHECK_IN_HOURS);
  }

  it('follows eight comfortable sessions, and changes nothing by itself', () => {
    expect(getOfferCard({})).toMatchObject({
      kind: 'offer',
      currentMinutes: 10,
      offeredMinutes: 11,
    });
  });

  it('stays open while a ninth session awaits its check-in', () => {
    expect(getOfferCard({ doneCount: 9 })?.kind).toBe('offer');
  });

  it.each<[string, PlanScenario]>([
    ['a growing plan', { answers: { fixedDuration: false } }],
    ['seven sessions', { doneCount: 7 }],
    ['an effort of 4', { feedback: { 2: { ...comfortable, effort: 4 } } }],
    ['a low-energy session', { feedback: { 2: { ...comfortable, lowEnergy: true } } }],
    ['a session ended early', { feedback: { 2: { ...comfortable, completedFully: false } } }],
    ['a session without an effort', { feedback: { 2: { ...comfortable, effort: undefined } } }],
    [
      'a session without a 48-hour answer',
      { feedback: { 2: { effort: 2, answers: { 24: 'same' } } } },
    ],
    ['a worse answer', { feedback: { 2: { effort: 2, answers: { 24: 'worse', 48: 'same' } } } }],
    [
      'two recent low-energy sessions',
      { doneCount: 10, feedback: { 9: { lowEnergy: true }, 10: { lowEnergy: true } } },
    ],
    ['a declined offer', { plan: { durationOverrides: [{ fromSessionIndex: 9, minutes: 10 }] } }],
    [
      'a length of 17 minutes',
      { plan: { durationOverrides: [{ fromSessionIndex: 1, minutes: 17 }] } },
    ],
    [
      'a long pause',
      { plan: { pauseIntervals: [{ startDate: '2027-01-17', endDate: '2027-01-30' }] } },
    ],
  ])('is not made with %s', (_name, scenario) => {
    expect(getOfferCard(scenario)).toBeNull();
  });

  it('can be undone once accepted', () => {
    const plan = { durationOverrides: [{ fromSessionIndex: 9, minutes: 11 }] };
    expect(getOfferCard({ plan })).toMatchObject({
      reason: 'accepted',
      minutes: 11,
      undoMinutes: 10,
    });
  });
});
