import { setFavorite, updateRecord } from '@/services/collection/recordActions';
import { REQUEST_TIMEOUT_MS } from '@/services/sync/sendRequest';
import { CHANGE_DELAY_MS } from '@/services/sync/SyncSession';
import { startTestApplication } from '@test/application';
import { buildRecord, buildRecords } from '@test/builders';
import { createFakeKeyValueStorage } from '@test/fakes/keyValueStorage';
import { createTestSyncServer } from '@test/services/syncServices';
import { EMAIL, signIn, startSignedInApplication } from '@test/sync/signedInApplication';

const HOUR_MS = 60 * 60 * 1000;
const record = buildRecord();
const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => {
  jest.useFakeTimers();
});

async function startDevice() {
  const device = await startSignedInApplication({ records: [record] });
  return {
    ...device,
    getStatus: () => device.stores.syncStatus.getState(),
    countRequests: (route: string) => device.requests.filter((each) => each.route === route).length,
    editRecord: (title = 'Edited') => updateRecord(device.stores.collection, record.id, { title }),
    async restart(services = {}) {
      device.application.stop();
      const restarted = await startTestApplication({
        services: { ...device.services, ...services },
      });
      await advanceTime();
      return restarted.stores;
    },
  };
}

describe('triggers', () => {
  it('never contacts the server while signed out', async () => {
    const syncServer = createTestSyncServer();
    syncServer.behavior.onRequest = jest.fn();
    const openSocket = jest.spyOn(syncServer, 'openSocket');
    const { stores, services } = await startTestApplication({
      records: [record],
      services: { syncServer },
    });
    await setFavorite(stores.collection, record.id, true);
    stores.time.getState().notifyForeground();
    services.network.setOnline(true);
    await stores.account.getState().syncNow();
    await advanceTime(HOUR_MS);
    expect(syncServer.behavior.onRequest).not.toHaveBeenCalled();
    expect(openSocket).not.toHaveBeenCalled();
  });

  it('pushes a burst of changes once, shortly after', async () => {
    const { editRecord, countRequests, getStatus } = await startDevice();
    for (const title of ['One', 'Two', 'Three']) await editRecord(title);
    await advanceTime(CHANGE_DELAY_MS - 1);
    expect([countRequests('POST /sync'), getStatus().pendingCount]).toEqual([0, 1]);
    await advanceTime(1);
    expect([countRequests('POST /sync'), getStatus().pendingCount]).toEqual([1, 0]);
  });

  it('makes no request while nothing changes', async () => {
    const { requests } = await startDevice();
    await advanceTime(HOUR_MS);
    expect(requests).toEqual([]);
  });

  it('pulls on a return to the foreground', async () => {
    const { stores, countRequests } = await startDevice();
    stores.time.getState().notifyForeground();
    await advanceTime();
    expect(countRequests('GET /sync')).toBeGreaterThan(0);
  });

  it('holds changes while offline and pushes them on reconnection', async () => {
    const { services, editRecord, getStatus, requests } = await startDevice();
    services.network.setOnline(false);
    await editRecord();
    await advanceTime(HOUR_MS);
    expect(requests).toEqual([]);
    expect(getStatus()).toMatchObject({ activity: 'offline', pendingCount: 1 });

    services.network.setOnline(true);
    await advanceTime();
    expect(getStatus()).toMatchObject({ activity: 'idle', pendingCount: 0 });
  });

  it('runs one sync at a time', async () => {
    const { stores, behavior, countRequests } = await startDevice();
    behavior.delayMs = 100;
    for (let count = 0; count < 5; count += 1) {
      void stores.account.getState().syncNow();
      await advanceTime(10);
    }
    expect(countRequests('GET /sync')).toBe(1);
    await advanceTime(1000);
    expect(countRequests('GET /sync')).toBe(2);
  });

  it('draws while the server is slow', async () => {
    const { stores, behavior, getStatus, getSnapshot } = await startDevice();
    behavior.delayMs = 10_000;
    void stores.account.getState().syncNow();
    await advanceTime();
    await stores.draw.getState().draw();
    expect([getStatus().activity, getSnapshot().currentDraw?.recordId]).toEqual([
      'syncing',
      record.id,
    ]);
  });

  it('reports the progress of a large first sync', async () => {
    const { stores } = await startTestApplication({ records: buildRecords(2500) });
    const pushedCounts = new Set<number>();
    stores.syncStatus.subscribe(({ progress }) => {
      if (progress?.phase === 'push') pushedCounts.add(progress.doneCount);
    });
    await signIn(stores);
    expect([...pushedCounts]).toEqual([0, 1000, 2000]);
    expect(stores.syncStatus.getState().progress).toBeNull();
  });
});

