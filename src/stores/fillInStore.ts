import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findRecord } from '@/domain/collection';
import type { RecordChanges, VinylRecord } from '@/domain/record';
import { lacksCoverOrGenres, selectMissingFields } from '@/domain/release';
import { updateRecord } from '@/services/collection/recordActions';
import { findCoverAndGenres } from '@/services/lookup/findCoverAndGenres';
import { waitForDelay } from '@/services/lookup/timeout';

import type { LookupContext } from './LookupContext';
import { loadPreferenceStore } from './preferenceStore';

export const FILL_IN_RETRY_DELAY_MS = 30_000;
const OFFLINE_POLL_INTERVAL_MS = 3000;
const MAX_ATTEMPT_COUNT = 3;
const RECENT_RECORD_COUNT = 5;

const countSchema = z.int().min(0).catch(0);

// A run visits the records in the order of their ids, so one id is enough to resume it.
const progressSchema = z.object({
  status: z.enum(['idle', 'running', 'paused', 'finished']).catch('idle'),
  lastCheckedId: z.string().catch(''),
  filledCount: countSchema,
  unmatchedCount: countSchema,
  failedCount: countSchema,
  recentlyFilledIds: z.array(z.string()).catch([]),
});

export type FillInProgress = z.infer<typeof progressSchema>;
type Outcome = 'filledCount' | 'unmatchedCount' | 'failedCount';

export interface FillInQueue {
  /** Survives a restart. */
  progress: StoreApi<FillInProgress>;
  /** Why a running queue is not advancing. */
  activity: StoreApi<{ waitReason: 'offline' | 'sourceFailed' | null }>;
  /** Resumes a paused run, or else starts a new one. */
  startQueue: () => void;
  pauseQueue: () => void;
  /** Forgets a finished run, so that the next visit starts from what is missing then. */
  clearFinishedRun: () => void;
}

export function selectUncheckedRecords(
  records: readonly VinylRecord[],
  lastCheckedId: string,
): VinylRecord[] {
  return records.filter((record) => record.id > lastCheckedId && lacksCoverOrGenres(record));
}

export async function loadFillInQueue(context: LookupContext): Promise<FillInQueue> {
  const { collection, services, lookupScheduler, feedback } = context;
  const progress = await loadPreferenceStore(services.preferences, 'fillIn', progressSchema);
  const activity: FillInQueue['activity'] = createStore(() => ({ waitReason: null }));
  let runController: AbortController | null = null;

  function getNextRecord(): VinylRecord | null {
    const { records } = collection.store.getState();
    return selectUncheckedRecords(
      records,
      progress.getState().lastCheckedId,
    ).reduce<VinylRecord | null>(
      (first, record) => (first && first.id < record.id ? first : record),
      null,
    );
  }

  /** Resolves to null when every attempt failed. Being offline uses up no attempt. */
  async function findFields(
    record: VinylRecord,
    signal: AbortSignal,
  ): Promise<RecordChanges | null> {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      while (!(await services.network.isOnline())) {
        activity.setState({ waitReason: 'offline' });
        await waitForDelay(OFFLINE_POLL_INTERVAL_MS, signal);
      }
      activity.setState({ waitReason: null });
      try {
        return await lookupScheduler.runInBackground(
          (taskSignal) => findCoverAndGenres(services, record, taskSignal),
          signal,
        );
      } catch {
        signal.throwIfAborted();
        if (attemptNumber === MAX_ATTEMPT_COUNT) return null;
        activity.setState({ waitReason: 'sourceFailed' });
        await waitForDelay(FILL_IN_RETRY_DELAY_MS, signal);
      }
    }
  }

  async function fillRecord(record: VinylRecord, signal: AbortSignal): Promise<Outcome> {
    const fields = await findFields(record, signal);
    if (!fields) return 'failedCount';
    if (!findRecord(collection.store.getState(), record.id)) return 'unmatchedCount';

    let changes: RecordChanges = {};
    await updateRecord(collection, record.id, (stored) => {
      // The match was made for the names that the record had then.
      const isRenamed = stored.artist !== record.artist || stored.title !== record.title;
      changes = isRenamed ? {} : selectMissingFields(stored, fields);
      return changes;
    });
    return Object.keys(changes).length > 0 ? 'filledCount' : 'unmatchedCount';
  }

  function recordOutcome(recordId: string, outcome: Outcome): void {
    const state = progress.getState();
    const filledIds = outcome === 'filledCount' ? [recordId] : [];
    progress.setState({
      lastCheckedId: recordId,
      [outcome]: state[outcome] + 1,
      recentlyFilledIds: [...filledIds, ...state.recentlyFilledIds].slice(0, RECENT_RECORD_COUNT),
    });
  }

  async function runQueue(): Promise<void> {
    runController = new AbortController();
    const signal = AbortSignal.any([context.signal, runController.signal]);
    try {
      for (let record = getNextRecord(); record; record = getNextRecord()) {
        recordOutcome(record.id, await fillRecord(record, signal));
        signal.throwIfAborted();
      }
      progress.setState({ status: 'finished' });
    } catch {
      if (signal.aborted) return;
      pauseQueue();
      feedback.getState().showError(context.i18n.t('common.saveFailed'));
    }
  }

  function startQueue(): void {
    const { status } = progress.getState();
    if (status === 'running') return;
    progress.setState({ ...(status !== 'paused' && progressSchema.parse({})), status: 'running' });
    void runQueue();
  }

  function pauseQueue(): void {
    runController?.abort();
    progress.setState({ status: 'paused' });
    activity.setState({ waitReason: null });
  }

  function clearFinishedRun(): void {
    if (progress.getState().status === 'finished') progress.setState(progressSchema.parse({}));
  }

  if (progress.getState().status === 'running') void runQueue();
  return { progress, activity, startQueue, pauseQueue, clearFinishedRun };
}
