/** Returns a number uniform in [0, 1) with 53 random bits. */
export type RandomSource = () => number;

function getRecordAt<Item>(records: readonly Item[], index: number): Item {
  const record = records[index];
  if (record === undefined) {
    throw new RangeError(`cannot select index ${index} of ${records.length} records`);
  }
  return record;
}

/** Selects each of `records` with the same probability. */
export function selectFairRecord<Item>(records: readonly Item[], random: RandomSource): Item {
  return getRecordAt(records, Math.floor(random() * records.length));
}

/** Selects each of `records` with a probability proportional to 1 / (1 + playCount). */
export function selectWeightedRecord<Item extends { playCount: number }>(
  records: readonly Item[],
  random: RandomSource,
): Item {
  const weights = records.map((record) => 1 / (1 + record.playCount));
  const threshold = random() * weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  const index = weights.findIndex((weight) => {
    cumulativeWeight += weight;
    return cumulativeWeight > threshold;
  });
  return getRecordAt(records, index);
}

/** Adapts a generator of random 32-bit words, such as the system's secure one. */
export function createRandomSource(fillWords: (words: Uint32Array) => void): RandomSource {
  return () => {
    const words = new Uint32Array(2);
    fillWords(words);
    const [highWord = 0, lowWord = 0] = words;
    return ((highWord >>> 11) * 2 ** 32 + lowWord) / 2 ** 53;
  };
}
