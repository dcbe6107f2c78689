// `npm run dev`: starts the app's bundler, the sync server and a mail inbox, until Ctrl-C.
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import pg from 'pg';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const DATABASE_CONNECT_TIMEOUT_MS = 3000;
const MISSING_DATABASE_SQLSTATE = '3D000';

process.loadEnvFile(path.join(REPOSITORY_ROOT, 'dev/server.env'));
const APP_PORT = process.env.APP_PORT;
const SERVER_PORT = process.env.SERVER_PORT;
const MAILDEV_SMTP_PORT = process.env.MAILDEV_SMTP_PORT;
const MAILDEV_WEB_PORT = process.env.MAILDEV_WEB_PORT;

async function executeStatement(databaseUrl: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: DATABASE_CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== MISSING_DATABASE_SQLSTATE) {
      throw error;
    }
    const name = decodeURIComponent(databaseUrl.pathname.slice(1));
    const maintenanceUrl = new URL(databaseUrl);
    maintenanceUrl.pathname = 'postgres';
    await executeStatement(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    console.log(`Created the database ${name}.`);
  }
}

/** Returns false, after printing the reason, when the server cannot run. */
async function prepareDatabase(): Promise<boolean> {
  try {
    await createDatabaseIfMissing(new URL(process.env.DATABASE_URL ?? ''));
    return true;
  } catch (error) {
    console.warn(
      `PostgreSQL is unreachable (${String(error)}), so the app runs without sync.\n` +
        'Start PostgreSQL, or set DATABASE_URL to a role that can create databases:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/sleevepick_dev npm run dev',
    );
    return false;
  }
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function createAppCommand(): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start dev --port ${APP_PORT}`,
    env: {
      // Without these three the Expo CLI needs an internet connection to start.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_PORT: SERVER_PORT,
    },
  };
}

function createSyncCommands(lanAddresses: string[]): ConcurrentlyCommandInput[] {
  const previewHosts = ['localhost', '127.0.0.1', ...lanAddresses];
  return [
    {
      name: 'server',
      command: 'cargo run --manifest-path server/Cargo.toml',
      env: {
        // Every interface, so that a phone on the same network can sync.
        BIND_ADDRESS: `0.0.0.0:${SERVER_PORT}`,
        SMTP_URL: `smtp://127.0.0.1:${MAILDEV_SMTP_PORT}`,
        CORS_ORIGINS: previewHosts.map((host) => `http://${host}:${APP_PORT}`).join(','),
      },
    },
    { name: 'inbox', command: 'maildev' },
  ];
}

function printAddresses(lanAddresses: string[], hasSync: boolean): void {
  const appLines = [
    `Browser preview  http://localhost:${APP_PORT}`,
    ...lanAddresses.map((address) => `Phone            exp://${address}:${APP_PORT}`),
  ];
  const syncLines = [
    `Sync server      http://localhost:${SERVER_PORT} (the first build takes a few minutes)`,
    `Sign-in codes    http://127.0.0.1:${MAILDEV_WEB_PORT}`,
  ];
  const lines = hasSync ? [...appLines, ...syncLines] : appLines;
  console.log(`\n${lines.join('\n')}\n\nPress Ctrl-C to stop.\n`);
}

const lanAddresses = listLanAddresses();
const hasSync = await prepareDatabase();
printAddresses(lanAddresses, hasSync);

const { result } = concurrently(
  [createAppCommand(), ...(hasSync ? createSyncCommands(lanAddresses) : [])],
  { cwd: REPOSITORY_ROOT, prefix: 'name', prefixColors: ['auto'], padPrefix: true },
);
// Each command's exit code is already in the output.
await result.catch(() => {
  process.exitCode = 1;
});
