import { buildRecord } from '@test/builders';

import { filterRecords, NO_FILTERS, type DrawFilters } from './filters';
import type { VinylRecord } from './record';

type Case = [string, Partial<DrawFilters>, Partial<VinylRecord>];

function countMatches(filters: Partial<DrawFilters>, fields: Partial<VinylRecord>) {
  return filterRecords([buildRecord(fields)], { ...NO_FILTERS, ...filters }).length;
}

it.each<Case>([
  ['no year when no year is filtered', {}, { year: null }],
  ['the first year of the range', { yearFrom: 1960, yearTo: 1969 }, { year: 1960 }],
  ['the last year of the range', { yearFrom: 1960, yearTo: 1969 }, { year: 1969 }],
  ['any one of the genres', { genres: ['Jazz', 'Soul'] }, { genres: ['Funk', 'Soul'] }],
  ['a genre in another letter case', { genres: ['hip hop'] }, { genres: ['Hip Hop'] }],
  ['any one of the formats', { formats: ['ep', 'single'] }, { format: 'single' }],
  ['any one of the speeds', { speeds: [45, 78] }, { speed: 78 }],
])('keeps a record with %s', (_name, filters, fields) => {
  expect(countMatches(filters, fields)).toBe(1);
});

it.each<Case>([
  ['a year before the range', { yearFrom: 1960 }, { year: 1959 }],
  ['a year after the range', { yearTo: 1969 }, { year: 1970 }],
  ['no year under a year filter', { yearTo: 1969 }, { year: null }],
  ['no speed under a speed filter', { speeds: [33] }, { speed: null }],
  ['another genre', { genres: ['Rock'] }, { genres: ['Post-Rock'] }],
  ['no favourite mark', { favoritesOnly: true }, { favorite: false }],
  [
    'only one of two filtered fields',
    { formats: ['lp'], speeds: [45] },
    { format: 'lp', speed: 33 },
  ],
])('leaves out a record with %s', (_name, filters, fields) => {
  expect(countMatches(filters, fields)).toBe(0);
});
