import * as fc from 'fast-check';

import { buildRecord, buildRecords } from '@test/builders';

import { createRecordIndex } from './collection';
import { createDuplicateDetector } from './duplicateDetector';
import type { DuplicateGroup, DuplicateStatus } from './duplicateGroup';
import { getDuplicateKeys, getMatchReason } from './duplicateKeys';
import { createResolution } from './duplicateResolution';
import type { VinylRecord } from './record';

const BARCODE = '075678164125';
const NAMES = { artist: 'The Pylons', title: 'Static Bloom', year: 1981 };

function indexRecords(records: VinylRecord[], groups: DuplicateGroup[] = []) {
  return createRecordIndex(new Map(records.map((record) => [record.id, record])), groups);
}

function getOpenGroups(records: VinylRecord[], groups: DuplicateGroup[] = []) {
  return createDuplicateDetector().getOpenGroups(indexRecords(records, groups));
}

function resolveRecords(records: VinylRecord[], status: DuplicateStatus = 'notDuplicate') {
  const recordIds = records.map(({ id }) => id);
  return createResolution([], recordIds, status, new Date(0));
}

describe('a pair of records', () => {
  it.each([
    ['a UPC-A and its EAN-13', { barcode: BARCODE }, { barcode: `0${BARCODE}` }],
    ['other letter case and spaces', NAMES, { ...NAMES, title: ' STATIC   bloom ' }],
    ['no leading article', NAMES, { ...NAMES, artist: 'Pylons' }],
    ['an article inside the title', NAMES, { ...NAMES, title: 'Static a the Bloom' }],
    ['no accent', { ...NAMES, artist: 'Björk' }, { ...NAMES, artist: 'Bjork' }],
    ['two missing years', { ...NAMES, year: null }, { ...NAMES, year: null }],
    ['one on the wishlist', NAMES, { ...NAMES, kind: 'wishlist' as const }],
    ['a draft of the barcode', { barcode: BARCODE }, { artist: '', title: '', barcode: BARCODE }],
  ])('is suspected with %s', (_name, firstFields, secondFields) => {
    const records = [buildRecord(firstFields), buildRecord(secondFields)];

    expect(getOpenGroups(records)).toEqual([records]);
  });

  it.each([
    ['different names and no barcode', { barcode: null }, { barcode: null }],
    ['different years', NAMES, { ...NAMES, year: 1982 }],
    ['one missing year', NAMES, { ...NAMES, year: null }],
    ['names made of articles', { ...NAMES, artist: 'The The' }, { ...NAMES, artist: 'A' }],
    ['an article inside a word', { ...NAMES, artist: 'A-ha' }, { ...NAMES, artist: '-ha' }],
    ['a word in another field', { artist: 'X Y', title: 'Z' }, { artist: 'X', title: 'Y Z' }],
    ['one deleted', NAMES, { ...NAMES, deletedAt: '2027-01-01T00:00:00.000Z' }],
    [
      'drafts of different barcodes',
      { artist: '', title: '', barcode: BARCODE },
      { artist: '', title: '', barcode: '5099902988023' },
    ],
  ])('is not suspected with %s', (_name, firstFields, secondFields) => {
    expect(getOpenGroups([buildRecord(firstFields), buildRecord(secondFields)])).toEqual([]);
  });
});

it('joins a barcode match and a name match that share a record', () => {
  const records = [
    buildRecord({ barcode: BARCODE }),
    buildRecord({ ...NAMES, barcode: BARCODE }),
    buildRecord(NAMES),
  ];

  expect(getOpenGroups(records)).toEqual([records]);
  expect([records.slice(0, 2), records.slice(1), records].map(getMatchReason)).toEqual([
    'barcode',
    'name',
    'mixed',
  ]);
});

