import type { StoreApi } from 'zustand/vanilla';

import { createLookupScheduler } from '@/services/lookup/LookupScheduler';
import { createReleaseFinder } from '@/services/lookup/ReleaseFinder';

import { loadDiscogsStore, type DiscogsState } from './discogsStore';
import { createDraftLookupStore, type DraftLookupState } from './draftLookupStore';
import { loadFillInQueue, type FillInQueue } from './fillInStore';
import type { LookupContext } from './LookupContext';
import { createReleaseSearchStore, type ReleaseSearchState } from './releaseSearchStore';
import { createScanStore, type ScanState } from './scanStore';
import type { StoreContext } from './StoreContext';

export interface LookupStores extends Omit<LookupContext, keyof StoreContext> {
  discogs: StoreApi<DiscogsState>;
  draftLookup: StoreApi<DraftLookupState>;
  fillIn: FillInQueue;
  /** The search screen's results, from which the form takes the chosen release. */
  releaseSearch: StoreApi<ReleaseSearchState>;
  scan: StoreApi<ScanState>;
}

export async function loadLookupStores(context: StoreContext): Promise<LookupStores> {
  const discogs = await loadDiscogsStore(context);
  const lookupScheduler = createLookupScheduler();
  const releaseFinder = createReleaseFinder({
    ...context.services,
    getFallbackSource: () => discogs.getState().source,
    onTokenRefused: discogs.getState().markRefused,
  });
  const lookupContext: LookupContext = { ...context, releaseFinder, lookupScheduler };

  return {
    releaseFinder,
    lookupScheduler,
    discogs,
    draftLookup: createDraftLookupStore(lookupContext),
    fillIn: await loadFillInQueue(lookupContext),
    releaseSearch: createReleaseSearchStore(lookupContext),
    scan: createScanStore(context),
  };
}
