// The watch shows the notice and plays the haptic in Swift, which these tests can read but not run.
import { buildDraw, buildRecord, buildRecords } from '../builders';
import { createRequestId, startWithWatch } from '../watch/startWithWatch';
import { findBody } from '../watch/swiftSource';

it('gives the watch the pick, its cover and "Phone not reachable" in advance', async () => {
  const record = buildRecord({ coverUrl: 'https://covers.example/front.jpg' });
  const { getPublishedState } = await startWithWatch({
    records: [record],
    draws: [buildDraw(record)],
  });

  expect(await getPublishedState()).toMatchObject({
    title: record.title,
    subtitle: record.artist,
    record: { cover: expect.any(String) },
    strings: { unreachable: 'Phone not reachable' },
  });
});

it('has Swift source that answers a missing reply with that notice and the failure haptic', () => {
  const missingReplyBranch = findBody('WatchModel.swift', 'finishRequest')
    .find({ rule: { kind: 'guard_statement', regex: '^guard let reply' } })
    .text();

  expect(missingReplyBranch).toContain('requestNotice = state.strings.unreachable');
  expect(missingReplyBranch).toContain('playHaptic(.failure)');
});

it('draws once when Next is pressed again after its reply was lost', async () => {
  const { send, getSnapshot } = await startWithWatch({ records: buildRecords(3) });
  const request = { type: 'next', requestId: createRequestId() };
  const lostReply = await send(request);

  const reply = await send(request);

  expect(reply.state.record).toEqual(lostReply.state.record);
  expect(getSnapshot().recentDraws).toHaveLength(1);
});
