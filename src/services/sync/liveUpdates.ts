import type { RandomSource } from '@/domain/selection';

import { getRetryDelay } from './backoff';
import type { EventSocket, SyncServer } from './SyncServices';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  server: SyncServer;
  random: RandomSource;
  getToken: () => string;
  /** Also called on each connection, which covers the changes made while there was none. */
  onChange: () => void;
  onUnauthorized: () => void;
}

export interface LiveUpdates {
  /** Replaces the socket, which can have died unnoticed in the background or on another network. */
  connect(): void;
  disconnect(): void;
}

export function createLiveUpdates(options: LiveUpdateOptions): LiveUpdates {
  const url = `${options.server.url.replace(/^http/, 'ws').replace(/\/+$/, '')}/sync/events`;
  let socket: EventSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function connect(): void {
    disconnect();
    socket = options.server.openSocket(url);
    socket.onopen = () => socket?.send(options.getToken());
    socket.onmessage = () => {
      failureCount = 0;
      options.onChange();
    };
    socket.onclose = ({ code }) => {
      socket = null;
      if (code === UNAUTHORIZED_CLOSE_CODE) return options.onUnauthorized();
      failureCount += 1;
      retryTimer = setTimeout(connect, getRetryDelay(failureCount, options.random));
    };
  }

  return { connect, disconnect };
}
