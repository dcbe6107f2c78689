import type { PickedFile } from '../files/FileServices';

const CHUNK_BYTES = 1024 * 1024;
const LINE_FEED = 0x0a;

export type ByteSource = Pick<PickedFile, 'size' | 'readBytes'>;

export interface Line {
  /** Of the line's first byte in the file. */
  offset: number;
  /** Includes the line feed. */
  bytes: Uint8Array<ArrayBuffer>;
}

/** Holds only one chunk and one line of `source` in memory at a time. */
export async function* readLines(source: ByteSource): AsyncGenerator<Line> {
  let offset = 0;
  for (let chunkOffset = 0; chunkOffset < source.size; chunkOffset += CHUNK_BYTES) {
    const chunk = await source.readBytes(chunkOffset, CHUNK_BYTES);
    let endIndex = chunk.indexOf(LINE_FEED) + 1;
    while (endIndex > 0) {
      const bytes =
        offset >= chunkOffset
          ? chunk.subarray(offset - chunkOffset, endIndex)
          : await source.readBytes(offset, chunkOffset + endIndex - offset);
      yield { offset, bytes };
      offset = chunkOffset + endIndex;
      endIndex = chunk.indexOf(LINE_FEED, endIndex) + 1;
    }
  }
  if (offset < source.size) {
    yield { offset, bytes: await source.readBytes(offset, source.size - offset) };
  }
}
