import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icons';
import type { VinylRecord } from '@/domain/record';
import { describeApiError } from '@/i18n/syncText';
import { useCollection, useFormats, useNow, useStores } from '@/stores/hooks';
import type { ColorName } from '@/theme/colors';

const JUST_NOW_MS = 60 * 1000;

export interface Rejections {
  records: { record: VinylRecord; reason: string }[];
  otherCount: number;
  totalCount: number;
}

export interface SyncSummary {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

/** Leaves out deleted records, which the user has no reason to correct. */
export function useRejections(): Rejections {
  const { rejectedRecords, otherRejectedCount } = useStore(useStores().syncStatus);
  const recordsById = useCollection((snapshot) => snapshot.recordsById);
  const records = rejectedRecords.flatMap(({ id, reason }) => {
    const record = recordsById.get(id);
    return record?.deletedAt === null ? { record, reason } : [];
  });
  return {
    records,
    otherCount: otherRejectedCount,
    totalCount: records.length + otherRejectedCount,
  };
}

/** The state of sync in words, for a device that is signed in. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { syncStatus, lastSync } = useStores();
  const { activity, progress, pendingCount, error } = useStore(syncStatus);
  const syncedAt = useStore(lastSync, (state) => state.syncedAt);
  const { totalCount: rejectedCount } = useRejections();
  const now = useNow();
  const { formatTimeAgo } = useFormats();

  const pendingText = pendingCount > 0 ? t('sync.pendingCount', { count: pendingCount }) : null;
  const syncedText =
    syncedAt &&
    (Date.parse(now) - Date.parse(syncedAt) < JUST_NOW_MS
      ? t('sync.syncedJustNow')
      : t('sync.synced', { timeAgo: formatTimeAgo(syncedAt, now) }));

  if (activity === 'offline') {
    const detail = pendingText ?? t('sync.offlineDetail');
    return { icon: 'cloudOff', color: 'textSecondary', title: t('sync.offline'), detail };
  }
  if (activity === 'failed') {
    const detail = [describeApiError(t, error), pendingText].filter(Boolean).join('\n');
    return { icon: 'error', color: 'error', title: t('sync.failed'), detail };
  }
  if (activity === 'syncing' || !syncedText) {
    const detail = progress
      ? t(`sync.progress.${progress.phase}`, {
          done: progress.doneCount,
          total: progress.totalCount,
        })
      : (pendingText ?? syncedText ?? '');
    return { icon: 'sync', color: 'accent', title: t('sync.syncing'), detail };
  }
  if (pendingText) {
    return { icon: 'cloudUpload', color: 'accent', title: pendingText, detail: syncedText };
  }
  if (rejectedCount > 0) {
    const title = t('sync.rejectedCount', { count: rejectedCount });
    return { icon: 'warning', color: 'error', title, detail: syncedText };
  }
  return { icon: 'cloudDone', color: 'success', title: syncedText, detail: t('sync.upToDate') };
}
