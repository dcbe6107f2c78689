import { normalizeBarcode } from '../barcode';
import { mapInBatches, type BatchedTask } from '../batchedTask';
import { findRecord, type RecordIndex } from '../collection';
import { foldText } from '../text';
import type { ImportedRecord } from './importResult';

interface Identity {
  record: ImportedRecord;
  name: string;
  /** Each is empty when unknown. */
  details: [release: string, barcode: string, year: string, catalogNo: string];
}

function createIdentity(record: ImportedRecord): Identity {
  return {
    record,
    name: `${foldText(record.artist)}\0${foldText(record.title)}\0${record.format}`,
    details: [
      record.source === 'fallback' ? (record.sourceId ?? '') : '',
      (record.barcode && normalizeBarcode(record.barcode)) ?? '',
      String(record.year ?? ''),
      foldText(record.catalogNo ?? '').replace(/[ .-]/g, ''),
    ],
  };
}

/** A detail that only one of them has is no difference, because a lookup may have filled it. */
function hasNoConflict(first: Identity, second: Identity): boolean {
  return first.details.every(
    (detail, index) => !detail || !second.details[index] || detail === second.details[index],
  );
}

interface MatchRule {
  getKey: (identity: Identity) => string | undefined;
  isMatch?: (first: Identity, second: Identity) => boolean;
}

/** These apply first, so that a loose match never takes another row's own record. */
const EXACT_RULES: readonly MatchRule[] = [
  { getKey: ({ record }) => record.id },
  { getKey: ({ record, name, details }) => `${record.kind}\0${name}\0${details.join('\0')}` },
];

const LOOSE_RULES: readonly MatchRule[] = [
  { getKey: ({ record, details: [release] }) => release && `${record.kind}\0${release}` },
  {
    getKey: ({ record, details: [, barcode] }) => barcode && `${record.kind}\0${barcode}`,
    isMatch: hasNoConflict,
  },
  { getKey: ({ record, name }) => `${record.kind}\0${name}`, isMatch: hasNoConflict },
];

/** Removes each pair that `rule` matches from both sets. */
function* removeMatches(
  imported: Set<Identity>,
  stored: Set<Identity>,
  rule: MatchRule,
): BatchedTask<void> {
  if (imported.size === 0) return;
  const storedByKey = new Map<string, Identity[]>();
  for (const identity of stored) {
    const key = rule.getKey(identity);
    if (!key) continue;
    const group = storedByKey.get(key);
    if (group) group.push(identity);
    else storedByKey.set(key, [identity]);
  }

  for (const identity of imported) {
    yield;
    const group = storedByKey.get(rule.getKey(identity) ?? '') ?? [];
    const index = group.findLastIndex((other) => rule.isMatch?.(identity, other) ?? true);
    if (index < 0) continue;
    for (const match of group.splice(index, 1)) stored.delete(match);
    imported.delete(identity);
  }
}

/**
 * Returns those of `records` that the collection does not have. A stored record accounts for one
 * row, so two copies in a file are two records, and a second import of it adds neither.
 */
export function* selectNewRecords(
  records: readonly ImportedRecord[],
  index: RecordIndex,
): BatchedTask<readonly ImportedRecord[]> {
  // Merged-away rows count, or importing the file again would bring the duplicates back.
  const storedRecords = Array.from(index.recordsById.values()).filter(
    (record) => findRecord(index, record.id)?.deletedAt === null,
  );
  if (storedRecords.length === 0) return records;

  const stored = new Set(yield* mapInBatches(storedRecords, createIdentity));
  const imported = new Set(yield* mapInBatches(records, createIdentity));
  for (const rule of EXACT_RULES) yield* removeMatches(imported, stored, rule);

  // Exact rules take the first of several equal rows and loose rules the last. A second import then
  // leaves the same rows to the loose rules, in the same order, and gets the same matches.
  const remaining = new Set(Array.from(imported).reverse());
  for (const rule of LOOSE_RULES) yield* removeMatches(remaining, stored, rule);
  return Array.from(remaining, ({ record }) => record).reverse();
}
