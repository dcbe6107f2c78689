// The plural rules that ship, which can be newer than Node's.
import '@/native/pluralRules';

import { globSync, readFileSync } from 'node:fs';

import { LANGUAGE_LOADERS } from './languageLoaders';
import { LANGUAGE_CODES, type Language } from './languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
/** Names and loanwords such as "LP" are the same in many languages. */
const MAX_ENGLISH_SHARE = 0.12;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadMessages(language: Language) {
  return new Map(flattenMessages(LANGUAGE_LOADERS[language]().messages));
}

function getPlaceholders(text: string) {
  return [...text.matchAll(/\{\{.*?\}\}/g)].map(([placeholder]) => placeholder).sort();
}

function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

const english = loadMessages('en');
const baseKeys = [...new Set([...english.keys()].map(removePluralSuffix))];

function getEnglishText(key: string) {
  return english.get(key) ?? english.get(`${removePluralSuffix(key)}_other`) ?? '';
}

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const messages = loadMessages(language);

  it('has every key, with each plural form of the language', () => {
    const [primarySubtag] = language.split('-');
    const { pluralCategories } = new Intl.PluralRules(primarySubtag).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      english.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of the English text', () => {
    // Arabic and Hebrew say "one record" and "two records" without a numeral.
    const canOmitCount = (key: string) =>
      /^(ar|he)$/.test(language) && /_(zero|one|two)$/.test(key);
    const describePlaceholders = (key: string, text: string) =>
      getPlaceholders(text)
        .filter((placeholder) => !(canOmitCount(key) && placeholder.startsWith('{{count')))
        .join();

    const mismatches = [...messages].filter(
      ([key, text]) =>
        describePlaceholders(key, text) !== describePlaceholders(key, getEnglishText(key)),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect([...messages].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGE_CODES.filter((language) => language !== 'en'))(
  '%s is not a copy of English',
  (language) => {
    const messages = [...loadMessages(language)];

    const copies = messages.filter(([key, text]) => text === getEnglishText(key));

    expect(copies.length / messages.length).toBeLessThan(MAX_ENGLISH_SHARE);
  },
);

it('has no key that the source does not use', () => {
  const source = globSync(['src/**/*.{ts,tsx}', 'app.config.ts'])
    .filter((path) => !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  // A key such as `draw.${state}Title` is used if the source also has the word that completes it.
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '(\\w+)')}$`),
  );
  const words = new Set(source.match(/\w+/g));
  const isUsed = (key: string) =>
    new RegExp(`[ ']${key}\\b`).test(source) ||
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .every((word) => words.has(word)),
    );

  expect(baseKeys.filter((key) => !isUsed(key))).toEqual([]);
});
