import Papa from 'papaparse';

import { BATCH_SIZE } from '../batchedTask';
import type { CollectionSnapshot } from '../collection';
import { isDraft, type RecordKind, type VinylRecord } from '../record';
import { createSortKey } from '../text';
import { CSV_COLUMNS, FORMULA_PATTERN, joinGenres } from './csvFormat';
import { createExportedRecord, type ExportedRecord } from './exportedRecord';

export const EXPORT_FORMATS = ['csv', 'json'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export function selectExportableRecords(
  records: readonly VinylRecord[],
  kind: RecordKind,
): VinylRecord[] {
  return records.filter((record) => record.kind === kind && !isDraft(record));
}

function sortByArtist(records: readonly VinylRecord[]): VinylRecord[] {
  return records
    .map((record) => ({
      record,
      key: `${createSortKey(record.artist)}\0${record.year ?? '~'}\0${createSortKey(record.title)}`,
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}

function formatCsvRows(records: readonly ExportedRecord[]): string {
  const rows = records.map((record) =>
    CSV_COLUMNS.map((column) => (column === 'genres' ? joinGenres(record.genres) : record[column])),
  );
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Leaves out the parts of the play count, and the custom cover, which only a backup holds. */
function formatJsonRecord(record: ExportedRecord): string {
  return JSON.stringify({
    ...record,
    importedPlayCount: undefined,
    importedLastPlayedAt: undefined,
    customCoverHash: undefined,
    customCoverPath: null,
  });
}

/** Yields the text of the export file in parts, sorted by artist, year and title. */
export function* createExportChunks(
  snapshot: CollectionSnapshot,
  kind: RecordKind,
  format: ExportFormat,
): Generator<string, void, void> {
  const records = sortByArtist(selectExportableRecords(snapshot.records, kind));

  yield format === 'csv' ? `${BYTE_ORDER_MARK}${CSV_COLUMNS.join(',')}\r\n` : '[\n';
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = records
      .slice(start, start + BATCH_SIZE)
      .map((record) => createExportedRecord(snapshot, record));
    if (format === 'csv') yield formatCsvRows(batch);
    else yield `${start > 0 ? ',\n' : ''}${batch.map(formatJsonRecord).join(',\n')}`;
  }
  if (format === 'json') yield '\n]\n';
}
