import type { VinylRecord } from '../record';
import type { ImportField } from './columns';

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export type ImportFailure =
  'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'invalidJson' | 'unknownJson' | 'unreadable';

/** The whole file is refused. */
export class ImportFileError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    super(`import file refused: ${failure}`);
    this.name = 'ImportFileError';
    this.failure = failure;
  }
}

/** Only a JSON export supplies an `id`. The others get theirs when they are stored. */
export type ImportedRecord = Omit<VinylRecord, 'id'> & { id?: string };

export const SKIP_REASONS = [
  'missingName',
  'invalidName',
  'malformed',
  'extraCells',
  'notARecord',
  'notOwned',
  'otherMedium',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
  /** The line on which the row starts, or the position in a JSON array. Both count from 1. */
  line: number;
  reason: SkipReason;
  /** The start of the row's content. */
  text: string;
}

/** A value that was left out of a record which is otherwise imported. */
export interface DroppedValue {
  line: number;
  /** `other` is a field of a JSON export that has no column. */
  field: ImportField | 'other';
  text: string;
}

export type RowResult =
  { record: ImportedRecord; droppedValues: DroppedValue[] } | { skippedRow: SkippedRow };

export interface ImportResult {
  records: ImportedRecord[];
  skippedRows: SkippedRow[];
  droppedValues: DroppedValue[];
}

const MAX_EXCERPT_LENGTH = 80;

export function createExcerpt(text: string): string {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function skipRow(line: number, reason: SkipReason, cells: readonly string[]): RowResult {
  const text = createExcerpt(cells.filter((cell) => cell.trim() !== '').join(' · '));
  return { skippedRow: { line, reason, text } };
}

export function collectRowResults(rowResults: readonly RowResult[]): ImportResult {
  const result: ImportResult = { records: [], skippedRows: [], droppedValues: [] };
  for (const rowResult of rowResults) {
    if ('skippedRow' in rowResult) {
      result.skippedRows.push(rowResult.skippedRow);
    } else {
      result.records.push(rowResult.record);
      result.droppedValues.push(...rowResult.droppedValues);
    }
  }
  return result;
}
