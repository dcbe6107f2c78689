import type { TabletServices } from '@/services/tablet/TabletServices';

export function createNativeTabletServices(): TabletServices {
  return {};
}
