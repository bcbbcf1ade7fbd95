import * as fc from 'fast-check';

import { findGroupKey, normalizeName, toNameKey, toSurveyNameKey } from '../../../src/domain/names';

test.each([
  ['outer and repeated spaces', '　セイヨウ 　ミツバチ\n', 'セイヨウ ミツバチ'],
  ['half-width katakana', 'ﾀﾝﾎﾟﾎﾟ', 'タンポポ'],
  ['full-width letters', 'Ｐａｒｋ　５', 'Park 5'],
  ['a spacing sound mark', 'アフ゛', 'アブ'],
  ['a zero-width space', 'アブ\u200B', 'アブ'],
])('normalizeName cleans %s', (_description, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test('normalizeName is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeName(normalizeName(text))).toBe(normalizeName(text));
    }),
    { seed: 1 },
  );
});

test('toNameKey folds hiragana and letter case', () => {
  expect(toNameKey('たんぽぽ A')).toBe(toNameKey('タンポポ a'));
});

test('toSurveyNameKey keeps hiragana and katakana distinct', () => {
  expect(toSurveyNameKey('こうえん')).not.toBe(toSurveyNameKey('コウエン'));
});

test('findGroupKey returns null for free text', () => {
  expect(findGroupKey('バッタ目')).toBeNull();
});