describe('failures', () => {
  it('retries with a doubling delay until the server answers', async () => {
    const { behavior, editRecord, getStatus } = await startDevice();
    const times: number[] = [];
    behavior.onRequest = () => void times.push(Date.now());
    behavior.fault = 'serverError';
    await editRecord();
    await advanceTime(40_000);
    expect(getStatus()).toMatchObject({ activity: 'failed', pendingCount: 1 });
    const exponents = times
      .slice(1, 5)
      .map((time, index) => Math.log2((time - times[index]!) / 1000));
    expect(exponents.map(Math.floor)).toEqual([0, 1, 2, 3]);

    behavior.fault = null;
    await advanceTime(HOUR_MS);
    expect(getStatus()).toMatchObject({ activity: 'idle', pendingCount: 0 });
  });

  it('counts 15 seconds without an answer as a failure', async () => {
    const { stores, behavior, getStatus } = await startDevice();
    behavior.delayMs = HOUR_MS;
    void stores.account.getState().syncNow();
    await advanceTime(REQUEST_TIMEOUT_MS - 1);
    expect(getStatus().activity).toBe('syncing');
    await advanceTime(1);
    expect(getStatus()).toMatchObject({ activity: 'failed', error: { code: 'timeout' } });
  });

  it('reopens the socket after an outage', async () => {
    const { stores, services, behavior } = await startDevice();
    behavior.fault = 'unreachable';
    stores.time.getState().notifyForeground();
    await advanceTime(10_000);
    behavior.fault = null;
    await advanceTime(HOUR_MS);

    const { syncServer } = services;
    await startSignedInApplication({ records: [buildRecord()], services: { syncServer }, seed: 2 });
    expect(stores.collection.store.getState().records).toHaveLength(2);
  });

  it('goes local-only on a 401 and sends the pending change after the next sign-in', async () => {
    const { stores, services, behavior, editRecord, requests } = await startDevice();
    behavior.fault = 'unauthorized';
    await editRecord();
    await advanceTime(HOUR_MS);
    expect(stores.account.getState()).toMatchObject({ status: 'expired', email: EMAIL });
    expect(requests).toHaveLength(1);

    behavior.fault = null;
    expect(await signIn(stores)).toBeNull();
    const other = await startSignedInApplication({ services: { syncServer: services.syncServer } });
    expect(other.getSnapshot().records[0]?.title).toBe('Edited');
  });

  it('retries a rejected record on "Sync now"', async () => {
    const { stores, countRequests } = await startDevice();
    await updateRecord(stores.collection, record.id, { year: 3000 });
    await advanceTime(HOUR_MS);
    await stores.account.getState().syncNow();
    expect(countRequests('POST /sync')).toBe(2);
  });
});

describe('the stored session', () => {
  it('keeps the token in secure storage only', async () => {
    const { services, stores, requests } = await startDevice();
    await stores.account.getState().syncNow();
    const token = requests[0]!.token;
    expect([...services.secureStorage.values.values()].join()).toContain(token);
    expect([...services.preferences.values.values()].join()).not.toContain(token);
  });

  it('pushes the changes of the last run after a restart', async () => {
    const { editRecord, restart, countRequests } = await startDevice();
    await editRecord();
    await restart();
    expect(countRequests('POST /sync')).toBe(1);
  });

  it('stores a renewed token', async () => {
    const { stores, behavior, requests, restart } = await startDevice();
    behavior.isRenewingTokens = true;
    await stores.account.getState().syncNow();
    await restart();
    expect(requests[1]!.token).not.toBe(requests[0]!.token);
  });

  it('stays expired after a restart', async () => {
    const { stores, behavior, restart } = await startDevice();
    behavior.fault = 'unauthorized';
    await stores.account.getState().syncNow();
    behavior.fault = null;
    expect((await restart()).account.getState().status).toBe('expired');
  });

  it('drops a session that the keychain kept from an earlier install', async () => {
    const { secureStorage, syncServer } = (await startDevice()).services;
    const { stores } = await startTestApplication({ services: { secureStorage, syncServer } });
    expect(stores.account.getState().status).toBe('signedOut');
    expect(secureStorage.values.size).toBe(0);
  });

  it('reads a locked keychain again on foreground', async () => {
    const { services, restart } = await startDevice();
    const secureStorage = {
      ...createFakeKeyValueStorage(),
      getItem: () => Promise.reject(new Error('locked')),
    };
    const stores = await restart({ secureStorage });
    expect(stores.account.getState().status).toBe('signedOut');

    Object.assign(secureStorage, services.secureStorage);
    stores.time.getState().notifyForeground();
    await advanceTime();
    expect(stores.account.getState().status).toBe('signedIn');
  });
});
