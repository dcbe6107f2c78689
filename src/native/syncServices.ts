import type { SyncServices } from '@/services/sync/SyncServices';

export function createNativeSyncServices(): SyncServices {
  return {};
}
