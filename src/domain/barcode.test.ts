import * as fc from 'fast-check';

import { expandUpcE, filterByBarcode, normalizeBarcode } from './barcode';

it.each([
  ['5099902988023', '5099902988023'],
  ['5099902-988023', '5099902988023'],
  [' 5 099902 988023 ', '5099902988023'],
  ['075678164125', '0075678164125'],
  ['0075678164125', '0075678164125'],
  ['96385074', '96385074'],
  ['04252614', '0042100005264'],
])('normalises "%s" to %s', (input, expected) => {
  expect(normalizeBarcode(input)).toBe(expected);
});

it.each(['', '5099902988024', '75678164125', '50999029880231', '509990298802X'])(
  'refuses "%s"',
  (input) => {
    expect(normalizeBarcode(input)).toBeNull();
  },
);

it.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['01234566', null],
])('expands the UPC-E %s to %s', (digits, expected) => {
  expect(expandUpcE(digits)).toBe(expected);
});

it('accepts exactly one check digit for any 11 or 12 digits', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11,12}$/), (body) => {
      const validDigits = [...'0123456789'].filter((digit) => normalizeBarcode(body + digit));
      expect(validDigits).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

it('finds every form of a barcode', () => {
  const forms = ['04252614', '042100005264', '0042100005264'];
  const items = [...forms, '96385074', null].map((barcode) => ({ barcode }));

  expect(filterByBarcode(items, '042100005264').map(({ barcode }) => barcode)).toEqual(forms);
});

it('does not equate two invalid barcodes', () => {
  expect(filterByBarcode([{ barcode: '1' }, { barcode: null }], '1')).toEqual([]);
});
