import { createBackupContext, writeBackupText } from '@test/backup';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';

import { addRecord } from '@/services/collection/recordActions';

import { shareBackup } from './writeBackup';

it('shares a dated JSON file with the version, the time and each table', async () => {
  const record = buildRecord({ importedPlayCount: 2 });
  const draw = buildDraw(record);
  const context = await createBackupContext({ records: [record], draws: [draw] });

  await shareBackup(context);

  const [file] = context.services.sharedFiles;
  expect(file).toMatchObject({ name: 'sleevepick-backup-2027-01-10.json' });
  expect(JSON.parse(file!.text)).toEqual({
    version: 1,
    exportedAt: '2027-01-10T12:00:00.000Z',
    records: [{ ...record, playCount: 3, lastPlayedAt: draw.drawnAt }],
    draws: [draw],
    duplicateGroups: [],
    covers: [],
  });
});

it('joins a table that spans several chunks', async () => {
  const context = await createBackupContext({ records: buildRecords(2001) });

  expect(JSON.parse(await writeBackupText(context)).records).toHaveLength(2001);
});

it('holds a cover once when two records share it', async () => {
  const context = await createBackupContext();
  const customCoverHash = await context.covers.writeCover(new Uint8Array([1, 2, 3]));
  await addRecord(context.collection, { customCoverHash });
  await addRecord(context.collection, { customCoverHash });

  const { covers } = JSON.parse(await writeBackupText(context));

  expect(covers).toEqual([{ hash: customCoverHash, base64: 'AQID' }]);
});

it('leaves out a cover that no record names', async () => {
  const context = await createBackupContext({ records: [buildRecord()] });
  await context.covers.writeCover(new Uint8Array([1]));

  expect(JSON.parse(await writeBackupText(context)).covers).toEqual([]);
});

it('leaves out a damaged cover, which would make the backup fail validation', async () => {
  const context = await createBackupContext();
  const customCoverHash = await context.covers.writeCover(new Uint8Array([1, 2, 3]));
  await addRecord(context.collection, { customCoverHash });
  jest.spyOn(context.coverStorage, 'readCover').mockResolvedValue(new Uint8Array([1]));

  expect(JSON.parse(await writeBackupText(context)).covers).toEqual([]);
});
