import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Collection } from '@/services/collection/Collection';
import type { CoverLibrary } from '@/services/covers/CoverLibrary';
import type { Services } from '@/services/Services';

import type { DrawSettings } from './drawSettingsStore';
import type { FeedbackState } from './feedbackStore';
import type { LocaleState } from './localeStore';
import type { Settings } from './settingsStore';
import type { TimeState } from './timeStore';

/** What exists before the database opens, and is enough to show that it did not. */
export interface BaseContext {
  services: Services;
  i18n: I18n;
  settings: StoreApi<Settings>;
  locale: StoreApi<LocaleState>;
  /** Aborts when the application stops. Timers and device subscriptions end on it. */
  signal: AbortSignal;
}

/** What the store of each feature is created from. */
export interface StoreContext extends BaseContext {
  collection: Collection;
  covers: CoverLibrary;
  drawSettings: StoreApi<DrawSettings>;
  feedback: StoreApi<FeedbackState>;
  time: StoreApi<TimeState>;
}
