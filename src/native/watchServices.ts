import type { WatchServices } from '@/services/watch/WatchServices';

export function createNativeWatchServices(): WatchServices {
  return {};
}
