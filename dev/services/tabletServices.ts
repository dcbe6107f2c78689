import type { TabletServices } from '@/services/tablet/TabletServices';

export function createDevTabletServices(): TabletServices {
  return {};
}
