import type { Database } from './Database';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schema version ${storedVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies all missing migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await database.transact(async (sql) => {
    const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) {
      throw new NewerSchemaError(storedVersion, migrations.length);
    }
    if (storedVersion === migrations.length) return;

    for (const migration of migrations.slice(storedVersion)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
