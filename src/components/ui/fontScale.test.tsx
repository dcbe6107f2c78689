import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { buildRecord } from '@test/builders';
import { renderApp } from '@test/renderApp';

const record = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });

async function renderAtFontScale(url: string, fontScale: number) {
  await renderApp({ url, records: [record] });
  const metrics = { width: 320, height: 568, scale: 2, fontScale };
  await act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

function isInScrollView(element: TestInstance | null): boolean {
  return element !== null && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
}

it.each([
  [0.8, 1],
  [1, 1],
  [2, 2],
])("at a font scale of %d, limits a tile's title to %d lines", async (fontScale, lineCount) => {
  await renderAtFontScale('/crate', fontScale);

  expect(screen.getByText('Embers')).toHaveProp('numberOfLines', lineCount);
});

it('keeps the footer of a form fixed at the default text size', async () => {
  await renderAtFontScale(`/edit/${record.id}`, 1);

  expect(isInScrollView(screen.getByRole('button', { name: 'Save' }))).toBe(false);
});

it('scrolls the footer of a form with its fields at twice the text size', async () => {
  await renderAtFontScale(`/edit/${record.id}`, 2);

  expect(isInScrollView(screen.getByRole('button', { name: 'Save' }))).toBe(true);
});
