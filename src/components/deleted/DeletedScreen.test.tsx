import { buildRecord } from '@test/builders';
import { DAY_MS } from '@test/fakes/clock';
import { advanceTime, press, renderApp, TABLET_WINDOW } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

import { updateSyncState } from '@/database/syncState';

const record = buildRecord({
  artist: 'Cinder Choir',
  title: 'Embers',
  deletedAt: '2027-01-07T12:00:00.000Z',
});

it('shows the remaining days', async () => {
  await renderApp({ url: '/deleted', records: [record] });

  expect(
    screen.getByRole('button', { name: 'Embers, Cinder Choir, 27 days left' }),
  ).toBeOnTheScreen();
});

it('opens a deleted record beside the list in a wide window', async () => {
  await renderApp({ url: '/deleted', records: [record], window: TABLET_WINDOW });

  await press(/^Embers, /);

  expect(screen.getByText('This record is deleted')).toBeOnTheScreen();
});

it('hides an expired record that waits for the server to erase it', async () => {
  const { connection, services, stores, getSnapshot } = await renderApp({
    url: '/deleted',
    records: [record],
  });
  await updateSyncState(connection, { ownerUserId: 'user-id', lastPulledAt: null });

  services.clock.advance(27 * DAY_MS);
  await act(() => stores.time.getState().notifyForeground());
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Nothing deleted' })).toBeOnTheScreen();
  expect(getSnapshot().deletedRecords).toEqual([record]);
});
