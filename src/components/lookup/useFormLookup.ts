import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/hooks';
import { createReleaseSearchStore, type ReleaseSearchState } from '@/stores/releaseSearchStore';
import {
  createReleaseSelectionStore,
  type ReleaseSelectionState,
} from '@/stores/releaseSelectionStore';

import type { AddParameters } from './addRoutes';

export interface FormLookup {
  search: ReleaseSearchState;
  selection: ReleaseSelectionState;
  lookUpBarcode: () => void;
}

/** Looks `barcode` up and selects its best match, or else selects the search result `releaseId`. */
export function useFormLookup({ barcode, releaseId }: AddParameters): FormLookup {
  const stores = useStores();
  const [searchStore] = useState(() => createReleaseSearchStore(stores));
  const [selectionStore] = useState(() => createReleaseSelectionStore(stores));
  const search = useStore(searchStore);
  const selection = useStore(selectionStore);

  async function findRelease(): Promise<void> {
    const release = barcode
      ? (await search.searchReleases({ type: 'barcode', barcode }))?.releases[0]
      : stores.releaseSearch
          .getState()
          .result?.releases.find(({ sourceId }) => sourceId === releaseId);
    if (release) await selection.selectRelease(release);
  }

  const startLookup = useEffectEvent(findRelease);
  useEffect(() => {
    void startLookup();
    return searchStore.getState().cancelSearch;
  }, [searchStore]);

  return { search, selection, lookUpBarcode: () => void findRelease() };
}
