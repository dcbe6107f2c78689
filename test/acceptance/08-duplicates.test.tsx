import { fireEvent, screen } from '@testing-library/react-native';

import { getPlayCount } from '@/domain/collection';

import { buildDraw, buildRecord } from '../builders';
import { press, renderApp } from '../renderApp';

const BARCODE = '075678164125';
const existing = buildRecord({ barcode: BARCODE, createdAt: '2024-01-01T00:00:00.000Z' });
const existingDraws = [buildDraw(existing), buildDraw(existing), buildDraw(existing)];

async function addSecondCopy() {
  const app = await renderApp({ url: '/add/details', records: [existing], draws: existingDraws });
  await fireEvent.changeText(screen.getByLabelText('Artist'), 'Basalt');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Low Orbit');
  await fireEvent.changeText(screen.getByLabelText('Barcode'), BARCODE);
  await press('Save');
  return app;
}

it('asks before it saves a second record with the same barcode', async () => {
  const { getSnapshot } = await addSecondCopy();

  expect(screen.getByRole('heading', { name: 'You may have this already' })).toBeOnTheScreen();
  expect(getSnapshot().records).toEqual([existing]);
});

it('leaves one record with its plays after "Merge"', async () => {
  const { getSnapshot } = await addSecondCopy();

  await press('Merge');

  expect(getSnapshot().records).toMatchObject([{ id: existing.id }]);
  expect(getSnapshot().duplicateGroups).toMatchObject([{ status: 'merged' }]);
  expect(getPlayCount(getSnapshot(), existing)).toBe(3);
});

it('sums the play counts of two stored records that are merged', async () => {
  const copy = buildRecord({ barcode: BARCODE });
  const { getSnapshot } = await renderApp({
    url: '/duplicates',
    records: [existing, copy],
    draws: [...existingDraws, buildDraw(copy), buildDraw(copy)],
  });

  await press(/^Merge/);

  expect(getSnapshot().records).toMatchObject([{ id: existing.id }]);
  expect(getPlayCount(getSnapshot(), existing)).toBe(5);
});
