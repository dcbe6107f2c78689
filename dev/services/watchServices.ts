import type { WatchServices } from '@/services/watch/WatchServices';

export function createDevWatchServices(): WatchServices {
  return {};
}
