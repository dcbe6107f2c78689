import type { SyncServices } from '@/services/sync/SyncServices';

export function createTestSyncServices(): SyncServices {
  return {};
}
