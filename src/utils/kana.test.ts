import { getInitial, normalizeForSearch } from './kana';

test.each([
  ['あおき', 'あ'],
  ['ごとう', 'か'],
  ['パク', 'は'],
  ['ｼﾞﾝﾉ', 'さ'],
  ['ヴィクトル', 'あ'],
  ['　わたなべ', 'わ'],
  ['Émile', 'A'],
  ['Ｓｍｉｔｈ', 'A'],
  ['青木', 'other'],
  ['𠮷田', 'other'],
  ['', 'other'],
])('the initial of "%s" is %s', (text, expected) => {
  expect(getInitial(text)).toBe(expected);
});

test('search text ignores width, case, kana type and spaces', () => {
  expect(normalizeForSearch('ｺﾞﾄｳ　ユイ Ａ1')).toBe('ごとうゆいa1');
});
