import { purgeExpiredRecords } from '@/services/collection/purgeExpiredRecords';

import type { StoreContext } from './StoreContext';

/** Purges now and each time the app returns to the foreground. */
export function startRecordPurge({ collection, time }: StoreContext): void {
  function attemptPurge(): void {
    // A failure needs no message: expired records are already hidden, and the next run retries.
    purgeExpiredRecords(collection).catch(() => undefined);
  }

  attemptPurge();
  time.subscribe((current, previous) => {
    if (current.foregroundCount !== previous.foregroundCount) attemptPurge();
  });
}
