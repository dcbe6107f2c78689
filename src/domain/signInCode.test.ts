import { extractCodeDigits } from './signInCode';

it.each([
  ['1234 5678', '12345678'],
  ['Your code is 01234567. It works for 10 minutes.', '01234567'],
  ['١٢٣٤۵۶७８', '12345678'],
  ['abc', ''],
])('reads %p as %p', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
