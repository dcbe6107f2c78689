import { buildRecord, buildRecords } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';

import { getDrawPool } from './eligibility';
import { INDEFINITE_EXCLUSION } from './exclusion';
import { NO_FILTERS } from './filters';
import type { VinylRecord } from './record';

const now = TEST_NOW.toISOString();
const favoritesOnly = { ...NO_FILTERS, favoritesOnly: true };

it.each<[string, Partial<VinylRecord>]>([
  ['wishlist', { kind: 'wishlist' }],
  ['deleted', { deletedAt: now }],
  ['draft', { artist: '', title: '' }],
  ['excluded', { excludedUntil: INDEFINITE_EXCLUSION }],
])('leaves out a %s record', (_name, fields) => {
  expect(getDrawPool([buildRecord(fields)], NO_FILTERS, null, now).candidates).toEqual([]);
});

it('includes a record whose exclusion has passed', () => {
  const record = buildRecord({ excludedUntil: '2027-01-10T11:59:59.999Z' });

  expect(getDrawPool([record], NO_FILTERS, null, now).candidates).toEqual([record]);
});

it('leaves out the previous pick when another record is eligible', () => {
  const [previous, other] = buildRecords(2);

  expect(getDrawPool([previous, other], NO_FILTERS, previous.id, now).candidates).toEqual([other]);
});

it('includes the previous pick when it is the only eligible record', () => {
  const previous = buildRecord({ favorite: true });

  const pool = getDrawPool([previous, buildRecord()], favoritesOnly, previous.id, now);

  expect(pool.candidates).toEqual([previous]);
});

it('counts the previous pick among the matches', () => {
  const records = buildRecords(3);

  expect(getDrawPool(records, NO_FILTERS, records[0].id, now).matchCount).toBe(3);
});

it.each<[string, Partial<VinylRecord>]>([
  ['emptyCrate', { kind: 'wishlist', favorite: true }],
  ['noMatch', { favorite: false }],
  ['allExcluded', { favorite: true, excludedUntil: INDEFINITE_EXCLUSION }],
])('gives %s as the reason for an empty pool', (reason, fields) => {
  expect(getDrawPool([buildRecord(fields)], favoritesOnly, null, now).emptyReason).toBe(reason);
});

it('gives noMatch when the matches are excluded but other records are not', () => {
  const records = [
    buildRecord({ favorite: true, excludedUntil: INDEFINITE_EXCLUSION }),
    buildRecord(),
  ];

  expect(getDrawPool(records, favoritesOnly, null, now).emptyReason).toBe('noMatch');
});
