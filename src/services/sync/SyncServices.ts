import type { AxiosAdapter } from 'axios';

/** The members of `WebSocket` that live updates use. */
export interface EventSocket {
  onopen: (() => void) | null;
  onmessage: (() => void) | null;
  onclose: ((event: { code?: number }) => void) | null;
  send(text: string): void;
  close(): void;
}

export interface SyncServer {
  url: string;
  /** Defaults to the HTTP client of the platform. */
  adapter?: AxiosAdapter;
  openSocket(url: string): EventSocket;
}

export interface SyncServices {
  /** Null in a build that has no server address. */
  syncServer: SyncServer | null;
}
