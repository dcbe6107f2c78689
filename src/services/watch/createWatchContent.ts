import type { TFunction } from 'i18next';

import { getCurrentRecord, getNextDrawPool, type CollectionSnapshot } from '@/domain/collection';
import { findUndoableDraw } from '@/domain/draw';
import type { EmptyPoolReason } from '@/domain/eligibility';
import type { DrawFilters } from '@/domain/filters';
import type { VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { getCoverArt } from '@/theme/coverArt';

import type { WatchRecord, WatchState, WatchStrings } from './contract';

export type WatchContent = Omit<WatchState, 'revision'>;

export interface ContentSources {
  snapshot: CollectionSnapshot;
  filters: DrawFilters;
  now: Timestamp;
  /** The thumbnail of the current record. */
  cover: string | null;
  t: TFunction;
  language: Language;
  isHapticsEnabled: boolean;
}

function createText(
  t: TFunction,
  record: VinylRecord | null,
  emptyReason: EmptyPoolReason | null,
): Pick<WatchState, 'title' | 'subtitle' | 'notice'> {
  const emptyTitle = emptyReason && t(`draw.${emptyReason}Title`);
  if (record) return { title: record.title, subtitle: record.artist, notice: emptyTitle };
  if (emptyTitle) return { title: emptyTitle, subtitle: t('watch.openPhone'), notice: null };
  return { title: t('draw.readyTitle'), subtitle: t('draw.readyBody'), notice: null };
}

function createWatchRecord({ id, favorite }: VinylRecord, cover: string | null): WatchRecord {
  const { ground, figure } = getCoverArt(id);
  return { id, favorite, cover, groundColor: ground, figureColor: figure };
}

function createStrings(t: TFunction): WatchStrings {
  return {
    favorite: t('record.badges.favorite'),
    undo: t('common.undo'),
    next: t('watch.next'),
    waiting: t('watch.waiting'),
    unreachable: t('watch.unreachable'),
    nothingToUndo: t('draw.nothingToUndo'),
  };
}

/** Everything that the watch shows. The watch itself applies no rule and translates nothing. */
export function createWatchContent(sources: ContentSources): WatchContent {
  const { snapshot, filters, now, cover, t, language, isHapticsEnabled } = sources;
  const record = getCurrentRecord(snapshot);
  return {
    ...createText(t, record, getNextDrawPool(snapshot, filters, now).emptyReason),
    record: record && createWatchRecord(record, cover),
    undoableDrawId: findUndoableDraw(snapshot.recentDraws)?.id ?? null,
    strings: createStrings(t),
    language,
    script: LANGUAGES[language].script,
    isHapticsEnabled,
  };
}
