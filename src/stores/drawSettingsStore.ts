import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { DRAW_MODES } from '@/domain/draw';
import { drawFiltersSchema, NO_FILTERS } from '@/domain/filters';
import type { KeyValueStorage } from '@/services/Services';

import { loadPreferenceStore } from './preferenceStore';
import type { Settings } from './settingsStore';

const drawSettingsSchema = z.object({
  mode: z.enum(DRAW_MODES).catch('fair'),
  filters: drawFiltersSchema.catch(NO_FILTERS),
});

export type DrawSettings = z.infer<typeof drawSettingsSchema>;

/** The mode and filters of this device. Changing the default mode in `settings` sets the mode. */
export async function loadDrawSettingsStore(
  storage: KeyValueStorage,
  settings: StoreApi<Settings>,
): Promise<StoreApi<DrawSettings>> {
  const store = await loadPreferenceStore(storage, 'drawSettings', drawSettingsSchema);
  settings.subscribe(({ defaultMode }, previous) => {
    if (defaultMode !== previous.defaultMode) store.setState({ mode: defaultMode });
  });
  return store;
}
