import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  markNotDuplicate,
  mergeRecords,
  undoMerge,
  withdrawResolution,
} from '@/services/collection/duplicateActions';
import { useFeedback, useStores } from '@/stores/hooks';

interface DuplicateResolution {
  isResolving: boolean;
  mergeGroup: () => void;
  markGroupNotDuplicate: () => void;
}

/** Each action offers Undo in a toast. */
export function useDuplicateResolution(recordIds: readonly string[]): DuplicateResolution {
  const { t } = useTranslation();
  const { collection } = useStores();
  const { attemptWrite, playHaptic, showUndoToast } = useFeedback();
  const [isResolving, setIsResolving] = useState(false);
  // A second tap can arrive before the render that disables the buttons.
  const isLockedRef = useRef(false);

  async function runResolution(write: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsResolving(true);
    if (await attemptWrite(write)) playHaptic('success');
    isLockedRef.current = false;
    setIsResolving(false);
  }

  return {
    isResolving,
    mergeGroup: () =>
      void runResolution(async () => {
        const merge = await mergeRecords(collection, recordIds);
        showUndoToast(t('duplicates.merged'), () => undoMerge(collection, merge));
      }),
    markGroupNotDuplicate: () =>
      void runResolution(async () => {
        await markNotDuplicate(collection, recordIds);
        showUndoToast(t('duplicates.keptApart'), () => withdrawResolution(collection, recordIds));
      }),
  };
}
