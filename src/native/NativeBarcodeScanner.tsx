import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps } from '@/services/lookup/LookupServices';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a', 'ean8', 'upc_e'] };

export function NativeBarcodeScanner({
  isTorchOn,
  onScan,
  onError,
}: BarcodeScannerProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // iOS reports a UPC-A as `ean13`, so the digits decide and the type is ignored.
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
