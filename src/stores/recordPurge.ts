import type { StoreContext } from './StoreContext';

export function startRecordPurge(_context: StoreContext): void {}
