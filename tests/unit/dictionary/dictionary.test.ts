import { BROAD_ENTRIES, DICTIONARY_ENTRIES } from '../../../src/data/dictionary/entries';
import { findDictionaryEntry, listSpellings } from '../../../src/domain/dictionary';
import { toNameKey } from '../../../src/domain/names';

describe.each([
  ['flowerName', 200],
  ['insectName', 120],
])('the %s dictionary', (field, minimumCount) => {
  const entries = DICTIONARY_ENTRIES[field];
  const species = entries.filter((entry) => !BROAD_ENTRIES[field].includes(entry));

  test(`has at least ${minimumCount} entries besides the broad names`, () => {
    expect(species.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('has a family for every entry that is not a broad name', () => {
    expect(species.filter((entry) => !entry.family?.endsWith('科'))).toEqual([]);
  });

  test('writes every name in katakana', () => {
    expect(entries.filter((entry) => !/^[ァ-ヶー]+$/.test(entry.name))).toEqual([]);
  });

  test('has no name key twice', () => {
    const keys = entries.flatMap(listSpellings).map(toNameKey);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

test('every insect has a group', () => {
  expect(DICTIONARY_ENTRIES.insectName.filter((entry) => !entry.groupKey)).toEqual([]);
});

test('the insects of one family have one group', () => {
  const entries = DICTIONARY_ENTRIES.insectName.filter((entry) => entry.family);
  const groupsByFamily = new Map(entries.map((entry) => [entry.family, entry.groupKey]));

  expect(entries.filter((entry) => groupsByFamily.get(entry.family) !== entry.groupKey)).toEqual([]);
});

test.each(['シロツメクサ', 'しろつめくさ', 'ｼﾛﾂﾒｸｻ', ' クローバー ', '白詰草'])(
  'findDictionaryEntry returns the family and scientific name for "%s"',
  (name) => {
    expect(findDictionaryEntry('flowerName', name)).toMatchObject({
      name: 'シロツメクサ',
      family: 'マメ科',
      scientificName: 'Trifolium repens',
    });
  },
);

test.each(['', 'シロツメ', 'ミツバチ', 'constructor'])(
  'findDictionaryEntry finds no flower for "%s"',
  (name) => {
    expect(findDictionaryEntry('flowerName', name)).toBeNull();
  },
);
