import type { VinylRecord } from '@/domain/record';

import { hasErrorCode } from './ApiError';
import type { ErrorCode } from './apiTypes';
import type { SyncContext } from './SyncContext';

/** The rejection reason of a record whose cover is unreadable or refused for its content. */
export const UNUSABLE_COVER = 'unusableCover';

/** Answers that a repeated upload of the same bytes would get too. */
const COVER_REFUSALS: ErrorCode[] = [
  'quotaExceeded',
  'payloadTooLarge',
  'unsupportedImage',
  'hashMismatch',
];

/** Uploads the covers of `records` and resolves to the rejection reason of each failed hash. */
export async function uploadCovers(
  { api, covers, uploadedHashes }: SyncContext,
  records: readonly VinylRecord[],
): Promise<Map<string, string>> {
  const refusals = new Map<string, string>();
  for (const hash of new Set(records.flatMap((record) => record.customCoverHash ?? []))) {
    // A cover that this device lacks came from another one, which has uploaded it.
    if (uploadedHashes.has(hash) || !covers.store.getState().hashes.has(hash)) continue;
    const bytes = await covers.readCover(hash).catch(() => null);
    if (bytes === null) {
      refusals.set(hash, UNUSABLE_COVER);
      continue;
    }
    try {
      await api.uploadCover(hash, bytes);
      uploadedHashes.add(hash);
    } catch (error) {
      if (!hasErrorCode(error, ...COVER_REFUSALS)) throw error;
      refusals.set(hash, error.code === 'quotaExceeded' ? error.code : UNUSABLE_COVER);
    }
  }
  return refusals;
}

/** Downloads each cover that a stored record names and this device lacks. */
export async function downloadCovers(context: SyncContext): Promise<void> {
  const { api, collection, covers, missingHashes } = context;
  const storedHashes = covers.store.getState().hashes;
  const hashes = new Set<string>();
  for (const { customCoverHash: hash } of collection.store.getState().recordsById.values()) {
    if (hash !== null && !storedHashes.has(hash) && !missingHashes.has(hash)) hashes.add(hash);
  }

  for (const [index, hash] of [...hashes].entries()) {
    context.reportProgress({ phase: 'covers', doneCount: index, totalCount: hashes.size });
    try {
      const storedHash = await covers.writeCover(await api.downloadCover(hash));
      if (storedHash !== hash) missingHashes.add(hash);
    } catch (error) {
      if (!hasErrorCode(error, 'notFound')) throw error;
      missingHashes.add(hash);
    }
  }
}
