import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VinylRecord } from '@/domain/record';
import {
  getRecordFields,
  selectMissingFields,
  type Release,
  type ReleaseDetails,
} from '@/domain/release';
import { updateRecord } from '@/services/collection/recordActions';

import type { LookupContext } from './LookupContext';

/** The release that prefills one form. */
export interface ReleaseSelectionState {
  release: Release | ReleaseDetails | null;
  isLoadingDetails: boolean;
  selectRelease: (release: Release) => Promise<void>;
  /** Gives `record` the details that were still loading when it was saved. */
  completeSavedRecord: (record: VinylRecord) => Promise<void>;
}

export function createReleaseSelectionStore(
  context: LookupContext,
): StoreApi<ReleaseSelectionState> {
  const { releaseFinder, lookupScheduler, collection, feedback } = context;
  let controller: AbortController | null = null;
  let pendingDetails: Promise<ReleaseDetails | null> | null = null;

  return createStore<ReleaseSelectionState>((set, get) => ({
    release: null,
    isLoadingDetails: false,
    async selectRelease(release) {
      controller?.abort();
      controller = new AbortController();
      const signal = AbortSignal.any([context.signal, controller.signal]);
      set({ release, isLoadingDetails: true });
      pendingDetails = lookupScheduler
        .runInForeground(() => releaseFinder.loadDetails(release, signal))
        .catch(() => null);
      const details = await pendingDetails;
      if (signal.aborted) return;
      set({ release: details ?? release, isLoadingDetails: false });
      controller.abort();
    },
    async completeSavedRecord(record) {
      const { release, isLoadingDetails } = get();
      // A merge can have kept another record than the one that this release prefilled.
      if (!isLoadingDetails || record.sourceId !== release?.sourceId) return;
      const details = await pendingDetails;
      if (!details) return;
      const { year, genres, coverUrl } = getRecordFields(details);
      await feedback
        .getState()
        .attemptWrite(() =>
          updateRecord(collection, record.id, (stored) =>
            selectMissingFields(stored, { year, genres, coverUrl }),
          ),
        );
    },
  }));
}
