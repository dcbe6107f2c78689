import { mapInBatches, runToCompletion, type BatchedTask } from '../batchedTask';
import type { RecordKind } from '../record';
import { detectDialect, isDiscogsWantlist, type ImportField } from './columns';
import { convertRow, getFieldText, type RowContext } from './csvRow';
import { detectDateOrder, hasSerialDates, type DateOrder } from './dates';
import { collectRowResults, type ImportResult } from './importResult';
import {
  detectLayout,
  getDataRows,
  getExpectedWidth,
  getHeaders,
  type TableLayout,
} from './layout';
import { createPressingParser } from './pressing';
import { createRecordValidator } from './recordValidator';
import { readTable, type TableRow } from './table';

/** What the user can correct in the preview. */
export interface CsvOptions extends TableLayout {
  /** The list for rows that do not name one. */
  defaultKind: RecordKind;
  includesOtherMedia: boolean;
  /** Applies when the file's own dates do not prove their order. */
  dateOrder: DateOrder | null;
}

export interface CsvResult extends ImportResult {
  /** Such dates are left out and reported until `dateOrder` is set. */
  hasAmbiguousDates: boolean;
}

export function detectCsvOptions(rows: readonly TableRow[], fileName = ''): CsvOptions {
  const layout = detectLayout(rows);
  const isWishlist =
    isDiscogsWantlist(getHeaders(rows, layout)) || /(?:wish|want)[ _-]?list/i.test(fileName);
  return {
    ...layout,
    defaultKind: isWishlist ? 'wishlist' : 'crate',
    includesOtherMedia: false,
    dateOrder: null,
  };
}

export function* convertTable(
  rows: readonly TableRow[],
  options: CsvOptions,
  now: Date,
): BatchedTask<CsvResult> {
  const headers = getHeaders(rows, options);
  const dataRows = getDataRows(rows, options);
  const columns = { mapping: options.mapping, dialect: detectDialect(headers) };
  const readColumn = (field: ImportField): BatchedTask<string[]> =>
    mapInBatches(dataRows, (row) => getFieldText(row, field, columns));
  const dates = [...(yield* readColumn('createdAt')), ...(yield* readColumn('lastPlayedAt'))];
  const detectedOrder = detectDateOrder(dates);
  const context: RowContext = {
    ...options,
    ...columns,
    headers,
    expectedWidth: getExpectedWidth(rows, options),
    dateOrder: detectedOrder === 'ambiguous' ? options.dateOrder : detectedOrder,
    hasSerialYears: hasSerialDates(yield* readColumn('year')),
    now,
    parsePressing: createPressingParser(columns.dialect),
    validateRecord: createRecordValidator(now),
  };

  const rowResults = yield* mapInBatches(dataRows, (row) => convertRow(row, context));
  return { ...collectRowResults(rowResults), hasAmbiguousDates: detectedOrder === 'ambiguous' };
}

/** Reads `text` in one call, with the options that the preview starts from. */
export function parseCollectionCsv(text: string, now: Date): CsvResult {
  const rows = runToCompletion(readTable(text));
  return runToCompletion(convertTable(rows, detectCsvOptions(rows), now));
}
