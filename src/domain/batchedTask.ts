/** A long computation that yields wherever it can be paused. */
export type BatchedTask<Result> = Generator<void, Result, void>;

export const BATCH_SIZE = 500;

export function runToCompletion<Result>(task: BatchedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): BatchedTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % BATCH_SIZE === 0) yield;
    results.push(mapItem(item, results.length));
  }
  return results;
}
