import { buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';

import { listExcludedRecords } from './excludedRecords';
import { INDEFINITE_EXCLUSION } from './exclusion';

const now = TEST_NOW.toISOString();

it('orders exclusions by their end', () => {
  const indefinite = buildRecord({ excludedUntil: INDEFINITE_EXCLUSION });
  const dated = buildRecord({ excludedUntil: '2027-02-01T23:59:59.999Z' });

  expect(listExcludedRecords([indefinite, dated], now)).toEqual([dated, indefinite]);
});

it.each([
  ['no exclusion', {}],
  ['an ended exclusion', { excludedUntil: '2027-01-09T23:59:59.999Z' }],
  ['an exclusion on the wishlist', { excludedUntil: INDEFINITE_EXCLUSION, kind: 'wishlist' }],
] as const)('leaves out a record with %s', (_name, fields) => {
  expect(listExcludedRecords([buildRecord(fields)], now)).toEqual([]);
});
