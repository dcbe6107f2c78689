import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { timestampSchema } from '@/domain/recordSchema';
import type { Timestamp } from '@/domain/time';
import { getOwnerId } from '@/services/sync/ownership';
import type { Transport } from '@/services/sync/sendRequest';
import { readSession, writeSession, type StoredSession } from '@/services/sync/storedSession';
import { startSyncSession, type SyncSession } from '@/services/sync/SyncSession';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/syncStatus';

import { loadPreferenceStore } from './preferenceStore';
import type { StoreContext } from './StoreContext';

const lastSyncSchema = z.object({ syncedAt: timestampSchema.nullable().catch(null) });

export interface SessionState {
  /** `unavailable` is a build without a server. `expired` follows a 401 and is local-only. */
  status: 'unavailable' | 'signedOut' | 'signedIn' | 'expired';
  email: string | null;
}

export interface SessionController {
  store: StoreApi<SessionState>;
  syncStatus: StoreApi<SyncStatus>;
  lastSync: StoreApi<{ syncedAt: Timestamp | null }>;
  getSyncSession(): SyncSession | null;
  getToken(): string | null;
  /** Stops syncing, runs `prepare`, then stores `session` and syncs if it has a token. */
  changeSession(session: StoredSession | null, prepare?: () => Promise<void>): Promise<void>;
  expireSession(): void;
}

/** Owns the stored session, and runs a `SyncSession` exactly while that has a token. */
export async function loadSessionController(
  { services, collection, covers, feedback, i18n, time, signal }: StoreContext,
  transport: Transport | null,
): Promise<SessionController> {
  const store = createStore<SessionState>(() => ({ status: 'unavailable', email: null }));
  const syncStatus = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);
  const lastSync = await loadPreferenceStore(services.preferences, 'lastSync', lastSyncSchema);
  const mutex = new Mutex();
  let currentSession: StoredSession | null = null;
  let syncSession: SyncSession | null = null;
  let isSessionUnread = false;

  /** A write that fails is harmless: the stored token is renewed or refused again on next use. */
  function saveSession(): void {
    writeSession(services.secureStorage, currentSession).catch(() => {});
  }

  function stopSyncing(): Promise<void> | undefined {
    const stopped = syncSession?.stop();
    syncSession = null;
    return stopped;
  }

  function expireSession(): void {
    if (!syncSession || !currentSession) return;
    const stopped = stopSyncing();
    // A later `changeSession` waits for the last write of the stopped sync.
    void mutex.runExclusive(() => stopped);
    activateSession({ ...currentSession, token: null });
    saveSession();
    feedback.getState().showToast({ message: i18n.t('account.expiredToast'), isError: true });
  }

  function startSyncing(activeTransport: Transport, initialToken: string): SyncSession {
    let token = initialToken;
    const started = startSyncSession({
      collection,
      covers,
      transport: activeTransport,
      credentials: {
        getToken: () => token,
        renewToken(renewedToken) {
          token = renewedToken;
          if (syncSession !== started || !currentSession) return;
          currentSession = { ...currentSession, token };
          saveSession();
        },
      },
      onStatus: (changes) => syncStatus.setState(changes),
      onSynced: () => lastSync.setState({ syncedAt: services.clock().toISOString() }),
      onUnauthorized: expireSession,
    });
    return started;
  }

  function activateSession(session: StoredSession | null): void {
    if (!transport || signal.aborted) return;
    currentSession = session;
    syncStatus.setState(INITIAL_SYNC_STATUS);
    if (session?.token) syncSession = startSyncing(transport, session.token);
    const status = session === null ? 'signedOut' : session.token ? 'signedIn' : 'expired';
    store.setState({ status, email: session?.email ?? null });
  }

  /** The keychain is unreadable before the first unlock, so a failure is retried on foreground. */
  async function restoreSession(): Promise<void> {
    const session = await getOwnerId(collection)
      .then((ownerId) => readSession(services.secureStorage, ownerId))
      .catch(() => undefined);
    isSessionUnread = session === undefined;
    activateSession(session ?? null);
  }

  if (transport) await restoreSession();
  time.subscribe(({ foregroundCount }, previous) => {
    if (foregroundCount === previous.foregroundCount) return;
    syncSession?.resume();
    void mutex.runExclusive(() => (isSessionUnread ? restoreSession() : undefined));
  });
  signal.addEventListener('abort', () => void stopSyncing());

  return {
    store,
    syncStatus,
    lastSync,
    getSyncSession: () => syncSession,
    getToken: () => currentSession?.token ?? null,
    expireSession,
    changeSession: (session, prepare) =>
      mutex.runExclusive(async () => {
        await stopSyncing();
        try {
          await prepare?.();
          await writeSession(services.secureStorage, session);
          lastSync.setState({ syncedAt: null });
        } finally {
          // Reading it back never syncs a session with a collection that has another owner.
          await restoreSession();
        }
      }),
  };
}
