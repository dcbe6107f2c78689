import { createHash, randomUUID } from 'node:crypto';

import type { Clock } from '@/domain/time';
import type { SyncServices } from '@/services/sync/SyncServices';

import { createFakeSyncServer } from '../../dev/fakeSyncServer/createFakeSyncServer';
import { createFakeClock } from '../fakes/clock';

export function createTestSyncServer(clock: Clock = createFakeClock()) {
  return createFakeSyncServer({
    clock,
    createId: randomUUID,
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  });
}

/** Pass one `syncServer` to two applications to make them devices of the same account. */
export function createTestSyncServices() {
  return { syncServer: createTestSyncServer() } satisfies SyncServices;
}
