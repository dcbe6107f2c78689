import { act, screen } from '@testing-library/react-native';

import { createBackupFile, selectAllRows } from '@test/backup';
import { buildRecord, buildRecords } from '@test/builders';
import { createPickedFile } from '@test/fakes/files';
import { advanceTime, press, renderApp } from '@test/renderApp';

import type { PickedFile } from '@/services/files/FileServices';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakeSyncServer/fakeSignIn';

const currentRecords = buildRecords(2);
const backupRecords = [...buildRecords(3), buildRecord({ kind: 'wishlist' })];

function renderBackupScreen(records = currentRecords) {
  return renderApp({ url: '/backup', records });
}

async function chooseFile(file?: PickedFile, records = currentRecords) {
  const pickedFile = file ?? (await createBackupFile({ records: backupRecords }));
  const app = await renderBackupScreen(records);
  app.services.pickFile.mockResolvedValue(pickedFile);
  await press('Choose a backup file');
  return app;
}

describe('backing up', () => {
  it('shares the collection', async () => {
    const { services } = await renderBackupScreen();

    await press('Back up now');

    expect(JSON.parse(services.sharedFiles[0]!.text).records).toMatchObject(currentRecords);
  });

  it('is not offered for an empty collection', async () => {
    await renderBackupScreen([]);

    expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
  });

  it('says when the file could not be written', async () => {
    const { services } = await renderBackupScreen();
    services.shareFile.mockRejectedValue(new Error('storage is full'));

    await press('Back up now');

    expect(screen.getByRole('alert')).toHaveTextContent(/The backup wasn’t made/);
  });
});

describe('restoring', () => {
  it('compares the backup with the collection before it replaces anything', async () => {
    const { getSnapshot } = await chooseFile();

    expect(screen.getByLabelText('Crate: 2 now, 3 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wishlist: 0 now, 1 in the backup')).toBeOnTheScreen();
    expect(getSnapshot().records).toEqual(currentRecords);
  });

  it('replaces the collection once confirmed', async () => {
    const { getSnapshot } = await chooseFile();

    await press('Replace my collection');

    expect(getSnapshot().records).toEqual(backupRecords);
    expect(screen.getByText('Collection restored')).toBeOnTheScreen();
  });

  it('does not warn of a replacement on a new install', async () => {
    await chooseFile(undefined, []);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(screen.queryByText(/This replaces/)).toBeNull();
  });

  it('changes nothing when cancelled', async () => {
    const { getSnapshot } = await chooseFile();

    await press('Cancel');

    expect(getSnapshot().records).toEqual(currentRecords);
  });

  it('shows no sheet when the picker is cancelled', async () => {
    await renderBackupScreen();

    await press('Choose a backup file');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it.each([
    ['{"name":"notes"}', /isn’t a Sleevepick backup/],
    ['{"version":2,"exportedAt":"","records":[]}', /Update the app/],
    ['{"version":1,"exportedAt":"","records":[{"id"', /end of the file is missing/],
    ['{"version":1,"exportedAt":"","records":[1],"draws":[]}', /is damaged/],
  ])('refuses %s with the cause and changes nothing', async (text, expectedCause) => {
    const { stores } = await chooseFile(createPickedFile('file.json', text));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause);
    expect((await selectAllRows(stores)).records).toEqual(currentRecords);
  });

  it('names the size limit for a file past it', async () => {
    await chooseFile({ name: 'large.json', size: 600_000_000, readBytes: jest.fn() });

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 MB/);
  });

  it('can be tried again after a failure', async () => {
    const { services, getSnapshot } = await chooseFile();
    jest.spyOn(services.privateFiles, 'writeFile').mockRejectedValueOnce(new Error('full'));
    await press('Replace my collection');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing changed/);

    await press('Replace my collection');

    expect(getSnapshot().records).toEqual(backupRecords);
  });
});

describe('while signed in', () => {
  async function renderSignedIn() {
    const app = await renderBackupScreen();
    const account = app.stores.account.getState();
    await act(async () => {
      await account.requestCode('collector@example.com');
      await account.signIn('collector@example.com', FAKE_SIGN_IN_CODE);
    });
    await advanceTime();
    app.services.pickFile.mockResolvedValue(await createBackupFile({ records: backupRecords }));
    return app;
  }

  it('keeps the session token out of the backup', async () => {
    const { services } = await renderSignedIn();
    const { token } = JSON.parse((await services.secureStorage.getItem('session'))!);

    await press('Back up now');

    expect(services.sharedFiles[0]!.text).not.toContain(token);
  });

  it('says that every device will change', async () => {
    await renderSignedIn();

    await press('Choose a backup file');

    expect(screen.getByText('Every device will change')).toBeOnTheScreen();
  });

  it('says that later plays stay', async () => {
    await renderSignedIn();

    await press('Choose a backup file');

    expect(screen.getByText(/Plays since the backup are kept/)).toBeOnTheScreen();
  });

  it('deletes the records that the backup lacks, so that other devices follow', async () => {
    const { getSnapshot } = await renderSignedIn();
    await press('Choose a backup file');

    await press('Replace my collection');

    expect(getSnapshot().records).toHaveLength(backupRecords.length);
    expect(getSnapshot().deletedRecords).toHaveLength(currentRecords.length);
  });

  it('changes nothing when the server is unreachable', async () => {
    const { services, getSnapshot } = await renderSignedIn();
    await press('Choose a backup file');
    services.syncServer.behavior.fault = 'unreachable';

    await press('Replace my collection');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing changed.*server/);
    expect(getSnapshot().records).toEqual(currentRecords);
  });
});

describe('the previous collection', () => {
  it('can be brought back after a restart', async () => {
    const { services, unmount, application } = await chooseFile();
    await press('Replace my collection');
    await unmount();
    application.stop();
    const { getSnapshot } = await renderApp({ url: '/backup', services });

    await press(/^Bring it back/);
    await press('Replace my collection');

    expect(getSnapshot().records).toEqual(currentRecords);
  });

  it('is erased once discarding it is confirmed', async () => {
    const { services } = await chooseFile();
    await press('Replace my collection');

    await press('Discard it');
    await press('Discard');

    expect(await services.privateFiles.listFiles()).toEqual([]);
    expect(screen.queryByRole('button', { name: /^Bring it back/ })).toBeNull();
  });
});
