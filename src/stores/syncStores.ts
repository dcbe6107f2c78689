import type { StoreContext } from './StoreContext';

export interface SyncStores {}

export async function loadSyncStores(_context: StoreContext): Promise<SyncStores> {
  return {};
}
