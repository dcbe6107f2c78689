import type { WatchServices } from '@/services/watch/WatchServices';

/** Android has no watch app. iOS uses watchServices.ios.ts, which alone imports the watch module. */
export function createNativeWatchServices(): WatchServices {
  return { watch: null };
}
