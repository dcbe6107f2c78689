import { createStore, type StoreApi } from 'zustand/vanilla';

import { findRecord, getCurrentRecord } from '@/domain/collection';
import { NO_FILTERS, type DrawFilters } from '@/domain/filters';
import { describeRecord } from '@/i18n/recordText';
import { drawRecord, undoDraw } from '@/services/collection/drawActions';

import type { StoreContext } from './StoreContext';

export interface DrawState {
  /** Why the last draw or undo had no effect. The next one, or a change of filters, clears it. */
  failure: 'drawFailed' | 'undoFailed' | 'nothingToUndo' | null;
  draw: () => Promise<void>;
  undo: () => Promise<void>;
  changeFilters: (changes: Partial<DrawFilters>) => void;
  /** Also returns to the default mode. */
  clearFilters: () => void;
}

export function createDrawStore(context: StoreContext): StoreApi<DrawState> {
  const { services, collection, drawSettings, settings, i18n } = context;
  const { playHaptic, announce } = context.feedback.getState();

  return createStore<DrawState>((set) => {
    drawSettings.subscribe(() => set({ failure: null }));

    function reportFailure(failure: NonNullable<DrawState['failure']>): void {
      set({ failure });
      playHaptic('error');
      announce(i18n.t(`draw.${failure}`));
    }

    function reportDraw(recordId: string): void {
      const record = findRecord(collection.store.getState(), recordId);
      playHaptic('success');
      if (record) {
        announce(i18n.t('draw.pickAnnouncement', { record: describeRecord(i18n.t, record) }));
      }
    }

    function reportUndo(): void {
      const record = getCurrentRecord(collection.store.getState());
      playHaptic('undo');
      announce(
        record
          ? i18n.t('draw.undoAnnouncement', { record: describeRecord(i18n.t, record) })
          : i18n.t('draw.undoToReadyAnnouncement'),
      );
    }

    return {
      failure: null,
      async draw() {
        set({ failure: null });
        try {
          const request = { ...drawSettings.getState(), device: services.deviceType };
          const draw = await drawRecord(collection, request);
          if (draw) reportDraw(draw.recordId);
          else playHaptic('error');
        } catch {
          reportFailure('drawFailed');
        }
      },
      async undo() {
        set({ failure: null });
        try {
          if (await undoDraw(collection)) reportUndo();
          else reportFailure('nothingToUndo');
        } catch {
          reportFailure('undoFailed');
        }
      },
      changeFilters(changes) {
        drawSettings.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
      },
      clearFilters() {
        drawSettings.setState({ filters: NO_FILTERS, mode: settings.getState().defaultMode });
      },
    };
  });
}
