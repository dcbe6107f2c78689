import type { WatchServices } from '@/services/watch/WatchServices';

/** No watch by default. `startWithWatch` in test/watch/ pairs a fake one. */
export function createTestWatchServices(): WatchServices {
  return { watch: null };
}
