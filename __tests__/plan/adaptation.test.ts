import { createPlanView, type PlanScenario } from '@/test/plan-builders';

const FIXED = { fixedDuration: true };

/** The minutes of the next session, then of the first session of each later week. */
function listUpcomingMinutes(scenario: PlanScenario) {
  return createPlanView(scenario)
    .sessions.slice(scenario.doneCount)
    .filter((session, offset) => offset === 0 || session.index % 4 === 1)
    .map((session) => session.estMinutes);
}

function getNextAdaptation(scenario: PlanScenario) {
  return createPlanView(scenario).adaptations[scenario.doneCount ?? 0];
}

describe('without adverse feedback', () => {
  it.each([0, 10, 27])('after %i sessions the plan is exactly the generated one', (doneCount) => {
    const view = createPlanView({
      doneCount,
      feedback: { 9: { effort: 3, answers: { 24: 'same' } } },
    });
    expect(view.sessions).toMatchObject(view.plan.sessions);
    expect(view.adaptations.filter((adaptation) => adaptation.change)).toEqual([]);
  });
});

describe('rule 1: worse, or effort 5', () => {
  it.each<[string, PlanScenario, number[]]>([
    [
      'worse takes a minute off and skips the next step',
      { doneCount: 10, feedback: { 10: { answers: { 24: 'worse' } } } },
      [11, 11, 12, 13, 14],
    ],
    [
      'effort 5 does the same',
      { doneCount: 10, feedback: { 10: { effort: 5 } } },
      [11, 11, 12, 13, 14],
    ],
    [
      'both on one session count once',
      { doneCount: 10, feedback: { 10: { effort: 5, answers: { 24: 'worse' } } } },
      [11, 11, 12, 13, 14],
    ],
    [
      'the worst of two answers counts',
      { doneCount: 10, feedback: { 10: { answers: { 21: 'worse', 47: 'better' } } } },
      [11, 11, 12, 13, 14],
    ],
    [
      'one answer stored on two workouts counts once',
      {
        doneCount: 12,
        feedback: { 11: { answers: { 48: 'worse' } }, 12: { answers: { 24: 'worse' } } },
      },
      [11, 12, 13, 14],
    ],
    [
      'each worse session takes another minute off',
      { doneCount: 14, feedback: { 13: { effort: 5 }, 14: { answers: { 24: 'worse' } } } },
      [12, 12, 13, 14],
    ],
    [
      'minutes never fall below 10',
      { doneCount: 1, feedback: { 1: { effort: 5 } } },
      [10, 10, 11, 13, 14, 15, 16],
    ],
    [
      'an accepted offer yields to a worse answer from another device',
      {
        answers: FIXED,
        plan: { durationOverrides: [{ fromSessionIndex: 22, minutes: 11 }] },
        doneCount: 21,
        feedback: { 21: { answers: { 48: 'worse' } } },
      },
      [10, 10],
    ],
    [
      'a fixed duration returns to 10',
      {
        answers: FIXED,
        plan: { durationOverrides: [{ fromSessionIndex: 17, minutes: 12 }] },
        doneCount: 21,
        feedback: { 21: { answers: { 24: 'worse' } } },
      },
      [10, 10],
    ],
  ])('%s', (_name, scenario, expectedMinutes) => {
    expect(listUpcomingMinutes(scenario)).toEqual(expectedMinutes);
  });

  it('explains the change and preselects low-energy mode for the next session only', () => {
    const { adaptations } = createPlanView({ doneCount: 10, feedback: { 10: { effort: 5 } } });
    expect(adaptations.slice(10, 13)).toEqual([
      { minutes: 11, change: { reason: 'veryHard', undoMinutes: 12 }, lowEnergyReason: 'veryHard' },
      { minutes: 11 },
      { minutes: 11, change: { reason: 'heldAfterReduction', undoMinutes: 13 } },
    ]);
  });

  it('leaves a session that was done before the answer at its length', () => {
    const view = createPlanView({ doneCount: 12, feedback: { 11: { answers: { 30: 'worse' } } } });
    expect(view.sessions.slice(11, 13).map((session) => session.estMinutes)).toEqual([12, 11]);
  });
});

describe('rule 2: two demanding sessions of the last four', () => {
  it.each<[string, PlanScenario['feedback'], number[]]>([
    ['two rated 4', { 5: { effort: 4 }, 8: { effort: 4 } }, [11, 13, 14, 15, 16]],
    [
      'low energy and ended early',
      { 6: { lowEnergy: true }, 7: { completedFully: false } },
      [11, 13, 14, 15, 16],
    ],
    [
      'one session with every sign',
      { 8: { effort: 4, lowEnergy: true, completedFully: false } },
      [12, 14, 15, 16, 17],
    ],
    ['one in each of two weeks', { 4: { effort: 4 }, 5: { effort: 4 } }, [12, 14, 15, 16, 17]],
  ])('%s gives %j', (_name, feedback, expectedMinutes) => {
    expect(listUpcomingMinutes({ doneCount: 8, feedback })).toEqual(expectedMinutes);
  });

  it('explains the held length without preselecting low-energy mode', () => {
    expect(
      getNextAdaptation({ doneCount: 8, feedback: { 5: { effort: 4 }, 8: { effort: 4 } } }),
    ).toEqual({
      minutes: 11,
      change: { reason: 'heldAfterDemand', undoMinutes: 12 },
    });
  });
});

describe('pause', () => {
  it.each([
    [14, '2027-02-03', [14, 15, 16, 17]],
    [14, '2027-02-04', [12, 13, 14, 15]],
    [6, '2027-02-04', [10, 11, 13, 14, 15, 16]],
  ])(
    'after %i sessions, from 28 January to %s, gives %j',
    (doneCount, endDate, expectedMinutes) => {
      const plan = { pauseIntervals: [{ startDate: '2027-01-28', endDate }] };
      expect(listUpcomingMinutes({ doneCount, plan, today: endDate })).toEqual(expectedMinutes);
    },
  );

  it('shortens the session after it when another device completed one during it', () => {
    const plan = { pauseIntervals: [{ startDate: '2027-01-26', endDate: '2027-02-04' }] };
    expect(getNextAdaptation({ doneCount: 14, plan, today: '2027-02-04' })).toMatchObject({
      minutes: 12,
      lowEnergyReason: 'longPause',
    });
  });

  it('of seven days preselects low-energy mode, also at 10 minutes', () => {
    const plan = { pauseIntervals: [{ startDate: '2027-01-05', endDate: '2027-01-12' }] };
    expect(getNextAdaptation({ doneCount: 1, plan })).toEqual({
      minutes: 10,
      lowEnergyReason: 'longPause',
    });
  });
});

describe('undo', () => {
  it('restores the length and the next weekly step', () => {
    const scenario = {
      doneCount: 10,
      feedback: { 10: { effort: 5 } },
      plan: { durationOverrides: [{ fromSessionIndex: 11, minutes: 12 }] },
    };
    expect(listUpcomingMinutes(scenario)).toEqual([12, 14, 15, 16, 17]);
    expect(getNextAdaptation(scenario)?.change).toBeUndefined();
  });
});
