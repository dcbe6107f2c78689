import { createRecordSchema } from '@/domain/recordSchema';

import fixture from '../fixtures/record-validation-cases.json';

// The server runs the same cases, so it rejects no record that the app accepts.
const schema = createRecordSchema(new Date(fixture.now));

it.each(fixture.cases)('$name', ({ changes, invalidField }) => {
  const { error } = schema.safeParse({ ...fixture.baseRecord, ...changes });
  expect(error?.issues[0]?.path[0] ?? null).toBe(invalidField);
});
