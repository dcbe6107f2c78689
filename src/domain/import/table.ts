import Papa from 'papaparse';

import type { BatchedTask } from '../batchedTask';
import { MAX_RECORD_COUNT } from '../record';
import { matchColumns } from './columns';
import { ImportFileError } from './importResult';

export interface TableRow {
  /** The line on which the row starts, counted from 1. */
  line: number;
  cells: string[];
  /** The line has unbalanced quotes or is longer than a chunk. `cells` holds its text. */
  isMalformed: boolean;
}

interface Chunk {
  rows: TableRow[];
  length: number;
  lineCount: number;
}

/** The header is among this many rows at the start of the file. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;

function countLineBreaks(text: string, start: number, end: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', start); at >= 0 && at < end; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

/** Parses the rows that are whole and well formed at the start of `text`. */
function parseLeadingRows(text: string, delimiter: string, line: number, isLast: boolean): Chunk {
  const chunk: Chunk = { rows: [], length: 0, lineCount: 0 };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      if (errors.length > 0 || (!isLast && meta.cursor >= text.length)) return parser.abort();
      if (cells.some((cell) => cell.trim() !== '')) {
        chunk.rows.push({ line: line + chunk.lineCount, cells, isMalformed: false });
      }
      chunk.lineCount += countLineBreaks(text, chunk.length, meta.cursor);
      chunk.length = meta.cursor;
    },
  });
  return chunk;
}

/** A stray quote would take the following rows into one cell, so parsing resumes on the next line. */
function parseChunk(text: string, start: number, delimiter: string, line: number): Chunk {
  const end = start + CHUNK_LENGTH;
  const lineEnd = text.indexOf('\n', start) + 1 || text.length;
  const firstLine = text.slice(start, Math.min(lineEnd, end));

  // Checking one line first avoids scanning a whole chunk for each of many malformed lines.
  const { errors } = Papa.parse(firstLine, { delimiter, newline: '\n' });
  if (!errors.some(({ code }) => code === 'InvalidQuotes')) {
    const chunk = parseLeadingRows(text.slice(start, end), delimiter, line, end >= text.length);
    if (chunk.length > 0) return chunk;
  }
  const row = { line, cells: [firstLine.trim()], isMalformed: true };
  return { rows: [row], length: lineEnd - start, lineCount: 1 };
}

function* parseRows(text: string, delimiter: string, maxRowCount: number): BatchedTask<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 1;
  for (let start = 0; start < text.length && rows.length < maxRowCount;) {
    yield;
    const chunk = parseChunk(text, start, delimiter, line);
    for (const row of chunk.rows) rows.push(row);
    start += chunk.length;
    line += chunk.lineCount;
  }
  return rows;
}

export function countMatchedFields({ cells }: TableRow): number {
  return Object.keys(matchColumns(cells)).length;
}

/** Returns the most frequent number of cells in a row, and how many rows have it. */
export function getUsualWidth(rows: readonly TableRow[]): { width: number; rowCount: number } {
  const rowCounts = new Map<number, number>();
  let usual = { width: 0, rowCount: 0 };
  for (const { cells } of rows) {
    const rowCount = (rowCounts.get(cells.length) ?? 0) + 1;
    rowCounts.set(cells.length, rowCount);
    if (rowCount > usual.rowCount) usual = { width: cells.length, rowCount };
  }
  return usual;
}

/**
 * Papa's own guess takes the most even row length, which a title above the header or a column of
 * "Davis, Miles" misleads. Known column names decide here, and row length only without them.
 */
function scoreDelimiter(rows: readonly TableRow[]): number {
  const matchedCount = Math.max(0, ...rows.map(countMatchedFields));
  if (matchedCount >= 2) return HEADER_SEARCH_ROW_COUNT + matchedCount;
  const { width, rowCount } = getUsualWidth(rows.filter((row) => row.cells.length > 1));
  return rowCount + width / (width + 1);
}

/** Splits `fileText` into rows, leaving out the empty ones. */
export function* readTable(fileText: string): BatchedTask<TableRow[]> {
  // UTF-16 without a byte order mark decodes as UTF-8, with a NUL beside each letter.
  if (fileText.slice(0, 2).includes('\0')) throw new ImportFileError('notUtf8');
  const text = fileText.replace(/[\uFEFF\0]/g, '').replace(/\r+\n?/g, '\n');

  const sample = text.slice(0, CHUNK_LENGTH / 4);
  let best = { delimiter: ',', score: 0 };
  for (const delimiter of DELIMITERS.filter((candidate) => sample.includes(candidate))) {
    const rows = yield* parseRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
    const score = scoreDelimiter(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
    if (score > best.score) best = { delimiter, score };
  }

  const maxRowCount = MAX_RECORD_COUNT + HEADER_SEARCH_ROW_COUNT;
  const rows = yield* parseRows(text, best.delimiter, maxRowCount + 1);
  if (rows.length > maxRowCount) throw new ImportFileError('tooManyRows');
  return rows;
}
