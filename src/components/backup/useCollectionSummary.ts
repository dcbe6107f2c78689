import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { summarizeCollection, type BackupSummary } from '@/services/backup/backupSummary';
import { useCollection, useNow, useStores } from '@/stores/hooks';

export function useCollectionSummary(): BackupSummary {
  // Deferred, because the screen stays mounted behind Draw and counting must not delay a draw.
  const snapshot = useDeferredValue(useCollection((state) => state));
  const storedHashes = useStore(useStores().covers.store, (state) => state.hashes);
  return summarizeCollection(snapshot, storedHashes, useNow());
}
