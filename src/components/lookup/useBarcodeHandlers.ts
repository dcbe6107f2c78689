import { useEffect, useRef, useState } from 'react';

import type { RecordKind } from '@/domain/record';
import { createScanFilter } from '@/domain/scanFilter';
import { useFeedback, useStores } from '@/stores/hooks';

import { openRecordForm } from './addRoutes';

interface BarcodeHandlers {
  /** For the camera, which reports one barcode many times. */
  handleFrame: (barcode: string) => void;
  /** For a valid barcode that the user typed. */
  submitBarcode: (barcode: string) => void;
}

export function useBarcodeHandlers(kind: RecordKind, isFocused: boolean): BarcodeHandlers {
  const { scan } = useStores();
  const { playHaptic } = useFeedback();
  const [scanFilter] = useState(createScanFilter);
  // A ref, because the next frame can arrive before a state change has rendered.
  const isBusyRef = useRef(false);

  useEffect(() => {
    if (!isFocused) return;
    isBusyRef.current = false;
    scanFilter.resumeScanning(performance.now());
  }, [isFocused, scanFilter]);

  async function openBarcode(barcode: string): Promise<void> {
    isBusyRef.current = true;
    playHaptic('success');
    const needsForm = await scan.getState().handleBarcode(barcode, kind);
    if (needsForm) openRecordForm({ kind, barcode });
    else isBusyRef.current = false;
  }

  return {
    handleFrame(barcode) {
      if (isBusyRef.current || !scanFilter.acceptBarcode(barcode, performance.now())) return;
      void openBarcode(barcode);
    },
    submitBarcode(barcode) {
      if (!isBusyRef.current) void openBarcode(barcode);
    },
  };
}
