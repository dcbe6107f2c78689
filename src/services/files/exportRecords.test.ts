import * as fc from 'fast-check';
import Papa from 'papaparse';

import type { ExportFormat } from '@/domain/export/exportFile';
import { RECORD_FORMATS, RECORD_SPEEDS, type RecordKind } from '@/domain/record';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { createTestCollection, type StoredRows } from '@test/collection';
import { TEST_NOW } from '@test/fakes/clock';
import { writeOutgoingFile } from '@test/fakes/files';
import { importText } from '@test/importText';

import { createExportFile } from './exportRecords';

async function exportRows(rows: StoredRows, format: ExportFormat, kind: RecordKind = 'crate') {
  return writeOutgoingFile(createExportFile(await createTestCollection(rows), kind, format));
}

/** Exports `rows`, imports the file into an empty collection and exports that. */
async function runRoundTrip(rows: StoredRows, format: ExportFormat, kind: RecordKind = 'crate') {
  const original = await exportRows(rows, format, kind);
  const collection = await createTestCollection();
  const records = await importText(collection, original.text, original.name);
  const copy = await writeOutgoingFile(createExportFile(collection, kind, format));
  return { original, copy, records };
}

function parseCells(text: string) {
  return Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

const fullRecord = buildRecord({
  artist: 'Écho Fauve',
  title: 'Minuit, "encore"',
  year: 1974,
  genres: ['Soul', 'Folk, World, & Country'],
  format: 'boxSet',
  speed: 45,
  label: 'Meridian',
  catalogNo: '0042',
  barcode: '075678164125',
  notes: 'Signed, "with love"\non side B',
  source: 'primary',
  sourceId: 'release-1',
  coverUrl: 'https://covers.example/1',
  favorite: true,
  importedPlayCount: 5,
});
const fullRows = {
  records: [fullRecord, buildRecord()],
  draws: [buildDraw(fullRecord), buildDraw(fullRecord, { undone: true })],
};

it('names the file after the list and the day', async () => {
  const { name } = await exportRows({}, 'json', 'wishlist');

  expect(name).toMatch(/^sleevepick-wishlist-\d{4}-\d\d-\d\d\.json$/);
});

it('writes CSV with a byte order mark, the specified columns and derived plays', async () => {
  const { text } = await exportRows({ ...fullRows, records: [fullRecord] }, 'csv');

  expect(text).toBe(
    '\uFEFFartist,title,year,genres,format,speed,label,catalogNo,barcode,favorite,playCount,lastPlayedAt\r\n' +
      `Écho Fauve,"Minuit, ""encore""",1974,"Soul;Folk, World, & Country",boxSet,45,Meridian,0042,075678164125,true,6,${TEST_NOW.toISOString()}\r\n`,
  );
});

it('writes JSON as an array of records with derived plays', async () => {
  const { text } = await exportRows({ ...fullRows, records: [fullRecord] }, 'json');

  expect(JSON.parse(text)).toMatchObject([
    {
      id: fullRecord.id,
      notes: fullRecord.notes,
      playCount: 6,
      lastPlayedAt: TEST_NOW.toISOString(),
    },
  ]);
});

it('leaves out deleted records and drafts', async () => {
  const records = [buildRecord({ deletedAt: TEST_NOW.toISOString() }), buildRecord({ artist: '' })];

  expect(JSON.parse((await exportRows({ records }, 'json')).text)).toEqual([]);
});

it('sorts by artist without the article', async () => {
  const records = ['The Pylons', 'Amber', 'Sable'].map((artist) => buildRecord({ artist }));

  const cells = parseCells((await exportRows({ records }, 'csv')).text);

  expect(cells.slice(1).map(([artist]) => artist)).toEqual(['Amber', 'The Pylons', 'Sable']);
});

it.each(['=1+1', '+44', '-', '@home', '=1+1\nx'])(
  'keeps %j as text in a spreadsheet',
  async (title) => {
    const { text } = await exportRows({ records: [buildRecord({ title })] }, 'csv');

    expect(parseCells(text)[1]![1]).toBe(`'${title}`);
  },
);

it('imports a note with commas, quotes and a line break unchanged', async () => {
  const { records } = await runRoundTrip({ records: [fullRecord] }, 'json');

  expect(records[0]!.notes).toBe(fullRecord.notes);
});

describe.each(['csv', 'json'] as const)('%s export imported into an empty app', (format) => {
  it('is equal in every exported field, play counts included', async () => {
    const { original, copy } = await runRoundTrip(fullRows, format);

    expect(copy.text).toBe(original.text);
  });

  it('keeps formula-like names unchanged', async () => {
    const names = { artist: '+44', title: '=1+1', label: "'=quoted", catalogNo: '="1"' };

    const { records } = await runRoundTrip({ records: [buildRecord(names)] }, format);

    expect(records).toMatchObject([names]);
  });

  it('returns a wishlist to the wishlist', async () => {
    const rows = { records: [buildRecord({ kind: 'wishlist' })] };

    expect((await runRoundTrip(rows, format, 'wishlist')).records).toMatchObject([
      { kind: 'wishlist' },
    ]);
  });

  it('keeps every record of a file that has several batches', async () => {
    expect((await runRoundTrip({ records: buildRecords(1201) }, format)).records).toHaveLength(
      1201,
    );
  });

  it('is equal for any text', async () => {
    const text = fc
      .oneof(
        fc.string({ unit: fc.constantFrom(...`=+-@'",;| aé日0`), maxLength: 6 }),
        fc.constantFrom('N/A', 'none', 'Total', 'Bus (2)', '1974'),
      )
      .map((value) => value.trim())
      .filter(Boolean);
    const fields = fc.record({
      artist: text,
      title: text,
      label: fc.option(text),
      catalogNo: fc.option(text),
      genres: fc.uniqueArray(text, { maxLength: 3 }),
      format: fc.constantFrom(...RECORD_FORMATS),
      speed: fc.constantFrom(null, ...RECORD_SPEEDS),
    });

    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const { records } = await runRoundTrip({ records: [buildRecord({ ...values })] }, format);

        expect(records).toMatchObject([{ ...values }]);
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});
