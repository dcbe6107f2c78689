import type { StoreContext } from './StoreContext';

export interface LookupStores {}

export async function loadLookupStores(_context: StoreContext): Promise<LookupStores> {
  return {};
}
