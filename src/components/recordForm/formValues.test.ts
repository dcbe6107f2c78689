import { buildRecord } from '@test/builders';

import { createFormSchema, getFormValues, type FormValues } from './formValues';

const schema = createFormSchema(new Date('2027-06-01T12:00:00.000Z'));

function parseValues(values: Partial<FormValues>) {
  return schema.safeParse({ ...getFormValues(buildRecord()), ...values });
}

it.each([
  ['artist', '  Basalt ', 'Basalt'],
  ['title', '🎷'.repeat(200), '🎷'.repeat(200)],
  ['year', '', null],
  ['year', '1900', 1900],
  ['year', '2028', 2028],
  ['year', '١٩٧٤', 1974],
  ['year', '१९७४', 1974],
  ['label', '  ', null],
  ['barcode', '5099902-988023', '5099902988023'],
  ['barcode', '0 75678 16412 5', '075678164125'],
  ['barcode', '９６３８５０７４', '96385074'],
  ['barcode', ' ', null],
  ['genres', { selected: ['Jazz'], text: ' jazz; Dub ;' }, ['Jazz', 'Dub']],
])('parses %s from %j', (name, input, expected) => {
  expect(parseValues({ [name]: input }).data).toMatchObject({ [name]: expected });
});

it.each([
  ['artist', 'required', '   '],
  ['title', 'required', ''],
  ['title', 'tooLong', 'x'.repeat(201)],
  ['title', 'invalidCharacter', 'a\0b'],
  ['year', 'invalidYear', '1899'],
  ['year', 'invalidYear', '2029'],
  ['year', 'invalidYear', '2e3'],
  ['year', 'invalidYear', '19x4'],
  ['barcode', 'invalidBarcode', '5099902988024'],
  ['barcode', 'invalidBarcode', '12345'],
  ['catalogNo', 'tooLong', 'x'.repeat(201)],
  ['notes', 'tooLong', 'x'.repeat(2001)],
  ['genres', 'tooLong', { selected: [], text: 'x'.repeat(101) }],
  ['genres', 'tooMany', { selected: Array.from({ length: 50 }, (_, n) => `G${n}`), text: 'Dub' }],
])('reports %s as %s (case %#)', (name, expectedCode, input) => {
  expect(parseValues({ [name]: input }).error?.issues).toMatchObject([
    { path: [name], message: expectedCode },
  ]);
});
