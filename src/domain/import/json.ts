import { mapInBatches, type BatchedTask } from '../batchedTask';
import { MAX_RECORD_COUNT } from '../record';
import { parseTimestamp } from './dates';
import {
  collectRowResults,
  ImportFileError,
  skipRow,
  type ImportResult,
  type RowResult,
} from './importResult';
import {
  createRecordValidator,
  type RecordCandidate,
  type RecordValidator,
} from './recordValidator';

const COPIED_FIELDS = [
  'id',
  'kind',
  'artist',
  'title',
  'year',
  'genres',
  'format',
  'speed',
  'label',
  'catalogNo',
  'barcode',
  'notes',
  'sourceId',
  'source',
  'coverUrl',
  'favorite',
  'excludedUntil',
] as const;

/** A CSV file can also start with a bracket, as in "[PIAS] Recordings". */
export function isJsonText(text: string): boolean {
  return /^\s*(?:\[\s*[{\]]|\{\s*["}])/.test(text);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseItems(text: string): unknown[] {
  if (!/^\s*\[/.test(text)) throw new ImportFileError('unknownJson');
  try {
    return JSON.parse(text) as unknown[];
  } catch {
    throw new ImportFileError('invalidJson');
  }
}

/** A value that is not a date is returned unchanged, so that the validator reports it. */
function normalizeTimestamp(value: unknown, now: Date): unknown {
  return (typeof value === 'string' && parseTimestamp(value, null, now)) || (value ?? undefined);
}

function convertItem(
  item: unknown,
  line: number,
  now: Date,
  validateRecord: RecordValidator,
): RowResult {
  if (!isObject(item)) return skipRow(line, 'notARecord', [String(item)]);

  const candidate: RecordCandidate = {
    importedPlayCount: item.playCount ?? undefined,
    importedLastPlayedAt: normalizeTimestamp(item.lastPlayedAt, now),
    createdAt: normalizeTimestamp(item.createdAt, now),
    updatedAt: normalizeTimestamp(item.updatedAt, now),
  };
  for (const field of COPIED_FIELDS) candidate[field] = item[field] ?? undefined;

  const result = validateRecord(line, candidate, []);
  return item.deletedAt && 'record' in result
    ? skipRow(line, 'notOwned', [result.record.artist, result.record.title])
    : result;
}

/** Reads a JSON export: an array of records. */
export function* convertJson(text: string, now: Date): BatchedTask<ImportResult> {
  const items = parseItems(text);
  if (items.length === 0) throw new ImportFileError('empty');
  if (items.length > MAX_RECORD_COUNT) throw new ImportFileError('tooManyRows');
  if (!items.some((item) => isObject(item) && 'artist' in item)) {
    throw new ImportFileError('unknownJson');
  }

  const validateRecord = createRecordValidator(now);
  return collectRowResults(
    yield* mapInBatches(items, (item, index) => convertItem(item, index + 1, now, validateRecord)),
  );
}
