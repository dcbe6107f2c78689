import { activateLanguage, createI18n } from './createI18n';
import { describeRejection } from './syncText';

const i18n = createI18n();
activateLanguage(i18n, 'en');

it.each([
  ['catalogNo', 'The server didn’t accept this field: Catalogue no.'],
  ['coverUrl', 'The server didn’t accept this record.'],
  ['malformedRow', 'The server didn’t accept this record.'],
  ['quotaExceeded', 'Your account has no room for this cover.'],
  ['unusableCover', 'This cover couldn’t be sent.'],
])('explains the rejection reason %s', (reason, expected) => {
  expect(describeRejection(i18n.t, reason)).toBe(expected);
});
