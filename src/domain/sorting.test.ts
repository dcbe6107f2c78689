import * as fc from 'fast-check';

import { buildRecord } from '@test/builders';

import type { VinylRecord } from './record';
import {
  SORT_DIRECTIONS,
  SORT_FIELDS,
  sortRecords,
  type SortDirection,
  type SortField,
} from './sorting';

function sortBy(
  records: VinylRecord[],
  field: SortField,
  direction: SortDirection = 'ascending',
  language = 'en',
) {
  return sortRecords(
    records,
    { field, direction },
    {
      compareCharacters: new Intl.Collator(language, { sensitivity: 'base' }).compare,
      getPlayCount: (record) => record.importedPlayCount,
    },
  );
}

function sortArtists(artists: string[], language = 'en') {
  const records = artists.map((artist) => buildRecord({ artist }));
  return sortBy(records, 'artist', 'ascending', language).map((record) => record.artist);
}

it('ignores accents and a leading article', () => {
  expect(
    sortArtists(['The Who', 'The The', 'They Might Be Giants', 'Čechomor', 'Dire Straits']),
  ).toEqual(['Čechomor', 'Dire Straits', 'The The', 'They Might Be Giants', 'The Who']);
});

it('ignores letter case', () => {
  expect(sortArtists(['ZZ Top', 'dEUS', 'ABBA'])).toEqual(['ABBA', 'dEUS', 'ZZ Top']);
});

it.each([
  ['uk', ['Гайдамаки', 'Ґава', 'Єва', 'Жадан', 'Іван', 'Їжак', 'Йорш', 'Кино', 'Кіно', 'Ярина']],
  ['el', ['Άλφα', 'Βήτα', 'Ωμέγα']],
  ['ja', ['あめ', 'ガイ', 'かさ', 'カモメ', 'さくら']],
  ['ko', ['가나', '각설', '김밥', '방울']],
  ['th', ['กลอง', 'เกาะ', 'ขลุ่ย']],
  ['zh-Hans', ['陈升', '邓丽君', '王菲', '周璇']],
  ['ru', ['10cc', 'Zappa', 'Аквариум']],
])('follows the alphabet of %s', (language, expected) => {
  expect(sortArtists([...expected].reverse(), language)).toEqual(expected);
});

it('does not call the collator for Latin names', () => {
  const compareCharacters = jest.fn();
  const records = [buildRecord({ artist: 'Björk' }), buildRecord({ artist: 'MØ' })];

  sortRecords(
    records,
    { field: 'artist', direction: 'ascending' },
    { compareCharacters, getPlayCount: () => 0 },
  );

  expect(compareCharacters).not.toHaveBeenCalled();
});

describe.each([
  ['artist', { artist: 'Basalt' }, { artist: 'The Pylons' }],
  ['title', { title: 'The Embers' }, { title: 'Slow Tide' }],
  ['year', { year: 1969 }, { year: 2019 }],
  [
    'createdAt',
    { createdAt: '2025-01-01T00:00:00.000Z' },
    { createdAt: '2026-01-01T00:00:00.000Z' },
  ],
  ['playCount', { importedPlayCount: 9 }, { importedPlayCount: 10 }],
] as const)('by %s', (field, lowFields, highFields) => {
  const high = buildRecord(highFields);
  const low = buildRecord(lowFields);

  it('sorts ascending', () => {
    expect(sortBy([high, low], field)).toEqual([low, high]);
  });

  it('sorts descending', () => {
    expect(sortBy([low, high], field, 'descending')).toEqual([high, low]);
  });
});

describe.each(SORT_DIRECTIONS)('%s', (direction) => {
  it.each(['artist', 'title', 'year'] as const)('puts a missing %s last', (field) => {
    const draft = buildRecord({ artist: '', title: '', year: null });
    const complete = buildRecord({ year: 1974 });

    expect(sortBy([draft, complete], field, direction)).toEqual([complete, draft]);
  });

  it('breaks ties by year, then title', () => {
    const expected = [
      buildRecord({ artist: 'Basalt', year: 1970, title: 'Zenith' }),
      buildRecord({ artist: 'basalt', year: 1980, title: 'The Arc' }),
      buildRecord({ artist: 'Basalt', year: 1980, title: 'Beam' }),
      buildRecord({ artist: 'Basalt', year: null, title: 'Aether' }),
    ];

    expect(sortBy([...expected].reverse(), 'artist', direction)).toEqual(expected);
  });
});

it('gives the same order whatever the order of the input', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aAé яїかカ王'), maxLength: 3 });
  const records = fc.array(
    fc
      .record({ artist: name, title: name, year: fc.constantFrom(null, 1970, 1980) })
      .map(buildRecord),
  );
  fc.assert(
    fc.property(records, fc.constantFrom(...SORT_FIELDS), (input, field) => {
      expect(sortBy([...input].reverse(), field)).toEqual(sortBy(input, field));
    }),
    { seed: 1 },
  );
});
