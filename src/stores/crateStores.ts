import type { StoreContext } from './StoreContext';

export interface CrateStores {}

export async function loadCrateStores(_context: StoreContext): Promise<CrateStores> {
  return {};
}
