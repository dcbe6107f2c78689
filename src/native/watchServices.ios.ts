import { Image } from 'expo-image';
import { Platform } from 'react-native';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchChannel, WatchServices } from '@/services/watch/WatchServices';

const channel: WatchChannel = {
  isWatchAppInstalled: getIsWatchAppInstalled,
  publishState: updateApplicationContext,
  subscribe({ onRequest, onInstallationChange }) {
    // The module releases its queued events to the first listener, so that must be the message one.
    const unsubscribers = [
      watchEvents.addListener('message', (envelope, sendReply) => {
        void onRequest(envelope).then(sendReply);
      }),
      watchEvents.addListener('installed', onInstallationChange),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

async function getCachedImageUri(url: string): Promise<string> {
  if ((await Image.getCachePathAsync(url)) === null) await Image.prefetch(url, 'disk');
  const path = await Image.getCachePathAsync(url);
  if (path === null) throw new Error(`image ${url} is not in the cache`);
  return `file://${path}`;
}

export function createNativeWatchServices(): WatchServices {
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return { watch: isPad ? null : { channel, getCachedImageUri } };
}
