import * as fc from 'fast-check';

import { DISCOGS_HEADER } from '@test/discogsCsv';
import { TEST_NOW } from '@test/fakes/clock';

import { runToCompletion } from '../batchedTask';
import { MAX_RECORD_COUNT } from '../record';
import { createRecordSchema } from '../recordSchema';
import { assignColumn } from './columns';
import { convertTable, detectCsvOptions, parseCollectionCsv, type CsvOptions } from './csv';
import { readTable } from './table';

const CLEAN_LINES = ['Artist,Title,Year', 'Écho Fauve,Minuit,1974', 'Basalt,Low Orbit,2019'];
const CLEAN_FILE = CLEAN_LINES.join('\n');

function parseLines(...lines: string[]) {
  return parseCollectionCsv(lines.join('\n'), TEST_NOW);
}

function parseWithOptions(text: string, changes: Partial<CsvOptions>) {
  const rows = runToCompletion(readTable(text));
  return runToCompletion(convertTable(rows, { ...detectCsvOptions(rows), ...changes }, TEST_NOW));
}

describe('the same table saved differently', () => {
  it('reads the clean file', () => {
    expect(parseLines(CLEAN_FILE).records).toMatchObject([
      { artist: 'Écho Fauve', title: 'Minuit', year: 1974, kind: 'crate', source: 'manual' },
      { artist: 'Basalt', title: 'Low Orbit', year: 2019 },
    ]);
  });

  it.each([
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF', `${CLEAN_LINES.join('\r\n')}\r\n`],
    ['CR', CLEAN_LINES.join('\r')],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['empty rows', `\n,,\n${CLEAN_LINES.join('\n\n,,\n')}\n \n`],
    ['a title above the header', `My records, 2027\n\n${CLEAN_FILE}`],
    ['a title with commas above semicolons', `a, b, c, d\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ["Excel's sep= line", `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['other letter case', CLEAN_FILE.replace(CLEAN_LINES[0]!, 'ARTIST,title,yEAR')],
    ['German column names', CLEAN_FILE.replace(CLEAN_LINES[0]!, 'Künstler,Titel,Jahr')],
    ['spaces around values', CLEAN_FILE.replaceAll(',', ' , ')],
    ['trailing delimiters', CLEAN_FILE.replaceAll(/(\d)$/gm, '$1,')],
    ['a NUL after a value', CLEAN_FILE.replace('Minuit', 'Minuit\0')],
  ])('gives the same result with %s', (_, text) => {
    expect(parseLines(text)).toEqual(parseLines(CLEAN_FILE));
  });

  it('keeps a note with commas, quotes and a line break', () => {
    const { records } = parseLines(
      'Artist,Title,Notes',
      'A,B,"Signed, ""with love""',
      'on side B"',
    );

    expect(records[0]!.notes).toBe('Signed, "with love"\non side B');
  });

  it('reads quoted line breaks and counts lines across chunk boundaries', () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `Artist ${index},Title,"one\ntwo"`);

    const { records, skippedRows } = parseLines('Artist,Title,Notes', ...rows, ',Last,');

    expect(records.filter(({ notes }) => notes === 'one\ntwo')).toHaveLength(6000);
    expect(skippedRows).toMatchObject([{ line: 12_002 }]);
  });
});

describe('Discogs exports', () => {
  function parseFormat(format: string) {
    return parseLines(DISCOGS_HEADER, `X1,A,B,L,"${format.replaceAll('"', '""')}",,1970,1,,,`);
  }

  it('reads a year of 0 as no year, and removes the number from the artist', () => {
    const result = parseLines(DISCOGS_HEADER, 'none,Bus (2),Stop,Not On Label,LP,,0,42,,,');

    expect(result.records).toMatchObject([
      { artist: 'Bus', year: null, label: null, catalogNo: null },
    ]);
    expect(result.droppedValues).toEqual([]);
  });

  it('keeps a number in brackets in a file that is not from Discogs', () => {
    expect(parseLines('Artist,Title', 'Bus (2),Stop').records[0]!.artist).toBe('Bus (2)');
  });

  it('stores the release id as the id of the fallback source', () => {
    expect(parseFormat('LP').records).toMatchObject([{ source: 'fallback', sourceId: '1' }]);
  });

  it('removes repeated labels and catalogue numbers', () => {
    const { records } = parseLines(
      DISCOGS_HEADER,
      '"M 1, none, M 1",A,B,"Mer (3), Mer (3)",LP,,0,1',
    );

    expect(records).toMatchObject([{ label: 'Mer', catalogNo: 'M 1' }]);
  });

  it.each([
    ['2xLP, Album, RE', { format: 'lp', speed: 33 }],
    ['7", Single', { format: 'single', speed: 45 }],
    ['Shellac, 10"', { speed: 78 }],
  ])('reads the format %s', (format, expected) => {
    expect(parseFormat(format).records).toMatchObject([expected]);
  });

  it('leaves out and reports a CD', () => {
    expect(parseFormat('CD, Album')).toMatchObject({
      records: [],
      skippedRows: [{ line: 2, reason: 'otherMedium', text: 'A · B · CD, Album' }],
    });
  });

  it('includes a CD on request', () => {
    const { records } = parseWithOptions('Artist,Title,Format\nA,B,CD', {
      includesOtherMedia: true,
    });

    expect(records).toMatchObject([{ format: 'other', speed: null }]);
  });

  it('puts a wantlist on the wishlist, with the date from its unnamed last column', () => {
    const { records } = parseLines(
      'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,Notes',
      'M 1,A,B,L,LP,,1975,7,,2014-12-06 21:34:01',
    );

    const createdAt = new Date(2014, 11, 6, 21, 34, 1).toISOString();
    expect(records).toMatchObject([{ kind: 'wishlist', createdAt }]);
  });
});

