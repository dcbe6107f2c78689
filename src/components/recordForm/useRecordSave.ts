import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { VinylRecord } from '@/domain/record';
import { findMatchesOnSave } from '@/services/collection/duplicateQueries';
import {
  applySubmission,
  saveRecord,
  type DuplicateDecision,
  type RecordSubmission,
} from '@/services/collection/saveRecord';
import { useFeedback, useStores } from '@/stores/hooks';

export type NextStep = 'done' | 'scanNext';

interface SaveRequest {
  submission: RecordSubmission;
  next: NextStep;
}

interface DuplicateCheck extends SaveRequest {
  record: VinylRecord;
  matches: readonly VinylRecord[];
}

interface RecordSave {
  isSaving: boolean;
  /** The latest check that found matches. It stays set while its sheet slides away. */
  duplicateCheck: DuplicateCheck | null;
  isPromptOpen: boolean;
  requestSave: (request: SaveRequest) => Promise<void>;
  resolveDuplicate: (decision: DuplicateDecision) => Promise<void>;
  closePrompt: () => void;
}

/** Runs the duplicate check, then saves. After a failed write the form can save again. */
export function useRecordSave(onSaved: (record: VinylRecord, next: NextStep) => void): RecordSave {
  const { collection } = useStores();
  const { attemptWrite, playHaptic } = useFeedback();
  const [isSaving, setIsSaving] = useState(false);
  const [duplicateCheck, setDuplicateCheck] = useState<DuplicateCheck | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  /** `write` resolves to the saved record, or to null when it has only opened the prompt. */
  async function runSave(next: NextStep, write: () => Promise<VinylRecord | null>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSaving(true);
    const pendingWrite = write();
    const savedRecord = (await attemptWrite(() => pendingWrite)) ? await pendingWrite : null;
    if (savedRecord) {
      playHaptic('success');
      setIsPromptOpen(false);
      onSaved(savedRecord, next);
    } else {
      isLockedRef.current = false;
      setIsSaving(false);
    }
  }

  async function saveUnlessSuspected(request: SaveRequest): Promise<VinylRecord | null> {
    const { submission } = request;
    const record = applySubmission(collection.store.getState(), submission, collection.clock());
    const matches = findMatchesOnSave(collection, record);
    if (matches.length === 0) return saveRecord(collection, submission);
    setDuplicateCheck({ ...request, record, matches });
    setIsPromptOpen(true);
    return null;
  }

  return {
    isSaving,
    duplicateCheck,
    isPromptOpen,
    requestSave(request) {
      Keyboard.dismiss();
      return runSave(request.next, () => saveUnlessSuspected(request));
    },
    async resolveDuplicate(decision) {
      if (!duplicateCheck) return;
      const { submission, next } = duplicateCheck;
      await runSave(next, () => saveRecord(collection, submission, decision));
    },
    closePrompt: () => setIsPromptOpen(false),
  };
}
