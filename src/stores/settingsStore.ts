import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { DRAW_MODES } from '@/domain/draw';
import { LANGUAGE_CODES } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services/Services';

import { loadPreferenceStore } from './preferenceStore';

const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGE_CODES).nullable().catch(null),
  isHapticsEnabled: z.boolean().catch(true),
  defaultMode: z.enum(DRAW_MODES).catch('fair'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function loadSettingsStore(storage: KeyValueStorage): Promise<StoreApi<Settings>> {
  return loadPreferenceStore(storage, 'settings', settingsSchema);
}
