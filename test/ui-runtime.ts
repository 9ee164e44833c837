import { runInThisContext } from 'node:vm';

type Worklet = { name: string; __closure?: Record<string, unknown>; __initData?: { code: string } };

const rebuiltWorklets = new Map<Worklet, unknown>();

/**
 * Copies `value` as Reanimated copies it to the UI runtime. A worklet is rebuilt from the source
 * text that the Babel plugin emitted and from a copy of its closure, with no access to any module.
 */
export function copyToUiRuntime<Value>(value: Value): Value {
  if (typeof value !== 'function') return structuredClone(value);
  const worklet = value as Worklet;
  // Coverage instrumentation adds its counter function to every closure.
  if (worklet.name.startsWith('cov_')) return value;
  if (!worklet.__initData) throw new Error(`${worklet.name} is captured but is not a worklet`);
  if (!rebuiltWorklets.has(worklet)) {
    const entries = Object.entries(worklet.__closure ?? {}).map(([name, captured]) => {
      if (captured === undefined)
        throw new Error(`${worklet.name} captures ${name} before its declaration`);
      return [name, copyToUiRuntime(captured)] as const;
    });
    const rebuilt = runInThisContext(`(${worklet.__initData.code})`) as () => unknown;
    rebuiltWorklets.set(worklet, rebuilt.bind({ __closure: Object.fromEntries(entries) }));
  }
  return rebuiltWorklets.get(worklet) as Value;
}