describe('CLZ Music exports', () => {
  const { records, skippedRows, droppedValues } = parseLines(
    'Artist,Title,"Release Date","Cat No",Format,Genre,"Original Release Year",RPM,"Collection Status"',
    'A,Reissue,"Jan 29, 2025",N/A,LP,"Jazz | Funk / Soul",1971,45,"In Collection"',
    'A,New,"Mar 2, 2020",M 2,"12"" Vinyl",,0,N/A,"On Wish List"',
    'A,Gone,0000-00-00,,LP,,,,Sold',
  );

  it('prefers the original year, and falls back to the release date', () => {
    expect(records.map(({ year }) => year)).toEqual([1971, 2020]);
  });

  it('splits genres at the bar only', () => {
    expect(records[0]!.genres).toEqual(['Jazz', 'Funk / Soul']);
  });

  it('prefers the stated speed to the usual one', () => {
    expect(records[0]!.speed).toBe(45);
  });

  it('follows the collection status', () => {
    expect(records.map(({ kind }) => kind)).toEqual(['crate', 'wishlist']);
    expect(skippedRows).toMatchObject([{ line: 4, reason: 'notOwned' }]);
  });

  it('does not report the empty markers', () => {
    expect(droppedValues).toEqual([]);
  });
});

describe('rows that are left out', () => {
  it.each([
    [',Minuit,1974', 'missingName'],
    ['Basalt, ,1974', 'missingName'],
    [`Basalt,${'x'.repeat(201)},1974`, 'invalidName'],
    ['Basalt,"Low Orbit,2019', 'malformed'],
    ['Basalt,"Low" Orbit,2019', 'malformed'],
    [`Basalt,${'x'.repeat(70_000)},1974`, 'malformed'],
    ['Basalt, The Band,Low Orbit,2019', 'extraCells'],
    ['Basalt, The Band,Low Orbit,', 'extraCells'],
    ['Artist,Title,Year', 'notARecord'],
    ['Total,2,', 'notARecord'],
  ])('lists row %# with its line and reason, and reads the rows after it', (row, reason) => {
    const result = parseLines(CLEAN_LINES[0]!, '', row, '"A, B",C,1980', 'D,E,1981');

    expect(result.skippedRows).toMatchObject([{ line: 3, reason }]);
    expect(result.records.map(({ artist }) => artist)).toEqual(['A, B', 'D']);
  });

  it('refuses more rows than the record limit', () => {
    expect(() => parseLines('Artist,Title', 'A,B\n'.repeat(MAX_RECORD_COUNT + 100))).toThrow(
      'tooManyRows',
    );
  });
});

describe('columns', () => {
  it('takes the first of two columns with one name', () => {
    const { records } = parseLines('Title,,Artist,Genre,Genre', 'B,,A,,Summary');

    expect(records).toMatchObject([{ artist: 'A', title: 'B', genres: [] }]);
  });

  it('does not guess the columns of a file without a header', () => {
    const { records, skippedRows } = parseLines(...CLEAN_LINES.slice(1));

    expect(records).toEqual([]);
    expect(skippedRows.map(({ line }) => line)).toEqual([1, 2]);
  });

  it.each([
    ['no header', CLEAN_LINES.slice(1).join('\n')],
    ['a header in another language', CLEAN_FILE.replace(CLEAN_LINES[0]!, '歌手,专辑,年份')],
  ])('reads a file with %s once the columns are chosen', (_, text) => {
    const { records } = parseWithOptions(text, { mapping: { artist: [0], title: [1], year: [2] } });

    expect(records).toEqual(parseLines(CLEAN_FILE).records);
  });

  it('takes a column from the field that had it', () => {
    expect(assignColumn({ artist: [0], title: [1] }, 'artist', 1)).toEqual({ artist: [1] });
  });
});

it('turns every row into a valid record or a skipped row', () => {
  const header = 'Artist,Title,Year,Genre,Format,RPM,Barcode,Plays,Date Added,Notes,release_id';
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.nat().map(String),
    fc.constantFrom('', 'LP', '1974', '31/2/2020', '9999-01-01', '\uD800', 'x'.repeat(2001)),
  );
  const row = fc.array(
    cell.map((text) => text.replace(/["\r\n]/g, '')),
    { maxLength: 12 },
  );
  const schema = createRecordSchema(TEST_NOW).omit({ id: true });

  fc.assert(
    fc.property(fc.array(row, { maxLength: 8 }), (rows) => {
      const { records, skippedRows } = parseLines(header, ...rows.map((cells) => `A,${cells}`));

      expect(records.length + skippedRows.length).toBe(rows.length);
      records.forEach((record) => schema.parse(record));
    }),
    { seed: 5, numRuns: 150 },
  );
});
