import { setImmediate } from 'node:timers/promises';

import { startTestApplication, type TestApplicationOptions } from '../application';
import { createFakeWatchChannel } from '../fakes/watchChannel';

let requestCount = 0;

/** In upper case, as Swift sends it. */
export function createRequestId(): string {
  requestCount += 1;
  return `ABCDEF00-0000-4000-8000-${String(requestCount).padStart(12, '0')}`;
}

/** Starts the application, without screens, with a paired watch. */
export async function startWithWatch(
  options: TestApplicationOptions = {},
  channel = createFakeWatchChannel(),
) {
  const watch = { channel, getCachedImageUri: async (url: string) => `file:///cache/${url}` };
  const started = await startTestApplication({
    ...options,
    services: { ...options.services, watch },
  });
  return {
    ...started,
    channel,
    send: (request: object) => channel.sendRequest({ requestId: createRequestId(), ...request }),
    /** Lets pending work finish, then returns the state that the watch would receive. */
    async getPublishedState() {
      await setImmediate();
      return channel.publishedStates.at(-1);
    },
  };
}
