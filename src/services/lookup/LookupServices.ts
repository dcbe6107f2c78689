import type { ComponentType } from 'react';

import type { CoverSource, FallbackSource, PrimarySource } from './LookupSource';

/** `undetermined` means that the system will show its prompt; `denied` that only Settings helps. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface CameraAccess {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. */
  onScan: (barcode: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface LookupServices {
  primarySource: PrimarySource;
  createFallbackSource: (token: string) => FallbackSource;
  coverSource: CoverSource;
  cameraAccess: CameraAccess;
  /** Fills its parent with the camera's picture. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
