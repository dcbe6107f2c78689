import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, Timestamp } from '@/domain/time';

export interface TimeState {
  /** The time that screens render with. It can be up to a minute behind the clock. */
  now: Timestamp;
  /** Increases each time the app returns to the foreground; subscribe to it to act then. */
  foregroundCount: number;
  refreshTime: () => void;
  notifyForeground: () => void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  return createStore<TimeState>((set) => ({
    now: clock().toISOString(),
    foregroundCount: 0,
    refreshTime: () => set({ now: clock().toISOString() }),
    notifyForeground: () =>
      set(({ foregroundCount }) => ({
        now: clock().toISOString(),
        foregroundCount: foregroundCount + 1,
      })),
  }));
}
