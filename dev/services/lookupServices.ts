import { cameraAccess } from '@/native/lookupServices';
import { NativeBarcodeScanner } from '@/native/NativeBarcodeScanner';
import type { LookupServices } from '@/services/lookup/LookupServices';

import { BrowserBarcodeScanner, browserCameraAccess } from '../browser/BrowserBarcodeScanner';
import {
  createFakeFallbackSource,
  fakeCoverSource,
  fakePrimarySource,
} from '../lookup/fakeSources';
import { IS_BROWSER } from '../scenario';

export function createDevLookupServices(): LookupServices {
  return {
    primarySource: fakePrimarySource,
    createFallbackSource: createFakeFallbackSource,
    coverSource: fakeCoverSource,
    cameraAccess: IS_BROWSER ? browserCameraAccess : cameraAccess,
    BarcodeScanner: IS_BROWSER ? BrowserBarcodeScanner : NativeBarcodeScanner,
  };
}
