import { buildRelease, resolveAfter } from '@test/fakes/lookupSources';
import { createLookupFakes } from '@test/lookup';
import { advanceTime, press } from '@test/renderApp';
import { renderScanner, typeText } from '@test/renderScanner';
import { fireEvent, screen } from '@testing-library/react-native';

const release = buildRelease({ artist: 'Basalt', catalogNo: 'MRD 1042', barcode: null });

async function openSearch(services = createLookupFakes({ primary: [release] })) {
  const app = await renderScanner(services);
  await press('Search');
  return app;
}

async function searchArtist(artist: string) {
  await typeText('Artist', artist);
  await press('Search');
}

it('adds a record that was found by its artist', async () => {
  const { getRecords } = await openSearch();

  await searchArtist(' Basalt ');
  await press(/^Low Orbit, Basalt/);
  await press('Save');

  expect(getRecords()).toMatchObject([{ sourceId: release.sourceId, year: 2000, barcode: null }]);
});

it('finds a record by its catalogue number', async () => {
  await openSearch();

  await press('Catalogue no.', 'radio');
  await fireEvent.changeText(screen.getByHintText(/spine/), 'MRD 1042');
  await press('Search');

  expect(screen.getByRole('button', { name: /^Low Orbit, Basalt/ })).toBeOnTheScreen();
});

it('sends no request for a blank search', async () => {
  const { services } = await openSearch();

  await searchArtist('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Type something to search for.');
  expect(services.primarySource.lookup).not.toHaveBeenCalled();
});

it('ignores the late answer to an earlier search', async () => {
  const { services } = await openSearch();
  services.primarySource.lookup.mockImplementationOnce(resolveAfter(3000, [release]));

  await searchArtist('Basalt');
  await searchArtist('Nobody');
  await advanceTime(3000);

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

it('carries a search that found nothing into the form', async () => {
  await openSearch();
  await searchArtist('AC/DC & 100% "Friends"');

  await press('Type it in');

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('AC/DC & 100% "Friends"');
});

it('does not show a failure as no matches', async () => {
  const { services } = await openSearch();
  services.primarySource.lookup.mockRejectedValue(new Error('down'));

  await searchArtist('Basalt');

  expect(screen.getByRole('heading', { name: 'The search didn’t finish' })).toBeOnTheScreen();
});

it('says that it is offline', async () => {
  await openSearch(createLookupFakes({ isOnline: false }));

  await searchArtist('Basalt');

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});
