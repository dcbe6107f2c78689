import { createBackupContext, createBackupFile, selectAllRows } from '@test/backup';
import { buildRecord, buildRecords } from '@test/builders';

import { parseBackup, readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { listRollbackFiles } from './rollbackFiles';
import { shareBackup } from './writeBackup';

jest.mock('./Backup', () => ({ ...jest.requireActual('./Backup'), MAX_BACKUP_BYTES: 2000 }));

const oversizedRecords = buildRecords(10);

it('shares no file that restore would refuse for its size', async () => {
  const context = await createBackupContext({ records: oversizedRecords });

  await expect(shareBackup(context)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(context.services.sharedFiles).toEqual([]);
});

it('brings back a previous collection that is past the size limit', async () => {
  const context = await createBackupContext({ records: oversizedRecords });
  const file = await createBackupFile({ records: [buildRecord()] });
  await restoreBackup(context, await readBackup(context.services, file));
  const [rollback] = await listRollbackFiles(context.services);

  await restoreBackup(context, await parseBackup(context.services, rollback!.file));

  expect((await selectAllRows(context)).records).toEqual(oversizedRecords);
});
