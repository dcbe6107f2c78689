import type { VinylRecord } from './record';

/** Runs `compute` once for each record. An edit makes a new object, so no result goes stale. */
export function cacheByRecord<Value>(
  compute: (record: VinylRecord) => Value,
): (record: VinylRecord) => Value {
  const values = new WeakMap<VinylRecord, Value>();
  return (record) => {
    let value = values.get(record);
    if (value === undefined) {
      value = compute(record);
      values.set(record, value);
    }
    return value;
  };
}
