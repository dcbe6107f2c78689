import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { DeviceType, deviceType } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, BackHandler, I18nManager } from 'react-native';

import { createRandomSource } from '@/domain/selection';
import type { KeyValueStorage, Localization, PlatformServices } from '@/services/Services';

import { playHaptic } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeTabNavigator } from './NativeTabNavigator';
import { network } from './network';

export const DATABASE_NAME = 'sleevepick.db';

// Readable while the phone is locked, because the watch can wake the app then.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function createLocalization(): Localization {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    isRightToLeft: I18nManager.isRTL,
    setRightToLeft(isRightToLeft) {
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
    reloadApp: () => reloadAppAsync(),
  };
}

function interceptBackButton(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}

export function createNativePlatformServices(): PlatformServices {
  return {
    clock: () => new Date(),
    random: createRandomSource(getRandomValues),
    createId: randomUUID,
    async openDatabase() {
      const database = await openDatabaseAsync(DATABASE_NAME);
      await database.execAsync('PRAGMA journal_mode = WAL');
      return database;
    },
    preferences: AsyncStorage,
    secureStorage,
    playHaptic,
    screenReader: {
      // Queued, because VoiceOver drops an announcement that other speech interrupts.
      announce: (message) =>
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
      focus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    },
    interceptBackButton,
    network,
    localization: createLocalization(),
    deviceType: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    TabNavigator: NativeTabNavigator,
    DatePicker: NativeDatePicker,
    SheetTextInput: BottomSheetTextInput as PlatformServices['SheetTextInput'],
  };
}
