import { buildRecord } from '@test/builders';
import examples from '@test/fixtures/watch-messages.json';
import { startWithWatch } from '@test/watch/startWithWatch';

import { decodeRequest, watchRequestSchema } from './contract';

const { state: exampleState } = examples.replyToNext;

function startWithExampleRecord() {
  const { record, title, subtitle: artist } = exampleState;
  return startWithWatch({ records: [buildRecord({ id: record.id, title, artist })] });
}

it('has an example of every request', () => {
  const requests = examples.requests.map((request) =>
    decodeRequest({ json: JSON.stringify(request) }),
  );

  expect(requests.map(({ type }) => type)).toEqual(
    watchRequestSchema.options.map(({ shape }) => shape.type.value),
  );
});

it('answers the example of Next with the example reply', async () => {
  const { send } = await startWithExampleRecord();

  expect(await send(examples.requests[1])).toEqual({
    ...examples.replyToNext,
    state: { ...exampleState, revision: expect.any(Number) },
  });
});

it('answers each example request with its own haptic', async () => {
  const { send } = await startWithExampleRecord();

  const haptics = [];
  for (const request of examples.requests) haptics.push((await send(request)).haptic);

  expect(haptics).toEqual([null, 'success', 'retry', 'click']);
});
