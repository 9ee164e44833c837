import { TEST_LOGINS } from '../test-logins';
import { ensureAccount } from './accounts';
import { startBackend } from './backend';
import { getDatabaseUrl } from './postgres';
import { getPackageBinary, startProcess, waitForUrl } from './processes';

const PORTS = { api: 8080, smtp: 1025, inbox: 1080 };
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

async function startDevelopmentStack(): Promise<void> {
  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(),
    ports: PORTS,
    environment: {
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
      // The test logins and token secret are public, so other machines connect only on request.
      ...(process.argv.includes('--lan') && { LISTEN_ADDR: `:${PORTS.api}` }),
    },
    serverOutput: 'inherit',
  });
  const preview = startProcess(
    getPackageBinary('expo'),
    ['start', 'dev', '--port', String(PREVIEW_PORT)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: backend.apiUrl,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );

  for (const login of TEST_LOGINS) await ensureAccount(backend, login);
  await waitForUrl(`${PREVIEW_URL}/status`);
  console.log(`
Brando is running. Press Ctrl-C to stop.
  App          ${PREVIEW_URL}
  Server       ${backend.apiUrl}
  Mail         ${backend.inboxUrl}
  Test logins  ${TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`).join(', ')}
`);

  await Promise.race([backend.exited, preview.exited]);
  throw new Error('The app, the server or the mail catcher stopped.');
}

// Exiting stops every child process.
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));

startDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
