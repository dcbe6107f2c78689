import { createSortKey, foldText } from './text';

describe('foldText', () => {
  it.each([
    ['Tiësto', 'tiesto'],
    ['MØ', 'mo'],
    ['Łąki Łan', 'laki lan'],
    ['İlhan Işık', 'ilhan isik'],
    ['Straße', 'strasse'],
    ['Sơn Đặng', 'son dang'],
    ['Θεοδωράκης', 'θεοδωρακησ'],
    ['Ёлка', 'елка'],
    ['ＹＭＯ', 'ymo'],
    ['Don’t', "don't"],
    ['שָׁלוֹם', 'שלום'],
    ['أُمّ', 'ام'],
    [' Dire \u00a0\tStraits\n', 'dire straits'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(['йорш', 'їжак', 'संगीत', 'เพลงรัก'])('keeps the marks that spell %s', (text) => {
    expect(foldText(text)).toBe(text);
  });
});

describe('createSortKey', () => {
  it.each([
    ['The Who', 'who'],
    ['A Tribe Called Quest', 'tribe called quest'],
    ['The The', 'the'],
    ['They Might Be Giants', 'they might be giants'],
    ['a-ha', 'a-ha'],
    ['A', 'a'],
    ['Čechomor', 'cechomor'],
    ['“Heroes”', 'heroes"'],
    ['…And Justice for All', 'and justice for all'],
    ['¡Hola!', 'hola!'],
    ['( )', '( )'],
    ['...', '...'],
    ['+44', '+44'],
  ])('sorts %j as %j', (name, expected) => {
    expect(createSortKey(name)).toBe(expected);
  });
});
