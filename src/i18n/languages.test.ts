import { resolveLanguage, resolveLocale } from './languages';

it.each([
  ['de-AT', 'de'],
  ['pt-PT', 'pt-BR'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['no', 'nb'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['is-IS', 'en'],
])('uses the translation for device language %s: %s', (tag, language) => {
  expect(resolveLanguage([tag])).toBe(language);
});

it('uses the second device language when the first has no translation', () => {
  expect(resolveLanguage(['is-IS', 'da-DK'])).toBe('da');
});

it("formats for the device's regional variant of the language", () => {
  expect(resolveLocale('en', ['de-DE', 'en-US'])).toBe('en-US');
});

it('formats for a chosen language that the device does not list', () => {
  expect(resolveLocale('fr', ['de-DE'])).toBe('fr');
});
