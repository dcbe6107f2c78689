import { drawsTable } from '@/database/draws';

import { buildRecords } from '../builders';
import { press, renderApp } from '../renderApp';

it('alternates between the two records that pass the speed filter', async () => {
  const singles = buildRecords(2, { speed: 45 });
  const { connection } = await renderApp({
    records: [...singles, ...buildRecords(3, { speed: 33 })],
  });

  await press('Filters');
  await press('45 rpm', 'checkbox');
  await press('2 records match');
  for (let count = 0; count < 20; count += 1) await press('Draw');

  const draws = await drawsTable.selectRows(connection, 'ORDER BY sequence');
  const recordIds = draws.map((draw) => draw.recordId);
  expect(recordIds).toHaveLength(20);
  expect(new Set(recordIds)).toEqual(new Set(singles.map((record) => record.id)));
  expect(recordIds.filter((id, index) => id === recordIds[index - 1])).toEqual([]);
});
