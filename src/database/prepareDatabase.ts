import { createDatabase, type Database, type SqlConnection } from './Database';
import { migrateDatabase } from './migrateDatabase';

/** With the default of 2 MiB, a large restore or first sync evicts index pages on every insert. */
const MAX_PAGE_CACHE_KIB = 64 * 1024;

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB}`);
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return database;
}
