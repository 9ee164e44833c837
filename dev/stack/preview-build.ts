import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { getPackageBinary, REPOSITORY_ROOT } from './processes';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Exports the preview's production build, unless REUSE_PREVIEW is set, and serves it. */
export async function servePreviewBuild(): Promise<{ url: string; stop(): void }> {
  if (!process.env.REUSE_PREVIEW) {
    execFileSync(getPackageBinary('expo'), ['export', '--platform', 'web'], {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    });
  }
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
