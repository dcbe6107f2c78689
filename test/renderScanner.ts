import { act, fireEvent, screen } from '@testing-library/react-native';

import type { VinylRecord } from '@/domain/record';

import { BARCODE, createLookupFakes } from './lookup';
import { advanceTime, renderApp } from './renderApp';

export async function renderScanner(
  services = createLookupFakes(),
  { records = [] as VinylRecord[], url = '/add' } = {},
) {
  const app = await renderApp({ url, records, services });

  /** Reports `barcode` on three frames in a row, as a camera does. */
  async function scanBarcode(barcode = BARCODE) {
    const { onScan } = services.getScannerProps()!;
    await act(async () => [1, 2, 3].forEach(() => onScan(barcode)));
    await advanceTime();
  }
  return { ...app, scanBarcode, getRecords: () => app.getSnapshot().records };
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}