describe('resolutions', () => {
  const records = buildRecords(3, NAMES);
  const [first, second, third] = records as [VinylRecord, VinylRecord, VinylRecord];

  it('asks about a third copy without the pair that was kept', () => {
    expect(getOpenGroups(records, [resolveRecords([first, second])])).toEqual([[first, third]]);
  });

  it('asks about the last unresolved pair', () => {
    const groups = [resolveRecords([first, second]), resolveRecords([first, third])];

    expect(getOpenGroups(records, groups)).toEqual([[second, third]]);
  });

  it('applies the resolution of a merged-away record to the kept one', () => {
    const groups = [resolveRecords([second, third]), resolveRecords([first, second], 'merged')];

    expect(getOpenGroups(records, groups)).toEqual([]);
  });

  it('asks again after a resolution is withdrawn', () => {
    expect(getOpenGroups(records, [resolveRecords(records, 'open')])).toEqual([records]);
  });

  it('leaves the record itself and resolved records out of its matches', () => {
    const source = indexRecords(records, [resolveRecords([first, second])]);

    expect(createDuplicateDetector().findMatches(source, first)).toEqual([third]);
  });
});

describe('the cache', () => {
  it('returns the same array while the records are the same', () => {
    const detector = createDuplicateDetector();
    const source = indexRecords(buildRecords(2, NAMES));

    expect(detector.getOpenGroups({ ...source })).toBe(detector.getOpenGroups({ ...source }));
  });

  it('does not read the other records after an edit', () => {
    const detector = createDuplicateDetector();
    const getTitle = jest.fn(() => 'Slow Tide');
    const unedited = Object.defineProperty(buildRecord(), 'title', { get: getTitle });
    const edited = buildRecord();
    detector.getOpenGroups(indexRecords([unedited, edited]));
    getTitle.mockClear();

    detector.getOpenGroups(indexRecords([unedited, { ...edited, year: 1999 }]));

    expect(getTitle).not.toHaveBeenCalled();
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 8, numRuns: 300 };
  const recordArbitrary = fc
    .record({
      artist: fc.constant('Basalt'),
      title: fc.constantFrom('One', 'Two', 'Three'),
      barcode: fc.constantFrom(null, null, BARCODE, '5099902988023'),
    })
    .map((fields) => buildRecord(fields));
  const recordsArbitrary = fc.array(recordArbitrary, { minLength: 3, maxLength: 7 });

  it('gives the same groups after any changes as a new detector does', () => {
    const historyArbitrary = recordsArbitrary.chain((records) =>
      fc.array(fc.oneof(fc.subarray(records), fc.shuffledSubarray(records)), { maxLength: 6 }),
    );
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const detector = createDuplicateDetector();
        for (const records of history) {
          expect(detector.getOpenGroups(indexRecords(records))).toEqual(getOpenGroups(records));
        }
      }),
      OPTIONS,
    );
  });

  const resolvedArbitrary = recordsArbitrary.chain((records) =>
    fc.tuple(fc.constant(records), fc.array(fc.subarray(records, { minLength: 2, maxLength: 3 }))),
  );

  it('never groups two records that were resolved as different', () => {
    fc.assert(
      fc.property(resolvedArbitrary, ([records, resolvedSets]) => {
        const resolutions = resolvedSets.map((set) => resolveRecords(set));
        for (const group of getOpenGroups(records, resolutions)) {
          for (const set of resolvedSets) {
            expect(group.filter((record) => set.includes(record)).length).toBeLessThan(2);
          }
        }
      }),
      OPTIONS,
    );
  });

  it('has a group exactly when a comparison of all pairs finds an unresolved one', () => {
    fc.assert(
      fc.property(resolvedArbitrary, ([records, resolvedSets]) => {
        const isUnresolved = (first: VinylRecord, second: VinylRecord) =>
          first !== second &&
          getDuplicateKeys(first).some((key) => getDuplicateKeys(second).includes(key)) &&
          !resolvedSets.some((set) => set.includes(first) && set.includes(second));
        const resolutions = resolvedSets.map((set) => resolveRecords(set));

        expect(getOpenGroups(records, resolutions).length > 0).toBe(
          records.some((first) => records.some((second) => isUnresolved(first, second))),
        );
      }),
      OPTIONS,
    );
  });
});
