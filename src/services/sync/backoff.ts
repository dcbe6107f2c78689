import type { RandomSource } from '@/domain/selection';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. The jitter keeps devices from returning together after an outage. */
export function getRetryDelay(failureCount: number, random: RandomSource): number {
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((delay * (1 + random())) / 2);
}
