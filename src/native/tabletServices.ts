import type { TabletServices } from '@/services/tablet/TabletServices';

import { NativeFileDropView } from './NativeFileDropView';

export function createNativeTabletServices(): TabletServices {
  return { FileDropView: NativeFileDropView };
}
