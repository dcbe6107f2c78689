import type { WatchServices } from '@/services/watch/WatchServices';

/** Expo Go and the browser lack the watch module, and the dev project has no watch target. */
export function createDevWatchServices(): WatchServices {
  return { watch: null };
}
