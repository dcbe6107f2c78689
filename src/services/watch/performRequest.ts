import type { TFunction } from 'i18next';

import { findRecord } from '@/domain/collection';
import type { Collection } from '@/services/collection/Collection';
import { drawRecord, undoDraw, type DrawRequest } from '@/services/collection/drawActions';
import { setFavorite } from '@/services/collection/recordActions';

import { decodeRequest, type WatchReply, type WatchRequest } from './contract';

export type RequestResult = Omit<WatchReply, 'state'>;

export interface RequestContext {
  collection: Collection;
  drawSettings: Pick<DrawRequest, 'mode' | 'filters'>;
  t: TFunction;
}

function createFailure(error: string | null): RequestResult {
  return { haptic: 'failure', error };
}

async function dispatchRequest(
  { collection, drawSettings, t }: RequestContext,
  request: WatchRequest,
): Promise<RequestResult> {
  switch (request.type) {
    case 'refresh':
      return { haptic: null, error: null };
    case 'next': {
      const drawId = request.requestId;
      const draw = await drawRecord(collection, { ...drawSettings, device: 'watch', drawId });
      return draw ? { haptic: 'success', error: null } : createFailure(null);
    }
    case 'undo': {
      await undoDraw(collection, request.drawId);
      // Read from the snapshot, so that a repeated request gets the answer of the first one.
      const { recentDraws } = collection.store.getState();
      const isUndone = recentDraws.some((draw) => draw.id === request.drawId && draw.undone);
      return isUndone ? { haptic: 'retry', error: null } : createFailure(t('watch.failed'));
    }
    case 'favorite': {
      const record = findRecord(collection.store.getState(), request.recordId);
      if (record?.deletedAt !== null) return createFailure(t('watch.failed'));
      await setFavorite(collection, record.id, request.favorite);
      return { haptic: 'click', error: null };
    }
  }
}

/** Never rejects: the watch waits for an answer, also to an invalid request or a failed write. */
export async function performRequest(
  context: RequestContext,
  envelope: unknown,
): Promise<RequestResult> {
  try {
    return await dispatchRequest(context, decodeRequest(envelope));
  } catch {
    return createFailure(context.t('watch.failed'));
  }
}
