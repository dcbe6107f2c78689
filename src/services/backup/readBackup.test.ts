import * as fc from 'fast-check';

import { createBackupContext, writeBackupText } from '@test/backup';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { createPickedFile } from '@test/fakes/files';
import { createTestFileServices } from '@test/services/fileServices';

import { MAX_RECORD_COUNT } from '@/domain/record';
import { addRecord } from '@/services/collection/recordActions';

import { MAX_BACKUP_BYTES } from './Backup';
import { readBackup } from './readBackup';

const services = createTestFileServices();
const COVER_BYTES = Uint8Array.from({ length: 300 }, (_, index) => index);

let validText: string;

beforeAll(async () => {
  const record = buildRecord({ artist: 'Björk' });
  const context = await createBackupContext({ records: [record], draws: [buildDraw(record)] });
  const customCoverHash = await context.covers.writeCover(COVER_BYTES);
  await addRecord(context.collection, { artist: 'Can', title: 'Tago Mago', customCoverHash });
  validText = await writeBackupText(context);
});

function readContent(content: string | Uint8Array<ArrayBuffer>) {
  return readBackup(services, createPickedFile('backup.json', content));
}

function editBackup(edit: (backup: any) => unknown) {
  const backup = JSON.parse(validText);
  edit(backup);
  return JSON.stringify(backup);
}

it.each([
  ['as written', (text: string) => text],
  ['with CRLF and a byte order mark', (text: string) => `\uFEFF${text.replace(/\n/g, '\r\n')}`],
  ['minified', (text: string) => JSON.stringify(JSON.parse(text))],
  ['indented', (text: string) => JSON.stringify(JSON.parse(text), null, 2)],
])('reads the records and covers of a backup %s', async (_name, reformat) => {
  const backup = await readContent(reformat(validText));

  expect(backup.records.map(({ artist }) => artist)).toEqual(['Björk', 'Can']);
  expect(await Promise.all(backup.covers.map((cover) => cover.readBytes()))).toEqual([COVER_BYTES]);
});

it.each([
  ['an empty file', ''],
  ['a CSV export', 'artist,title\nCan,Tago Mago\n'],
  ['a JSON export', JSON.stringify([buildRecord()])],
  ['the JSON of another app', '{"version":3,"exportedAt":"2026-01-01","notes":[]}'],
  ['JSON with the same first members', '{"version":1,"exportedAt":"2026-01-01","records":[]}'],
  ['an image', new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
])('refuses %s as not a backup', async (_name, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code: 'notBackup' });
});

it.each([0, 2, 10, 1.5, '1', null])('refuses the unknown version %p', async (version) => {
  const text = editBackup((backup) => (backup.version = version));

  await expect(readContent(text)).rejects.toMatchObject({ code: 'unknownVersion' });
});

it('refuses a file that ends at any offset after its header as truncated', async () => {
  const length = fc.integer({ min: validText.indexOf('['), max: validText.trimEnd().length - 1 });
  await fc.assert(
    fc.asyncProperty(length, (end) =>
      expect(readContent(validText.slice(0, end))).rejects.toMatchObject({ code: 'truncated' }),
    ),
    { seed: 1, numRuns: 300 },
  );
});

it.each<[string, (backup: any) => unknown]>([
  ['an unknown kind', (backup) => (backup.records[1].kind = 'shelf')],
  ['a missing field', (backup) => delete backup.records[0].title],
  ['a repeated record id', (backup) => backup.records.push(backup.records[0])],
  ['a path as a cover hash', (backup) => (backup.records[0].customCoverHash = '../cover')],
  ['a malformed timestamp', (backup) => (backup.draws[0].drawnAt = 'yesterday')],
  ['no duplicate groups', (backup) => delete backup.duplicateGroups],
  ['a cover that is not base64', (backup) => (backup.covers[0].base64 = '?')],
  ['a cover with other bytes', (backup) => (backup.covers[0].base64 = 'AAAA')],
])('refuses a backup with %s as corrupt', async (_name, edit) => {
  await expect(readContent(editBackup(edit))).rejects.toMatchObject({ code: 'corrupt' });
});

it('refuses a changed byte in a cover line as corrupt', async () => {
  const text = validText.replace('"base64":"A', '"base64":"B');

  await expect(readContent(text)).rejects.toMatchObject({ code: 'corrupt' });
});

it('refuses text that is not UTF-8 rather than garble a name', async () => {
  const bytes = new Uint8Array(Buffer.from(validText, 'latin1'));

  await expect(readContent(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

it('refuses a file past the size limit without reading it', async () => {
  const file = { size: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(readBackup(services, file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('refuses a backup past the record limit', async () => {
  const text = editBackup((backup) => (backup.records = buildRecords(MAX_RECORD_COUNT + 1)));

  await expect(readContent(text)).rejects.toMatchObject({ code: 'tooManyRecords' });
}, 60_000);
