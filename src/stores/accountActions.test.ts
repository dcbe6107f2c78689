import { drawsTable } from '@/database/draws';
import { createResolution } from '@/domain/duplicateResolution';
import { NO_FILTERS } from '@/domain/filters';
import { readBackup } from '@/services/backup/readBackup';
import { listRollbackFiles } from '@/services/backup/rollbackFiles';
import { updateRecord } from '@/services/collection/recordActions';
import { getOwnerId } from '@/services/sync/ownership';
import { startTestApplication } from '@test/application';
import { buildDraw, buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import {
  EMAIL,
  OTHER_EMAIL,
  signIn,
  startSignedInApplication,
} from '@test/sync/signedInApplication';
import { createJpeg } from '@test/sync/syncBackend';

const HOUR_MS = 60 * 60 * 1000;
const record = buildRecord({ title: 'Mine' });
const otherRecord = buildRecord({ title: 'Theirs' });

beforeEach(() => {
  jest.useFakeTimers();
});

async function startDevice() {
  const group = createResolution([], [record.id, buildRecord().id], 'notDuplicate', TEST_NOW);
  const rows = { records: [record], draws: [buildDraw(record)], duplicateGroups: [group] };
  const device = await startSignedInApplication(rows);
  const { syncServer } = device.services;
  const listTitles = (snapshot = device.getSnapshot()) =>
    snapshot.records.map(({ title }) => title).sort();

  /** Signs in on a new device that holds `records`, and lists what the account then holds. */
  async function listAccountTitles(email: string, records = [] as (typeof record)[]) {
    const other = await startTestApplication({ records, services: { syncServer }, seed: 2 });
    await signIn(other.stores, email);
    other.application.stop();
    return listTitles(other.getSnapshot());
  }
  return { ...device, account: device.stores.account.getState(), listTitles, listAccountTitles };
}

describe('sign out', () => {
  it('keeps the collection and ends the session', async () => {
    const { account, stores, services, requests, listTitles } = await startDevice();
    await account.signOut();
    await updateRecord(stores.collection, record.id, { favorite: true });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(listTitles()).toEqual(['Mine']);
    expect(requests.map(({ route }) => route)).toEqual(['DELETE /auth/session']);
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('does not wait for a server that hangs', async () => {
    const { account, stores, behavior } = await startDevice();
    behavior.delayMs = HOUR_MS;
    void account.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    await account.signOut();
    expect(stores.account.getState().status).toBe('signedOut');
  });
});

describe('another account', () => {
  it('asks after a sign-out, and sends nothing before the answer', async () => {
    const { account, stores, listAccountTitles } = await startDevice();
    await account.signOut();
    expect(await signIn(stores, OTHER_EMAIL)).not.toBeNull();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await listAccountTitles(OTHER_EMAIL)).toEqual([]);
  });

  it('asks after a 401', async () => {
    const { account, stores, behavior } = await startDevice();
    behavior.fault = 'unauthorized';
    await account.syncNow();
    behavior.fault = null;
    expect(await signIn(stores, OTHER_EMAIL)).not.toBeNull();
  });

  it('stays with the first account on cancel', async () => {
    const { account, stores } = await startDevice();
    (await signIn(stores, OTHER_EMAIL))?.cancel();
    await account.syncNow();
    expect(stores.account.getState()).toMatchObject({ status: 'signedIn', email: EMAIL });
  });

  it('copies the collection and leaves the first account unchanged', async () => {
    const { account, stores, listAccountTitles } = await startDevice();
    await listAccountTitles(OTHER_EMAIL, [otherRecord]);
    await (await signIn(stores, OTHER_EMAIL))?.copyCollection();
    await account.syncNow();
    expect(await listAccountTitles(OTHER_EMAIL)).toEqual(['Mine', 'Theirs']);
    expect(await listAccountTitles(EMAIL)).toEqual(['Mine']);
  });

  it('leaves nothing of the first account on replace', async () => {
    const { account, stores, services, getSnapshot, listAccountTitles } = await startDevice();
    const customCoverHash = await stores.covers.writeCover(createJpeg('cover'));
    await updateRecord(stores.collection, record.id, { customCoverHash });
    await account.uploadBackup();
    await account.restoreToAccount(await readBackup(services, await account.downloadBackup()));
    stores.draw.getState().changeFilters({ genres: ['Jazz'] });
    await listAccountTitles(OTHER_EMAIL, [otherRecord]);

    await (await signIn(stores, OTHER_EMAIL))?.replaceCollection();
    await account.syncNow();

    expect([...getSnapshot().recordsById.values()]).toEqual([otherRecord]);
    expect(getSnapshot().duplicateGroups).toEqual([]);
    expect(await stores.collection.database.read(drawsTable.selectRows)).toEqual([]);
    expect(await services.coverStorage.listHashes()).toEqual([]);
    expect(await listRollbackFiles(services)).toEqual([]);
    expect(stores.drawSettings.getState().filters).toEqual(NO_FILTERS);
    expect(await listAccountTitles(OTHER_EMAIL)).toEqual(['Theirs']);
  });

  it('discards a page of the first account that arrives after replace', async () => {
    const { account, stores, behavior, listTitles, listAccountTitles } = await startDevice();
    const conflict = await signIn(stores, OTHER_EMAIL);
    behavior.onRequest = ({ route, since }) =>
      route === 'GET /sync' && since
        ? new Promise((resolve) => setTimeout(resolve, 5000))
        : undefined;
    void account.syncNow();
    await listAccountTitles(EMAIL, [otherRecord]);

    await conflict?.replaceCollection();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(listTitles()).toEqual([]);
  });
});

describe('delete account', () => {
  it('erases the account and keeps the collection, which then has no owner', async () => {
    const { account, stores, listTitles, listAccountTitles } = await startDevice();
    await account.deleteAccount();
    expect(stores.account.getState().status).toBe('signedOut');
    expect(stores.feedback.getState().toast).toBeNull();
    expect(listTitles()).toEqual(['Mine']);
    expect(await getOwnerId(stores.collection)).toBeNull();
    expect(await listAccountTitles(EMAIL)).toEqual([]);
  });

  it('stays signed in when the server fails', async () => {
    const { account, stores, behavior } = await startDevice();
    behavior.fault = 'serverError';
    await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'serviceUnavailable' });
    expect(stores.account.getState().status).toBe('signedIn');
  });

  it('ends the session on the other devices', async () => {
    const { account, services } = await startDevice();
    const other = await startSignedInApplication({ services: { syncServer: services.syncServer } });
    await account.deleteAccount();
    expect(other.stores.account.getState().status).toBe('expired');
  });
});
