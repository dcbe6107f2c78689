import { createNativeCoverServices } from '@/native/coverServices';
import type { CoverServices } from '@/services/covers/CoverServices';

import { createBrowserCoverStorage } from '../browser/coverStorage';
import { IS_BROWSER } from '../scenario';

export function createDevCoverServices(): CoverServices {
  return IS_BROWSER ? { coverStorage: createBrowserCoverStorage() } : createNativeCoverServices();
}
