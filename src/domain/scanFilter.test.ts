import { createScanFilter } from './scanFilter';

const UPC_A = '075678164125';
const EAN_13 = '5099902988023';

function listAccepted(frames: [barcode: string, timeMs: number][]) {
  const filter = createScanFilter();
  return frames.filter((frame) => filter.acceptBarcode(...frame)).map(([, timeMs]) => timeMs);
}

it('accepts a barcode once for as long as it stays in view', () => {
  expect(listAccepted([0, 1500, 3000, 4500].map((timeMs) => [UPC_A, timeMs]))).toEqual([0]);
});

it('accepts a barcode again after two seconds out of view', () => {
  expect(listAccepted([0, 2000].map((timeMs) => [UPC_A, timeMs]))).toEqual([0, 2000]);
});

it('accepts each of two alternating barcodes once', () => {
  const frames = [UPC_A, EAN_13, `0${UPC_A}`, EAN_13];

  expect(listAccepted(frames.map((barcode, index) => [barcode, index]))).toEqual([0, 1]);
});

it('ignores a misread barcode', () => {
  expect(listAccepted([['075678164126', 0]])).toEqual([]);
});

it('ignores the barcode that is still in view when scanning resumes', () => {
  const filter = createScanFilter();
  filter.acceptBarcode(UPC_A, 0);

  filter.resumeScanning(60_000);

  expect(filter.acceptBarcode(UPC_A, 60_500)).toBe(false);
});
