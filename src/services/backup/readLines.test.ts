import { createPickedFile } from '@test/fakes/files';

import { readLines } from './readLines';

const CHUNK_BYTES = 1024 * 1024;

it.each([CHUNK_BYTES - 2, CHUNK_BYTES - 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 7])(
  'yields each line with its offset when the first has %d characters',
  async (length) => {
    const file = createPickedFile('lines.txt', `${'a'.repeat(length)}\n\nbc\nd`);

    const ranges = [];
    for await (const { offset, bytes } of readLines(file)) {
      ranges.push([offset, bytes.length, String.fromCharCode(bytes[0]!)]);
    }

    expect(ranges).toEqual([
      [0, length + 1, 'a'],
      [length + 1, 1, '\n'],
      [length + 2, 3, 'b'],
      [length + 5, 1, 'd'],
    ]);
  },
);
