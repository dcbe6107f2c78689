import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { BarcodeScannerProps, CameraAccess } from '@/services/lookup/LookupServices';

import { SAMPLE_BARCODES } from '../lookup/sampleReleases';
import { scenario } from '../scenario';

const BAR_WIDTHS = [...'1121312211321123121131221132112312113211'].map(Number);
const FRAMES_PER_SCAN = 3;

export const browserCameraAccess: CameraAccess = {
  getPermission: async () => scenario.getState().camera,
  async requestPermission() {
    scenario.setState({ camera: 'granted' });
    return 'granted';
  },
  openSettings: async () => scenario.setState({ camera: 'granted' }),
};

/** Draws the back of a sleeve. Pressing its barcode offers the sample codes to scan. */
export function BrowserBarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  function scanBarcode(barcode: string): void {
    setIsChoosing(false);
    for (let frame = 0; frame < FRAMES_PER_SCAN; frame += 1) onScan(barcode);
  }

  return (
    <View style={styles.scene}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="sleeve" r="75%">
            <Stop offset={0} stopColor={isTorchOn ? '#B3A67C' : '#6B6347'} />
            <Stop offset={1} stopColor="#2A281C" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sleeve)" />
      </Svg>
      <Touchable onPress={() => setIsChoosing(true)} style={styles.label}>
        <View style={styles.bars}>
          {BAR_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.bar, { width: width * 1.3 }]} />
          ))}
        </View>
        <AppText variant="smallLabel" color="background" isCentered>
          Scan a sample
        </AppText>
      </Touchable>
      <Sheet isOpen={isChoosing} title="Sample barcodes" onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {Object.entries(SAMPLE_BARCODES).map(([name, barcode]) => (
            <ListRow key={name} label={name} value={barcode} onPress={() => scanBarcode(barcode)} />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: { gap: 2, width: 204, padding: 12, paddingBottom: 4, backgroundColor: '#EFEFEC' },
  bars: { flexDirection: 'row', justifyContent: 'space-between', height: 68 },
  bar: { backgroundColor: '#111111' },
});
