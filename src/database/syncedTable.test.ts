import { buildRecord, buildRecords } from '@test/builders';
import { createTestConnection } from '@test/collection';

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
