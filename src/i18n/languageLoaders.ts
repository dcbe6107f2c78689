import type { Locale } from 'date-fns';

import type { Language } from './languages';

export interface LanguageResources {
  messages: object;
  dateLocale: Locale;
}

/** `require` inside a function, so that start-up evaluates only the language in use. */
export const LANGUAGE_LOADERS: Record<Language, () => LanguageResources> = {
  en: () => ({
    messages: require('./locales/en.json'),
    dateLocale: require('date-fns/locale/en-GB').enGB,
  }),
  ar: () => ({
    messages: require('./locales/ar.json'),
    dateLocale: require('date-fns/locale/ar').ar,
  }),
  cs: () => ({
    messages: require('./locales/cs.json'),
    dateLocale: require('date-fns/locale/cs').cs,
  }),
  da: () => ({
    messages: require('./locales/da.json'),
    dateLocale: require('date-fns/locale/da').da,
  }),
  de: () => ({
    messages: require('./locales/de.json'),
    dateLocale: require('date-fns/locale/de').de,
  }),
  el: () => ({
    messages: require('./locales/el.json'),
    dateLocale: require('date-fns/locale/el').el,
  }),
  es: () => ({
    messages: require('./locales/es.json'),
    dateLocale: require('date-fns/locale/es').es,
  }),
  fi: () => ({
    messages: require('./locales/fi.json'),
    dateLocale: require('date-fns/locale/fi').fi,
  }),
  fr: () => ({
    messages: require('./locales/fr.json'),
    dateLocale: require('date-fns/locale/fr').fr,
  }),
  he: () => ({
    messages: require('./locales/he.json'),
    dateLocale: require('date-fns/locale/he').he,
  }),
  hi: () => ({
    messages: require('./locales/hi.json'),
    dateLocale: require('date-fns/locale/hi').hi,
  }),
  hu: () => ({
    messages: require('./locales/hu.json'),
    dateLocale: require('date-fns/locale/hu').hu,
  }),
  id: () => ({
    messages: require('./locales/id.json'),
    dateLocale: require('date-fns/locale/id').id,
  }),
  it: () => ({
    messages: require('./locales/it.json'),
    dateLocale: require('date-fns/locale/it').it,
  }),
  ja: () => ({
    messages: require('./locales/ja.json'),
    dateLocale: require('date-fns/locale/ja').ja,
  }),
  ko: () => ({
    messages: require('./locales/ko.json'),
    dateLocale: require('date-fns/locale/ko').ko,
  }),
  nb: () => ({
    messages: require('./locales/nb.json'),
    dateLocale: require('date-fns/locale/nb').nb,
  }),
  nl: () => ({
    messages: require('./locales/nl.json'),
    dateLocale: require('date-fns/locale/nl').nl,
  }),
  pl: () => ({
    messages: require('./locales/pl.json'),
    dateLocale: require('date-fns/locale/pl').pl,
  }),
  'pt-BR': () => ({
    messages: require('./locales/pt-BR.json'),
    dateLocale: require('date-fns/locale/pt-BR').ptBR,
  }),
  ro: () => ({
    messages: require('./locales/ro.json'),
    dateLocale: require('date-fns/locale/ro').ro,
  }),
  ru: () => ({
    messages: require('./locales/ru.json'),
    dateLocale: require('date-fns/locale/ru').ru,
  }),
  sv: () => ({
    messages: require('./locales/sv.json'),
    dateLocale: require('date-fns/locale/sv').sv,
  }),
  th: () => ({
    messages: require('./locales/th.json'),
    dateLocale: require('date-fns/locale/th').th,
  }),
  tr: () => ({
    messages: require('./locales/tr.json'),
    dateLocale: require('date-fns/locale/tr').tr,
  }),
  uk: () => ({
    messages: require('./locales/uk.json'),
    dateLocale: require('date-fns/locale/uk').uk,
  }),
  vi: () => ({
    messages: require('./locales/vi.json'),
    dateLocale: require('date-fns/locale/vi').vi,
  }),
  'zh-Hans': () => ({
    messages: require('./locales/zh-Hans.json'),
    dateLocale: require('date-fns/locale/zh-CN').zhCN,
  }),
  'zh-Hant': () => ({
    messages: require('./locales/zh-Hant.json'),
    dateLocale: require('date-fns/locale/zh-TW').zhTW,
  }),
};
