import { buildRecord } from '@test/builders';

import { planMerge } from './mergePlan';
import type { RecordChanges } from './record';
import { createRecordSchema } from './recordSchema';

function planPair(olderFields: RecordChanges, newerFields: RecordChanges) {
  const older = buildRecord({ ...olderFields, createdAt: '2020-01-01T00:00:00.000Z' });
  return { older, ...planMerge([buildRecord(newerFields), older]) };
}

it('keeps the oldest record', () => {
  const { keptRecord, older } = planPair({}, {});

  expect(keptRecord).toBe(older);
});

it('fills only the empty fields', () => {
  const { changes } = planPair({ label: 'Meridian' }, { label: 'Other', year: 1974, speed: 45 });

  expect(changes).toEqual({ year: 1974, speed: 45 });
});

it('combines genres without regard to letter case', () => {
  const { changes } = planPair({ genres: ['Jazz'] }, { genres: ['jazz', 'Soul'] });

  expect(changes).toEqual({ genres: ['Jazz', 'Soul'] });
});

it('combines different notes', () => {
  expect(planPair({ notes: 'Signed' }, { notes: 'Warped' }).changes).toEqual({
    notes: 'Signed\n\nWarped',
  });
});

it('does not repeat equal notes', () => {
  expect(planPair({ notes: 'Signed' }, { notes: 'Signed' }).changes).toEqual({});
});

it('is a favourite when any record was', () => {
  expect(planPair({}, { favorite: true }).changes).toEqual({ favorite: true });
});

it('stays on the wishlist when every record was', () => {
  expect(planPair({ kind: 'wishlist' }, { kind: 'wishlist' }).changes).toEqual({});
});

it('takes the source together with its id', () => {
  const sourceFields = { source: 'fallback', sourceId: '42' } as const;

  expect(planPair({}, sourceFields).changes).toEqual(sourceFields);
});

it('completes an older draft, including its default format', () => {
  const details = { artist: 'Basalt', title: 'Low Orbit', format: 'ep' } as const;

  expect(planPair({ artist: '', title: '' }, details).changes).toEqual(details);
});

it('reports notes and genres that exceed the limits, and leaves a valid record', () => {
  const buildFields = (symbol: string) => ({
    notes: symbol.repeat(1500),
    genres: Array.from({ length: 30 }, (_, index) => `${symbol}${index}`),
  });

  const { keptRecord, changes, isTruncated } = planPair(buildFields('a'), buildFields('🎷'));

  expect(isTruncated).toBe(true);
  const result = createRecordSchema(new Date()).safeParse({ ...keptRecord, ...changes });
  expect(result.error).toBeUndefined();
});
