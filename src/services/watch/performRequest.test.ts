import { getCurrentRecord } from '@/domain/collection';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import { createRequestId, startWithWatch } from '@test/watch/startWithWatch';

const FAILURE = { haptic: 'failure', error: 'Not saved. Try again.' };

describe('Next', () => {
  it('stores a draw of the watch and replies with the pick', async () => {
    const { send, getSnapshot } = await startWithWatch({ records: buildRecords(3) });

    const reply = await send({ type: 'next' });

    const { title, artist } = getCurrentRecord(getSnapshot());
    expect(getSnapshot().recentDraws).toMatchObject([{ device: 'watch' }]);
    expect(reply).toMatchObject({ haptic: 'success', state: { title, subtitle: artist } });
  });

  it('uses the filters and the mode of the phone', async () => {
    const single = buildRecord({ speed: 45 });
    const { send, stores, getSnapshot } = await startWithWatch({
      records: [...buildRecords(20, { speed: 33 }), single],
    });
    stores.draw.getState().changeFilters({ speeds: [45] });
    stores.drawSettings.setState({ mode: 'weighted' });

    await send({ type: 'next' });

    expect(getSnapshot().currentDraw).toMatchObject({ recordId: single.id, mode: 'weighted' });
  });

  it('draws once when the same request arrives twice at once', async () => {
    const { send, getSnapshot } = await startWithWatch({ records: buildRecords(3) });
    const request = { type: 'next', requestId: createRequestId() };

    const replies = await Promise.all([send(request), send(request)]);

    expect(getSnapshot().recentDraws).toHaveLength(1);
    expect(replies.map(({ haptic }) => haptic)).toEqual(['success', 'success']);
  });

  it('draws once when the request is repeated after a restart', async () => {
    const request = { type: 'next', requestId: createRequestId() };
    const first = await startWithWatch({ records: buildRecords(3) });
    await first.send(request);
    first.application.stop();

    const restarted = await startWithWatch({ services: first.services });
    await restarted.send(request);

    expect(restarted.getSnapshot().recentDraws).toHaveLength(1);
  });

  it('stores the draw id in lower case', async () => {
    const { send, getSnapshot } = await startWithWatch({ records: buildRecords(3) });
    const requestId = createRequestId();

    await send({ type: 'next', requestId });

    expect(getSnapshot().currentDraw.id).toBe(requestId.toLowerCase());
  });

  it('fails when no record is eligible', async () => {
    const { send } = await startWithWatch();

    expect(await send({ type: 'next' })).toMatchObject({ haptic: 'failure', error: null });
  });

  it('fails and shows no pick when the draw cannot be stored', async () => {
    const { send, connection } = await startWithWatch({ records: buildRecords(3) });
    await connection.execAsync('PRAGMA query_only = ON');

    expect(await send({ type: 'next' })).toMatchObject({ ...FAILURE, state: { record: null } });
  });

  it('plays no haptic on the phone', async () => {
    const { send, services } = await startWithWatch({ records: buildRecords(3) });

    await send({ type: 'next' });

    expect(services.playHaptic).not.toHaveBeenCalled();
  });
});

describe('Undo', () => {
  const records = buildRecords(2);
  const draws = records.map((record) => buildDraw(record));
  const [earlierDraw, latestDraw] = draws;

  it('brings back the previous pick', async () => {
    const { send } = await startWithWatch({ records, draws });

    expect(await send({ type: 'undo', drawId: latestDraw.id })).toMatchObject({
      haptic: 'retry',
      state: { title: records[0].title, undoableDrawId: earlierDraw.id },
    });
  });

  it('undoes one draw when the request is repeated', async () => {
    const { send, getSnapshot } = await startWithWatch({ records, draws });
    await send({ type: 'undo', drawId: latestDraw.id });

    const reply = await send({ type: 'undo', drawId: latestDraw.id });

    expect(reply.haptic).toBe('retry');
    expect(getSnapshot().currentDraw.id).toBe(earlierDraw.id);
  });

  it('keeps a newer draw that the watch has not seen', async () => {
    const { send } = await startWithWatch({ records, draws });

    expect(await send({ type: 'undo', drawId: earlierDraw.id })).toMatchObject({
      ...FAILURE,
      state: { undoableDrawId: latestDraw.id },
    });
  });

  it('fails when there is nothing to undo', async () => {
    const { send } = await startWithWatch({ records });

    expect(await send({ type: 'undo', drawId: latestDraw.id })).toMatchObject(FAILURE);
  });
});

describe('Favourite', () => {
  it.each([true, false])('sets the value %s, also when repeated', async (favorite) => {
    const record = buildRecord({ favorite: !favorite });
    const { send } = await startWithWatch({ records: [record], draws: [buildDraw(record)] });
    await send({ type: 'favorite', recordId: record.id, favorite });

    const reply = await send({ type: 'favorite', recordId: record.id, favorite });

    expect(reply).toMatchObject({ haptic: 'click', state: { record: { favorite } } });
  });

  it('changes the named record when the pick has changed meanwhile', async () => {
    const records = buildRecords(2);
    const { send, getSnapshot } = await startWithWatch({ records, draws: [buildDraw(records[1])] });

    await send({ type: 'favorite', recordId: records[0].id, favorite: true });

    const favorites = getSnapshot().records.filter(({ favorite }) => favorite);
    expect(favorites).toMatchObject([{ id: records[0].id }]);
  });

  it('fails for a deleted record', async () => {
    const record = buildRecord({ deletedAt: TEST_NOW.toISOString() });
    const { send } = await startWithWatch({ records: [record] });

    const reply = await send({ type: 'favorite', recordId: record.id, favorite: true });

    expect(reply).toMatchObject(FAILURE);
  });

  it('fails for an unknown record', async () => {
    const { send } = await startWithWatch();

    const reply = await send({ type: 'favorite', recordId: buildRecord().id, favorite: true });

    expect(reply).toMatchObject(FAILURE);
  });
});

it.each([
  ['no JSON key', {}],
  ['text that is not JSON', { json: '{' }],
  ['an unknown type', { json: JSON.stringify({ type: 'skip', requestId: createRequestId() }) }],
  ['an id that is not a UUID', { json: JSON.stringify({ type: 'next', requestId: '1' }) }],
  [
    'an undo without its draw',
    { json: JSON.stringify({ type: 'undo', requestId: createRequestId() }) },
  ],
])('answers a message with %s and changes nothing', async (_name, envelope) => {
  const record = buildRecord();
  const draws = [buildDraw(record)];
  const { channel, getSnapshot } = await startWithWatch({ records: [record], draws });

  expect(await channel.sendEnvelope(envelope)).toMatchObject(FAILURE);
  expect(getSnapshot().recentDraws).toEqual(draws);
});
