import { buildRecord } from '@test/builders';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';

import { getRemainingDays, isDeletionExpired, listRestorableRecords } from './deletion';

const now = TEST_NOW.toISOString();

function buildDeletedRecord(elapsedMs: number) {
  return buildRecord({ deletedAt: new Date(TEST_NOW.getTime() - elapsedMs).toISOString() });
}

it.each([
  [0, 30],
  [DAY_MS - 1, 30],
  [DAY_MS, 29],
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
  [400 * DAY_MS, 0],
])('counts the remaining days %i ms after a deletion as %i', (elapsedMs, expected) => {
  expect(getRemainingDays(buildDeletedRecord(elapsedMs), now)).toBe(expected);
});

it('caps the remaining days of a deletion that is dated in the future', () => {
  expect(getRemainingDays(buildDeletedRecord(-5 * DAY_MS), now)).toBe(30);
});

it('never expires a record that is not deleted', () => {
  expect(isDeletionExpired(buildRecord(), '2099-01-01T00:00:00.000Z')).toBe(false);
});

it('lists unexpired deletions, the latest first', () => {
  const earlier = buildDeletedRecord(9 * DAY_MS);
  const expired = buildDeletedRecord(30 * DAY_MS);
  const later = buildDeletedRecord(DAY_MS);

  expect(listRestorableRecords([earlier, expired, later], now)).toEqual([later, earlier]);
});
