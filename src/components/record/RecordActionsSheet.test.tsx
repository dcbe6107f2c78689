import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import { deleteRecord } from '@/services/collection/recordActions';

const record = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });

async function openMenu() {
  await fireEvent(screen.getByRole('button', { name: /^Embers, / }), 'longPress');
  await advanceTime();
}

async function renderMenu() {
  const app = await renderApp({ url: '/crate', records: [record, buildRecord()] });
  await openMenu();
  return app;
}

it('closes after an action', async () => {
  const { getSnapshot } = await renderMenu();

  await press('Move to Wishlist');

  expect(getSnapshot().recordsById.get(record.id)?.kind).toBe('wishlist');
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('asks how long to exclude, and then offers to clear the exclusion', async () => {
  const { getSnapshot } = await renderMenu();

  await press('Set aside');
  await press('Indefinitely');
  await openMenu();

  expect(getSnapshot().recordsById.get(record.id)?.excludedUntil).toBe(INDEFINITE_EXCLUSION);
  expect(screen.getByRole('button', { name: 'Bring back' })).toBeOnTheScreen();
});

it('closes when its record is deleted elsewhere', async () => {
  const { stores } = await renderMenu();

  await act(() => deleteRecord(stores.collection, record.id));
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});
