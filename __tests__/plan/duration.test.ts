import { getDurationSec, isSeatedSession, listSessionSteps } from '@/lib/plan/duration';

const createItem = (exerciseId: string, workSec = 24) => ({ exerciseId, workSec });

describe('listSessionSteps', () => {
  it('puts 8 s to get ready before each item and a rest between rounds', () => {
    const session = { items: [createItem('shoulder-rolls')], rounds: 2, restSec: 30 };
    expect(listSessionSteps(session).map((step) => [step.kind, step.durationSec])).toEqual([
      ['getReady', 8],
      ['work', 24],
      ['rest', 30],
      ['getReady', 8],
      ['work', 24],
    ]);
    expect(getDurationSec(session)).toBe(94);
  });

  it('reverses round 2 of a floor session and adds 20 s to each transfer', () => {
    const items = [createItem('bridge'), createItem('belly-breathing')];
    const readySteps = listSessionSteps({ items, rounds: 3, restSec: 30 }).flatMap((step) =>
      step.kind === 'getReady' ? [[step.item.exerciseId, step.durationSec, step.transfer]] : [],
    );
    expect(readySteps).toEqual([
      ['bridge', 28, 'toFloor'],
      ['belly-breathing', 28, 'toChair'],
      ['belly-breathing', 8, undefined],
      ['bridge', 28, 'toFloor'],
      ['bridge', 8, undefined],
      ['belly-breathing', 28, 'toChair'],
    ]);
  });

  it.each([
    ['side-leg-raises', 4],
    ['clamshell', 8],
  ])('splits %s into two sides with %i s to switch', (exerciseId, switchSec) => {
    const steps = listSessionSteps({ items: [createItem(exerciseId)], rounds: 1, restSec: 0 });
    expect(steps.slice(1)).toMatchObject([
      { kind: 'work', side: 'first', durationSec: 12 },
      { kind: 'switchSides', durationSec: switchSec },
      { kind: 'work', side: 'second', durationSec: 12 },
    ]);
  });
});

it('calls a session seated only when every item is', () => {
  expect(isSeatedSession({ items: [createItem('sit-tall')] })).toBe(true);
  expect(isSeatedSession({ items: [createItem('sit-tall'), createItem('bridge')] })).toBe(false);
});
