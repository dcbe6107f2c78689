import { buildDraw, buildRecord } from '@test/builders';
import { createTestCollection } from '@test/collection';

import { ALL_TIME, getDayRange } from '@/domain/history';
import { undoDraw } from '@/services/collection/drawActions';
import { PAGE_SIZE } from '@/services/collection/readTimeline';

import { createHistoryStore } from './historyStore';

const DRAW_COUNT = 3 * PAGE_SIZE + 1;

async function loadHistory() {
  const record = buildRecord();
  const draws = Array.from({ length: DRAW_COUNT }, () => buildDraw(record));
  const collection = await createTestCollection({ records: [record], draws });
  const store = createHistoryStore(collection);
  await store.getState().load(ALL_TIME);
  return { collection, getState: store.getState, read: jest.spyOn(collection.database, 'read') };
}

it('reads nothing while the collection and the range are unchanged', async () => {
  const { getState, read } = await loadHistory();

  await getState().load({ ...ALL_TIME });

  expect(read).not.toHaveBeenCalled();
});

it('keeps the loaded pages when it catches up with a change', async () => {
  const { collection, getState } = await loadHistory();
  await getState().loadMore();
  await undoDraw(collection);

  await getState().load(ALL_TIME);

  expect(getState().timeline?.draws).toHaveLength(2 * PAGE_SIZE);
  expect(getState().timeline?.draws[0]?.undone).toBe(true);
});

it('appends distinct pages for overlapping requests', async () => {
  const { getState } = await loadHistory();

  await Promise.all([getState().loadMore(), getState().loadMore()]);

  expect(new Set(getState().timeline?.draws.map((draw) => draw.id)).size).toBe(3 * PAGE_SIZE);
});

it('ends on the latest range when a page of the previous one is pending', async () => {
  const { getState } = await loadHistory();
  const emptyRange = getDayRange(new Date(2020, 0, 1), new Date(2020, 0, 2));

  await Promise.all([getState().loadMore(), getState().load(emptyRange)]);

  expect(getState().timeline).toMatchObject({ range: emptyRange, draws: [] });
});

it('keeps the loaded draws when the next page fails, and can retry', async () => {
  const { getState, read } = await loadHistory();
  read.mockRejectedValueOnce(new Error('disk I/O error'));

  await getState().loadMore();
  expect(getState().failure).toBe('loadMore');
  expect(getState().timeline?.draws).toHaveLength(PAGE_SIZE);

  await getState().loadMore();
  expect(getState().failure).toBeNull();
  expect(getState().timeline?.draws).toHaveLength(2 * PAGE_SIZE);
});
