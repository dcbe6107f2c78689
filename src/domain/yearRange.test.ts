import { TEST_NOW } from '@test/fakes/clock';

import { parseYearRange } from './yearRange';

it('leaves an end open when its field is empty', () => {
  expect(parseYearRange('1960', '', TEST_NOW)).toEqual({
    error: null,
    yearFrom: 1960,
    yearTo: null,
  });
});

it('reads a year typed on an Arabic number pad', () => {
  expect(parseYearRange('١٩٧٤', '', TEST_NOW)).toMatchObject({ yearFrom: 1974 });
});

it.each([
  ['1899', '', 'invalidFrom'],
  ['', '19x0', 'invalidTo'],
  ['1980', '1979', 'reversed'],
])('rejects "%s" to "%s" as %s', (from, to, error) => {
  expect(parseYearRange(from, to, TEST_NOW)).toEqual({ error });
});
