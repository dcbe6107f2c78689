import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { selectRecordDraws } from '@/database/drawHistory';
import type { Draw } from '@/domain/draw';
import { getMergedIds } from '@/domain/duplicateGroup';
import { useStores } from '@/stores/hooks';

const INITIAL_LIMIT = 5;
const LIMIT_INCREMENT = 20;

interface RecordDraws {
  /** Null until the first read has finished. */
  draws: Draw[] | null;
  hasMore: boolean;
  hasFailed: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** The latest draws of a record and of those merged into it, kept current while focused. */
export function useRecordDraws(recordId: string): RecordDraws {
  const { database, store } = useStores().collection;
  const isFocused = useIsFocused();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const [page, setPage] = useState<{ draws: Draw[]; hasMore: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isFocused || hasFailed) return;
    // The database answers in call order, so an earlier read cannot overwrite a later one.
    function readDraws(): void {
      const recordIds = getMergedIds(store.getState().mergeIndex, recordId);
      database
        .read((sql) => selectRecordDraws(sql, recordIds, limit + 1))
        .then(
          (draws) => setPage({ draws: draws.slice(0, limit), hasMore: draws.length > limit }),
          () => setHasFailed(true),
        );
    }
    readDraws();
    return store.subscribe(readDraws);
  }, [database, hasFailed, isFocused, limit, recordId, store]);

  return {
    draws: page?.draws ?? null,
    hasMore: page?.hasMore ?? false,
    hasFailed,
    loadMore: () => setLimit(limit + LIMIT_INCREMENT),
    retry: () => setHasFailed(false),
  };
}
