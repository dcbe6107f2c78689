import { buildRecord } from '@test/builders';

import { createLetterSections, sampleEvenly } from './letterIndex';

function getSections(artists: string[]) {
  return createLetterSections(
    artists.map((artist) => buildRecord({ artist })),
    'artist',
  );
}

it.each([
  ['Čechomor', 'C'],
  ['The Who', 'W'],
  ['10cc', '#'],
  ['★', '#'],
  ['🎷 Trio', '#'],
  ['Ёлка', 'Е'],
  ['Йорш', 'Й'],
  ['Ώρα', 'Ω'],
  ['ぎんが', 'か'],
  ['ヨル', 'や'],
  ['ヴィーナス', 'あ'],
  ['방탄', 'ㅂ'],
  ['뻐꾸기', 'ㅂ'],
  ['王菲', '王'],
  ['أمل', 'ا'],
  ['שיר', 'ש'],
  ['เมฆ', 'ม'],
])('lists %s under %s', (artist, letter) => {
  expect(getSections([artist])).toEqual([{ letter, startIndex: 0 }]);
});

it('starts each section at its first record', () => {
  expect(getSections(['Amber', 'Aurora', 'Delta'])).toEqual([
    { letter: 'A', startIndex: 0 },
    { letter: 'D', startIndex: 2 },
  ]);
});

it('has no section for a draft', () => {
  expect(getSections([''])).toEqual([]);
});

it('keeps every Latin letter and a sample of the Han initials', () => {
  const hanNames = Array.from({ length: 300 }, (_, index) => String.fromCharCode(0x4e00 + index));

  const letters = getSections(['Amber', 'Basalt', ...hanNames]).map(({ letter }) => letter);

  expect(letters).toHaveLength(18);
  expect(letters.slice(0, 3)).toEqual(['A', 'B', hanNames[0]]);
});

it('samples evenly from the first item to the last', () => {
  expect(sampleEvenly([...'ABCDEFG'], 3)).toEqual(['A', 'D', 'G']);
});
