import { MAX_IMPORT_BYTES } from '@/domain/import/importResult';
import { createTestCollection } from '@test/collection';
import { createDiscogsCsv } from '@test/discogsCsv';
import { TEST_NOW } from '@test/fakes/clock';
import { createPickedFile } from '@test/fakes/files';
import { previewText } from '@test/importText';

import { readImportFile } from './readImportFile';
import { TaskAbortedError } from './runBatchedTask';

const TEXT = 'Artist,Title\nÉcho Fauve,Minuit';

it('refuses a file past the size limit before reading it', async () => {
  const file = { name: 'large.csv', size: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

  await expect(readImportFile(file, TEST_NOW)).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['Windows-1252', Buffer.from(TEXT, 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 without a byte order mark', Buffer.from('Artist,Title\nA,B', 'utf16le'), 'notUtf8'],
  ['an empty file', '', 'empty'],
  ['a header alone', 'Artist,Title\n', 'empty'],
  ['an empty array', '[]', 'empty'],
  ['truncated JSON', '[{"artist":"A"', 'invalidJson'],
  ['a backup', '{"version":1,"records":[]}', 'unknownJson'],
  ["another app's JSON", '[{"name":"A"}]', 'unknownJson'],
])('refuses %s', async (_, content, failure) => {
  await expect(readImportFile(createPickedFile('file', content), TEST_NOW)).rejects.toMatchObject({
    failure,
  });
});

it('stops when its signal is aborted', async () => {
  const controller = new AbortController();
  const file = createPickedFile('file.csv', createDiscogsCsv(10));

  const reading = readImportFile(file, TEST_NOW, controller.signal);
  controller.abort();

  await expect(reading).rejects.toThrow(TaskAbortedError);
});

describe('JSON entries', () => {
  async function previewItems(...items: unknown[]) {
    return previewText(await createTestCollection(), JSON.stringify(items));
  }

  it('lists the entries that are not records by position', async () => {
    const { skippedRows } = await previewItems({ artist: 'A', title: 'B' }, { artist: 'A' }, 7);

    expect(skippedRows).toMatchObject([
      { line: 2, reason: 'missingName' },
      { line: 3, reason: 'notARecord' },
    ]);
  });

  it('imports an entry without its bad values and reports them', async () => {
    const item = { id: 'x', artist: 'A', title: 'B', genres: 'Jazz', coverUrl: 'file:///cover' };

    const { records, droppedValues } = await previewItems(item);

    expect(records).toMatchObject([{ id: undefined, genres: [], coverUrl: null }]);
    expect(droppedValues.map(({ text }) => text)).toEqual(['x', 'Jazz', 'file:///cover']);
  });

  it('reads a time with an offset', async () => {
    const item = { artist: 'A', title: 'B', lastPlayedAt: '2026-03-14T21:14:00+01:00' };

    expect((await previewItems(item)).records).toMatchObject([
      { importedLastPlayedAt: '2026-03-14T20:14:00.000Z' },
    ]);
  });
});
