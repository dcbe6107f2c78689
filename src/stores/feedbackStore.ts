import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORD_COUNT } from '@/domain/record';
import { RecordLimitError } from '@/services/collection/recordActions';
import type { HapticPattern, Services } from '@/services/Services';

import type { Settings } from './settingsStore';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface FeedbackState {
  toast: Toast | null;
  /** Replaces the current toast and announces the new one. */
  showToast: (toast: Toast) => void;
  showUndoToast: (message: string, undo: () => Promise<unknown>) => void;
  showError: (message: string) => void;
  dismissToast: () => void;
  /** Resolves to whether `write` succeeded, and shows the error when it did not. */
  attemptWrite: (write: () => Promise<unknown>) => Promise<boolean>;
  /** Does nothing while haptics are turned off in Settings. */
  playHaptic: (pattern: HapticPattern) => void;
  announce: (message: string) => void;
}

export function createFeedbackStore(
  services: Services,
  settings: StoreApi<Settings>,
  i18n: I18n,
): StoreApi<FeedbackState> {
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    showToast(toast) {
      set({ toast });
      get().announce(toast.message);
    },
    showUndoToast(message, undo) {
      const action = { label: i18n.t('common.undo'), onPress: () => void get().attemptWrite(undo) };
      get().showToast({ message, action });
    },
    showError(message) {
      get().playHaptic('error');
      get().showToast({ message, isError: true });
    },
    dismissToast() {
      set({ toast: null });
    },
    async attemptWrite(write) {
      try {
        await write();
        return true;
      } catch (error) {
        get().showError(
          error instanceof RecordLimitError
            ? i18n.t('common.recordLimit', { limit: MAX_RECORD_COUNT })
            : i18n.t('common.saveFailed'),
        );
        return false;
      }
    },
    playHaptic(pattern) {
      if (settings.getState().isHapticsEnabled) services.playHaptic(pattern);
    },
    announce: (message) => services.screenReader.announce(message),
  }));
}
