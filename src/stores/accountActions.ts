import { NO_FILTERS } from '@/domain/filters';
import type { Backup } from '@/services/backup/Backup';
import { deleteRollbackFiles } from '@/services/backup/rollbackFiles';
import { createBackupChunks } from '@/services/backup/writeBackup';
import type { PickedFile } from '@/services/files/FileServices';
import { ApiError, hasErrorCode } from '@/services/sync/ApiError';
import { getOwnerId, replaceOwner, setOwner } from '@/services/sync/ownership';
import { restoreToAccount } from '@/services/sync/restoreToAccount';
import type { Transport } from '@/services/sync/sendRequest';
import { createSyncApi, requestCode, verifyCode, type SyncApi } from '@/services/sync/syncApi';
import type { SyncSession } from '@/services/sync/SyncSession';

import type { SessionController } from './sessionController';
import type { StoreContext } from './StoreContext';

/** A verified sign-in that waits, because the collection belongs to another account. */
export interface AccountConflict {
  copyCollection: () => Promise<void>;
  replaceCollection: () => Promise<void>;
  cancel: () => void;
}

/** Each action that needs the server rejects with an `ApiError`. */
export interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  /** Resolves to null once signed in. */
  signIn: (email: string, code: string) => Promise<AccountConflict | null>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  syncNow: () => Promise<void>;
  uploadBackup: () => Promise<void>;
  downloadBackup: () => Promise<PickedFile>;
  /** Restores `backup` on every device of the account. */
  restoreToAccount: (backup: Backup) => Promise<void>;
}

export function createAccountActions(
  context: StoreContext,
  sessions: SessionController,
  transport: Transport | null,
): AccountActions {
  const { collection, services } = context;

  function getTransport(): Transport {
    if (!transport) throw new Error('this build has no sync server address');
    return transport;
  }

  async function callWithSession<Result>(
    task: (session: SyncSession) => Promise<Result>,
  ): Promise<Result> {
    const session = sessions.getSyncSession();
    if (!session) throw new ApiError('unauthorized', 'the device is not signed in');
    try {
      return await task(session);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) sessions.expireSession();
      throw error;
    }
  }

  function createDetachedApi(token: string): SyncApi {
    return createSyncApi(getTransport(), { getToken: () => token, renewToken() {} });
  }

  /** Signing out must work offline. The server lets a session that it was not told about lapse. */
  function revokeToken(token: string): void {
    createDetachedApi(token)
      .deleteSession()
      .catch(() => {});
  }

  async function eraseCollection(userId: string): Promise<void> {
    await deleteRollbackFiles(services);
    await replaceOwner(context, userId);
    // The filters name the old collection's genres, and a toast can undo a change to its rows.
    context.drawSettings.setState({ filters: NO_FILTERS });
    context.feedback.getState().dismissToast();
  }

  return {
    requestCode: (email) => requestCode(getTransport(), { email }),
    async signIn(email, code) {
      const { token, userId } = await verifyCode(getTransport(), { email, code });
      async function startSession(prepare: () => Promise<void>): Promise<void> {
        const previousToken = sessions.getToken();
        await sessions.changeSession({ email, userId, token }, prepare);
        if (previousToken) revokeToken(previousToken);
      }
      const conflict: AccountConflict = {
        copyCollection: () => startSession(() => setOwner(collection, userId)),
        replaceCollection: () => startSession(() => eraseCollection(userId)),
        cancel: () => revokeToken(token),
      };

      const ownerId = await getOwnerId(collection);
      if (ownerId !== null && ownerId !== userId) return conflict;
      await conflict.copyCollection();
      return null;
    },
    async signOut() {
      const token = sessions.getToken();
      await sessions.changeSession(null);
      if (token) revokeToken(token);
    },
    // Sync stops first, or it would report the end of the session as "Sign in again".
    deleteAccount: () =>
      callWithSession(() =>
        sessions.changeSession(null, async () => {
          await createDetachedApi(sessions.getToken() ?? '').deleteAccount();
          await setOwner(collection, null);
        }),
      ),
    syncNow: async () => sessions.getSyncSession()?.syncNow(),
    uploadBackup: () =>
      callWithSession(async ({ api }) => api.uploadBackup(await createBackupChunks(context))),
    async downloadBackup() {
      const bytes = await callWithSession(({ api }) => api.downloadBackup());
      return {
        name: 'backup.json',
        size: bytes.length,
        readBytes: async (offset = 0, length = bytes.length) =>
          bytes.slice(offset, offset + length),
      };
    },
    restoreToAccount: (backup) =>
      callWithSession((session) =>
        session.runExclusive((syncContext) => restoreToAccount(syncContext, services, backup)),
      ),
  };
}
