import { drawsTable } from '@/database/draws';
import { recordsTable } from '@/database/records';
import type { Collection } from '@/services/collection/Collection';

import { createSample, type Sample, type SampleSize } from './createSample';

export const SAMPLE_SIZES: Record<string, SampleSize> = {
  small: { recordCount: 60, drawCount: 90 },
  large: { recordCount: 10_000, drawCount: 100_000 },
};

export function storeSample(collection: Collection, sample: Partial<Sample>): Promise<void> {
  return collection.commit(async (sql) => {
    await recordsTable.upsertRows(sql, sample.records ?? [], 'local');
    await drawsTable.upsertRows(sql, sample.draws ?? [], 'local');
    return { result: undefined, change: 'everything' };
  });
}

export function loadSample(collection: Collection, size: SampleSize): Promise<void> {
  return storeSample(collection, createSample(size, collection.clock()));
}
