import { fromByteArray } from 'base64-js';

import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import type { CollectionSnapshot } from '@/domain/collection';
import type { Draw } from '@/domain/draw';
import { createExportedRecord } from '@/domain/export/exportedRecord';
import { createFileName } from '@/domain/export/fileName';

import { BACKUP_VERSION, type BackupContext } from './Backup';
import { assertBackupRecordCount, assertBackupSize } from './backupLimits';
import type { EncodedCover } from './backupSchema';
import { getCoverHashes } from './backupSummary';
import { readIntactCover } from './readIntactCover';

const ROWS_PER_CHUNK = 1000;

type ByteChunks = AsyncIterable<Uint8Array<ArrayBuffer>>;

/** The collection at one instant. */
export interface BackupContent {
  snapshot: CollectionSnapshot;
  draws: Draw[];
}

/** Call it inside a commit, where `snapshot` and the database agree. */
export async function selectBackupContent(
  sql: Sql,
  snapshot: CollectionSnapshot,
): Promise<BackupContent> {
  return { snapshot, draws: await drawsTable.selectRows(sql) };
}

function* serializeTable(name: string, rows: readonly object[]): Generator<string> {
  yield `"${name}":[`;
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    const items = JSON.stringify(rows.slice(start, start + ROWS_PER_CHUNK)).slice(1, -1);
    yield start === 0 ? items : `,${items}`;
  }
  yield '],\n';
}

/** Each cover has a line of its own, so that `readBackup` can decode them one at a time. */
async function* serializeCovers(
  context: BackupContext,
  snapshot: CollectionSnapshot,
): AsyncGenerator<string> {
  yield '"covers":[';
  let separator = '\n';
  for (const hash of getCoverHashes(snapshot, context.covers.store.getState().hashes)) {
    const bytes = await readIntactCover(context, hash);
    // One damaged image must not make the whole backup fail validation.
    if (!bytes) continue;
    const cover: EncodedCover = { hash, base64: fromByteArray(bytes) };
    yield `${separator}${JSON.stringify(cover)}`;
    separator = ',\n';
  }
  yield '\n]';
}

/** Yields the text of a backup file, whatever its size. */
export async function* serializeBackup(
  context: BackupContext,
  { snapshot, draws }: BackupContent,
): AsyncGenerator<string> {
  const exportedAt = context.collection.clock().toISOString();
  const records = Array.from(snapshot.recordsById.values(), (record) =>
    createExportedRecord(snapshot, record),
  );
  yield `{"version":${BACKUP_VERSION},"exportedAt":"${exportedAt}",\n`;
  yield* serializeTable('records', records);
  yield* serializeTable('draws', draws);
  yield* serializeTable('duplicateGroups', snapshot.duplicateGroups);
  yield* serializeCovers(context, snapshot);
  yield '}\n';
}

async function* encodeWithinSizeLimit(texts: AsyncIterable<string>): ByteChunks {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for await (const text of texts) {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    assertBackupSize(byteCount);
    yield bytes;
  }
}

/** Fails with a `BackupError` rather than produce a file that `readBackup` would refuse. */
export async function createBackupChunks(context: BackupContext): Promise<ByteChunks> {
  const content = await context.collection.commit(async (sql, snapshot) => ({
    result: await selectBackupContent(sql, snapshot),
    change: {},
  }));
  assertBackupRecordCount(content.snapshot.records.length);
  return encodeWithinSizeLimit(serializeBackup(context, content));
}

export async function shareBackup(context: BackupContext): Promise<void> {
  await context.services.shareFile({
    name: createFileName('backup', 'json', context.collection.clock()),
    mimeType: 'application/json',
    chunks: await createBackupChunks(context),
  });
}
