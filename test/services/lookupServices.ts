import type { LookupServices } from '@/services/lookup/LookupServices';

import { createFakeBarcodeScanner, createFakeCameraAccess } from '../fakes/camera';
import { createFakeCoverSource, createFakeLookupSource } from '../fakes/lookupSources';

/** Both sources start empty. `fallbackSource` is the one that every token gets. */
export function createTestLookupServices() {
  const fallbackSource = createFakeLookupSource();
  const { BarcodeScanner, getScannerProps } = createFakeBarcodeScanner();
  const services = {
    primarySource: createFakeLookupSource(),
    createFallbackSource: jest.fn((_token: string) => fallbackSource),
    coverSource: createFakeCoverSource(),
    cameraAccess: createFakeCameraAccess(),
    BarcodeScanner,
  } satisfies LookupServices;
  return { ...services, fallbackSource, getScannerProps };
}
