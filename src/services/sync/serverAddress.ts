import type { EventSocket, SyncServer } from './SyncServices';

/** Returns null without `url`. Throws unless it is HTTPS, because requests carry the session token. */
export function parseServerUrl(url: string | undefined): string | null {
  if (!url) return null;
  if (!/^https:\/\/[^/\s]\S*$/.test(url)) {
    throw new Error(`EXPO_PUBLIC_SYNC_URL must be an https:// address, but is "${url}"`);
  }
  return url;
}

export function createSyncServer(url: string): SyncServer {
  return { url, openSocket: (socketUrl) => new WebSocket(socketUrl) as EventSocket };
}
