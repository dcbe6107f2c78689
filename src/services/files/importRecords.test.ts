import * as fc from 'fast-check';

import { recordsTable } from '@/database/records';
import { updateSyncState } from '@/database/syncState';
import { parseCollectionCsv } from '@/domain/import/csv';
import { MAX_RECORD_COUNT } from '@/domain/record';
import { buildDraw, buildRecord } from '@test/builders';
import { createTestCollection } from '@test/collection';
import { createDiscogsCsv, DISCOGS_HEADER } from '@test/discogsCsv';
import { TEST_NOW } from '@test/fakes/clock';
import { importText } from '@test/importText';

import { deleteRecord, RecordLimitError, updateRecord } from '../collection/recordActions';
import { importRecords } from './importRecords';

const DISCOGS_ROW = 'M 1,Basalt,Low Orbit,Meridian,LP,,2019,42,,,';
const ONE_COPY = `${DISCOGS_HEADER}\n${DISCOGS_ROW}`;
const TWO_COPIES = `${ONE_COPY}\n${DISCOGS_ROW}`;
const STORED_FIELDS = { artist: 'Basalt', title: 'Low Orbit', year: 2019 };

describe('records that are already present', () => {
  it('stores two records for two rows with one release id, imported twice', async () => {
    const collection = await createTestCollection();

    await importText(collection, TWO_COPIES);
    await importText(collection, TWO_COPIES);

    expect(collection.store.getState().records).toHaveLength(2);
  });

  it('adds only the copy that a later export has gained', async () => {
    const collection = await createTestCollection();
    await importText(collection, ONE_COPY);

    expect(await importText(collection, TWO_COPIES)).toHaveLength(1);
  });

  it('adds nothing for the second of two simultaneous imports', async () => {
    const collection = await createTestCollection();

    await Promise.all([importText(collection, ONE_COPY), importText(collection, ONE_COPY)]);

    expect(collection.store.getState().records).toHaveLength(1);
  });

  it('recognises a release whose title was edited', async () => {
    const collection = await createTestCollection();
    const [record] = await importText(collection, ONE_COPY);
    await updateRecord(collection, record!.id, { title: 'Low Orbit (signed)' });

    expect(await importText(collection, ONE_COPY)).toEqual([]);
  });

  it('recognises a record that was typed in with fewer details', async () => {
    const records = [buildRecord({ artist: 'BASALT', title: 'Low orbit' })];

    expect(await importText(await createTestCollection({ records }), ONE_COPY)).toEqual([]);
  });

  it.each([
    { year: 1999 },
    { catalogNo: 'M 2' },
    { format: 'single' },
    { kind: 'wishlist' },
    { source: 'fallback', sourceId: '43' },
  ] as const)('adds a row when the stored record differs by %j', async (difference) => {
    const records = [buildRecord({ ...STORED_FIELDS, ...difference })];

    expect(await importText(await createTestCollection({ records }), ONE_COPY)).toHaveLength(1);
  });

  it('does not bring back a copy that was merged away', async () => {
    const records = [buildRecord(STORED_FIELDS), buildRecord(STORED_FIELDS)];
    const recordIds = records.map(({ id }) => id);
    const collection = await createTestCollection({
      records,
      duplicateGroups: [
        { id: 'group', recordIds, status: 'merged', resolvedAt: TEST_NOW.toISOString() },
      ],
    });

    expect(await importText(collection, TWO_COPIES)).toEqual([]);
  });

  it('adds nothing the second time, whatever was stored before', async () => {
    const row = fc
      .tuple(
        fc.constantFrom('A', 'B'),
        fc.constantFrom('', '1970', '1971'),
        fc.constantFrom('', '075678164125', '96385074'),
        fc.constantFrom('', '1', '2'),
      )
      .map((cells) => `Basalt,${cells}`);
    const file = fc
      .array(row, { minLength: 1, maxLength: 8 })
      .map((rows) => ['Artist,Title,Year,Barcode,release_id', ...rows].join('\n'));

    await fc.assert(
      fc.asyncProperty(file, file, async (earlierText, text) => {
        const collection = await createTestCollection();
        await importText(collection, earlierText);
        await importText(collection, text);

        expect(await importText(collection, text)).toEqual([]);
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});

describe('ids from a JSON export', () => {
  const exported = buildRecord();
  const text = JSON.stringify([{ ...exported, playCount: 1 }]);

  it('does not overwrite a deleted record with the same id', async () => {
    const collection = await createTestCollection({ records: [exported] });
    await deleteRecord(collection, exported.id);

    await importText(collection, text);

    expect(collection.store.getState().recordsById.size).toBe(2);
  });

  it('does not take an id whose draws would be counted a second time', async () => {
    const collection = await createTestCollection({ draws: [buildDraw(exported)] });

    expect((await importText(collection, text))[0]!.id).not.toBe(exported.id);
  });

  it('takes a new id in a collection that syncs', async () => {
    const collection = await createTestCollection();
    await updateSyncState(collection.connection, { ownerUserId: 'user', lastPulledAt: null });

    expect((await importText(collection, text))[0]!.id).not.toBe(exported.id);
  });

  it('stores two entries with one id as two records', async () => {
    const collection = await createTestCollection();

    await importText(collection, JSON.stringify([exported, { ...exported, title: 'Other' }]));

    expect(collection.store.getState().records).toHaveLength(2);
  });
});

describe('the transaction', () => {
  const { records } = parseCollectionCsv(createDiscogsCsv(2500), TEST_NOW);

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await importRecords(await createTestCollection(), records, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  it('stores nothing when a later batch fails', async () => {
    const collection = await createTestCollection();
    await collection.connection.execAsync(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON records WHEN NEW.source_id = '102400'
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    await expect(importRecords(collection, records)).rejects.toThrow('disk full');

    expect(await recordsTable.selectRows(collection.connection)).toEqual([]);
  });

  it('refuses to pass the record limit', async () => {
    const excessRecords = Array(MAX_RECORD_COUNT + 1).fill(records[0]);

    await expect(importRecords(await createTestCollection(), excessRecords)).rejects.toThrow(
      RecordLimitError,
    );
  });
});
