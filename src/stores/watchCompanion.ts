import type { StoreContext } from './StoreContext';

export function startWatchCompanion(_context: StoreContext): void {}
