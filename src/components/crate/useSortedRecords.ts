import { useStore } from 'zustand';

import { getPlayCount, type PlaySource } from '@/domain/collection';
import type { RecordKind, VinylRecord } from '@/domain/record';
import { sortRecords, type SortOrder } from '@/domain/sorting';
import { useStores } from '@/stores/hooks';

/** Pass `playSource` only for the `playCount` order, since each draw replaces it. */
export function useSortedRecords(
  records: readonly VinylRecord[],
  kind: RecordKind,
  sortOrder: SortOrder,
  playSource: PlaySource | null,
): readonly VinylRecord[] {
  const language = useStore(useStores().locale, (state) => state.language);
  const collator = new Intl.Collator(language, { sensitivity: 'base' });
  const recordsOfKind = records.filter((record) => record.kind === kind);
  return sortRecords(recordsOfKind, sortOrder, {
    compareCharacters: (first, second) => collator.compare(first, second),
    getPlayCount: (record) => (playSource ? getPlayCount(playSource, record) : 0),
  });
}
