import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  markNotDuplicate,
  mergeRecords,
  undoMerge,
  withdrawResolution,
} from '@/services/collection/duplicateActions';
import { useFeedback, useStores } from '@/stores/hooks';

/** The next group moves under the finger, where the second tap of a double tap would resolve it. */
const UNLOCK_DELAY_MS = 400;

export interface ResolutionActions {
  mergeGroup: (recordIds: readonly string[]) => void;
  markGroupNotDuplicate: (recordIds: readonly string[]) => void;
}

/** Runs one resolution at a time, and offers Undo for it in a toast. */
export function useResolutionActions(): ResolutionActions {
  const { t } = useTranslation();
  const { collection } = useStores();
  const { attemptWrite, playHaptic, showUndoToast } = useFeedback();
  const isLockedRef = useRef(false);

  async function runResolution(write: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    if (await attemptWrite(write)) playHaptic('success');
    setTimeout(() => {
      isLockedRef.current = false;
    }, UNLOCK_DELAY_MS);
  }

  return {
    mergeGroup: (recordIds) =>
      void runResolution(async () => {
        const merge = await mergeRecords(collection, recordIds);
        showUndoToast(t('duplicates.merged'), () => undoMerge(collection, merge));
      }),
    markGroupNotDuplicate: (recordIds) =>
      void runResolution(async () => {
        await markNotDuplicate(collection, recordIds);
        showUndoToast(t('duplicates.keptApart'), () => withdrawResolution(collection, recordIds));
      }),
  };
}
