import { createHash } from 'node:crypto';

import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { SqlConnection } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import { NO_FILTERS } from '@/domain/filters';
import type { Backup } from '@/services/backup/Backup';
import { drawRecord } from '@/services/collection/drawActions';
import { loadCoverLibrary } from '@/services/covers/CoverLibrary';
import type { FileServices } from '@/services/files/FileServices';
import { setOwner } from '@/services/sync/ownership';
import { restoreToAccount } from '@/services/sync/restoreToAccount';
import { runSync } from '@/services/sync/runSync';
import { createSyncApi } from '@/services/sync/syncApi';
import type { SyncContext } from '@/services/sync/SyncContext';
import { readPendingSummary } from '@/services/sync/syncStatus';

import {
  createTestConnection,
  createTestSources,
  loadTestCollection,
  type StoredRows,
} from '../collection';
import { createFakeCoverStorage } from '../fakes/coverStorage';
import { createFakePrivateFiles } from '../fakes/files';
import { createFakeNetwork } from '../fakes/network';
import { createEmail, createSession, type SyncBackend } from './syncBackend';

export interface DeviceHooks {
  /** Wraps each request. Throwing after `send` loses the response. */
  aroundRequest?: (
    send: () => Promise<AxiosResponse>,
    config: InternalAxiosRequestConfig,
  ) => Promise<AxiosResponse>;
  /** Throwing rolls the transaction back, as if the app had been killed. */
  beforeCommit?: () => void;
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A signed-in device on real SQLite that syncs only when told to. It needs no Jest. */
export async function createSyncDevice(
  backend: SyncBackend,
  { email, seed, ...rows }: StoredRows & { email: string; seed: number },
) {
  const hooks: DeviceHooks = {};
  const sources = createTestSources(seed);
  const network = createFakeNetwork();
  const coverStorage = createFakeCoverStorage();
  const sqlite = await createTestConnection(rows);
  const connection: SqlConnection = {
    ...sqlite,
    withTransactionAsync: (task) =>
      sqlite.withTransactionAsync(() => task().then(() => hooks.beforeCommit?.())),
  };
  const fileServices = {
    privateFiles: createFakePrivateFiles(),
    hashBytes: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
  } as Partial<FileServices> as FileServices;

  const { token, userId } = await createSession(backend, email);
  const baseAdapter = axios.getAdapter(backend.server.adapter ?? axios.defaults.adapter);
  const adapter = (config: InternalAxiosRequestConfig) =>
    hooks.aroundRequest?.(() => baseAdapter(config), config) ?? baseAdapter(config);
  const api = createSyncApi(
    { server: { ...backend.server, adapter }, network },
    { getToken: () => token, renewToken() {} },
  );

  const loadContext = async (): Promise<SyncContext> => ({
    api,
    collection: await loadTestCollection(connection, sources),
    covers: await loadCoverLibrary(coverStorage),
    uploadedHashes: new Set(),
    missingHashes: new Set(),
    reportProgress() {},
  });
  let context = await loadContext();
  await setOwner(context.collection, userId);

  const readRows = () =>
    context.collection.database.read(async (sql) => ({
      records: await recordsTable.selectRows(sql, 'ORDER BY id'),
      draws: await drawsTable.selectRows(sql, 'ORDER BY id'),
      duplicateGroups: await duplicateGroupsTable.selectRows(sql, 'ORDER BY id'),
    }));

  return {
    api,
    hooks,
    network,
    clock: sources.clock,
    get collection() {
      return context.collection;
    },
    get covers() {
      return context.covers;
    },
    getSnapshot: () => context.collection.store.getState(),
    readRows,
    readPending: () => context.collection.database.read(readPendingSummary),
    draw: () =>
      drawRecord(context.collection, { mode: 'fair', filters: NO_FILTERS, device: 'phone' }),
    sync: () => runSync(context),
    signInAgain: () => setOwner(context.collection, userId),
    /** Drops everything that is not in SQLite or the cover files. */
    async restart() {
      context = await loadContext();
    },
    async createBackup(): Promise<Backup> {
      const covers = [];
      for (const hash of context.covers.store.getState().hashes) {
        const bytes = await context.covers.readCover(hash);
        covers.push({ hash, readBytes: async () => bytes });
      }
      return { ...(await readRows()), covers, exportedAt: sources.clock().toISOString() };
    },
    restoreBackup: (backup: Backup) => restoreToAccount(context, fileServices, backup),
  };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.sync();
}

/** Two devices of one account that both hold `rows`, with nothing pending. */
export async function createSyncedPair(backend: SyncBackend, rows: StoredRows = {}) {
  const email = createEmail();
  const deviceA = await createSyncDevice(backend, { ...rows, email, seed: 1 });
  const deviceB = await createSyncDevice(backend, { email, seed: 2 });
  await syncInOrder(deviceA, deviceB);
  return { deviceA, deviceB, email };
}

/** Runs `action` once, after the server has answered `method` and before the device sees it. */
export function interleaveAction(
  device: SyncDevice,
  method: string,
  action: () => Promise<unknown>,
) {
  device.hooks.aroundRequest = async (send, config) => {
    const response = await send();
    if (config.method === method) {
      device.hooks.aroundRequest = undefined;
      await action();
    }
    return response;
  };
}
