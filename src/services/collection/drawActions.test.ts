import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { createTestCollection } from '@test/collection';
import { DAY_MS } from '@test/fakes/clock';

import { drawsTable } from '@/database/draws';
import { getCurrentRecord, getLastPlayedAt, getPlayCount } from '@/domain/collection';
import { NO_FILTERS } from '@/domain/filters';

import { drawRecord, undoDraw, type DrawRequest } from './drawActions';
import { deleteRecord, setFavorite } from './recordActions';

const request: DrawRequest = { mode: 'fair', filters: NO_FILTERS, device: 'phone' };

describe('drawRecord', () => {
  it('stores ten concurrent draws with no repeat', async () => {
    const collection = await createTestCollection({ records: buildRecords(3) });

    await Promise.all(Array.from({ length: 10 }, () => drawRecord(collection, request)));

    const draws = await drawsTable.selectRows(collection.connection, 'ORDER BY sequence');
    expect(
      draws.filter((draw, index) => draw.recordId !== draws[index - 1]?.recordId),
    ).toHaveLength(10);
  });

  it('does not change the updatedAt of the drawn record', async () => {
    const record = buildRecord();
    const collection = await createTestCollection({ records: [record] });
    collection.clock.advance(DAY_MS);

    await drawRecord(collection, request);

    expect(getCurrentRecord(collection.store.getState())).toEqual(record);
  });

  it('makes the new draw current after the clock is set backwards', async () => {
    const collection = await createTestCollection({ records: buildRecords(2) });
    await drawRecord(collection, request);
    collection.clock.advance(-DAY_MS);

    const draw = await drawRecord(collection, request);

    expect(collection.store.getState().currentDraw).toEqual(draw);
  });

  it('adds a draw to the imported play count', async () => {
    const record = buildRecord({ importedPlayCount: 4 });
    const collection = await createTestCollection({ records: [record] });

    await drawRecord(collection, request);

    expect(getPlayCount(collection.store.getState(), record)).toBe(5);
  });

  it('rarely draws a much played record in weighted mode', async () => {
    const played = buildRecord({ importedPlayCount: 100_000 });
    const collection = await createTestCollection({ records: [played, ...buildRecords(2)] });

    for (let count = 0; count < 30; count += 1) {
      await drawRecord(collection, { ...request, mode: 'weighted' });
    }

    expect(getPlayCount(collection.store.getState(), played)).toBe(100_000);
  });

  it('draws once for a repeated drawId', async () => {
    const collection = await createTestCollection({ records: buildRecords(3) });
    const drawId = collection.createId();

    await drawRecord(collection, { ...request, drawId });
    await drawRecord(collection, { ...request, drawId });

    expect(await drawsTable.selectRows(collection.connection)).toHaveLength(1);
  });

  it('leaves the next edit waiting for the disk', async () => {
    const record = buildRecord();
    const collection = await createTestCollection({ records: [record] });
    await drawRecord(collection, request);

    await setFavorite(collection, record.id, true);

    const FULL = 2;
    expect(await collection.connection.getFirstAsync('PRAGMA synchronous', [])).toEqual({
      synchronous: FULL,
    });
  });

  it('keeps the snapshot when the write fails', async () => {
    const collection = await createTestCollection({ records: buildRecords(2) });
    const snapshot = collection.store.getState();
    await collection.connection.execAsync('PRAGMA query_only = ON');

    await expect(drawRecord(collection, request)).rejects.toThrow();

    expect(collection.store.getState()).toBe(snapshot);
  });
});

describe('undoDraw', () => {
  it('restores the earlier last played time', async () => {
    const record = buildRecord();
    const drawnAt = '2025-05-01T20:00:00.000Z';
    const collection = await createTestCollection({
      records: [record],
      draws: [buildDraw(record, { drawnAt })],
    });
    await drawRecord(collection, request);

    await undoDraw(collection);

    expect(getLastPlayedAt(collection.store.getState(), record)).toBe(drawnAt);
  });

  it('goes back at most 10 draws', async () => {
    const record = buildRecord();
    const draws = Array.from({ length: 12 }, () => buildDraw(record));
    const collection = await createTestCollection({ records: [record], draws });

    await Promise.all(draws.map(() => undoDraw(collection)));

    expect(collection.store.getState().currentDraw).toEqual(draws[1]);
  });

  it('undoes the draw of a record that was deleted since', async () => {
    const [first, second] = buildRecords(2);
    const collection = await createTestCollection({
      records: [first, second],
      draws: [buildDraw(first), buildDraw(second)],
    });
    await deleteRecord(collection, second.id);

    await undoDraw(collection);

    expect(getCurrentRecord(collection.store.getState())).toEqual(first);
  });

  it('does nothing when the expected draw is not the latest', async () => {
    const record = buildRecord();
    const draws = [buildDraw(record), buildDraw(record)];
    const collection = await createTestCollection({ records: [record], draws });

    expect(await undoDraw(collection, draws[0].id)).toBeNull();
  });
});
