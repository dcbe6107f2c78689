import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RecordChanges } from '@/domain/record';
import { updateRecord } from '@/services/collection/recordActions';
import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { EMAIL, signIn } from '@test/sync/signedInApplication';

const record = buildRecord({ title: 'Slow Tide' });

async function renderSignedIn(url: string) {
  const app = await renderApp({ url, records: [record] });
  await act(() => signIn(app.stores));
  async function editRecord(changes: RecordChanges) {
    await act(() => updateRecord(app.stores.collection, record.id, changes));
    await advanceTime(1000);
  }
  return { ...app, editRecord, behavior: app.services.syncServer.behavior };
}

describe('status in Settings', () => {
  it('says that a build without a server cannot sync', async () => {
    await renderApp({ url: '/settings', services: { syncServer: null } });
    expect(screen.getByText('Sync isn’t set up in this build')).toBeOnTheScreen();
  });

  it('says when it last synced', async () => {
    const { services, stores } = await renderSignedIn('/settings');
    services.clock.advance(5 * 60 * 1000);
    await act(() => stores.time.getState().refreshTime());
    expect(screen.getByText('Synced 5 minutes ago')).toBeOnTheScreen();
  });

  it('counts the changes that wait while offline', async () => {
    const { services, editRecord } = await renderSignedIn('/settings');
    await act(() => services.network.setOnline(false));
    await editRecord({ favorite: true });
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    const { behavior } = await renderSignedIn('/settings');
    behavior.fault = 'serverError';
    await press('Sync now');
    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();

    behavior.fault = null;
    await press('Try again');
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it('lists a rejected record with the reason and opens its form', async () => {
    const { editRecord, getPathname } = await renderSignedIn('/settings');
    await editRecord({ year: 3000 });
    await press(/Slow Tide.*didn’t accept this field: Year/);
    expect(getPathname()).toBe(`/edit/${record.id}`);
  });

  it('offers "Sign in again" with the address after a 401', async () => {
    const { behavior } = await renderSignedIn('/settings');
    behavior.fault = 'unauthorized';
    await press('Sync now');
    await press('Sign in again');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('account', () => {
  it.each([
    ['Sign out', 'Sign out?'],
    ['Delete account', 'Delete your account?'],
  ])('asks before "%s", which keeps the collection', async (label, question) => {
    const { getSnapshot } = await renderSignedIn('/account');
    await press(label);
    expect(screen.getByText(question)).toBeOnTheScreen();

    await fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1)!);
    await advanceTime();
    expect(screen.getByRole('button', { name: /Sign in to sync/ })).toBeOnTheScreen();
    expect(getSnapshot().records).toEqual([record]);
  });
});

describe('backup in the account', () => {
  it('saves a backup and restores it', async () => {
    const { editRecord, getSnapshot } = await renderSignedIn('/backup');
    await press('Save a backup to your account');
    await press('Save backup');
    await screen.findByText('Backup saved to your account');
    await editRecord({ title: 'Edited' });

    await press('Restore from your account');
    expect(await screen.findByText('Every device will change')).toBeOnTheScreen();
    await press('Replace my collection');
    expect(getSnapshot().records[0]?.title).toBe('Slow Tide');
  });

  it('says when the account has no backup', async () => {
    await renderSignedIn('/backup');
    await press('Restore from your account');
    expect(screen.getByText('Your account has no backup yet.')).toBeOnTheScreen();
  });
});
