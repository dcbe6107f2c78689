import { createSyncServer, parseServerUrl } from '@/services/sync/serverAddress';
import type { SyncServices } from '@/services/sync/SyncServices';

export function createNativeSyncServices(): SyncServices {
  const url = parseServerUrl(process.env.EXPO_PUBLIC_SYNC_URL);
  return { syncServer: url === null ? null : createSyncServer(url) };
}
