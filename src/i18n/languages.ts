interface LanguageInfo {
  /** The language's name in that language. */
  name: string;
  script: 'latin' | 'rightToLeft' | 'other';
}

export const LANGUAGES = {
  id: { name: 'Bahasa Indonesia', script: 'latin' },
  cs: { name: 'Čeština', script: 'latin' },
  da: { name: 'Dansk', script: 'latin' },
  de: { name: 'Deutsch', script: 'latin' },
  en: { name: 'English', script: 'latin' },
  es: { name: 'Español', script: 'latin' },
  fr: { name: 'Français', script: 'latin' },
  it: { name: 'Italiano', script: 'latin' },
  hu: { name: 'Magyar', script: 'latin' },
  nl: { name: 'Nederlands', script: 'latin' },
  nb: { name: 'Norsk bokmål', script: 'latin' },
  pl: { name: 'Polski', script: 'latin' },
  'pt-BR': { name: 'Português (Brasil)', script: 'latin' },
  ro: { name: 'Română', script: 'latin' },
  fi: { name: 'Suomi', script: 'latin' },
  sv: { name: 'Svenska', script: 'latin' },
  vi: { name: 'Tiếng Việt', script: 'latin' },
  tr: { name: 'Türkçe', script: 'latin' },
  el: { name: 'Ελληνικά', script: 'other' },
  ru: { name: 'Русский', script: 'other' },
  uk: { name: 'Українська', script: 'other' },
  he: { name: 'עברית', script: 'rightToLeft' },
  ar: { name: 'العربية', script: 'rightToLeft' },
  hi: { name: 'हिन्दी', script: 'other' },
  th: { name: 'ไทย', script: 'other' },
  ko: { name: '한국어', script: 'other' },
  ja: { name: '日本語', script: 'other' },
  'zh-Hans': { name: '简体中文', script: 'other' },
  'zh-Hant': { name: '繁體中文', script: 'other' },
} as const satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** Primary subtags that differ from the code of their translation. Android uses the old ones. */
const LANGUAGE_ALIASES: Record<string, Language> = {
  pt: 'pt-BR',
  no: 'nb',
  nn: 'nb',
  iw: 'he',
  in: 'id',
};

function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag = '', ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh') {
    // A script subtag comes before the region and overrides it.
    return ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[primarySubtag] ?? LANGUAGE_CODES.find((code) => code === primarySubtag);
}

/** Returns the first of the device's languages that has a translation, or English. */
export function resolveLanguage(deviceTags: readonly string[]): Language {
  return deviceTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the locale for dates and numbers: the device's regional variant of `language`, if any. */
export function resolveLocale(language: Language, deviceTags: readonly string[]): string {
  return deviceTags.find((tag) => matchLanguage(tag) === language) ?? language;
}

export function isRightToLeftLanguage(language: Language): boolean {
  return LANGUAGES[language].script === 'rightToLeft';
}
