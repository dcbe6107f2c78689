import { randomUUID } from 'node:crypto';

import { createSyncServer } from '@/services/sync/serverAddress';
import { requestCode, verifyCode } from '@/services/sync/syncApi';
import type { SyncServer } from '@/services/sync/SyncServices';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakeSyncServer/fakeSignIn';
import { startTestServer, type TestServerOptions } from '../../dev/scripts/testServer';
import { createFakeClock, DAY_MS } from '../fakes/clock';
import { createFakeNetwork } from '../fakes/network';
import { createTestSyncServer } from '../services/syncServices';

/** Includes the first `cargo build`. */
export const SERVER_START_TIMEOUT_MS = 15 * 60 * 1000;

/** The fake or the real server, with what a test needs from outside its routes. */
export interface SyncBackend {
  server: SyncServer;
  readCode(email: string): Promise<string>;
  /** Makes every deletion 30 days old and runs the purge. */
  purgeDeletedRecords(): Promise<void>;
  stop(): Promise<void>;
}

export function createFakeBackend() {
  const clock = createFakeClock();
  const server = createTestSyncServer(clock);
  return {
    server,
    readCode: async () => FAKE_SIGN_IN_CODE,
    async purgeDeletedRecords() {
      clock.advance(30 * DAY_MS);
      server.purgeExpiredRecords();
    },
    stop: async () => {},
  } satisfies SyncBackend;
}

export async function startRealBackend(options?: TestServerOptions): Promise<SyncBackend> {
  const { url, readLatestCode, purgeDeletedRecords, stop } = await startTestServer(options);
  return { server: createSyncServer(url), readCode: readLatestCode, purgeDeletedRecords, stop };
}

/** The server sends only five codes an hour to one address. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createSession(backend: SyncBackend, email: string) {
  const transport = { server: backend.server, network: createFakeNetwork() };
  await requestCode(transport, { email });
  return verifyCode(transport, { email, code: await backend.readCode(email) });
}

export function createJpeg(content: string) {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(content)]);
}
