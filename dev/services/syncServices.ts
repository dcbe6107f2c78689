import type { SyncServices } from '@/services/sync/SyncServices';

export function createDevSyncServices(): SyncServices {
  return {};
}
