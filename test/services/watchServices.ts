import type { WatchServices } from '@/services/watch/WatchServices';

export function createTestWatchServices(): WatchServices {
  return {};
}
