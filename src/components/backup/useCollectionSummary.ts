import { useStore } from 'zustand';

import { summarizeCollection, type BackupSummary } from '@/services/backup/backupSummary';
import { useCollection, useStores } from '@/stores/hooks';

export function useCollectionSummary(): BackupSummary {
  const snapshot = useCollection((state) => state);
  const storedHashes = useStore(useStores().covers.store, (state) => state.hashes);
  return summarizeCollection(snapshot, storedHashes);
}
