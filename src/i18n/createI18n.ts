import { createInstance, type i18n as I18n } from 'i18next';

import { LANGUAGE_LOADERS } from './languageLoaders';
import { isRightToLeftLanguage, type Language } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {},
    initAsync: false,
    // A test proves that every language has every key, so no second language is loaded.
    fallbackLng: false,
    load: 'currentOnly',
    interpolation: {
      // React needs no escaping. Isolating a value keeps a Latin title in order inside Hebrew.
      escape: (value) =>
        isRightToLeftLanguage(i18n.language as Language)
          ? `${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`
          : value,
    },
  });
  return i18n;
}

export function activateLanguage(i18n: I18n, language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGE_LOADERS[language]().messages);
  void i18n.changeLanguage(language);
}
