import { createInstance, type i18n as I18n } from 'i18next';

import { isolateText, RIGHT_TO_LEFT_MARK } from './bidirectional';
import { LANGUAGE_LOADERS } from './languageLoaders';
import { isRightToLeftLanguage, type Language } from './languages';

export function createI18n(): I18n {
  const i18n = createInstance();
  const isRightToLeft = (): boolean => isRightToLeftLanguage(i18n.language as Language);

  i18n.use({
    type: 'postProcessor',
    name: 'direction',
    process: (text: string) => (isRightToLeft() ? `${RIGHT_TO_LEFT_MARK}${text}` : text),
  });
  void i18n.init({
    resources: {},
    initAsync: false,
    // A test proves that every language has every key, so no second language is loaded.
    fallbackLng: false,
    load: 'currentOnly',
    // React needs no escaping, so the hook serves to isolate inserted values.
    interpolation: { escape: (value) => (isRightToLeft() ? isolateText(value) : value) },
    postProcess: 'direction',
  });
  return i18n;
}

export function activateLanguage(i18n: I18n, language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGE_LOADERS[language]().messages);
  void i18n.changeLanguage(language);
}
