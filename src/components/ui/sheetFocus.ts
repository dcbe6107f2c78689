import { createContext } from 'react';
import type { HostInstance } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetFocusState {
  openSheetCount: number;
  /** The control last pressed outside a sheet. Focus returns to it when the last sheet closes. */
  opener: HostInstance | null;
}

export function createSheetFocusStore(): StoreApi<SheetFocusState> {
  return createStore<SheetFocusState>(() => ({ openSheetCount: 0, opener: null }));
}

export const SheetFocusContext = createContext(createSheetFocusStore());

export const IsInSheetContext = createContext(false);
