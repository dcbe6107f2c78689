import { buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import { buildRelease } from '@test/fakes/lookupSources';
import * as fc from 'fast-check';

import { createRecordSchema } from './recordSchema';
import { describeMedia, getRecordFields, sanitizeRelease, selectMissingFields } from './release';

const schema = createRecordSchema(TEST_NOW);

it('turns any text and year from a source into a valid record, or into nothing', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 250, size: 'max' }),
    fc.constantFrom('', ' ', 'a\0', '\uD800', 'Basalt'),
  );
  const fields = fc.record({
    artist: text,
    title: text,
    label: text,
    catalogNo: text,
    barcode: text,
    genres: fc.array(text),
    originalYear: fc.integer({ min: 0, max: 9999 }),
  });
  fc.assert(
    fc.property(fields, (values) => {
      const release = sanitizeRelease(buildRelease(values), schema);
      fc.pre(release !== null);
      const details = { ...release, year: release.originalYear, coverUrl: null };
      expect(schema.safeParse(buildRecord(getRecordFields(details))).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});

it('shortens an artist credit that is too long', () => {
  const release = sanitizeRelease(buildRelease({ artist: 'x'.repeat(300) }), schema);

  expect(release?.artist).toBe(`${'x'.repeat(199)}…`);
});

it('names each medium of a box set once', () => {
  const media = [
    { name: 'CD', count: 1 },
    { name: 'Vinyl', count: 1 },
    { name: 'CD', count: 2 },
  ];

  expect(describeMedia(media)).toBe('3 × CD + Vinyl');
});

it('never gives a CD the format or speed of a record', () => {
  const fields = getRecordFields(buildRelease({ medium: 'other', format: 'lp', speed: 33 }));

  expect(fields).toMatchObject({ format: 'other', speed: null });
});

it('selects only the fields that a record lacks', () => {
  const record = buildRecord({ year: 1971, genres: [], label: null });
  const fields = {
    title: 'Other',
    year: 2000,
    genres: ['Jazz'],
    label: null,
    format: 'ep' as const,
  };

  expect(selectMissingFields(record, fields)).toEqual({ genres: ['Jazz'] });
});

it('replaces the default format and source of a draft', () => {
  const fields = { format: 'single', source: 'primary' } as const;

  expect(selectMissingFields(buildRecord({ artist: '', title: '' }), fields)).toEqual(fields);
});
