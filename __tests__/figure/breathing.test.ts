import { EXERCISES } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';
import { getBreathPhase } from '@/lib/figure/breathing';
import { createCycle } from '@/lib/figure/cycle';
import type { Skeleton } from '@/lib/figure/rig/skeleton';

import { getSpread, sampleSkeletons } from './animation-cases';

const LOW_ENERGY_TEMPO = 1.3;

test('counts down to the next change of direction', () => {
  expect(getBreathPhase('pursed-lip-breathing', false, 500, 1)).toEqual({
    direction: 'in',
    remainingMs: 1500,
  });
  expect(getBreathPhase('pursed-lip-breathing', false, 2000, 1)).toEqual({
    direction: 'out',
    remainingMs: 4000,
  });
});

test('the easier slow breath out is as long as the breath in', () => {
  expect(getBreathPhase('pursed-lip-breathing', true, 3000, 1)).toEqual({
    direction: 'out',
    remainingMs: 3000,
  });
});

test('the tempo multiplier stretches every breath', () => {
  expect(getBreathPhase('pursed-lip-breathing', false, 7800, LOW_ENERGY_TEMPO)).toEqual({
    direction: 'in',
    remainingMs: 2600,
  });
});

test('a held stretch asks for steady breathing', () => {
  expect(getBreathPhase('seated-hamstring-stretch', false, 5000, 1).direction).toBe('steady');
});

test.each(EXERCISES.filter(({ tempoSec }) => tempoSec < 4))(
  '$id is too quick to pace a breath',
  ({ id, tempoSec }) => {
    expect(getBreathPhase(id, false, 0, 1)).toEqual({
      direction: 'steady',
      remainingMs: tempoSec * 1000,
    });
  },
);

test.each(EXERCISES)('$id has breaths that add up to one repetition', ({ id, tempoSec }) => {
  const repetitionMs = Math.round(tempoSec * 1000 * LOW_ENERGY_TEMPO);
  let elapsedMs = 0;

  while (elapsedMs < repetitionMs)
    elapsedMs += getBreathPhase(id, false, elapsedMs, LOW_ENERGY_TEMPO).remainingMs;

  expect(elapsedMs).toBe(repetitionMs);
});

const RISING_QUANTITIES: [
  id: ExerciseId,
  direction: 'in' | 'out',
  measure: (skeleton: Skeleton) => number,
][] = [
  ['belly-breathing', 'in', ({ pose }) => pose.bellyBreath],
  ['rib-breathing', 'in', ({ pose }) => pose.ribBreath],
  ['overhead-reach', 'in', ({ left, right }) => left.hand.origin[1] + right.hand.origin[1]],
  ['seated-row', 'in', ({ right }) => right.hand.origin[2]],
  ['wall-push-ups', 'in', ({ head }) => head.origin[2]],
  ['seated-cat-cow', 'out', ({ pose }) => pose.lumbar[0]],
  [
    'seated-knee-extensions',
    'out',
    ({ left, right }) => left.foot.origin[1] + right.foot.origin[1],
  ],
  ['sit-to-stand', 'out', ({ pelvis }) => pelvis.origin[1]],
  ['bridge', 'out', ({ pelvis }) => pelvis.origin[1]],
];

test.each(RISING_QUANTITIES)(
  '%s breathes %s on the way out, and the reverse on the way back',
  (id, direction, measure) => {
    const { durationMs } = createCycle(id, false);
    const values = sampleSkeletons(id, false).map(measure);
    const minStep = getSpread(values) / 100;

    const mismatches = values.slice(1).filter((value, index) => {
      const step = value - values[index];
      const cue = getBreathPhase(
        id,
        false,
        ((index + 0.5) / values.length) * durationMs,
        1,
      ).direction;
      return Math.abs(step) > minStep && (cue === direction) !== step > 0;
    });

    expect(mismatches).toEqual([]);
  },
);
