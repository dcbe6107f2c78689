import { createDatabase, type SqlConnection } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { prepareDatabase } from '@/database/prepareDatabase';
import { recordsTable } from '@/database/records';
import type { Draw } from '@/domain/draw';
import type { DuplicateGroup } from '@/domain/duplicateGroup';
import type { VinylRecord } from '@/domain/record';
import { loadCollection, type CollectionSources } from '@/services/collection/Collection';

import { createSeededId, createSeededRandom } from '../dev/sample/seededRandom';
import { createFakeClock } from './fakes/clock';
import { openNodeSqlite } from './nodeSqlite';

export interface StoredRows {
  records?: VinylRecord[];
  draws?: Draw[];
  duplicateGroups?: DuplicateGroup[];
}

/** Two devices in one test need different seeds, or they generate the same ids. */
export function createTestSources(seed = 1) {
  const idRandom = createSeededRandom(-seed);
  return {
    clock: createFakeClock(),
    random: createSeededRandom(seed),
    createId: () => createSeededId(idRandom),
  };
}

export async function createTestConnection(rows: StoredRows = {}): Promise<SqlConnection> {
  const connection = openNodeSqlite();
  await prepareDatabase(connection);
  await recordsTable.upsertRows(connection, rows.records ?? [], 'local');
  await drawsTable.upsertRows(connection, rows.draws ?? [], 'local');
  await duplicateGroupsTable.upsertRows(connection, rows.duplicateGroups ?? [], 'local');
  return connection;
}

/** Loads the collection from `connection`, as a start or restart of the app does. */
export function loadTestCollection(connection: SqlConnection, sources: CollectionSources) {
  return loadCollection(createDatabase(connection), sources);
}

export async function createTestCollection(rows: StoredRows = {}, seed = 1) {
  const sources = createTestSources(seed);
  const connection = await createTestConnection(rows);
  return { ...(await loadTestCollection(connection, sources)), clock: sources.clock, connection };
}
