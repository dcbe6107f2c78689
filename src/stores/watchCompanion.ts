import { getCurrentRecord } from '@/domain/collection';
import { getCoverUri } from '@/services/covers/CoverLibrary';
import { encodeMessage, type Envelope, type WatchState } from '@/services/watch/contract';
import { createWatchContent, type WatchContent } from '@/services/watch/createWatchContent';
import { performRequest } from '@/services/watch/performRequest';
import { createThumbnailLoader } from '@/services/watch/ThumbnailLoader';

import type { StoreContext } from './StoreContext';

function getCurrentCoverUri({ collection, covers }: StoreContext): string | null {
  const record = getCurrentRecord(collection.store.getState());
  return record && getCoverUri(covers, record);
}

/** Answers the watch's requests and keeps its state current, with or without a screen. */
export function startWatchCompanion(context: StoreContext): void {
  const { services, collection, covers, drawSettings, settings, locale, time, i18n } = context;
  if (!services.watch) return;
  const { channel, getCachedImageUri } = services.watch;

  const thumbnails = createThumbnailLoader(
    async (uri) =>
      services.decodeImage(uri.startsWith('file:') ? uri : await getCachedImageUri(uri)),
    publishChange,
  );
  let revision = 0;
  let publishedJson: string | null = null;

  async function loadContent(): Promise<WatchContent> {
    await thumbnails.loadThumbnail(getCurrentCoverUri(context));
    // Read after the wait, during which another record can have been drawn.
    return createWatchContent({
      snapshot: collection.store.getState(),
      filters: drawSettings.getState().filters,
      now: services.clock().toISOString(),
      cover: thumbnails.getThumbnail(getCurrentCoverUri(context)),
      t: i18n.t,
      language: locale.getState().language,
      isHapticsEnabled: settings.getState().isHapticsEnabled,
    });
  }

  function createState(content: WatchContent): WatchState {
    revision = Math.max(services.clock().getTime(), revision + 1);
    return { ...content, revision };
  }

  async function publishState(): Promise<void> {
    if (!(await channel.isWatchAppInstalled())) return;
    const content = await loadContent();
    const json = JSON.stringify(content);
    if (json === publishedJson || context.signal.aborted) return;
    publishedJson = json;
    channel.publishState(encodeMessage(createState(content)));
  }

  function publishChange(): void {
    void publishState();
  }

  async function answerRequest(envelope: unknown): Promise<Envelope> {
    const requestContext = { collection, drawSettings: drawSettings.getState(), t: i18n.t };
    const result = await performRequest(requestContext, envelope);
    return encodeMessage({ ...result, state: createState(await loadContent()) });
  }

  const unsubscribers = [
    channel.subscribe({
      onRequest: answerRequest,
      onInstallationChange() {
        publishedJson = null;
        publishChange();
      },
    }),
    ...[collection.store, covers.store, drawSettings, settings, locale, time].map((store) =>
      store.subscribe(publishChange),
    ),
  ];
  context.signal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
  publishChange();
}
