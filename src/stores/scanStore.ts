import { createStore, type StoreApi } from 'zustand/vanilla';

import { filterByBarcode } from '@/domain/barcode';
import type { RecordKind } from '@/domain/record';
import { addRecord, deleteRecord } from '@/services/collection/recordActions';

import type { StoreContext } from './StoreContext';

export interface ScanOutcome {
  /** `known`: the barcode was already in the crate or the wishlist. */
  type: 'added' | 'known';
  recordId: string;
}

/** One visit to the scanner, which can work through a stack of records. */
export interface ScanState {
  outcome: ScanOutcome | null;
  addedCount: number;
  /** Resolves to whether `barcode` still needs a lookup and the form. */
  handleBarcode: (barcode: string, kind: RecordKind) => Promise<boolean>;
  countAddedRecord: (recordId: string) => void;
  /** Resolves to whether the draft was stored. */
  saveDraft: (barcode: string, kind: RecordKind) => Promise<boolean>;
  discardDraft: (recordId: string) => Promise<void>;
  resetScans: () => void;
}

export function createScanStore({
  collection,
  services,
  feedback,
}: StoreContext): StoreApi<ScanState> {
  const { attemptWrite } = feedback.getState();

  return createStore<ScanState>((set, get) => ({
    outcome: null,
    addedCount: 0,
    async handleBarcode(barcode, kind) {
      const matches = filterByBarcode(collection.store.getState().records, barcode);
      const knownRecord = matches.find((record) => record.kind === 'crate') ?? matches[0];
      if (knownRecord) {
        set({ outcome: { type: 'known', recordId: knownRecord.id } });
        return false;
      }
      if (await services.network.isOnline()) return true;
      await get().saveDraft(barcode, kind);
      return false;
    },
    saveDraft: (barcode, kind) =>
      attemptWrite(async () => {
        const draft = await addRecord(collection, { kind, barcode });
        get().countAddedRecord(draft.id);
      }),
    countAddedRecord(recordId) {
      set({ outcome: { type: 'added', recordId }, addedCount: get().addedCount + 1 });
    },
    async discardDraft(recordId) {
      set({ outcome: null });
      const isDeleted = await attemptWrite(() => deleteRecord(collection, recordId));
      if (isDeleted) set({ addedCount: get().addedCount - 1 });
    },
    resetScans: () => set({ outcome: null, addedCount: 0 }),
  }));
}
