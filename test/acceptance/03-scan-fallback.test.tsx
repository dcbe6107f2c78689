import { screen } from '@testing-library/react-native';

import { buildRelease } from '../fakes/lookupSources';
import { BARCODE, createLookupFakes } from '../lookup';
import { press } from '../renderApp';
import { renderScanner } from '../renderScanner';

const release = buildRelease({ source: 'fallback', title: 'Riverside Dub', barcode: BARCODE });

async function scanFallbackRelease() {
  const app = await renderScanner(createLookupFakes({ primary: [], fallback: [release] }));
  await app.scanBarcode(BARCODE);
  return app;
}

it('prefills the form from the fallback source, with its required notice', async () => {
  await scanFallbackRelease();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Riverside Dub');
  expect(screen.getByRole('link', { name: 'Data provided by Discogs.' })).toBeOnTheScreen();
});

it('stores the match with source fallback and without an image', async () => {
  const { getRecords } = await scanFallbackRelease();

  await press('Save');

  expect(getRecords()).toMatchObject([
    { source: 'fallback', sourceId: release.sourceId, coverUrl: null },
  ]);
});
