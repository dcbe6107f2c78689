import type { CoverServices } from '@/services/covers/CoverServices';

import { createFakeCoverStorage } from '../fakes/coverStorage';

export function createTestCoverServices(): CoverServices {
  return { coverStorage: createFakeCoverStorage() };
}
