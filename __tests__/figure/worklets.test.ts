// The UI runtime receives each worklet as source text with a copy of its closure, and has none of
// the modules. These tests rebuild the worklets in that way from the Babel plugin's output.
import { createContext, runInContext } from 'node:vm';

import { computeFrame, getPhaseOpacity } from '@/lib/figure/frame';
import { advanceClock, alignClock } from '@/lib/figure/playback-clock';
import { createScene } from '@/lib/figure/scene';

import { ANIMATION_CASES, APPEARANCE_NAMES } from './animation-cases';

type Worklet = { name: string; __closure?: Record<string, unknown>; __initData?: { code: string } };

const uiRuntime = createContext({});
const rebuiltWorklets = new Map<Worklet, unknown>();

function copyToUiRuntime<Value>(value: Value): Value {
  if (typeof value !== 'function') return structuredClone(value);
  const worklet = value as Worklet;
  // Coverage instrumentation adds its counter function to every closure.
  if (worklet.name.startsWith('cov_')) return value;
  if (!worklet.__initData) throw new Error(`${worklet.name} is captured but is not a worklet`);
  if (!rebuiltWorklets.has(worklet)) {
    const entries = Object.entries(worklet.__closure ?? {}).map(([name, captured]) => {
      if (captured === undefined)
        throw new Error(`${worklet.name} captures ${name} before its declaration`);
      return [name, copyToUiRuntime(captured)];
    });
    const rebuilt = runInContext(`(${worklet.__initData.code})`, uiRuntime);
    rebuiltWorklets.set(worklet, rebuilt.bind({ __closure: Object.fromEntries(entries) }));
  }
  return rebuiltWorklets.get(worklet) as Value;
}

test.each(ANIMATION_CASES.filter(({ easier }) => !easier))(
  '$name draws the same frames in an isolated runtime',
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

test('the clock and the arrow fade run in an isolated runtime', () => {
  const clock = copyToUiRuntime(advanceClock)(
    copyToUiRuntime(alignClock)({ elapsedMs: 0, driftMs: 0 }, 5000),
    16,
  );

  expect(clock.elapsedMs).toBe(5016);
  expect(copyToUiRuntime(getPhaseOpacity)([0.1, 0.5], 3.3)).toBe(1);
});
