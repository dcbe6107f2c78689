import { toByteArray } from 'base64-js';
import { z } from 'zod';

import type { FileServices } from '../files/FileServices';
import { BACKUP_VERSION, BackupError, type Backup, type BackupCover } from './Backup';
import { assertBackupRecordCount, assertBackupSize } from './backupLimits';
import { backupSchema, encodedCoverSchema, type EncodedCover } from './backupSchema';
import { indexBackupRows } from './backupSummary';
import { readLines, type ByteSource } from './readLines';

type Hasher = Pick<FileServices, 'hashBytes'>;

const BOUNDARY_BYTES = 256;
/** Every version starts with these three members. */
const HEADER_PATTERN =
  /^\s*\{\s*"version"\s*:\s*([^\s,]+)\s*,\s*"exportedAt"\s*:\s*"[^"]*"\s*,\s*"records"/;
const TRAILER_PATTERN = /\]\s*\}\s*$/;
const COVER_LINE_PREFIX = '{"hash":';

/** Runs `decode` and reports anything that it throws as a corrupt file. */
function decodeOrReject<Value>(decode: () => Value): Value {
  try {
    return decode();
  } catch (error) {
    throw new BackupError('corrupt', String(error).slice(0, 500));
  }
}

function decodeText(bytes: Uint8Array): string {
  return decodeOrReject(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

function parseCoverLine(text: string): EncodedCover {
  return decodeOrReject(() =>
    encodedCoverSchema.parse(JSON.parse(text.slice(0, text.lastIndexOf('}') + 1))),
  );
}

function decodeCover({ base64 }: EncodedCover): Uint8Array<ArrayBuffer> {
  return decodeOrReject(() => toByteArray(base64) as Uint8Array<ArrayBuffer>);
}

async function assertCoverHash(hasher: Hasher, cover: EncodedCover): Promise<void> {
  const actualHash = await hasher.hashBytes(decodeCover(cover));
  if (actualHash !== cover.hash) {
    throw new BackupError('corrupt', `cover ${cover.hash} has the hash ${actualHash}`);
  }
}

/** Refuses most unusable files from their two ends, without reading the rest. */
async function assertBoundaries(source: ByteSource): Promise<void> {
  const readText = async (offset: number): Promise<string> =>
    new TextDecoder().decode(await source.readBytes(offset, BOUNDARY_BYTES));

  const version = HEADER_PATTERN.exec(await readText(0))?.[1];
  if (version === undefined) throw new BackupError('notBackup', 'the backup header is missing');
  if (version !== String(BACKUP_VERSION)) {
    throw new BackupError('unknownVersion', `version is ${version}, expected ${BACKUP_VERSION}`);
  }
  if (!TRAILER_PATTERN.test(await readText(Math.max(0, source.size - BOUNDARY_BYTES)))) {
    throw new BackupError('truncated', `the JSON is not closed at offset ${source.size}`);
  }
}

/** Verifies each cover that has a line of its own. The remaining lines are still valid JSON. */
async function separateCovers(
  hasher: Hasher,
  source: ByteSource,
): Promise<{ json: string; covers: BackupCover[] }> {
  const jsonLines: string[] = [];
  const covers: BackupCover[] = [];
  for await (const { offset, bytes } of readLines(source)) {
    const text = decodeText(bytes);
    if (text.startsWith(COVER_LINE_PREFIX)) {
      const cover = parseCoverLine(text);
      await assertCoverHash(hasher, cover);
      covers.push(createLazyCover(source, cover.hash, offset, bytes.length));
    } else {
      jsonLines.push(text);
    }
  }
  return { json: jsonLines.join(''), covers };
}

/** A function of its own, so that the closure retains no text or bytes of the line. */
function createLazyCover(
  source: ByteSource,
  hash: string,
  offset: number,
  length: number,
): BackupCover {
  return {
    hash,
    readBytes: async () =>
      decodeCover(parseCoverLine(decodeText(await source.readBytes(offset, length)))),
  };
}

/** Validates all of `source`, whatever its size. Rejects with a `BackupError` for a bad file. */
export async function parseBackup(hasher: Hasher, source: ByteSource): Promise<Backup> {
  await assertBoundaries(source);
  const { json, covers } = await separateCovers(hasher, source);
  const document = decodeOrReject(() => JSON.parse(json) as object);
  if (!('draws' in document)) throw new BackupError('notBackup', 'member "draws" is missing');

  const backup = decodeOrReject(() => z.compile(backupSchema).parse(document));
  // A JSON tool that reformats the file leaves the covers inside the document.
  for (const cover of backup.covers) {
    await assertCoverHash(hasher, cover);
    covers.push({ hash: cover.hash, readBytes: async () => decodeCover(cover) });
  }
  return { ...backup, covers };
}

/** `parseBackup` with the limits that apply to a file from outside the app. */
export async function readBackup(hasher: Hasher, source: ByteSource): Promise<Backup> {
  assertBackupSize(source.size);
  const backup = await parseBackup(hasher, source);
  assertBackupRecordCount(indexBackupRows(backup).records.length);
  return backup;
}
