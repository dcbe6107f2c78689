import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { parseEnv } from 'node:util';

import { Client } from 'pg';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const MAILDEV_SCRIPT = 'node_modules/maildev/dist/bin/maildev.js';
const SERVER_ARGUMENTS = ['run', '--quiet', '--manifest-path', 'server/Cargo.toml'];
const POLL_INTERVAL_MS = 100;

export interface TestServerOptions {
  corsOrigins?: string[];
  /** Defaults to a free port. */
  port?: number;
  /** Runs the optimised build, for benchmarks. */
  isRelease?: boolean;
}

export interface TestServer {
  url: string;
  inboxUrl: string;
  /** The code in the latest mail to `email`. Call it after `POST /auth/code` has answered. */
  readLatestCode(email: string): Promise<string>;
  /** Makes every deletion 31 days old and waits for the server's job to purge it. */
  purgeDeletedRecords(): Promise<void>;
  /** Stops the server and the inbox, and drops the database. */
  stop(): Promise<void>;
}

interface InboxMail {
  to: { address: string }[];
  text: string;
}

type Service = ChildProcessByStdio<null, Readable, Readable>;

/** Runs the real server, built if necessary, with a new database and its own inbox on loopback. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const settingsFile = readFileSync(path.join(REPOSITORY_ROOT, 'dev/server.env'), 'utf8');
  const settings = { ...parseEnv(settingsFile), ...process.env };
  const databaseName = `sleevepick_test_${randomUUID().replaceAll('-', '')}`;
  const getDatabaseUrl = (name: string): string =>
    Object.assign(new URL(settings.DATABASE_URL ?? ''), { pathname: name }).href;
  const [freePort, smtpPort, inboxPort] = await findFreePorts(3);
  const bindAddress = `127.0.0.1:${options.port ?? freePort}`;
  const url = `http://${bindAddress}`;
  const inboxUrl = `http://127.0.0.1:${inboxPort}`;
  const env = {
    ...settings,
    DATABASE_URL: getDatabaseUrl(databaseName),
    BIND_ADDRESS: bindAddress,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    CORS_ORIGINS: options.corsOrigins?.join(','),
    MAILDEV_SMTP_PORT: String(smtpPort),
    MAILDEV_WEB_PORT: String(inboxPort),
  };

  await executeStatement(getDatabaseUrl('postgres'), `CREATE DATABASE ${databaseName}`);
  const inbox = startService(process.execPath, [MAILDEV_SCRIPT], env);
  const profileArguments = options.isRelease ? ['--release'] : [];
  const server = startService('cargo', [...SERVER_ARGUMENTS, ...profileArguments], env);
  const stop = async (): Promise<void> => {
    await Promise.all([inbox, server].map(stopService));
    const statement = `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`;
    await executeStatement(getDatabaseUrl('postgres'), statement);
  };

  try {
    await Promise.all([
      waitUntilReady(inbox, `${inboxUrl}/api/email`),
      waitUntilReady(server, `${url}/health`),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url,
    inboxUrl,
    readLatestCode: (email) => readLatestCode(inboxUrl, email),
    purgeDeletedRecords: () => purgeDeletedRecords(env),
    stop,
  };
}

/** The jobs run hourly and at start-up, so a second instance starts on the same database. */
async function purgeDeletedRecords(
  env: NodeJS.ProcessEnv & { DATABASE_URL: string },
): Promise<void> {
  const countDeletedRecords = (): Promise<number> =>
    executeStatement(env.DATABASE_URL, 'SELECT FROM records WHERE deleted_at IS NOT NULL');
  const expiredCount = await executeStatement(
    env.DATABASE_URL,
    `UPDATE records SET deletion_received_at = now() - interval '31 days'
     WHERE deleted_at IS NOT NULL`,
  );
  if (expiredCount === 0) return;

  const instance = startService('cargo', SERVER_ARGUMENTS, { ...env, BIND_ADDRESS: '127.0.0.1:0' });
  try {
    while ((await countDeletedRecords()) > 0) {
      if (!isRunning(instance)) throw new Error('the server exited before its purge finished');
      await delay(POLL_INTERVAL_MS);
    }
  } finally {
    await stopService(instance);
  }
}

async function findFreePorts(count: number): Promise<number[]> {
  const listeners = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => (listener.address() as AddressInfo).port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}

/** Resolves to the number of rows that `statement` returned or changed. */
async function executeStatement(connectionString: string, statement: string): Promise<number> {
  const client = new Client({ connectionString });
  await client.connect();
  const { rowCount } = await client.query(statement).finally(() => client.end());
  return rowCount ?? 0;
}

function startService(command: string, args: string[], env: NodeJS.ProcessEnv): Service {
  return spawn(command, args, { cwd: REPOSITORY_ROOT, env, stdio: ['ignore', 'pipe', 'pipe'] });
}

function isRunning(service: Service): boolean {
  return service.exitCode === null && service.signalCode === null;
}

async function stopService(service: Service): Promise<void> {
  if (isRunning(service)) {
    service.kill('SIGKILL');
    await once(service, 'exit');
  }
}

async function waitUntilReady(service: Service, url: string): Promise<void> {
  let output = '';
  const appendOutput = (text: Buffer | Error): void => {
    output += String(text);
  };
  service.stdout.on('data', appendOutput);
  service.stderr.on('data', appendOutput);
  service.on('error', appendOutput);

  while (isRunning(service)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${service.spawnargs.join(' ')} exited before ${url} answered:\n${output}`);
}

async function readLatestCode(inboxUrl: string, email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/api/email`);
  const mails = (await response.json()) as InboxMail[];
  const code = mails
    .findLast(({ to }) => to.some(({ address }) => address === email.toLowerCase()))
    ?.text.match(/\d{8}/)?.[0];
  if (!code) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }
  return code;
}
