import type { ComponentType, Ref } from 'react';
import type { HostInstance, TextInputInstance, TextInputProps } from 'react-native';

import type { SqlConnection } from '@/database/Database';

import type { CollectionSources } from './collection/Collection';
import type { CoverServices } from './covers/CoverServices';
import type { FileServices } from './files/FileServices';
import type { LookupServices } from './lookup/LookupServices';
import type { SyncServices } from './sync/SyncServices';
import type { TabletServices } from './tablet/TabletServices';
import type { WatchServices } from './watch/WatchServices';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticPattern = 'success' | 'selection' | 'undo' | 'error';

export interface NetworkState {
  isOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Localization {
  /** The device's preferred languages as BCP 47 tags, the most preferred first. */
  getLanguageTags(): string[];
  /** The layout direction that the app started with. */
  isRightToLeft: boolean;
  /** Takes effect when the app next starts. */
  setRightToLeft(isRightToLeft: boolean): void;
  reloadApp(): Promise<void>;
}

export interface ScreenReader {
  announce(message: string): void;
  focus(element: HostInstance): void;
}

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  label: string;
  onChange: (date: Date) => void;
}

export interface PlatformServices extends CollectionSources {
  openDatabase(): Promise<SqlConnection>;
  /** For values that may be lost without harm. */
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
  playHaptic(pattern: HapticPattern): void;
  screenReader: ScreenReader;
  /** Calls `handler` for Android's back button until the returned function is called. */
  interceptBackButton: (handler: () => void) => () => void;
  network: NetworkState;
  localization: Localization;
  deviceType: 'phone' | 'tablet';
  /** Renders the five tab routes. `isBarHidden` is true while the tablet's sidebar replaces it. */
  TabNavigator: ComponentType<{ isBarHidden: boolean }>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInputInstance> }>;
}

/** Everything that tests or the browser preview cannot have. An entry point supplies it. */
export interface Services
  extends
    PlatformServices,
    CoverServices,
    FileServices,
    LookupServices,
    SyncServices,
    TabletServices,
    WatchServices {}
