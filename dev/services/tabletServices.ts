import { createNativeTabletServices } from '@/native/tabletServices';
import type { TabletServices } from '@/services/tablet/TabletServices';

import { BrowserFileDropView } from '../browser/BrowserFileDropView';
import { IS_BROWSER } from '../scenario';

export function createDevTabletServices(): TabletServices {
  return IS_BROWSER ? { FileDropView: BrowserFileDropView } : createNativeTabletServices();
}
