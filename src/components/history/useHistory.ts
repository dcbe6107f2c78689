import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { TimeRange } from '@/domain/history';
import { createHistoryStore, type HistoryState } from '@/stores/historyStore';
import { useStores } from '@/stores/hooks';

/** Follows the collection while the screen is focused, and catches up when it is again. */
export function useHistory({ start, end }: TimeRange): HistoryState {
  const { collection } = useStores();
  const isFocused = useIsFocused();
  const [history] = useState(() => createHistoryStore(collection));

  useEffect(() => {
    if (!isFocused) return;
    const loadRange = (): void => void history.getState().load({ start, end });
    loadRange();
    return collection.store.subscribe(loadRange);
  }, [collection, end, history, isFocused, start]);

  return useStore(history);
}
