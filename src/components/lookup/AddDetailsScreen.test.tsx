import { buildRelease, neverResolve, resolveAfter } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes } from '@test/lookup';
import { advanceTime, press } from '@test/renderApp';
import { renderScanner, typeText } from '@test/renderScanner';
import { screen } from '@testing-library/react-native';

import { LookupError } from '@/services/lookup/LookupSource';

const vinyl = buildRelease({ catalogNo: 'LP 1' });
const compactDisc = buildRelease({ medium: 'other', mediumName: 'CD', catalogNo: 'CD 1' });

async function scanWith(services: ReturnType<typeof createLookupFakes>) {
  const app = await renderScanner(services);
  await app.scanBarcode();
  return app;
}

it('prefills the LP when a CD is listed before it', async () => {
  await scanWith(createLookupFakes({ primary: [compactDisc, vinyl] }));

  expect(screen.getByLabelText('Catalogue no.')).toHaveDisplayValue('LP 1');
});

it('lets the user choose the CD, and does not save it as an LP', async () => {
  const { getRecords } = await scanWith(createLookupFakes({ primary: [compactDisc, vinyl] }));

  await press('1 other match');
  await press(/Not vinyl/);
  expect(screen.getByText('This match isn’t a vinyl record')).toBeOnTheScreen();
  await press('Save');

  expect(getRecords()).toMatchObject([{ catalogNo: 'CD 1', format: 'other', speed: null }]);
});

it('keeps a title that the user edited while the lookup was running', async () => {
  const services = createLookupFakes({ primary: [vinyl] });
  services.primarySource.lookup.mockImplementation(resolveAfter(3000, [vinyl]));
  await scanWith(services);

  await typeText('Title', 'My Title');
  await advanceTime(3000);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My Title');
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Basalt');
});

it('ignores the answer of a lookup that was stopped', async () => {
  const services = createLookupFakes();
  services.primarySource.lookup.mockImplementation(resolveAfter(3000, [vinyl]));
  await scanWith(services);

  await press('Stop');
  await advanceTime(3000);

  expect(screen.getByText('Lookup stopped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('');
});

it('completes a record that was saved before its details arrived', async () => {
  const services = createLookupFakes({ primary: [vinyl] });
  services.primarySource.getRelease.mockImplementation(resolveAfter(5000, vinyl));
  const { getRecords } = await scanWith(services);

  await press('Save and scan next');
  await advanceTime(5000);

  expect(getRecords()).toMatchObject([{ year: 2000, coverUrl: expect.any(String) }]);
});

describe('when both sources fail', () => {
  async function scanWithFailures() {
    const services = createLookupFakes({ primary: [vinyl], fallback: [] });
    services.primarySource.lookup.mockImplementationOnce(neverResolve);
    services.fallbackSource.lookup.mockRejectedValue(new LookupError('unavailable', 'status 500'));
    const app = await scanWith(services);
    await advanceTime(10_000);
    return app;
  }

  it('says so with the causes and keeps the barcode', async () => {
    await scanWithFailures();

    expect(screen.getByText('Not found, fill in manually')).toBeOnTheScreen();
    expect(
      screen.getByText('MusicBrainz didn’t answer in time. Discogs couldn’t be reached.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
  });

  it('can save the barcode as a draft and go on scanning', async () => {
    const { getRecords, getPathname } = await scanWithFailures();

    await press('Save for later');

    expect(getRecords()).toMatchObject([{ barcode: BARCODE, title: '' }]);
    expect(getPathname()).toBe('/add');
  });

  it('can try again', async () => {
    await scanWithFailures();

    await press('Try again');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Low Orbit');
  });
});

it('repeats a lookup that found nothing once Discogs is connected', async () => {
  const services = createLookupFakes();
  services.fallbackSource.releases.push(buildRelease({ source: 'fallback' }));
  await scanWith(services);

  await press('Connect Discogs');
  await typeText('Personal token', 'token');
  await press('Connect Discogs');
  await press('Back');

  expect(screen.getByText('Found on Discogs')).toBeOnTheScreen();
});

it('says on the Discogs screen that a stored token was refused', async () => {
  const services = createLookupFakes({ fallback: [] });
  services.fallbackSource.lookup.mockRejectedValue(new LookupError('unauthorized', 'status 401'));
  await scanWith(services);

  await press('Connect Discogs');

  expect(screen.getByRole('alert')).toHaveTextContent(/Token refused/);
});

it('sends no request for an invalid barcode in a link', async () => {
  const { services } = await renderScanner(undefined, { url: '/add/details?barcode=*' });

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('');
  expect(services.primarySource.lookup).not.toHaveBeenCalled();
});

it('returns to the same tab from a saved record that was opened over the scanner', async () => {
  const { getPathname } = await renderScanner(createLookupFakes(), { url: '/wishlist' });
  await press('Add to Wishlist');
  await press('Type it in');
  await typeText('Artist', 'Basalt');
  await typeText('Title', 'Low Orbit');
  await press('Save');
  await press('Add to Wishlist');

  await press('Open');
  await press('Back');

  expect(getPathname()).toBe('/wishlist');
});
