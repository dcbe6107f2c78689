import { selectWeightedRecord } from '@/domain/selection';

import { createSeededRandom } from '../../dev/sample/seededRandom';

it('gives about 91% of 1,000 picks to an unplayed record over one with 9 plays', () => {
  const records = [{ playCount: 0 }, { playCount: 9 }];
  const random = createSeededRandom(5);

  const picks = Array.from({ length: 1000 }, () => selectWeightedRecord(records, random));

  const share = picks.filter((pick) => pick === records[0]).length / picks.length;
  expect(Math.abs(share - 0.91)).toBeLessThanOrEqual(0.03);
});
