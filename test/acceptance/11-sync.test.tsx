import { act, screen } from '@testing-library/react-native';

import { setFavorite } from '@/services/collection/recordActions';
import { CHANGE_DELAY_MS } from '@/services/sync/SyncSession';

import { buildRecord } from '../builders';
import { advanceTime, press, renderApp } from '../renderApp';
import { signIn, startSignedInApplication } from '../sync/signedInApplication';

it('shows a record favourited on device A as a favourite on device B', async () => {
  jest.useFakeTimers();
  const record = buildRecord({ title: 'Slow Tide' });
  const deviceA = await startSignedInApplication({ records: [record] });
  const { syncServer } = deviceA.services;
  const deviceB = await renderApp({ url: '/crate', services: { syncServer }, seed: 2 });
  await act(() => signIn(deviceB.stores));
  await press(/Slow Tide/);
  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();

  await setFavorite(deviceA.stores.collection, record.id, true);
  await advanceTime(CHANGE_DELAY_MS);

  expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked();
});
