import { isRunningInExpoGo } from 'expo';
import { createElement, Fragment } from 'react';

import { createNativeTabletServices } from '@/native/tabletServices';
import type { TabletServices } from '@/services/tablet/TabletServices';

import { BrowserFileDropView } from '../browser/BrowserFileDropView';
import { IS_BROWSER } from '../scenario';

export function createDevTabletServices(): TabletServices {
  if (IS_BROWSER) return { FileDropView: BrowserFileDropView };
  // Expo Go lacks the native view, and rendering it would fail on every record's screen.
  if (isRunningInExpoGo()) {
    return { FileDropView: ({ children }) => createElement(Fragment, null, children) };
  }
  return createNativeTabletServices();
}
