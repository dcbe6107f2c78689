import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { TextInput } from 'react-native';

import { DATABASE_NAME } from '@/native/platformServices';
import type { Localization, PlatformServices } from '@/services/Services';

import { getUrlParameter } from '../scenario';
import { BrowserDatePicker } from './BrowserDatePicker';
import { PreviewTabNavigator } from './PreviewTabNavigator';

const DIRECTION_KEY = 'layoutDirection';
const MIN_TABLET_SIZE = 600;

export const browserDirection =
  (getUrlParameter('direction') ?? globalThis.localStorage?.getItem(DIRECTION_KEY)) === 'rtl'
    ? 'rtl'
    : 'ltr';

const localization: Localization = {
  getLanguageTags: () => [...navigator.languages],
  isRightToLeft: browserDirection === 'rtl',
  setRightToLeft: (isRightToLeft) =>
    localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr'),
  reloadApp: async () => window.location.reload(),
};

/** The Escape key stands in for Android's back button. */
function interceptEscapeKey(handler: () => void): () => void {
  function handleKey(event: KeyboardEvent): void {
    if (event.key === 'Escape') handler();
  }
  window.addEventListener('keydown', handleKey);
  return () => window.removeEventListener('keydown', handleKey);
}

/**
 * A phone keeps the layout of a covered screen, but the router's web stack sets `display: none`.
 * A list there would measure each row as 0 high and mount rows until React throws.
 */
function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[inert][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}

/** Replaces the device services that the browser lacks. */
export function createBrowserStandIns(): Partial<PlatformServices> {
  document.documentElement.dir = browserDirection;
  preserveCoveredScreenLayout();
  return {
    async openDatabase() {
      const database = await openDatabaseAsync(DATABASE_NAME);
      // The browser has no shared memory for the write-ahead log, which then needs an exclusive lock.
      await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
      return database;
    },
    secureStorage: AsyncStorage,
    playHaptic: () => undefined,
    screenReader: { announce: () => undefined, focus: (element) => element.focus() },
    interceptBackButton: interceptEscapeKey,
    localization,
    deviceType: Math.min(screen.width, screen.height) >= MIN_TABLET_SIZE ? 'tablet' : 'phone',
    TabNavigator: PreviewTabNavigator,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}
