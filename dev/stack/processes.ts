import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 100;

export type RunningProcess = { exited: Promise<unknown>; stop(): Promise<void> };

/** The process also stops when this one exits. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions,
): RunningProcess {
  const child = spawn(command, args, { cwd: REPOSITORY_ROOT, ...options });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
  return {
    exited,
    async stop() {
      killChild();
      await exited;
    },
  };
}

export function getPackageBinary(name: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules/.bin', name);
}

/** Polls `read` until it resolves to a truthy value. A rejection counts as not ready. */
export async function waitUntil<Value>(
  description: string,
  read: () => Promise<Value | undefined | false>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await read().catch(() => undefined);
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

export async function waitForUrl(url: string): Promise<void> {
  await waitUntil(url, async () => (await fetch(url)).ok);
}
