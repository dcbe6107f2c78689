import { buildRecord, buildRecords } from '@test/builders';
import { createTestConnection } from '@test/collection';

import type { Sql } from './Database';
import { recordsTable } from './records';

it.each(["'); DROP TABLE records; --", '1999', 'null', '["a"]', 'line\n"two" \\ 🎵'])(
  'reads the text %j back unchanged',
  async (text) => {
    const record = buildRecord({ title: text, notes: text, genres: [text] });
    const connection = await createTestConnection({ records: [record] });

    expect(await recordsTable.selectRows(connection)).toEqual([record]);
  },
);

it('stores more rows than one batch holds', async () => {
  const connection = await createTestConnection({ records: buildRecords(2500) });

  expect(await recordsTable.selectRows(connection)).toHaveLength(2500);
});

it('marks only local rows as pending', async () => {
  const [localRecord, serverRecord] = buildRecords(2);
  const connection = await createTestConnection({ records: [localRecord] });

  await recordsTable.upsertRows(connection, [serverRecord], 'server');

  expect(await recordsTable.selectRows(connection, 'WHERE is_pending = 1')).toEqual([localRecord]);
});

describe('replaceAllRows', () => {
  const selectIndexes = (sql: Sql) =>
    sql.getAllAsync("SELECT name, sql FROM sqlite_master WHERE type = 'index' ORDER BY name", []);

  it('keeps only the new rows, and every index', async () => {
    const [oldRecord, newRecord] = buildRecords(2);
    const connection = await createTestConnection({ records: [oldRecord] });
    const expectedIndexes = await selectIndexes(connection);

    await recordsTable.replaceAllRows(connection, [newRecord]);

    expect(await recordsTable.selectRows(connection)).toEqual([newRecord]);
    expect(await selectIndexes(connection)).toEqual(expectedIndexes);
  });

  it('keeps every index when an insert fails', async () => {
    const connection = await createTestConnection();
    const expectedIndexes = await selectIndexes(connection);

    const transaction = connection.withTransactionAsync(() =>
      recordsTable.replaceAllRows(connection, [buildRecord({ title: null as never })]),
    );

    await expect(transaction).rejects.toMatchObject({ message: expect.stringMatching(/NOT NULL/) });
    expect(await selectIndexes(connection)).toEqual(expectedIndexes);
  });
});
