export const TEST_NOW = new Date('2027-01-10T12:00:00.000Z');
export const DAY_MS = 24 * 60 * 60 * 1000;

export type FakeClock = (() => Date) & { advance(milliseconds: number): void };

/** A clock that moves only when `advance` is called. A negative duration sets it backwards. */
export function createFakeClock(start: Date = TEST_NOW): FakeClock {
  let time = start.getTime();
  return Object.assign(() => new Date(time), {
    advance(milliseconds: number) {
      time += milliseconds;
    },
  });
}
