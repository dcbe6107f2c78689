import type { StoreContext } from './StoreContext';

export function startCoverCleanup(_context: StoreContext): void {}
