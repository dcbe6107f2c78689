import type { StoreContext } from './StoreContext';

type CleanupContext = Pick<StoreContext, 'collection' | 'covers'>;

/** Deleted and merged-away records count, because a restore or an undo shows them again. */
function getReferencedHashes({ collection }: CleanupContext): Set<string | null> {
  const { recordsById } = collection.store.getState();
  return new Set(Array.from(recordsById.values(), (record) => record.customCoverHash));
}

/**
 * Removes the cover files that no stored record names. It is safe only at start-up: later, an open
 * form or a running restore holds covers whose records are not stored yet.
 */
export function startCoverCleanup(context: CleanupContext): void {
  const { covers } = context;
  const { hashes } = covers.store.getState();
  if (hashes.size === 0) return;

  const referencedHashes = getReferencedHashes(context);
  const unreferencedHashes = [...hashes].filter((hash) => !referencedHashes.has(hash));
  // A file that cannot be deleted only takes up space, and the next start tries it again.
  void Promise.allSettled(unreferencedHashes.map((hash) => covers.deleteCover(hash)));
}
