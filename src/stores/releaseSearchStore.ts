import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReleaseQuery } from '@/services/lookup/LookupSource';
import type { LookupResult } from '@/services/lookup/ReleaseFinder';

import type { LookupContext } from './LookupContext';

export interface ReleaseSearchState {
  isSearching: boolean;
  isCancelled: boolean;
  /** Null before the first answer, and after a cancellation. */
  result: LookupResult | null;
  /** Replaces a running search. Resolves to null when it is itself replaced or cancelled. */
  searchReleases: (query: ReleaseQuery) => Promise<LookupResult | null>;
  cancelSearch: () => void;
}

export function createReleaseSearchStore({
  releaseFinder,
  lookupScheduler,
}: LookupContext): StoreApi<ReleaseSearchState> {
  let controller: AbortController | null = null;

  return createStore<ReleaseSearchState>((set) => ({
    isSearching: false,
    isCancelled: false,
    result: null,
    async searchReleases(query) {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      set({ isSearching: true, isCancelled: false, result: null });
      const result = await lookupScheduler
        .runInForeground(() => releaseFinder.findReleases(query, signal))
        .catch(() => null);
      if (signal.aborted) return null;
      set({ isSearching: false, result });
      return result;
    },
    cancelSearch() {
      controller?.abort();
      set({ isSearching: false, isCancelled: true, result: null });
    },
  }));
}
