import { Client, escapeIdentifier } from 'pg';
import { userInfo } from 'node:os';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/brando?sslmode=disable';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAsAdmin(
  databaseUrl: string,
  task: (client: Client) => Promise<unknown>,
): Promise<void> {
  const url = new URL(replaceDatabaseName(databaseUrl, 'postgres'));
  // The same default role as psql and the Go server.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${message || code}): start it, or set DATABASE_URL.`,
    );
  }
  try {
    await task(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runAsAdmin(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runAsAdmin(databaseUrl, (client) => client.query(`DROP DATABASE ${name}`));
}
