import { z } from 'zod';

import {
  envelopeSchema,
  watchRecordSchema,
  watchReplySchema,
  watchRequestSchema,
  watchStateSchema,
  watchStringsSchema,
} from '@/services/watch/contract';
import { DARK_COLORS } from '@/theme/colors';

import { startWithWatch } from './startWithWatch';
import {
  findBody,
  findSyntaxErrors,
  readEnumCases,
  readProperties,
  readStringArguments,
  readSwiftFile,
  SWIFT_FILE_NAMES,
} from './swiftSource';

const STRUCTS = [
  ['WatchRecord', watchRecordSchema],
  ['WatchStrings', watchStringsSchema],
  ['WatchState', watchStateSchema],
  ['WatchReply', watchReplySchema],
] as const;

const ENUMS = [
  ['RequestType', { options: watchRequestSchema.options.map(({ shape }) => shape.type.value) }],
  ['Haptic', watchReplySchema.shape.haptic.unwrap()],
  ['Script', watchStateSchema.shape.script],
] as const;

function getSwiftType(schema: z.core.$ZodType): string | undefined {
  if (schema instanceof z.ZodNullable) return `${getSwiftType(schema.unwrap())}?`;
  if (schema instanceof z.ZodBase64) return 'Data';
  const namedType = [...STRUCTS, ...ENUMS].find(([, namedSchema]) => namedSchema === schema);
  const primitiveTypes = { string: 'String', boolean: 'Bool', number: 'Int64' };
  return namedType?.[0] ?? primitiveTypes[schema._zod.def.type];
}

describe('syntax', () => {
  it.each(SWIFT_FILE_NAMES)('%s parses', (fileName) => {
    expect(findSyntaxErrors(readSwiftFile(fileName))).toEqual([]);
  });

  it.each(['func run() { print(1 }', 'struct Point { let = }'])('rejects %s', (source) => {
    expect(findSyntaxErrors(source)).not.toEqual([]);
  });
});

describe('messages', () => {
  it.each(STRUCTS)('%s has the keys and types of the contract', (name, schema) => {
    const expected = Object.entries(schema.shape).map(([key, type]) => [key, getSwiftType(type)]);

    expect(readProperties(name)).toEqual(Object.fromEntries(expected));
  });

  it('WatchRequest has the keys of every request', () => {
    const expectedKeys = watchRequestSchema.options.flatMap(({ shape }) => Object.keys(shape));

    expect(new Set(Object.keys(readProperties('WatchRequest')))).toEqual(new Set(expectedKeys));
  });

  it.each(ENUMS)('%s has the cases of the contract', (name, schema) => {
    expect(readEnumCases(name)).toEqual(schema.options);
  });

  it('Envelope has the key of the contract', () => {
    const [key] = Object.keys(envelopeSchema.shape);

    expect(findBody('Messages.swift', 'Envelope').text()).toContain(`let key = "${key}"`);
  });
});

it('shows the English strings of the phone before its first contact', async () => {
  const { send } = await startWithWatch();
  const { strings, subtitle } = (await send({ type: 'refresh' })).state;

  expect(readStringArguments('StateCache.swift')).toMatchObject({ ...strings, subtitle });
});

it('uses the dark colours of the phone', () => {
  const matches = readSwiftFile('Theme.swift').matchAll(/let (\w+) = Color\(hex: "(.*)"\)/g);
  const colors = Object.fromEntries(Array.from(matches, ([, name, hex]) => [name, hex]));

  expect(colors).toHaveProperty('accent');
  expect(DARK_COLORS).toMatchObject(colors);
});
