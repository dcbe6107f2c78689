import { openNodeSqlite } from '@test/nodeSqlite';

import { createDatabase } from './Database';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

async function openAtVersionOne() {
  const connection = openNodeSqlite();
  const database = createDatabase(connection);
  await migrateDatabase(database, [CREATE_NOTES]);
  return { database, selectNotes: () => connection.getAllAsync('SELECT * FROM notes', []) };
}

it('applies only the missing migrations', async () => {
  const { database, selectNotes } = await openAtVersionOne();

  await migrateDatabase(database, [CREATE_NOTES, ADD_COLUMN]);

  expect(await selectNotes()).toEqual([{ body: 'kept', rank: 1 }]);
});

it('leaves the data unchanged when a later migration fails', async () => {
  const { database, selectNotes } = await openAtVersionOne();

  await expect(migrateDatabase(database, [CREATE_NOTES, ADD_COLUMN, 'NOT SQL'])).rejects.toThrow();

  expect(await selectNotes()).toEqual([{ body: 'kept' }]);
});

it('refuses a database from a newer version', async () => {
  const { database } = await openAtVersionOne();

  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerSchemaError);
});
