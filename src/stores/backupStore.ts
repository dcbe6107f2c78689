import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '@/domain/time';
import type { Backup } from '@/services/backup/Backup';
import { summarizeBackup, type BackupSummary } from '@/services/backup/backupSummary';
import { parseBackup, readBackup } from '@/services/backup/readBackup';
import type { ByteSource } from '@/services/backup/readLines';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { deleteRollbackFiles, listRollbackFiles } from '@/services/backup/rollbackFiles';
import { shareBackup } from '@/services/backup/writeBackup';

import type { StoreContext } from './StoreContext';
import type { SyncStores } from './syncStores';

export interface BackupPreview {
  exportedAt: Timestamp;
  summary: BackupSummary;
  isRollback: boolean;
}

/** What the restore sheet shows. Without a preview, `error` is why the file was refused. */
export interface RestorePrompt {
  preview: BackupPreview | null;
  error: unknown;
}

type BackupActivity = 'writing' | 'reading' | 'restoring' | 'discarding';

export interface BackupState {
  /** One activity runs at a time. An action that is called during one does nothing. */
  activity: BackupActivity | null;
  writeError: unknown;
  /** Outlives `isPromptOpen`, so that the sheet keeps its content while it closes. */
  prompt: RestorePrompt;
  isPromptOpen: boolean;
  rollbackCreatedAt: Timestamp | null;
  shareBackup: () => Promise<void>;
  /** Validates the file and opens the prompt. `loadFile` resolves to null when the user cancels. */
  openBackup: (loadFile: () => Promise<ByteSource | null>) => Promise<void>;
  openRollback: () => Promise<void>;
  confirmRestore: () => Promise<void>;
  closePrompt: () => void;
  refreshRollback: () => Promise<void>;
  discardRollback: () => Promise<void>;
}

export function createBackupStore(context: StoreContext & SyncStores): StoreApi<BackupState> {
  const { services, feedback, i18n } = context;
  let pendingBackup: Backup | null = null;

  return createStore<BackupState>((set, get) => {
    async function runActivity(activity: BackupActivity, task: () => Promise<void>): Promise<void> {
      if (get().activity) return;
      set({ activity, writeError: null });
      try {
        await task();
      } finally {
        set({ activity: null });
      }
    }

    function showFailure(preview: BackupPreview | null, error: unknown): void {
      feedback.getState().playHaptic('error');
      set({ prompt: { preview, error }, isPromptOpen: true });
    }

    function openPrompt(load: () => Promise<Backup | null>, isRollback: boolean): Promise<void> {
      return runActivity('reading', async () => {
        pendingBackup = null;
        try {
          pendingBackup = await load();
          if (!pendingBackup) return;
          const { exportedAt } = pendingBackup;
          const summary = summarizeBackup(pendingBackup, services.clock().toISOString());
          const preview = { exportedAt, summary, isRollback };
          set({ prompt: { preview, error: null }, isPromptOpen: true });
        } catch (error) {
          showFailure(null, error);
        }
      });
    }

    function applyBackup(backup: Backup): Promise<void> {
      const account = context.account.getState();
      return account.status === 'signedIn'
        ? account.restoreToAccount(backup)
        : restoreBackup(context, backup);
    }

    return {
      activity: null,
      writeError: null,
      prompt: { preview: null, error: null },
      isPromptOpen: false,
      rollbackCreatedAt: null,

      shareBackup: () =>
        runActivity('writing', () =>
          shareBackup(context).catch((writeError: unknown) => {
            feedback.getState().playHaptic('error');
            set({ writeError });
          }),
        ),

      openBackup: (loadFile) =>
        openPrompt(async () => {
          const file = await loadFile();
          return file && readBackup(services, file);
        }, false),

      openRollback: () =>
        openPrompt(async () => {
          const [latest] = await listRollbackFiles(services);
          if (!latest) throw new Error('no rollback file exists');
          return parseBackup(services, latest.file);
        }, true),

      confirmRestore: () =>
        runActivity('restoring', async () => {
          if (!pendingBackup) return;
          const { preview } = get().prompt;
          set({ prompt: { preview, error: null } });
          try {
            await applyBackup(pendingBackup);
          } catch (error) {
            showFailure(preview, error);
            return;
          }
          pendingBackup = null;
          set({ isPromptOpen: false });
          feedback.getState().playHaptic('success');
          feedback.getState().showToast({ message: i18n.t('backup.restored') });
          await get().refreshRollback();
        }),

      closePrompt() {
        // A restore that is running reopens the prompt for another attempt if it fails.
        if (get().activity !== 'restoring') pendingBackup = null;
        set({ isPromptOpen: false });
      },

      async refreshRollback() {
        // Storage that cannot be listed has no rollback to offer.
        const [latest] = await listRollbackFiles(services).catch(() => []);
        set({ rollbackCreatedAt: latest?.createdAt ?? null });
      },

      discardRollback: () =>
        runActivity('discarding', async () => {
          await feedback.getState().attemptWrite(() => deleteRollbackFiles(services));
          await get().refreshRollback();
        }),
    };
  });
}
