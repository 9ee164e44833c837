import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createDatabaseIfAbsent } from './postgres';
import { getPackageBinary, REPOSITORY_ROOT, startProcess, waitForUrl } from './processes';

const SERVER_BINARY = path.join(REPOSITORY_ROOT, 'build/server');
const DEVELOPMENT_TOKEN_SECRET = 'development-only-secret-0123456789abcdef';

export type BackendOptions = {
  databaseUrl: string;
  ports: { api: number; smtp: number; inbox: number };
  /** Overrides for the server's configuration. */
  environment: Record<string, string>;
  serverOutput: 'inherit' | 'ignore';
};

export type Backend = {
  apiUrl: string;
  inboxUrl: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
};

function buildServer(): void {
  const { error, status } = spawnSync(
    'go',
    ['-C', 'server', 'build', '-o', SERVER_BINARY, './cmd/server'],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  if (error) throw new Error('Go was not found: install Go 1.26 or later and put it on PATH.');
  if (status !== 0) throw new Error('The server did not compile: see the errors above.');
}

/** Starts the Go server and the mail catcher, and waits until both answer. */
export async function startBackend({
  databaseUrl,
  ports,
  environment,
  serverOutput,
}: BackendOptions): Promise<Backend> {
  buildServer();
  await createDatabaseIfAbsent(databaseUrl);

  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
  const mailCatcher = startProcess(
    getPackageBinary('maildev'),
    [
      '--ip=127.0.0.1',
      `--smtp=${ports.smtp}`,
      '--web-ip=127.0.0.1',
      `--web=${ports.inbox}`,
      '--silent',
    ],
    { stdio: 'ignore' },
  );
  const server = startProcess(SERVER_BINARY, [], {
    stdio: ['ignore', serverOutput, serverOutput],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDR: `127.0.0.1:${ports.api}`,
      PUBLIC_URL: apiUrl,
      TOKEN_SECRET: DEVELOPMENT_TOKEN_SECRET,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(ports.smtp),
      SMTP_TLS: 'none',
      MAIL_FROM: 'Brando <brando@example.com>',
      ...environment,
    },
  });

  const exited = Promise.race([server.exited, mailCatcher.exited]);
  const isReady = await Promise.race([
    Promise.all([waitForUrl(`${apiUrl}/readyz`), waitForUrl(inboxUrl)]).then(() => true),
    exited.then(() => false),
  ]);
  if (!isReady)
    throw new Error(
      `The server or the mail catcher stopped at startup: check that ports ${Object.values(ports).join(', ')} are free.`,
    );

  return {
    apiUrl,
    inboxUrl,
    exited,
    async stop() {
      await Promise.all([server.stop(), mailCatcher.stop()]);
    },
  };
}
