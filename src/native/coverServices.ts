import type { CoverServices } from '@/services/covers/CoverServices';

import { createNativeCoverStorage } from './coverStorage';

export function createNativeCoverServices(): CoverServices {
  return { coverStorage: createNativeCoverStorage() };
}
