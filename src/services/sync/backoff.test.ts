import { getRetryDelay } from './backoff';

it.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [5, 16_000, 32_000],
  [2000, 150_000, 300_000],
])('waits after %i failures from %i to %i ms', (failureCount, minimum, maximum) => {
  expect([0, 1].map((value) => getRetryDelay(failureCount, () => value))).toEqual([
    minimum,
    maximum,
  ]);
});
