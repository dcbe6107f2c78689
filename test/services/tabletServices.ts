import type { TabletServices } from '@/services/tablet/TabletServices';

export function createTestTabletServices(): TabletServices {
  return {};
}
