import { z } from 'zod';

import { createRecordSchema, getMaxYear } from '@/domain/recordSchema';
import { getNextTimestamp, type Clock, type Timestamp } from '@/domain/time';
import { backupSchema } from '@/services/backup/backupSchema';
import type {
  ApiSchemas,
  PullPage,
  PushRequest,
  PushResponse,
  Rejection,
  TableName,
} from '@/services/sync/apiTypes';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const EPOCH = new Date(0).toISOString();

const { draws: drawsSchema, duplicateGroups: groupsSchema } = backupSchema.shape;

type FakeTable<Row> = Map<string, { row: Row; changedAt: Timestamp }>;

/** The collection and files that the fake server holds for one user. */
export interface FakeAccount {
  covers: Map<string, Uint8Array<ArrayBuffer>>;
  backup: Uint8Array<ArrayBuffer> | null;
  pushRows(request: PushRequest): PushResponse;
  pullPage(since: Timestamp | undefined, targetRowCount: number): PullPage;
  /** Replaces the records deleted 30 days ago with tombstones, and returns their ids. */
  purgeExpiredRecords(): string[];
}

function validateRows<Row extends { id: string }>(
  table: TableName,
  rows: Row[],
  tableSchema: z.ZodType,
  rejected: Rejection[],
): Row[] {
  const seenIds = new Set<string>();
  return rows.filter((row) => {
    const issue = tableSchema.safeParse([row]).error?.issues[0];
    const { id } = row;
    if (issue) rejected.push({ table, id, reason: 'invalidField', field: String(issue.path[1]) });
    else if (seenIds.has(id)) rejected.push({ table, id, reason: 'duplicateId', field: null });
    else return seenIds.add(id);
    return false;
  });
}

export function createFakeAccount(clock: Clock, onChange: () => void): FakeAccount {
  const records: FakeTable<ApiSchemas['VinylRecord']> = new Map();
  const draws: FakeTable<ApiSchemas['Draw']> = new Map();
  const groups: FakeTable<ApiSchemas['DuplicateGroup']> = new Map();
  const tombstones: FakeTable<string> = new Map();
  const deletionTimes = new Map<string, number>();
  const schemasByYear = new Map<number, z.ZodType>();
  let lastChangedAt = EPOCH;

  function getRecordsSchema(): z.ZodType {
    const year = getMaxYear(clock());
    const schema = schemasByYear.get(year) ?? z.array(createRecordSchema(clock()));
    schemasByYear.set(year, schema);
    return schema;
  }

  function commitChange(changedAt: Timestamp): void {
    lastChangedAt = changedAt;
    onChange();
  }

  function pushRows(request: PushRequest): PushResponse {
    const changedAt = getNextTimestamp(lastChangedAt, clock());
    const rejected: Rejection[] = [];
    let writtenCount = 0;

    /** `mergeRow` returns the row to store, or null when the stored row wins. */
    function upsertRows<Row extends { id: string }>(
      table: FakeTable<Row>,
      rows: Row[],
      mergeRow: (incoming: Row, stored: Row | undefined) => Row | null,
    ): Row[] {
      return rows.flatMap((incoming) => {
        const stored = table.get(incoming.id)?.row;
        const row = mergeRow(incoming, stored);
        if (!row) return stored ? [stored] : [];
        table.set(row.id, { row, changedAt });
        writtenCount += 1;
        return [];
      });
    }

    const validRecords = validateRows('records', request.records, getRecordsSchema(), rejected);
    const superseded = {
      purgedRecordIds: validRecords.map(({ id }) => id).filter((id) => tombstones.has(id)),
      records: upsertRows(records, validRecords, (incoming, stored) => {
        if (tombstones.has(incoming.id)) return null;
        if (stored && incoming.updatedAt <= stored.updatedAt) return null;
        if (incoming.deletedAt === null) deletionTimes.delete(incoming.id);
        else if (incoming.deletedAt !== stored?.deletedAt) {
          deletionTimes.set(incoming.id, clock().getTime());
        }
        return incoming;
      }),
      draws: upsertRows(
        draws,
        validateRows('draws', request.draws, drawsSchema, rejected),
        (incoming, stored) => {
          if (!stored) return incoming;
          return incoming.undone && !stored.undone ? { ...stored, undone: true } : null;
        },
      ),
      duplicateGroups: upsertRows(
        groups,
        validateRows('duplicateGroups', request.duplicateGroups, groupsSchema, rejected),
        (incoming, stored) =>
          !stored || incoming.resolvedAt > stored.resolvedAt ? incoming : null,
      ),
    };
    if (writtenCount > 0) commitChange(changedAt);
    return { superseded, rejected };
  }

  function pullPage(since: Timestamp = EPOCH, targetRowCount: number): PullPage {
    const changeTimes = [records, draws, groups, tombstones]
      .flatMap((table) => Array.from<{ changedAt: Timestamp }>(table.values()))
      .map(({ changedAt }) => changedAt)
      .filter((changedAt) => changedAt > since)
      .sort();
    const until = changeTimes[targetRowCount - 1] ?? lastChangedAt;
    const selectRows = <Row>(table: FakeTable<Row>): Row[] =>
      [...table.values()]
        .filter(({ changedAt }) => changedAt > since && changedAt <= until)
        .map(({ row }) => row);
    return {
      records: selectRows(records),
      draws: selectRows(draws),
      duplicateGroups: selectRows(groups),
      purgedRecordIds: selectRows(tombstones),
      lastPulledAt: until,
      hasMore: until < lastChangedAt,
    };
  }

  function purgeExpiredRecords(): string[] {
    const changedAt = getNextTimestamp(lastChangedAt, clock());
    const expiredIds = [...deletionTimes]
      .filter(([, time]) => time + RETENTION_MS <= clock().getTime())
      .map(([id]) => id);
    for (const id of expiredIds) {
      records.delete(id);
      deletionTimes.delete(id);
      tombstones.set(id, { row: id, changedAt });
    }
    if (expiredIds.length > 0) commitChange(changedAt);
    return expiredIds;
  }

  return { covers: new Map(), backup: null, pushRows, pullPage, purgeExpiredRecords };
}
