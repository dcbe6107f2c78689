import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  createBackupContext,
  createBackupFile,
  selectAllRows,
  writeBackupText,
} from '@test/backup';
import { buildDraw, buildRecord } from '@test/builders';
import type { StoredRows } from '@test/collection';
import { DAY_MS } from '@test/fakes/clock';
import { createPickedFile } from '@test/fakes/files';

import { selectSyncState, updateSyncState } from '@/database/syncState';
import { getPlayCount } from '@/domain/collection';
import { addRecord } from '@/services/collection/recordActions';

import type { BackupContext } from './Backup';
import { summarizeBackup, summarizeCollection } from './backupSummary';
import { parseBackup, readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { listRollbackFiles } from './rollbackFiles';

const EARLIER = '2026-12-30T08:00:00.000Z';
const COVER_BYTES = new Uint8Array([0xff, 0xd8, 0x0a, 0x00]);

async function restoreText(context: BackupContext, text: string) {
  const backup = await readBackup(context.services, createPickedFile('backup.json', text));
  await restoreBackup(context, backup);
  return backup;
}

async function restoreRows(context: BackupContext, rows: StoredRows) {
  await restoreBackup(context, await readBackup(context.services, await createBackupFile(rows)));
}

async function restoreRollback(context: BackupContext) {
  const [latest] = await listRollbackFiles(context.services);
  await restoreBackup(context, await parseBackup(context.services, latest!.file));
}

async function createContextWithCover() {
  const context = await createBackupContext();
  const customCoverHash = await context.covers.writeCover(COVER_BYTES);
  await addRecord(context.collection, { artist: 'Can', title: 'Soundtracks', customCoverHash });
  return { context, customCoverHash };
}

describe('on a new install', () => {
  it('restores every kind of stored row unchanged', async () => {
    const kept = buildRecord({ updatedAt: EARLIER });
    const mergedAway = buildRecord();
    const purged = buildRecord();
    const source = await createBackupContext({
      records: [
        kept,
        mergedAway,
        buildRecord({ kind: 'wishlist' }),
        buildRecord({ deletedAt: EARLIER }),
        buildRecord({ artist: '', title: '', barcode: '075678164125' }),
        buildRecord({ customCoverHash: 'a'.repeat(64) }),
      ],
      draws: [buildDraw(kept), buildDraw(mergedAway, { undone: true }), buildDraw(purged)],
      duplicateGroups: [
        { id: kept.id, recordIds: [kept.id, mergedAway.id], status: 'merged', resolvedAt: EARLIER },
      ],
    });
    const target = await createBackupContext();

    await restoreText(target, await writeBackupText(source));

    expect(await selectAllRows(target)).toEqual(await selectAllRows(source));
  });

  it('restores any stored text and year, also past the limits of the form', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      fc.constantFrom('\n{"hash":"a","base64":""}\n', '"]}', '\\', '\u2028'),
    );
    const fields = fc.record({
      artist: text,
      title: text,
      notes: text,
      genres: fc.array(text, { maxLength: 3 }),
      year: fc.integer({ min: 0, max: 9999 }),
    });
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const record = buildRecord(values);
        const target = await createBackupContext();

        await restoreRows(target, { records: [record] });

        expect((await selectAllRows(target)).records).toEqual([record]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('restores the custom covers', async () => {
    const { context: source, customCoverHash } = await createContextWithCover();
    const target = await createBackupContext();

    await restoreText(target, await writeBackupText(source));

    expect(await target.covers.readCover(customCoverHash)).toEqual(COVER_BYTES);
  });

  it('saves no rollback of an empty collection', async () => {
    const context = await createBackupContext();

    await restoreRows(context, { records: [buildRecord()] });

    expect(await listRollbackFiles(context.services)).toEqual([]);
  });

  // The fixture is a released format. It never changes: a new version gets a file of its own.
  it('restores the version 1 fixture', async () => {
    const context = await createBackupContext();

    const backup = await restoreText(context, readFileSync('test/fixtures/backup-v1.json', 'utf8'));

    const snapshot = context.collection.store.getState();
    const { hashes } = context.covers.store.getState();
    const summary = summarizeCollection(snapshot, hashes, backup.exportedAt);
    const kept = snapshot.records.find((record) => record.title === 'Slow Tide')!;
    expect(summary).toEqual({
      crateCount: 3,
      wishlistCount: 1,
      deletedCount: 1,
      drawCount: 2,
      coverCount: 1,
    });
    expect(summarizeBackup(backup, backup.exportedAt)).toEqual(summary);
    expect(getPlayCount(snapshot, kept)).toBe(6);
  });
});

describe('over existing data', () => {
  it('removes the rows that the backup lacks', async () => {
    const existing = buildRecord();
    const context = await createBackupContext({
      records: [existing],
      draws: [buildDraw(existing)],
      duplicateGroups: [{ id: existing.id, recordIds: [], status: 'open', resolvedAt: EARLIER }],
    });
    const records = [buildRecord()];

    await restoreRows(context, { records });

    expect(await selectAllRows(context)).toEqual({ records, draws: [], duplicateGroups: [] });
  });

  it('clears the pull cursor and keeps the owner', async () => {
    const context = await createBackupContext();
    const { connection } = context.collection;
    await updateSyncState(connection, { ownerUserId: 'owner', lastPulledAt: EARLIER });

    await restoreRows(context, { records: [buildRecord()] });

    expect(await selectSyncState(connection)).toEqual({ ownerUserId: 'owner', lastPulledAt: null });
  });

  it('brings back the previous rows, and their covers after a clean-up', async () => {
    const { context, customCoverHash } = await createContextWithCover();
    const expectedRows = await selectAllRows(context);
    await restoreRows(context, { records: [buildRecord()] });
    await context.covers.deleteCover(customCoverHash);

    await restoreRollback(context);

    expect(await selectAllRows(context)).toEqual(expectedRows);
    expect(await context.covers.readCover(customCoverHash)).toEqual(COVER_BYTES);
  });

  it('keeps only the latest rollback, also when the clock went backwards', async () => {
    const context = await createBackupContext({ records: [buildRecord()] });
    const records = [buildRecord()];
    await restoreRows(context, { records });
    context.collection.clock.advance(-DAY_MS);
    await restoreRollback(context);

    await restoreRollback(context);

    expect((await selectAllRows(context)).records).toEqual(records);
    expect(await listRollbackFiles(context.services)).toHaveLength(1);
  });
});

describe('a failure', () => {
  type Context = Awaited<ReturnType<typeof createBackupContext>>;
  const error = new Error('storage is full');

  it.each<[string, (context: Context) => unknown]>([
    [
      'a cover',
      ({ coverStorage }) => jest.spyOn(coverStorage, 'writeCover').mockRejectedValue(error),
    ],
    [
      'the rollback',
      ({ services }) => jest.spyOn(services.privateFiles, 'writeFile').mockRejectedValue(error),
    ],
    [
      'the last row',
      ({ collection }) =>
        collection.connection.execAsync(`CREATE TRIGGER fail_write BEFORE UPDATE ON sync_state
          BEGIN SELECT RAISE(ABORT, '${error.message}'); END`),
    ],
  ])('to write %s changes neither the rows nor the rollback', async (_name, injectFault) => {
    const text = await writeBackupText((await createContextWithCover()).context);
    const context = await createBackupContext({ records: [buildRecord()] });
    await restoreRows(context, { records: [buildRecord()] });
    const getState = async () => ({
      rows: await selectAllRows(context),
      snapshot: context.collection.store.getState(),
      rollbacks: (await listRollbackFiles(context.services)).map(({ file }) => file.name),
    });
    const expectedState = await getState();
    await injectFault(context);

    await expect(restoreText(context, text)).rejects.toMatchObject({ message: error.message });

    expect(await getState()).toEqual(expectedState);
  });
});
