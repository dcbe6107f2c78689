import { screen } from '@testing-library/react-native';

import { buildRelease, getFakeCoverUrl } from '../fakes/lookupSources';
import { BARCODE, createLookupFakes } from '../lookup';
import { press } from '../renderApp';
import { renderScanner } from '../renderScanner';

const release = buildRelease({ artist: 'Basalt', title: 'Low Orbit', barcode: BARCODE });

async function scanFromCrate() {
  const app = await renderScanner(createLookupFakes({ primary: [release] }), { url: '/crate' });
  await press('Add your first record');
  await app.scanBarcode(BARCODE);
  return app;
}

it('prefills the form from the primary source', async () => {
  await scanFromCrate();

  expect(screen.getByText('Found on MusicBrainz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Basalt');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Low Orbit');
});

it('stores the match with source primary', async () => {
  const { getRecords } = await scanFromCrate();

  await press('Save');

  expect(getRecords()).toMatchObject([
    {
      source: 'primary',
      sourceId: release.sourceId,
      barcode: BARCODE,
      genres: ['Electronic'],
      format: 'lp',
      speed: 33,
      coverUrl: getFakeCoverUrl(release),
    },
  ]);
});

it('shows the saved record in the Crate', async () => {
  const { getPathname } = await scanFromCrate();

  await press('Save');

  expect(getPathname()).toBe('/crate');
  expect(screen.getByRole('button', { name: /^Low Orbit, Basalt/ })).toBeOnTheScreen();
});
