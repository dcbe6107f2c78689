import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { SORT_DIRECTIONS, SORT_FIELDS, type SortOrder } from '@/domain/sorting';

import { loadPreferenceStore } from './preferenceStore';
import type { StoreContext } from './StoreContext';

export const CRATE_VIEWS = ['grid', 'list'] as const;

export type CrateView = (typeof CRATE_VIEWS)[number];

export interface CrateSettings {
  view: CrateView;
  sortOrder: SortOrder;
}

export interface CrateStores {
  crateSettings: StoreApi<CrateSettings>;
}

export async function loadCrateStores({ services }: StoreContext): Promise<CrateStores> {
  const schema = z.object({
    // A tablet shows the crate in a narrow pane beside the record.
    view: z.enum(CRATE_VIEWS).catch(services.deviceType === 'tablet' ? 'list' : 'grid'),
    sortOrder: z
      .object({ field: z.enum(SORT_FIELDS), direction: z.enum(SORT_DIRECTIONS) })
      .catch({ field: 'artist', direction: 'ascending' }),
  });
  return {
    crateSettings: await loadPreferenceStore(services.preferences, 'crateSettings', schema),
  };
}
