import Papa from 'papaparse';

import { TEST_NOW } from '@test/fakes/clock';

import { parseCollectionCsv } from './csv';

/** Imports one row for each of `values`, which fill the column `header`. */
function parseColumn(header: string, ...values: string[]) {
  const rows = values.map((value) => ['Basalt', 'Low Orbit', value]);
  return parseCollectionCsv(Papa.unparse([['Artist', 'Title', header], ...rows]), TEST_NOW);
}

function createNoon(year: number, month: number, day: number) {
  return new Date(year, month - 1, day, 12).toISOString();
}

it.each([
  ['Barcode', '75678164125', { barcode: '075678164125' }],
  ['Barcode', '0 75678-16412 5', { barcode: '075678164125' }],
  ['Barcode', '="075678164125"', { barcode: '075678164125' }],
  ['Barcode', '7.5678164125E+10', { barcode: '075678164125' }],
  ['Year', '1974.0', { year: 1974 }],
  ['Year', '1,974', { year: 1974 }],
  ['Year', '1\u202F974', { year: 1974 }],
  ['Year', '１９７４', { year: 1974 }],
  ['Year', '1974-03-02', { year: 1974 }],
  ['Year', '3/2/74', { year: 1974 }],
  ['Year', 'n/a', { year: null }],
  ['RPM', '33 ⅓ RPM', { speed: 33 }],
  ['Format', 'Vinyl LP', { format: 'lp', speed: 33 }],
  ['Format', '2LP', { format: 'lp' }],
  ['Format', 'CD + LP', { format: 'lp' }],
  ['Format', '7 inch', { format: 'single', speed: 45 }],
  ['Format', '12” EP 45 RPM', { format: 'ep', speed: 45 }],
  ['Format', '78', { speed: 78 }],
  ['Format', 'Box Set', { format: 'boxSet' }],
  ['Genre', 'Jazz, jazz; Soul', { genres: ['Jazz', 'Soul'] }],
  ['Genre', 'Rock, Folk, World, & Country', { genres: ['Rock', 'Folk, World, & Country'] }],
  ['Favourite', 'YES', { favorite: true }],
  ['Plays', '1,200', { importedPlayCount: 1200 }],
  ['Added', 'Jan 29, 2025', { createdAt: createNoon(2025, 1, 29) }],
  ['Added', '29-Jan-25', { createdAt: createNoon(2025, 1, 29) }],
  ['Added', '3.4.2025', { createdAt: createNoon(2025, 4, 3) }],
  ['Added', '45686', { createdAt: createNoon(2025, 1, 29) }],
  ['Added', '7/21/19 8:21 PM', { createdAt: new Date(2019, 6, 21, 20, 21).toISOString() }],
  ['Added', '2025-01-29T10:00:00+05:30', { createdAt: '2025-01-29T04:30:00.000Z' }],
])('reads %s %s', (header, value, expected) => {
  expect(parseColumn(header, value)).toMatchObject({ records: [expected], droppedValues: [] });
});

it.each([
  ['Barcode', '7.56782E+10', 'barcode', { barcode: null }],
  ['Barcode', '75678164126', 'barcode', { barcode: null }],
  ['Cat No', '6.03E+11', 'catalogNo', { catalogNo: null }],
  ['Year', '1850', 'year', { year: null }],
  ['Year', '1970s', 'year', { year: null }],
  ['Year', '1973/2016', 'year', { year: null }],
  ['Year', '19744', 'year', { year: null }],
  ['Year', '3/2/24', 'year', { year: null }],
  ['RPM', '16', 'speed', { speed: null }],
  ['Format', 'Gatefold', 'format', { format: 'other' }],
  ['Plays', '-1', 'playCount', { importedPlayCount: 0 }],
  ['Plays', '2000000', 'playCount', { importedPlayCount: 0 }],
  ['Last played', '2025-02-30', 'lastPlayedAt', { importedLastPlayedAt: null }],
])('imports a row without %s %s and reports it', (header, text, field, expected) => {
  expect(parseColumn(header, text)).toMatchObject({
    records: [expected],
    droppedValues: [{ line: 2, field, text }],
  });
});

it.each(['Cassette', 'Compact Disc', '2 CDs', 'Tape'])('leaves out the format %s', (format) => {
  expect(parseColumn('Format', format).skippedRows).toMatchObject([{ reason: 'otherMedium' }]);
});

it('reads a column of spreadsheet serial numbers as release dates', () => {
  const { records } = parseColumn('Release date', '27090', '43792');

  expect(records.map(({ year }) => year)).toEqual([1974, 2019]);
});

it('keeps titles that look like empty markers', () => {
  const { records } = parseCollectionCsv('Artist,Title\nNA,-\nNull,0', TEST_NOW);

  expect(records.map(({ artist, title }) => [artist, title])).toEqual([
    ['NA', '-'],
    ['Null', '0'],
  ]);
});

describe('day and month order', () => {
  it.each([
    ['17/02/2025', createNoon(2024, 4, 3)],
    ['02/17/2025', createNoon(2024, 3, 4)],
  ])('follows the order that %s proves', (provingDate, createdAt) => {
    expect(parseColumn('Added', '3/4/2024', provingDate).records[0]).toMatchObject({ createdAt });
  });

  it.each([[['5/6/2024']], [['17/02/2025', '02/17/2025']]])(
    'reports a date that is ambiguous beside %j',
    (otherDates) => {
      const result = parseColumn('Added', '3/4/2024', ...otherDates);

      expect(result.hasAmbiguousDates).toBe(true);
      expect(result.droppedValues[0]).toEqual({ line: 2, field: 'createdAt', text: '3/4/2024' });
    },
  );
});
