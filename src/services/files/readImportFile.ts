import type { RecordIndex } from '@/domain/collection';
import { convertTable, detectCsvOptions, type CsvOptions } from '@/domain/import/csv';
import {
  ImportFileError,
  MAX_IMPORT_BYTES,
  type ImportedRecord,
  type ImportResult,
} from '@/domain/import/importResult';
import { convertJson, isJsonText } from '@/domain/import/json';
import { getDataRows } from '@/domain/import/layout';
import { selectNewRecords } from '@/domain/import/newRecords';
import { readTable, type TableRow } from '@/domain/import/table';

import type { PickedFile } from './FileServices';
import { runBatchedTask } from './runBatchedTask';

export interface CsvSource {
  type: 'csv';
  rows: readonly TableRow[];
  options: CsvOptions;
}

export type ImportSource = CsvSource | { type: 'json'; result: ImportResult };

export interface ImportPreview extends ImportResult {
  hasAmbiguousDates?: boolean;
  /** Those of `records` that the collection does not have yet. */
  newRecords: readonly ImportedRecord[];
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

/** Rejects with an `ImportFileError` when the file is refused. */
export async function readImportFile(
  file: PickedFile,
  now: Date,
  signal?: AbortSignal,
): Promise<ImportSource> {
  if (file.size > MAX_IMPORT_BYTES) throw new ImportFileError('tooLarge');
  const text = decodeUtf8(await file.readBytes());
  if (isJsonText(text)) {
    return { type: 'json', result: await runBatchedTask(convertJson(text, now), signal) };
  }

  const rows = await runBatchedTask(readTable(text), signal);
  const options = detectCsvOptions(rows, file.name);
  if (getDataRows(rows, options).length === 0) throw new ImportFileError('empty');
  return { type: 'csv', rows, options };
}

export async function createImportPreview(
  source: ImportSource,
  index: RecordIndex,
  now: Date,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const result =
    source.type === 'json'
      ? source.result
      : await runBatchedTask(convertTable(source.rows, source.options, now), signal);
  const newRecords = await runBatchedTask(selectNewRecords(result.records, index), signal);
  return { ...result, newRecords };
}
