import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CsvOptions } from '@/domain/import/csv';
import { ImportFileError, type ImportFailure } from '@/domain/import/importResult';
import type { VinylRecord } from '@/domain/record';
import { importRecords, undoImport } from '@/services/files/importRecords';
import {
  createImportPreview,
  readImportFile,
  type ImportPreview,
  type ImportSource,
} from '@/services/files/readImportFile';

import type { Stores } from './loadStores';

export interface PreviewStep {
  name: 'preview';
  fileName: string;
  source: ImportSource;
  preview: ImportPreview;
  /** `source` has changed and `preview` is being computed again. */
  isStale: boolean;
}

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; fileName: string }
  | { name: 'failed'; fileName?: string; failure: ImportFailure }
  | PreviewStep
  | { name: 'importing'; fileName: string; fraction: number }
  | { name: 'done'; fileName: string; records: readonly VinylRecord[] };

export interface ImportState {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  /** Stops reading the file and returns to the start. */
  cancel: () => void;
  changeOptions: (changes: Partial<CsvOptions>) => Promise<void>;
  confirm: () => Promise<void>;
  /** Resolves to whether the import was undone. */
  undo: () => Promise<boolean>;
}

/** The state of one visit to the Import screen. */
export function createImportStore({
  services,
  collection,
  feedback,
}: Stores): StoreApi<ImportState> {
  const { attemptWrite, playHaptic } = feedback.getState();
  let controller = new AbortController();
  let isPicking = false;

  return createStore<ImportState>((set, get) => {
    function showFailure(error: unknown, fileName?: string): void {
      const failure = error instanceof ImportFileError ? error.failure : 'unreadable';
      playHaptic('error');
      set({ step: { name: 'failed', fileName, failure } });
    }

    /** Aborts the preview that is still being computed, so only the latest one is shown. */
    async function loadPreview(
      fileName: string,
      getSource: (signal: AbortSignal) => Promise<ImportSource>,
    ): Promise<void> {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      try {
        const source = await getSource(signal);
        const snapshot = collection.store.getState();
        const preview = await createImportPreview(source, snapshot, collection.clock(), signal);
        if (!signal.aborted)
          set({ step: { name: 'preview', fileName, source, preview, isStale: false } });
      } catch (error) {
        if (!signal.aborted) showFailure(error, fileName);
      }
    }

    return {
      step: { name: 'start' },

      async chooseFile() {
        // The system rejects a second picker, which a double tap would open.
        if (isPicking) return;
        isPicking = true;
        const file = await services.pickFile().catch((error: unknown) => showFailure(error));
        isPicking = false;
        if (!file) return;

        set({ step: { name: 'reading', fileName: file.name } });
        await loadPreview(file.name, (signal) => readImportFile(file, collection.clock(), signal));
      },

      cancel() {
        controller.abort();
        set({ step: { name: 'start' } });
      },

      async changeOptions(changes) {
        const { step } = get();
        if (step.name !== 'preview' || step.source.type !== 'csv') return;
        const source = { ...step.source, options: { ...step.source.options, ...changes } };
        set({ step: { ...step, source, isStale: true } });
        await loadPreview(step.fileName, async () => source);
      },

      async confirm() {
        const { step } = get();
        if (step.name !== 'preview' || step.isStale) return;
        const { fileName } = step;
        const showProgress = (fraction: number): void =>
          set({ step: { name: 'importing', fileName, fraction } });

        showProgress(0);
        const isStored = await attemptWrite(async () => {
          const records = await importRecords(collection, step.preview.records, showProgress);
          set({ step: { name: 'done', fileName, records } });
        });
        if (isStored) playHaptic('success');
        else set({ step });
      },

      async undo() {
        const { step } = get();
        if (step.name !== 'done') return false;
        const recordIds = step.records.map(({ id }) => id);
        const isUndone = await attemptWrite(() => undoImport(collection, recordIds));
        if (isUndone) set({ step: { name: 'start' } });
        return isUndone;
      },
    };
  });
}
