import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';

const embers = buildRecord({ kind: 'wishlist', artist: 'Cinder Choir', title: 'Embers' });
const minuit = buildRecord({ kind: 'wishlist', artist: 'Écho Fauve', title: 'Minuit' });

function renderWishlist(records = [embers, minuit]) {
  return renderApp({ url: '/wishlist', records });
}

it('is empty when every record is in the crate', async () => {
  await renderWishlist([buildRecord()]);

  expect(screen.getByRole('heading', { name: 'Nothing on your wishlist' })).toBeOnTheScreen();
});

it('searches the wishlist', async () => {
  await renderWishlist();

  await fireEvent.changeText(screen.getByLabelText('Search your wishlist'), 'fauve');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Minuit, Écho Fauve' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Embers, Cinder Choir' })).toBeNull();
});

it('moves a record to the crate with "Got it"', async () => {
  const { getSnapshot } = await renderWishlist();

  await press('Got it: Embers by Cinder Choir');

  expect(getSnapshot().recordsById.get(embers.id)?.kind).toBe('crate');
  expect(screen.queryByRole('button', { name: 'Embers, Cinder Choir' })).toBeNull();
});

it('brings the record back with Undo', async () => {
  await renderWishlist();
  await press('Got it: Embers by Cinder Choir');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Embers, Cinder Choir' })).toBeOnTheScreen();
});

it('leads to Add', async () => {
  const { getPathname } = await renderWishlist();

  await press('Add to Wishlist');

  expect(getPathname()).toBe('/add');
});
