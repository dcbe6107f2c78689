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

interface LocaleSelection {
  language: Language;
  /** The BCP 47 tag for dates and numbers: `language`, or the device's regional variant of it. */
  localeTag: string;
}

export interface LocaleState extends LocaleSelection {
  formats: Formats;
  /** True when the language reads in the other direction than the app started with. */
  isReloadNeeded: boolean;
  /** Reads the device's languages again. Android can change them without restarting the app. */
  refreshLocale: () => void;
}

/** Keeps i18next, the formats and the next start's layout direction on the language in use. */
export function createLocaleStore(
  localization: Localization,
  settings: StoreApi<Settings>,
  i18n: I18n,
): StoreApi<LocaleState> {
  function resolveSelection(): LocaleSelection {
    const deviceTags = localization.getLanguageTags();
    const language = settings.getState().language ?? resolveLanguage(deviceTags);
    return { language, localeTag: resolveLocale(language, deviceTags) };
  }

  function applySelection({ language, localeTag }: LocaleSelection): LocaleState {
    const isRightToLeft = isRightToLeftLanguage(language);
    activateLanguage(i18n, language);
    localization.setRightToLeft(isRightToLeft);
    return {
      language,
      localeTag,
      formats: createFormats(language, localeTag),
      isReloadNeeded: isRightToLeft !== localization.isRightToLeft,
      refreshLocale,
    };
  }

  function refreshLocale(): void {
    const selection = resolveSelection();
    if (selection.localeTag !== store.getState().localeTag) {
      store.setState(applySelection(selection));
    }
  }

  const store = createStore<LocaleState>(() => applySelection(resolveSelection()));
  settings.subscribe((current, previous) => {
    if (current.language !== previous.language) refreshLocale();
  });
  return store;
}
