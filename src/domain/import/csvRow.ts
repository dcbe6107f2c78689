import { cleanDiscogsArtist, cleanDiscogsCatalogNo, cleanDiscogsLabel } from '../discogs';
import type { RecordKind } from '../record';
import {
  cleanCell,
  cleanDiscogsList,
  parseBarcode,
  parseBoolean,
  parseCatalogNo,
  parseGenres,
  parseKind,
  parseWholeNumber,
} from './cells';
import type { ColumnMapping, CsvDialect, ImportField } from './columns';
import { parseTimestamp, parseYear, type DateOrder } from './dates';
import { createExcerpt, skipRow, type DroppedValue, type RowResult } from './importResult';
import { isRepeatedHeader } from './layout';
import { parseSpeed, type PressingParser } from './pressing';
import type { RecordCandidate, RecordValidator } from './recordValidator';
import type { TableRow } from './table';

export interface RowContext {
  headers: readonly string[];
  mapping: ColumnMapping;
  dialect: CsvDialect;
  expectedWidth: number;
  defaultKind: RecordKind;
  includesOtherMedia: boolean;
  dateOrder: DateOrder | null;
  hasSerialYears: boolean;
  now: Date;
  parsePressing: PressingParser;
  validateRecord: RecordValidator;
}

export function getFieldText(
  { cells }: TableRow,
  field: ImportField,
  { mapping, dialect }: Pick<RowContext, 'mapping' | 'dialect'>,
): string {
  const indexes = mapping[field];
  if (!indexes) return '';
  for (const index of indexes) {
    const text = cleanCell(cells[index] ?? '', field, dialect);
    if (text !== '') return text;
  }
  return '';
}

/** An unquoted "Tyler, The Creator" moves every later value one column along. */
function isShifted({ cells }: TableRow, expectedWidth: number): boolean {
  if (cells.length <= expectedWidth) return false;
  return cells.some((cell, index) =>
    index < expectedWidth ? /^ \S/.test(cell) : cell.trim() !== '',
  );
}

function isTotalRow(cells: readonly string[]): boolean {
  return (
    /^\s*totals?:?\s*$/i.test(cells[0] ?? '') &&
    cells.slice(1).every((cell) => /^[\d.,\s]*$/.test(cell))
  );
}

export function convertRow(row: TableRow, context: RowContext): RowResult {
  const { line, cells } = row;
  const { dialect, dateOrder, now } = context;
  if (row.isMalformed) return skipRow(line, 'malformed', cells);
  if (isRepeatedHeader(cells, context.headers) || isTotalRow(cells)) {
    return skipRow(line, 'notARecord', cells);
  }
  if (isShifted(row, context.expectedWidth)) return skipRow(line, 'extraCells', cells);

  const droppedValues: DroppedValue[] = [];
  const readText = (field: ImportField): string | undefined =>
    getFieldText(row, field, context) || undefined;

  /** `parse` returns null for text that it cannot read, which is then reported. */
  function readValue<Value>(
    field: ImportField,
    parse: (text: string) => Value | null,
    text = readText(field),
  ): Value | undefined {
    if (text === undefined) return undefined;
    const value = parse(text);
    if (value === null) droppedValues.push({ line, field, text: createExcerpt(text) });
    return value ?? undefined;
  }

  const artist = readText('artist');
  const title = readText('title');
  if (!artist || !title) return skipRow(line, 'missingName', cells);

  const kind = readValue('kind', parseKind) ?? context.defaultKind;
  if (kind === 'notOwned') return skipRow(line, 'notOwned', [artist, title]);

  const formatText = readText('format');
  const pressing = readValue('format', context.parsePressing, formatText);
  if (formatText && pressing?.medium === 'other' && !context.includesOtherMedia) {
    return skipRow(line, 'otherMedium', [artist, title, formatText]);
  }

  const isDiscogs = dialect === 'discogs';
  const label = readText('label');
  const catalogNo = readValue('catalogNo', parseCatalogNo);
  const sourceId = readValue('releaseId', parseWholeNumber)?.toString();
  const candidate: RecordCandidate = {
    kind,
    artist: isDiscogs ? cleanDiscogsArtist(artist) : artist,
    title,
    label: isDiscogs && label ? cleanDiscogsList(label, cleanDiscogsLabel) : label,
    catalogNo:
      isDiscogs && catalogNo ? cleanDiscogsList(catalogNo, cleanDiscogsCatalogNo) : catalogNo,
    year: readValue('year', (text) => parseYear(text, now, context.hasSerialYears)),
    genres: readValue('genres', (text) => parseGenres(text, dialect)),
    format: formatText && (pressing?.format ?? 'other'),
    speed: readText('speed') ? readValue('speed', parseSpeed) : pressing?.speed,
    barcode: readValue('barcode', parseBarcode),
    notes: readText('notes'),
    sourceId,
    source: sourceId && 'fallback',
    favorite: readValue('favorite', parseBoolean),
    importedPlayCount: readValue('playCount', parseWholeNumber),
    importedLastPlayedAt: readValue('lastPlayedAt', (text) => parseTimestamp(text, dateOrder, now)),
    createdAt: readValue('createdAt', (text) => parseTimestamp(text, dateOrder, now)),
  };
  return context.validateRecord(line, candidate, droppedValues);
}
