import {
  envelopeSchema,
  MAX_MESSAGE_BYTES,
  watchReplySchema,
  watchStateSchema,
  type Envelope,
  type WatchState,
} from '@/services/watch/contract';
import type { WatchChannel, WatchListeners } from '@/services/watch/WatchServices';

function readEnvelope(envelope: Envelope): unknown {
  const byteCount = Buffer.byteLength(JSON.stringify(envelope));
  if (byteCount > MAX_MESSAGE_BYTES) throw new Error(`message of ${byteCount} bytes is too large`);
  return JSON.parse(envelopeSchema.parse(envelope).json);
}

/** The phone's end of WatchConnectivity. It refuses a message that breaks the contract or limit. */
export function createFakeWatchChannel({ isInstalled = true } = {}) {
  const publishedStates: WatchState[] = [];
  let listeners: WatchListeners | null = null;
  let markSubscribed = () => {};
  const subscribed = new Promise<void>((resolve) => (markSubscribed = resolve));

  const channel: WatchChannel = {
    isWatchAppInstalled: async () => isInstalled,
    publishState(envelope) {
      publishedStates.push(watchStateSchema.parse(readEnvelope(envelope)));
    },
    subscribe(newListeners) {
      listeners = newListeners;
      markSubscribed();
      return () => (listeners = null);
    },
  };

  /** Like the native module, it queues the envelope until the app subscribes and adds an `id`. */
  async function sendEnvelope(envelope: object) {
    await subscribed;
    if (!listeners) throw new Error('the app has stopped');
    const reply = await listeners.onRequest({ ...envelope, id: 'reply-handler-id' });
    return watchReplySchema.parse(readEnvelope(reply));
  }

  return {
    ...channel,
    publishedStates,
    sendEnvelope,
    sendRequest: (request: object) => sendEnvelope({ json: JSON.stringify(request) }),
    installWatchApp() {
      isInstalled = true;
      listeners?.onInstallationChange();
    },
  };
}
