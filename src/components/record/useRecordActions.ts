import { useTranslation } from 'react-i18next';

import type { RecordChanges, VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';
import { getRecordTitle } from '@/i18n/recordText';
import type translations from '@/i18n/locales/en.json';
import type { Collection } from '@/services/collection/Collection';
import {
  clearExclusion,
  deleteRecord,
  excludeRecord,
  moveRecordToCrate,
  moveRecordToWishlist,
  restoreRecord,
  updateRecord,
} from '@/services/collection/recordActions';
import { useFeedback, useStores } from '@/stores/hooks';

type ToastName = keyof (typeof translations)['recordActions']['toasts'];

/** Resolves to whether the change was stored. A failure has already been shown to the user. */
type RecordAction = (record: VinylRecord) => Promise<boolean>;

export interface RecordActions {
  toggleFavorite: RecordAction;
  exclude: (record: VinylRecord, until: Timestamp) => Promise<boolean>;
  clearExclusion: RecordAction;
  moveToCrate: RecordAction;
  moveToWishlist: RecordAction;
  deleteRecord: RecordAction;
  restoreRecord: RecordAction;
}

/** The reversible changes to a record, each with a haptic and an Undo toast. */
export function useRecordActions(): RecordActions {
  const { t } = useTranslation();
  const { collection } = useStores();
  const { attemptWrite, playHaptic, showUndoToast } = useFeedback();

  function offerUndo(toast: ToastName, record: VinylRecord, undo: () => Promise<unknown>): void {
    playHaptic('selection');
    showUndoToast(t(`recordActions.toasts.${toast}`, { title: getRecordTitle(record) }), undo);
  }

  /** Undo resets `field` alone, so it keeps any other edit made while the toast is shown. */
  function changeField(
    record: VinylRecord,
    field: keyof RecordChanges,
    toast: ToastName,
    write: (collection: Collection, recordId: string) => Promise<unknown>,
  ): Promise<boolean> {
    return attemptWrite(async () => {
      await write(collection, record.id);
      offerUndo(toast, record, () =>
        updateRecord(collection, record.id, { [field]: record[field] }),
      );
    });
  }

  return {
    // The stored value is negated, not the rendered one, so two quick taps cancel out.
    toggleFavorite: ({ id }) =>
      attemptWrite(async () => {
        const record = await updateRecord(collection, id, ({ favorite }) => ({
          favorite: !favorite,
        }));
        offerUndo(record.favorite ? 'favoriteAdded' : 'favoriteRemoved', record, () =>
          updateRecord(collection, id, { favorite: !record.favorite }),
        );
      }),
    exclude: (record, until) =>
      changeField(record, 'excludedUntil', 'excluded', () =>
        excludeRecord(collection, record.id, until),
      ),
    clearExclusion: (record) =>
      changeField(record, 'excludedUntil', 'exclusionCleared', clearExclusion),
    moveToCrate: (record) => changeField(record, 'kind', 'movedToCrate', moveRecordToCrate),
    moveToWishlist: (record) =>
      changeField(record, 'kind', 'movedToWishlist', moveRecordToWishlist),
    deleteRecord: (record) =>
      attemptWrite(async () => {
        await deleteRecord(collection, record.id);
        offerUndo('deleted', record, () => restoreRecord(collection, record.id));
      }),
    restoreRecord: (record) =>
      attemptWrite(async () => {
        await restoreRecord(collection, record.id);
        offerUndo('restored', record, () => deleteRecord(collection, record.id));
      }),
  };
}
