import { matchColumns, type ColumnMapping } from './columns';
import { createExcerpt } from './importResult';
import { countMatchedFields, getUsualWidth, HEADER_SEARCH_ROW_COUNT, type TableRow } from './table';

export interface TableLayout {
  /** The index of the header, or of the row that would be the header if the table had one. */
  headerIndex: number;
  hasHeader: boolean;
  mapping: ColumnMapping;
}

export interface TableColumn {
  index: number;
  /** Empty when the column has no name. */
  header: string;
  examples: string[];
}

const MAX_COLUMN_COUNT = 200;
const EXAMPLE_COUNT = 3;
const EXAMPLE_SEARCH_ROW_COUNT = 200;

function getFilledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

function hasNumber({ cells }: TableRow): boolean {
  return cells.some((cell) => /^\s*\d/.test(cell));
}

export function detectLayout(rows: readonly TableRow[]): TableLayout {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const matchedCounts = candidates.map(countMatchedFields);
  const bestCount = Math.max(0, ...matchedCounts);
  const hasKnownNames = bestCount >= 2;
  const headerIndex = hasKnownNames
    ? matchedCounts.indexOf(bestCount)
    : Math.max(
        0,
        candidates.findIndex((row) => getFilledCells(row).length > 1),
      );

  // Unknown names are a header when the rows below have numbers, such as years, and they have none.
  const [header, ...rowsBelow] = candidates.slice(headerIndex);
  const isAboveNumbers = rowsBelow.length > 0 && rowsBelow.every(hasNumber);
  const hasHeader = !!header && (hasKnownNames || (isAboveNumbers && !hasNumber(header)));
  return { headerIndex, hasHeader, mapping: hasHeader ? matchColumns(header.cells) : {} };
}

export function getHeaders(rows: readonly TableRow[], layout: TableLayout): string[] {
  return layout.hasHeader ? (rows[layout.headerIndex]?.cells ?? []) : [];
}

/** Rows above a header are a title, not data. */
export function getDataRows(rows: readonly TableRow[], layout: TableLayout): readonly TableRow[] {
  return layout.hasHeader ? rows.slice(layout.headerIndex + 1) : rows;
}

/** The number of cells that a row can have before it counts as shifted by an unquoted delimiter. */
export function getExpectedWidth(rows: readonly TableRow[], layout: TableLayout): number {
  const usual = getUsualWidth(getDataRows(rows, layout));
  const isUsualTrusted = !layout.hasHeader || usual.rowCount > 2;
  return Math.max(
    getHeaders(rows, layout).length,
    isUsualTrusted ? usual.width : 0,
    ...Object.values(layout.mapping).flatMap((indexes) => indexes.map((index) => index + 1)),
  );
}

/** Two exports joined into one file repeat the header. */
export function isRepeatedHeader(cells: readonly string[], headers: readonly string[]): boolean {
  return (
    headers.length > 0 &&
    headers.every((header, index) => header.trim() === (cells[index] ?? '').trim())
  );
}

/** Lists the columns that have a name or a value, for the user to choose from. */
export function listColumns(rows: readonly TableRow[], layout: TableLayout): TableColumn[] {
  const headers = getHeaders(rows, layout);
  const sampleRows = getDataRows(rows, layout)
    .slice(0, EXAMPLE_SEARCH_ROW_COUNT)
    .filter((row) => !row.isMalformed);
  const length = Math.min(getExpectedWidth(rows, layout), MAX_COLUMN_COUNT);

  return Array.from({ length }, (_, index) => {
    const values = sampleRows.map((row) => row.cells[index]?.trim() ?? '').filter(Boolean);
    const examples = [...new Set(values)].slice(0, EXAMPLE_COUNT).map(createExcerpt);
    return { index, header: createExcerpt(headers[index]?.trim() ?? ''), examples };
  }).filter(({ header, examples }) => header !== '' || examples.length > 0);
}
