import { computeFrame, getPhaseOpacity } from '@/lib/figure/frame';
import { advanceClock, alignClock } from '@/lib/figure/playback-clock';
import { createScene } from '@/lib/figure/scene';
import { APPEARANCE_NAMES } from '@/lib/figure/types';
import { copyToUiRuntime } from '@/test/ui-runtime';

import { ANIMATION_CASES } from './animation-cases';

test.each(ANIMATION_CASES.filter(({ easier }) => !easier))(
  '$name draws the same frames as the UI runtime receives it',
  ({ exerciseId }) => {
    for (const appearance of APPEARANCE_NAMES) {
      const { model } = createScene({
        exerciseId,
        easier: false,
        appearance,
        scheme: 'dark',
        guideColor: '#6EA4FA',
      });

      for (const phase of [0.02, 0.25, 0.75]) {
        expect([...copyToUiRuntime(computeFrame)(copyToUiRuntime(model), phase)]).toEqual(
          computeFrame(model, phase),
        );
      }
    }
  },
);

test('the clock and the arrow fade run as the UI runtime receives them', () => {
  const clock = copyToUiRuntime(advanceClock)(
    copyToUiRuntime(alignClock)({ elapsedMs: 0, driftMs: 0 }, 5000),
    16,
  );

  expect(clock.elapsedMs).toBe(5016);
  expect(copyToUiRuntime(getPhaseOpacity)([0.1, 0.5], 3.3)).toBe(1);
});
