import { buildMerge, buildDraw, buildRecord, buildRecords } from '@test/builders';
import { createTestCollection, type StoredRows } from '@test/collection';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';
import * as fc from 'fast-check';

import { ALL_TIME, createTimelineItems, getDayRange } from '@/domain/history';
import type { VinylRecord } from '@/domain/record';

import { PAGE_SIZE, readNextPage, readTimeline, type Timeline } from './readTimeline';

const deletedAt = TEST_NOW.toISOString();
const record = buildRecord();

/** `localTime` has no offset, so the tests hold in every time zone. */
function buildDrawAt(localTime: string, drawnRecord: VinylRecord = record, undone = false) {
  return buildDraw(drawnRecord, { drawnAt: new Date(localTime).toISOString(), undone });
}

async function readFirstPage(rows: StoredRows, range = ALL_TIME) {
  return readTimeline(await createTestCollection({ records: [record], ...rows }), range);
}

function listItems({ snapshot, draws, monthPlayCounts }: Timeline) {
  return createTimelineItems(snapshot, draws, monthPlayCounts);
}

describe('paging', () => {
  it('returns each draw once, newest first, also when times and sequences are equal', async () => {
    const position = fc.record({ day: fc.nat(70), sequence: fc.nat(2) });
    await fc.assert(
      fc.asyncProperty(fc.array(position, { maxLength: 160, size: 'max' }), async (positions) => {
        const draws = positions.map(({ day, sequence }) =>
          buildDraw(record, { drawnAt: new Date(day * DAY_MS).toISOString(), sequence }),
        );
        const collection = await createTestCollection({ records: [record], draws });

        let timeline = await readTimeline(collection, ALL_TIME);
        while (timeline.hasMore) timeline = await readNextPage(collection, timeline);

        const getSortKey = (draw: (typeof draws)[0]) => `${draw.drawnAt}${draw.sequence}${draw.id}`;
        expect(timeline.draws.map(getSortKey)).toEqual(draws.map(getSortKey).sort().reverse());
      }),
      { seed: 3, numRuns: 25 },
    );
  });

  it('seeks in the time index without sorting or scanning the draws', async () => {
    const collection = await createTestCollection({
      records: [record],
      draws: [buildDraw(record)],
    });
    const { connection } = collection;
    const spies = [jest.spyOn(connection, 'getFirstAsync'), jest.spyOn(connection, 'getAllAsync')];

    await readNextPage(collection, await readTimeline(collection, ALL_TIME));

    const statements = spies.flatMap((spy) => [...spy.mock.calls]);
    expect(statements).toHaveLength(4);
    for (const [source, parameters] of statements) {
      const plan = JSON.stringify(
        await connection.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, parameters),
      );
      expect(plan).toContain('SEARCH draws USING INDEX draws_by_time');
      expect(plan).not.toContain('TEMP B-TREE');
    }
  });

  it('has no further page when the draws fill the first one exactly', async () => {
    const draws = Array.from({ length: PAGE_SIZE }, () => buildDraw(record));

    expect((await readFirstPage({ draws })).hasMore).toBe(false);
  });
});

describe('months', () => {
  it('start at local midnight and do not count undone draws', async () => {
    const december = buildDrawAt('2026-12-31T23:59:59.999');
    const january = buildDrawAt('2027-01-01T00:00');
    const undone = buildDrawAt('2027-01-02T10:00', record, true);

    const timeline = await readFirstPage({ draws: [december, january, undone] });

    expect(listItems(timeline)).toMatchObject([
      { type: 'month', start: january.drawnAt, playCount: 1 },
      { draw: undone },
      { draw: january },
      { type: 'month', start: new Date(2026, 11, 1).toISOString(), playCount: 1 },
      { draw: december },
    ]);
  });

  it('count draws that are not loaded yet, and keep one heading across pages', async () => {
    const draws = Array.from({ length: PAGE_SIZE + 5 }, () => buildDraw(record));
    const collection = await createTestCollection({ records: [record], draws });

    const firstPage = await readTimeline(collection, ALL_TIME);
    const bothPages = await readNextPage(collection, firstPage);

    for (const timeline of [firstPage, bothPages]) {
      const months = listItems(timeline).filter((item) => item.type === 'month');
      expect(months).toMatchObject([{ playCount: PAGE_SIZE + 5 }]);
    }
  });
});

describe('a date range', () => {
  const range = getDayRange(new Date(2027, 0, 3, 15), new Date(2027, 0, 5, 9));
  const inside = [buildDrawAt('2027-01-05T23:59:59.999'), buildDrawAt('2027-01-03T00:00')];
  const outside = [buildDrawAt('2027-01-02T23:59:59.999'), buildDrawAt('2027-01-06T00:00')];

  it('includes both of its days whole', async () => {
    expect((await readFirstPage({ draws: [...inside, ...outside] }, range)).draws).toEqual(inside);
  });

  it('limits the totals and the month counts', async () => {
    const timeline = await readFirstPage({ draws: [...inside, ...outside] }, range);

    expect(timeline.totals.playCount).toBe(2);
    expect([...timeline.monthPlayCounts.values()]).toEqual([2]);
  });
});

describe('visibility', () => {
  const deletedRecord = buildRecord({ deletedAt });

  it.each([
    ['deleted', [record, deletedRecord]],
    ['purged', [record]],
  ])('hides the draws of a %s record and leaves them out of the counts', async (_name, records) => {
    const visibleDraw = buildDraw(record);

    const timeline = await readFirstPage({
      records,
      draws: [visibleDraw, buildDraw(deletedRecord)],
    });

    expect(listItems(timeline)).toMatchObject([{ playCount: 1 }, { draw: visibleDraw }]);
    expect(timeline.totals.playCount).toBe(1);
  });

  const copy = buildRecord();

  it.each([
    ['stored', [copy]],
    ['deleted', [{ ...copy, deletedAt }]],
    ['purged', []],
  ])('counts the draws of a %s merged-away row for the kept record', async (_name, copies) => {
    const timeline = await readFirstPage({
      records: [record, ...copies],
      draws: [buildDraw(record), buildDraw(copy)],
      duplicateGroups: [buildMerge([record, copy])],
    });

    expect(listItems(timeline)).toMatchObject([{ playCount: 2 }, { record }, { record }]);
    expect(timeline.totals).toEqual({ playCount: 2, drawnRecordCount: 1, crateRecordCount: 1 });
  });

  it('counts the plays of a wishlist record, but not the record as part of the crate', async () => {
    const wishlistRecord = buildRecord({ kind: 'wishlist' });

    const { totals } = await readFirstPage({
      records: [wishlistRecord, ...buildRecords(2)],
      draws: [buildDraw(wishlistRecord)],
    });

    expect(totals).toEqual({ playCount: 1, drawnRecordCount: 0, crateRecordCount: 2 });
  });
});
