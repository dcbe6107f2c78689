import { createRandomSource, selectFairRecord, selectWeightedRecord } from './selection';

const LARGEST_RANDOM_VALUE = 1 - 2 ** -53;
const records = [{ playCount: 0 }, { playCount: 2 }, { playCount: 6 }];

describe.each([selectFairRecord, selectWeightedRecord])('%p', (select) => {
  it('selects the first record for the smallest random value', () => {
    expect(select(records, () => 0)).toBe(records[0]);
  });

  it('selects the last record for the largest random value', () => {
    expect(select(records, () => LARGEST_RANDOM_VALUE)).toBe(records[2]);
  });

  it('throws for an empty list', () => {
    expect(() => select([], () => 0)).toThrow(RangeError);
  });
});

describe('createRandomSource', () => {
  it('stays below 1 when every bit is set', () => {
    expect(createRandomSource((words) => words.fill(0xffffffff))()).toBe(LARGEST_RANDOM_VALUE);
  });

  it('has a resolution of 53 bits', () => {
    expect(createRandomSource((words) => words.set([0, 1]))()).toBe(2 ** -53);
  });
});
