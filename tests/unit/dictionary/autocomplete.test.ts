import * as fc from 'fast-check';

import { DICTIONARY_ENTRIES } from '../../../src/data/dictionary/entries';
import {
  buildNameIndex,
  completeName,
  listRecentNames,
  MAX_CANDIDATE_COUNT,
} from '../../../src/domain/autocomplete';
import { toNameKey } from '../../../src/domain/names';

function buildSurveyName(name, lastUsedAt = '2026-05-17T01:00:00.000Z') {
  return { key: toNameKey(name), name, lastUsedAt };
}

function getNames(candidates) {
  return candidates.map((candidate) => candidate.name);
}

function completeFlower(text, surveyNames = []) {
  const index = buildNameIndex(
    'flowerName',
    surveyNames.map((name) => buildSurveyName(name)),
  );
  return getNames(completeName(index, text, null));
}

describe('completeName', () => {
  test.each([
    ['katakana', 'タンポ'],
    ['hiragana', 'たんぽ'],
    ['half-width katakana', 'ﾀﾝﾎﾟ'],
    ['a kanji alias', '蒲公英'],
    ['a pending voicing mark', 'たんほ'],
    ['a romaji tail', 'たんp'],
    ['a full-width romaji tail', 'たｎ'],
  ])('lists タンポポ first for %s', (_description, text) => {
    expect(completeFlower(text)[0]).toBe('タンポポ');
  });

  test('matches a kana that has not been made small yet', () => {
    expect(completeFlower('ちゆ')[0]).toBe('チューリップ');
  });

  test('lists an exact voicing before a loose one', () => {
    const names = completeFlower('はな');

    expect(names.slice(0, 3).every((name) => name.startsWith('ハナ'))).toBe(true);
  });

  test('lists the entry name for an alias', () => {
    expect(completeFlower('くろーばー')).toEqual(['シロツメクサ']);
  });

  test('lists an exact match before longer names', () => {
    expect(completeFlower('すいか')).toEqual(['スイカ', 'スイカズラ']);
  });

  test('lists names that contain the text', () => {
    expect(completeFlower('たんぽぽ')).toContain('セイヨウタンポポ');
  });

  test("lists the survey's names before a better dictionary match", () => {
    expect(completeFlower('たんぽぽ', ['大きいタンポポ']).slice(0, 2)).toEqual([
      '大きいタンポポ',
      'タンポポ',
    ]);
  });

  test("replaces a dictionary name with the survey's spelling", () => {
    expect(completeFlower('ヒマワリ', ['ひまわり'])).toEqual(['ひまわり']);
  });

  test("matches a survey name through the dictionary's aliases", () => {
    expect(completeFlower('向日葵', ['ひまわり'])).toEqual(['ひまわり']);
  });

  test('keeps Latin letters that a survey name contains', () => {
    expect(completeFlower('花B', ['花A', '花B'])).toEqual(['花B']);
  });

  test.each(['', '　', 't', 'ky'])('lists the recent names for "%s"', (text) => {
    expect(completeFlower(text, ['ヒマワリ']).slice(0, 2)).toEqual(['ヒマワリ', 'タンポポ']);
  });

  test.each(['なぞの白い花', '.*', 'xyzzyq'])('returns nothing for the unknown text "%s"', (text) => {
    expect(completeFlower(text)).toEqual([]);
  });

  test.each(['diptera', 'coleoptera', 'hymenoptera'])('lists insects of the group %s first', (groupKey) => {
    const [first] = completeName(buildNameIndex('insectName', []), 'はな', groupKey);

    expect(first.groupKey).toBe(groupKey);
  });

  test('keeps the insects of other groups', () => {
    const candidates = completeName(buildNameIndex('insectName', []), 'みつばち', 'diptera');

    expect(getNames(candidates)).toContain('ニホンミツバチ');
  });

  test.each(['flowerName', 'insectName'])('lists every %s entry first for its full name', (field) => {
    const index = buildNameIndex(field, []);
    const names = getNames(DICTIONARY_ENTRIES[field]);

    expect(names.map((name) => completeName(index, name, null)[0].name)).toEqual(names);
  });

  test('returns at most MAX_CANDIDATE_COUNT distinct names for any text', () => {
    const index = buildNameIndex('flowerName', [buildSurveyName('たんぽぽ'), buildSurveyName('タンポポ')]);
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'たタﾀんぽほ゛゜ーnｐ 🐝'), maxLength: 4 });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const keys = completeName(index, text, null).map((candidate) => candidate.key);
        expect(keys).toEqual([...new Set(keys)].slice(0, MAX_CANDIDATE_COUNT));
      }),
      { seed: 1 },
    );
  });
});

describe('listRecentNames', () => {
  test('lists broad names in a new survey', () => {
    const candidates = listRecentNames(buildNameIndex('insectName', []), '', null);

    expect(getNames(candidates).slice(0, 2)).toEqual(['ミツバチ', 'ヒラタアブ']);
  });

  test("lists the chosen group's broad names first", () => {
    const candidates = listRecentNames(buildNameIndex('insectName', []), '', 'diptera');

    expect(getNames(candidates).slice(0, 3)).toEqual(['ヒラタアブ', 'ハナアブ', 'ハエ']);
  });

  test('orders names by the latest use of any spelling and shows the preferred spelling', () => {
    const index = buildNameIndex('flowerName', [
      buildSurveyName('コスモス', '2026-05-02'),
      buildSurveyName('ヒマワリ', '2026-05-01'),
      buildSurveyName('ひまわり', '2026-05-03'),
    ]);

    expect(getNames(listRecentNames(index, '', null)).slice(0, 2)).toEqual(['ヒマワリ', 'コスモス']);
  });

  test('omits the current name', () => {
    const index = buildNameIndex('flowerName', [buildSurveyName('ヒマワリ')]);

    expect(getNames(listRecentNames(index, 'ひまわり', null))).not.toContain('ヒマワリ');
  });

  test('gives a survey name the group of its dictionary entry', () => {
    const index = buildNameIndex('insectName', [buildSurveyName('もんしろちょう')]);

    expect(listRecentNames(index, '', null)[0].groupKey).toBe('lepidoptera');
  });
});
