import { createHash } from 'node:crypto';
import { once, EventEmitter } from 'node:events';

import { createResolution } from '@/domain/duplicateResolution';
import type { PushRequest } from '@/services/sync/apiTypes';
import { createLiveUpdates } from '@/services/sync/liveUpdates';
import { sendRequest } from '@/services/sync/sendRequest';
import { createSyncApi, requestCode, verifyCode } from '@/services/sync/syncApi';

import { buildDraw, buildRecord, buildRecords } from '../builders';
import { TEST_NOW } from '../fakes/clock';
import { createFakeNetwork } from '../fakes/network';
import {
  createEmail,
  createFakeBackend,
  createJpeg,
  createSession,
  SERVER_START_TIMEOUT_MS,
  startRealBackend,
  type SyncBackend,
} from './syncBackend';

const LATER = '2027-01-10T12:00:00.001Z';
const WRONG_CODE = '00000000';
const NO_ROWS = { records: [], draws: [], duplicateGroups: [] };

const getHash = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

async function* splitBytes(bytes: Uint8Array, index: number) {
  yield bytes.slice(0, index);
  yield bytes.slice(index);
}

describe.each([
  ['the in-memory server', async () => createFakeBackend()],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend: () => Promise<SyncBackend>) => {
  let backend: SyncBackend;
  beforeAll(async () => {
    backend = await startBackend();
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => backend.stop());

  const getTransport = () => ({ server: backend.server, network: createFakeNetwork() });
  const createApi = (token: string) =>
    createSyncApi(getTransport(), { getToken: () => token, renewToken() {} });

  async function signIn(email = createEmail()) {
    const session = await createSession(backend, email);
    const api = createApi(session.token);
    const push = (rows: Partial<PushRequest>) => api.pushRows({ ...NO_ROWS, ...rows });
    return { ...session, email, api, push };
  }

  it('reports that it is healthy', async () => {
    const response = await sendRequest(getTransport(), { method: 'GET', url: '/health' });
    expect(response.status).toBe(200);
  });

  describe('sign-in', () => {
    const invalidCode = { code: 'invalidCode' };

    it('gives one user id to an address in any letter case', async () => {
      const first = await signIn();
      expect((await signIn(first.email.toUpperCase())).userId).toBe(first.userId);
    });

    it('refuses an invalid address', async () => {
      const request = requestCode(getTransport(), { email: 'no-at-sign' });
      await expect(request).rejects.toMatchObject({ code: 'invalidEmail' });
    });

    it('accepts a code only once', async () => {
      const { email } = await signIn();
      const request = verifyCode(getTransport(), { email, code: await backend.readCode(email) });
      await expect(request).rejects.toMatchObject(invalidCode);
    });

    it('refuses the right code after five wrong ones', async () => {
      const email = createEmail();
      await requestCode(getTransport(), { email });
      const codes = [...Array(5).fill(WRONG_CODE), await backend.readCode(email)];
      for (const code of codes) {
        await expect(verifyCode(getTransport(), { email, code })).rejects.toMatchObject(
          invalidCode,
        );
      }
    });

    it('refuses a sixth code within an hour and says when to retry', async () => {
      const email = createEmail();
      for (let count = 0; count < 5; count += 1) await requestCode(getTransport(), { email });
      const error = await requestCode(getTransport(), { email }).catch((failure) => failure);
      expect(error.code).toBe('rateLimited');
      expect(error.retryAfterMs).toBeGreaterThan(55 * 60 * 1000);
    });

    it('ends only the session that signs out', async () => {
      const first = await signIn();
      const second = await signIn(first.email);
      await first.api.deleteSession();
      await expect(first.api.pullPage(null)).rejects.toMatchObject({ code: 'unauthorized' });
      await expect(second.api.pullPage(null)).resolves.toMatchObject(NO_ROWS);
    });

    it('forgets the rows and sessions of a deleted account', async () => {
      const { api, email, push } = await signIn();
      await push({ records: [buildRecord()] });
      await api.deleteAccount();
      await expect(api.pullPage(null)).rejects.toMatchObject({ code: 'unauthorized' });
      await expect((await signIn(email)).api.pullPage(null)).resolves.toMatchObject(NO_ROWS);
    });
  });

  describe('rows', () => {
    it('returns pushed rows unchanged', async () => {
      const { api, push } = await signIn();
      const record = buildRecord({ artist: 'Björk 🎵', genres: ['Pop'], speed: 45, year: 1995 });
      const group = createResolution([], [record.id, buildRecord().id], 'merged', TEST_NOW);
      const rows = { records: [record], draws: [buildDraw(record)], duplicateGroups: [group] };
      await push(rows);
      expect(await api.pullPage(null)).toMatchObject({ ...rows, hasMore: false });
    });

    it('returns only what changed after the cursor', async () => {
      const { api, push } = await signIn();
      await push({ records: [buildRecord()] });
      const { lastPulledAt } = await api.pullPage(null);
      const records = [buildRecord()];
      await push({ records });
      expect((await api.pullPage(lastPulledAt)).records).toEqual(records);
    });

    it("does not show one user's rows to another", async () => {
      await (await signIn()).push({ records: [buildRecord()] });
      expect(await (await signIn()).api.pullPage(null)).toMatchObject(NO_ROWS);
    });

    it('accepts a newer record and returns its own for a tie', async () => {
      const { push } = await signIn();
      const record = buildRecord();
      const newer = { ...record, title: 'Newer', updatedAt: LATER };
      await push({ records: [record] });
      expect((await push({ records: [newer] })).superseded.records).toEqual([]);
      const tie = await push({ records: [{ ...newer, title: 'Tie' }] });
      expect(tie.superseded.records).toEqual([newer]);
    });

    it('never clears undone', async () => {
      const { push } = await signIn();
      const draw = buildDraw(buildRecord());
      await push({ draws: [draw] });
      await push({ draws: [{ ...draw, undone: true }] });
      expect((await push({ draws: [draw] })).superseded.draws).toEqual([{ ...draw, undone: true }]);
    });

    it('keeps the later resolution', async () => {
      const { push } = await signIn();
      const ids = buildRecords(2).map(({ id }) => id);
      const later = createResolution([], ids, 'merged', new Date(LATER));
      await push({ duplicateGroups: [later] });
      const response = await push({
        duplicateGroups: [createResolution([], ids, 'open', TEST_NOW)],
      });
      expect(response.superseded.duplicateGroups).toEqual([later]);
    });

    it('rejects an invalid and a repeated row and stores the rest', async () => {
      const { api, push } = await signIn();
      const [valid, invalid] = [buildRecord(), buildRecord({ year: 1899 })];
      const { rejected } = await push({ records: [invalid, valid, valid] });
      expect(rejected).toEqual([
        { table: 'records', id: invalid.id, reason: 'invalidField', field: 'year' },
        { table: 'records', id: valid.id, reason: 'duplicateId', field: null },
      ]);
      expect((await api.pullPage(null)).records).toEqual([valid]);
    });

    it('refuses more than 1,000 rows', async () => {
      const request = (await signIn()).push({ records: buildRecords(1001) });
      await expect(request).rejects.toMatchObject({ code: 'tooManyRows' });
    });

    it('ends a page where a push ends', async () => {
      const { api, push } = await signIn();
      for (let count = 0; count < 4; count += 1) await push({ records: buildRecords(900) });
      const first = await api.pullPage(null);
      const second = await api.pullPage(first.lastPulledAt);
      expect([first.records.length, first.hasMore]).toEqual([2700, true]);
      expect([second.records.length, second.hasMore]).toEqual([900, false]);
    });

    it('answers a pull or push of a purged record with its tombstone', async () => {
      const { api, push } = await signIn();
      const record = buildRecord({ deletedAt: TEST_NOW.toISOString() });
      await push({ records: [record] });
      await backend.purgeDeletedRecords();
      const response = await push({ records: [{ ...record, deletedAt: null, updatedAt: LATER }] });
      const tombstone = { records: [], purgedRecordIds: [record.id] };
      expect(response.superseded).toMatchObject(tombstone);
      expect(await api.pullPage(null)).toMatchObject(tombstone);
    });
  });

  describe('files', () => {
    const cover = createJpeg('\r\n--\r\n\0ÿ');

    it('returns the bytes of a cover', async () => {
      const { api } = await signIn();
      await api.uploadCover(getHash(cover), cover);
      expect(await api.downloadCover(getHash(cover))).toEqual(cover);
    });

    it.each([
      ['hashMismatch', cover, getHash(createJpeg('other'))],
      ['unsupportedImage', Buffer.from('text'), getHash(Buffer.from('text'))],
    ])('refuses a cover with %s', async (code, bytes, hash) => {
      await expect((await signIn()).api.uploadCover(hash, bytes)).rejects.toMatchObject({ code });
    });

    it('has no cover or backup in a new account', async () => {
      const { api } = await signIn();
      await expect(api.downloadCover(getHash(cover))).rejects.toMatchObject({ code: 'notFound' });
      await expect(api.downloadBackup()).rejects.toMatchObject({ code: 'noBackup' });
    });

    it('returns the latest backup, with a character split across chunks intact', async () => {
      const { api } = await signIn();
      const bytes = Uint8Array.from(Buffer.from('{"ö":"🎵"}\n'));
      await api.uploadBackup(splitBytes(Buffer.from('{}'), 1));
      await api.uploadBackup(splitBytes(bytes, 3));
      expect(await api.downloadBackup()).toEqual(bytes);
    });
  });

  describe('live updates', () => {
    const events = new EventEmitter();
    let token: string;
    const createSocket = () =>
      createLiveUpdates({
        server: backend.server,
        random: () => 0,
        getToken: () => token,
        onChange: () => events.emit('change'),
        onUnauthorized: () => events.emit('unauthorized'),
      });

    async function openSocket() {
      const session = await signIn();
      token = session.token;
      const socket = createSocket();
      const accepted = once(events, 'change');
      socket.connect();
      await accepted;
      return { ...session, socket };
    }

    it('reports a change once it can be pulled', async () => {
      const { api, push, socket } = await openSocket();
      const pulled = once(events, 'change').then(() => api.pullPage(null));
      await push({ records: [buildRecord()] });
      expect((await pulled).records).toHaveLength(1);
      socket.disconnect();
    });

    it('closes as unauthorized when the session ends', async () => {
      const { api } = await openSocket();
      const closed = once(events, 'unauthorized');
      await api.deleteSession();
      await expect(closed).resolves.toEqual([]);
    });
  });
});
