import { useStore } from 'zustand';

import { getCurrentRecord } from '@/domain/collection';
import { getDrawPool, type DrawPool } from '@/domain/eligibility';
import type { DrawFilters } from '@/domain/filters';
import { useCollection, useNow, useStores } from '@/stores/hooks';

export function useDrawFilters(): DrawFilters {
  return useStore(useStores().drawSettings, (state) => state.filters);
}

export function useDrawPool(): DrawPool {
  const records = useCollection((snapshot) => snapshot.records);
  const previousRecordId = useCollection((snapshot) => getCurrentRecord(snapshot)?.id ?? null);
  return getDrawPool(records, useDrawFilters(), previousRecordId, useNow());
}
