import { buildRecords } from '@test/builders';
import { passesChiSquareTest } from '@test/chiSquare';
import { TEST_NOW } from '@test/fakes/clock';

import { createSeededRandom } from '../../dev/sample/seededRandom';
import { getDrawPool } from './eligibility';
import { NO_FILTERS } from './filters';
import { selectFairRecord, selectWeightedRecord } from './selection';

type Selector = typeof selectFairRecord;

/** Rounding gives the first and the last record half the chance of the others. */
const selectByRounding: Selector = (records, random) =>
  records[Math.round(random() * (records.length - 1))]!;

/** Draws in a row, never repeating the previous pick, and returns the index of each pick. */
function drawIndexes(select: Selector, recordCount: number, drawCount: number) {
  const records = buildRecords(recordCount);
  const indexesById = new Map(records.map((record, index) => [record.id, index]));
  const random = createSeededRandom(recordCount);
  const now = TEST_NOW.toISOString();
  let previousId: string | null = null;
  return Array.from({ length: drawCount }, () => {
    previousId = select(getDrawPool(records, NO_FILTERS, previousId, now).candidates, random).id;
    return indexesById.get(previousId)!;
  });
}

function countIndexes(indexes: number[], recordCount: number) {
  const counts = new Array<number>(recordCount).fill(0);
  for (const index of indexes) counts[index]! += 1;
  return counts;
}

function isUniform(select: Selector, recordCount: number) {
  const records = Array.from({ length: recordCount }, (_, index) => index);
  const random = createSeededRandom(recordCount);
  const picks = Array.from({ length: recordCount * 1000 }, () => select(records, random));
  return passesChiSquareTest(countIndexes(picks, recordCount));
}

/** For each previous pick, whether the next pick is uniform among the other records. */
function testTransitions(picks: number[], recordCount: number) {
  return Array.from({ length: recordCount }, (_, previous) => {
    const nextPicks = picks.filter((_pick, position) => picks[position - 1] === previous);
    const counts = countIndexes(nextPicks, recordCount);
    return passesChiSquareTest(counts.filter((_count, index) => index !== previous));
  });
}

describe.each([3, 7, 500])('with %i records', (recordCount) => {
  it('selects each record equally often', () => {
    expect(isUniform(selectFairRecord, recordCount)).toBe(true);
  });

  it('detects a selector that is biased by rounding', () => {
    expect(isUniform(selectByRounding, recordCount)).toBe(false);
  });

  it('draws each record equally often when the previous pick is left out', () => {
    const picks = drawIndexes(selectFairRecord, recordCount, 10_000);

    expect(passesChiSquareTest(countIndexes(picks, recordCount))).toBe(true);
  });
});

describe.each([3, 7])('the next pick given the previous one, with %i records', (recordCount) => {
  it('is uniform among the other records', () => {
    const picks = drawIndexes(selectFairRecord, recordCount, 20_000);

    expect(testTransitions(picks, recordCount)).not.toContain(false);
  });

  it('is found biased for a selector that replaces a repeat with the following record', () => {
    const random = createSeededRandom(1);
    let previous = 0;
    const picks = Array.from({ length: 20_000 }, () => {
      const index = Math.floor(random() * recordCount);
      previous = index === previous ? (index + 1) % recordCount : index;
      return previous;
    });

    expect(testTransitions(picks, recordCount)).not.toContain(true);
  });
});

it('selects in proportion to 1 / (1 + playCount) in weighted mode', () => {
  const records = [0, 1, 2, 5, 30].map((playCount, index) => ({ playCount, index }));
  const random = createSeededRandom(3);

  const picks = Array.from({ length: 50_000 }, () => selectWeightedRecord(records, random).index);

  expect(passesChiSquareTest(countIndexes(picks, 5), [1, 1 / 2, 1 / 3, 1 / 6, 1 / 31])).toBe(true);
});
