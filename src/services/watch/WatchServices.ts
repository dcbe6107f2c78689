import type { Envelope } from './contract';

export interface WatchListeners {
  /** Resolves to the reply. */
  onRequest(envelope: unknown): Promise<Envelope>;
  onInstallationChange(): void;
}

export interface WatchChannel {
  isWatchAppInstalled(): Promise<boolean>;
  /** Replaces the state that the system delivers to the watch when it next can. */
  publishState(envelope: Envelope): void;
  /**
   * Also delivers the requests that arrived while the app was starting. Returns the function that
   * removes `listeners`.
   */
  subscribe(listeners: WatchListeners): () => void;
}

export interface WatchServices {
  /** Null on a device that cannot pair with an Apple Watch. */
  watch: {
    channel: WatchChannel;
    /** Resolves to the image's file in the screens' cache, downloading it first when needed. */
    getCachedImageUri(url: string): Promise<string>;
  } | null;
}
