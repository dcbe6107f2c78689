import { useTranslation } from 'react-i18next';

import type { RecordChanges, VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';
import { getRecordTitle } from '@/i18n/recordText';
import type translations from '@/i18n/locales/en.json';
import { deleteRecord, restoreRecord, updateRecord } from '@/services/collection/recordActions';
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
  function changeField<Field extends keyof RecordChanges>(
    record: VinylRecord,
    field: Field,
    value: VinylRecord[Field],
    toast: ToastName,
  ): Promise<boolean> {
    return attemptWrite(async () => {
      await updateRecord(collection, record.id, { [field]: value });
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
    exclude: (record, until) => changeField(record, 'excludedUntil', until, 'excluded'),
    clearExclusion: (record) => changeField(record, 'excludedUntil', null, 'exclusionCleared'),
    moveToCrate: (record) => changeField(record, 'kind', 'crate', 'movedToCrate'),
    moveToWishlist: (record) => changeField(record, 'kind', 'wishlist', 'movedToWishlist'),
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
