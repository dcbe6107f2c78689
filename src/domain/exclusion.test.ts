import { buildRecord } from '@test/builders';

import { getExclusionEnd, isExcluded } from './exclusion';

const record = buildRecord({ excludedUntil: getExclusionEnd(new Date(2027, 2, 12, 9)) });

it('lasts through the final millisecond of its last day in the local time zone', () => {
  expect(isExcluded(record, new Date(2027, 2, 12, 23, 59, 59, 999).toISOString())).toBe(true);
});

it('ends when the next day starts in the local time zone', () => {
  expect(isExcluded(record, new Date(2027, 2, 13).toISOString())).toBe(false);
});
