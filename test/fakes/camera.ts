import { useEffect } from 'react';

import type { BarcodeScannerProps, CameraPermission } from '@/services/lookup/LookupServices';

export function createFakeCameraAccess(initialPermission: CameraPermission = 'granted') {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async (): Promise<CameraPermission> => (permission = 'granted')),
    openSettings: jest.fn(async () => {}),
    setPermission: (value: CameraPermission) => void (permission = value),
  };
}

/** `getScannerProps` returns the props of the mounted scanner, or null while the camera is off. */
export function createFakeBarcodeScanner() {
  const mountedProps = new Set<BarcodeScannerProps>();
  function BarcodeScanner(props: BarcodeScannerProps) {
    'use no memo';
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }
  return { BarcodeScanner, getScannerProps: () => [...mountedProps][0] ?? null };
}
