import { normalizeBarcode } from './barcode';

const REPEAT_INTERVAL_MS = 2000;

/** The camera reports a barcode on every frame. This turns those reports into single scans. */
export interface ScanFilter {
  /** Whether `barcode` is valid and was not in view during the `REPEAT_INTERVAL_MS` before. */
  acceptBarcode(barcode: string, timeMs: number): boolean;
  /** Treats the last barcodes as still in view, after a time in which the camera was off. */
  resumeScanning(timeMs: number): void;
}

export function createScanFilter(): ScanFilter {
  const lastSeenTimes = new Map<string, number>();
  return {
    acceptBarcode(barcode, timeMs) {
      const key = normalizeBarcode(barcode);
      if (key === null) return false;
      lastSeenTimes.forEach((seenTimeMs, seenKey) => {
        if (timeMs - seenTimeMs >= REPEAT_INTERVAL_MS) lastSeenTimes.delete(seenKey);
      });
      const isNew = !lastSeenTimes.has(key);
      lastSeenTimes.set(key, timeMs);
      return isNew;
    },
    resumeScanning(timeMs) {
      lastSeenTimes.forEach((_, key) => lastSeenTimes.set(key, timeMs));
    },
  };
}
