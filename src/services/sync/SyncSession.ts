import { Mutex } from 'async-mutex';

import { clearRejections } from '@/database/pendingRows';

import type { Collection } from '../collection/Collection';
import type { CoverLibrary } from '../covers/CoverLibrary';
import { ApiError, hasErrorCode } from './ApiError';
import { getRetryDelay } from './backoff';
import { createLiveUpdates } from './liveUpdates';
import { runSync } from './runSync';
import type { Transport } from './sendRequest';
import { createSyncApi, type Credentials, type SyncApi } from './syncApi';
import type { SyncContext } from './SyncContext';
import { readPendingSummary, type SyncStatus } from './syncStatus';

/** Changes made within this time of the first one share a push. */
export const CHANGE_DELAY_MS = 1000;

interface SyncSessionOptions {
  collection: Collection;
  covers: CoverLibrary;
  transport: Transport;
  credentials: Credentials;
  onStatus(changes: Partial<SyncStatus>): void;
  onSynced(): void;
  onUnauthorized(): void;
}

/** Keeps the collection in sync from sign-in until `stop`. */
export interface SyncSession {
  api: SyncApi;
  /** Also retries rejected rows and missing covers. A failure goes to `onStatus`. */
  syncNow(): Promise<void>;
  /** Syncs and reconnects, for a return to the foreground. */
  resume(): void;
  /** Runs `task` while no sync is running. */
  runExclusive(task: (context: SyncContext) => Promise<void>): Promise<void>;
  /** Aborts the requests in flight. Once it resolves, the session writes nothing more. */
  stop(): Promise<void>;
}

export function startSyncSession(options: SyncSessionOptions): SyncSession {
  const { collection, covers, transport, credentials } = options;
  const lifetime = new AbortController();
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function reportStatus(changes: Partial<SyncStatus>): void {
    if (!lifetime.signal.aborted) options.onStatus(changes);
  }

  const context: SyncContext = {
    collection,
    covers,
    api: createSyncApi(transport, credentials, lifetime.signal),
    uploadedHashes: new Set(),
    missingHashes: new Set(),
    reportProgress: (progress) => reportStatus({ progress }),
  };

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  /** Keeps a running timer, so that a change neither delays a push nor shortens a backoff. */
  function scheduleSync(delayMs: number): void {
    if (!lifetime.signal.aborted) timer ??= setTimeout(() => void queueSync(), delayMs);
  }

  async function reportPendingRows(): Promise<void> {
    const summary = await collection.database.read(readPendingSummary);
    reportStatus(summary);
    if (summary.pendingCount > 0) scheduleSync(CHANGE_DELAY_MS);
  }

  function handleFailure(error: unknown): void {
    if (lifetime.signal.aborted) return;
    if (hasErrorCode(error, 'unauthorized')) return options.onUnauthorized();

    // An offline device retries too, in case the system never reports the reconnection.
    failureCount += 1;
    const minimumDelayMs = error instanceof ApiError ? error.retryAfterMs : 0;
    cancelTimer();
    scheduleSync(Math.max(minimumDelayMs, getRetryDelay(failureCount, collection.random)));
    const activity = hasErrorCode(error, 'offline') ? 'offline' : 'failed';
    reportStatus({ activity, progress: null, error });
  }

  async function attemptSync(): Promise<void> {
    queuedSync = null;
    cancelTimer();
    if (lifetime.signal.aborted) return;
    try {
      reportStatus({ activity: 'syncing' });
      await runSync(context);
      await reportPendingRows();
      failureCount = 0;
      if (!lifetime.signal.aborted) options.onSynced();
      reportStatus({ activity: 'idle', progress: null, error: null });
    } catch (error) {
      handleFailure(error);
      await reportPendingRows().catch(() => {});
    }
  }

  /** One sync runs at a time, and all requests made during it share the next one. */
  function queueSync(): Promise<void> {
    queuedSync ??= mutex.runExclusive(attemptSync);
    return queuedSync;
  }

  const liveUpdates = createLiveUpdates({
    server: transport.server,
    random: collection.random,
    getToken: () => credentials.getToken(),
    onChange: () => void queueSync(),
    onUnauthorized: () => options.onUnauthorized(),
  });

  function resume(): void {
    liveUpdates.connect();
    void queueSync();
  }

  const unsubscribeNetwork = transport.network.subscribe((isOnline) => {
    if (isOnline) return resume();
    liveUpdates.disconnect();
    reportStatus({ activity: 'offline' });
  });
  const unsubscribeCollection = collection.store.subscribe(() => {
    reportPendingRows().catch(handleFailure);
  });
  resume();

  return {
    api: context.api,
    resume,
    async syncNow() {
      context.missingHashes.clear();
      await collection.database.transact(clearRejections).then(queueSync, handleFailure);
    },
    async runExclusive(task) {
      try {
        await mutex.runExclusive(() => task(context));
      } finally {
        void queueSync();
      }
    },
    async stop() {
      lifetime.abort();
      cancelTimer();
      liveUpdates.disconnect();
      unsubscribeNetwork();
      unsubscribeCollection();
      await mutex.runExclusive(() => {});
    },
  };
}
