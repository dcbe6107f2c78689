import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { activateLanguage } from '@/i18n/createI18n';
import { createFormats, type Formats } from '@/i18n/formats';
import {
  isRightToLeftLanguage,
  resolveLanguage,
  resolveLocale,
  type Language,
} from '@/i18n/languages';
import type { Localization } from '@/services/Services';

import type { Settings } from './settingsStore';

export interface LocaleState {
  language: Language;
  formats: Formats;
  /** True when the language reads in the other direction than the app started with. */
  isReloadNeeded: boolean;
}

/** Keeps i18next, the formats and the next start's layout direction on the language in use. */
export function createLocaleStore(
  localization: Localization,
  settings: StoreApi<Settings>,
  i18n: I18n,
): StoreApi<LocaleState> {
  function applyLanguage(): LocaleState {
    const deviceTags = localization.getLanguageTags();
    const language = settings.getState().language ?? resolveLanguage(deviceTags);
    const isRightToLeft = isRightToLeftLanguage(language);
    activateLanguage(i18n, language);
    localization.setRightToLeft(isRightToLeft);
    return {
      language,
      formats: createFormats(language, resolveLocale(language, deviceTags)),
      isReloadNeeded: isRightToLeft !== localization.isRightToLeft,
    };
  }

  const store = createStore<LocaleState>(applyLanguage);
  settings.subscribe((current, previous) => {
    if (current.language !== previous.language) store.setState(applyLanguage());
  });
  return store;
}
