import type { LookupScheduler } from '@/services/lookup/LookupScheduler';
import type { ReleaseFinder } from '@/services/lookup/ReleaseFinder';

import type { StoreContext } from './StoreContext';

/** What the stores that look releases up are created from. */
export interface LookupContext extends StoreContext {
  releaseFinder: ReleaseFinder;
  lookupScheduler: LookupScheduler;
}
