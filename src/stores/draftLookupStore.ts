import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDraft, type RecordChanges, type VinylRecord } from '@/domain/record';
import { getRecordFields, selectMissingFields } from '@/domain/release';
import { updateRecord } from '@/services/collection/recordActions';
import type { LookupResult } from '@/services/lookup/ReleaseFinder';

import type { LookupContext } from './LookupContext';

type DraftAttempt = 'running' | LookupResult;

interface DraftMatch {
  result: LookupResult;
  fields: RecordChanges | null;
}

export interface DraftLookupState {
  /** The last attempt for each draft that is still without details, by record id. */
  attempts: Readonly<Record<string, DraftAttempt | undefined>>;
  retryDraft: (draft: VinylRecord) => Promise<void>;
}

/** Both sources answered, so asking again without a reason would give the same answer. */
function isFinalAnswer(attempt: DraftAttempt | undefined): boolean {
  return typeof attempt === 'object' && !attempt.isOffline && attempt.failures.length === 0;
}

/** Completes the drafts at the start, when the network returns and when the app is reopened. */
export function createDraftLookupStore(context: LookupContext): StoreApi<DraftLookupState> {
  const { collection, releaseFinder, lookupScheduler, services, feedback, i18n } = context;
  const store = createStore<DraftLookupState>(() => ({ attempts: {}, retryDraft }));

  function setAttempt(recordId: string, attempt: DraftAttempt | undefined): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [recordId]: attempt } }));
  }

  async function findMatch(draft: VinylRecord, signal: AbortSignal): Promise<DraftMatch> {
    const query = { type: 'barcode', barcode: draft.barcode ?? '' } as const;
    const result = await releaseFinder.findReleases(query, signal);
    const [release] = result.releases;
    const details = release && (await releaseFinder.loadDetails(release, signal));
    return { result, fields: details ? getRecordFields(details) : null };
  }

  /** Resolves to whether the draft got its details. */
  async function completeDraft(id: string, lookUp: () => Promise<DraftMatch>): Promise<boolean> {
    setAttempt(id, 'running');
    // The lookup rejects only when the application stops.
    const { result, fields } = (await lookUp().catch(() => null)) ?? {};
    const isCompleted =
      !!fields &&
      (await feedback.getState().attemptWrite(() =>
        // What the user typed in meanwhile may describe another release than the match.
        updateRecord(collection, id, (record) =>
          isDraft(record) ? selectMissingFields(record, fields) : {},
        ),
      ));
    setAttempt(id, fields ? undefined : result);
    return isCompleted;
  }

  async function retryDraft(draft: VinylRecord): Promise<void> {
    await completeDraft(draft.id, () =>
      lookupScheduler.runInForeground(() => findMatch(draft, context.signal)),
    );
  }

  async function retryAllDrafts(): Promise<void> {
    if (!(await services.network.isOnline())) return;
    const { attempts } = store.getState();
    const drafts = collection.store
      .getState()
      .records.filter(isDraft)
      .filter(({ id }) => attempts[id] !== 'running' && !isFinalAnswer(attempts[id]));
    const outcomes = await Promise.all(
      drafts.map((draft) =>
        completeDraft(draft.id, () =>
          lookupScheduler.runInBackground((signal) => findMatch(draft, signal), context.signal),
        ),
      ),
    );
    const count = outcomes.filter(Boolean).length;
    if (count > 0) {
      feedback.getState().showToast({ message: i18n.t('lookup.draftsCompleted', { count }) });
    }
  }

  const unsubscribe = services.network.subscribe(() => void retryAllDrafts());
  context.signal.addEventListener('abort', unsubscribe);
  context.time.subscribe((time, previous) => {
    if (time.foregroundCount !== previous.foregroundCount) void retryAllDrafts();
  });
  void retryAllDrafts();
  return store;
}
