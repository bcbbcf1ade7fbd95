import type { InsectGroupKey, NameField } from '../../../types/models';

export type DictionaryField = Exclude<NameField, 'insectGroup'>;

export interface DictionaryName {
  /** The familiar name in katakana, which is not always the standard one. */
  name: string;
  /** Present only where the reference check confirms it. */
  scientificName?: string;
  /** Other names and kanji spellings. */
  aliases?: readonly string[];
}

/** Maps a Japanese family name to its members. */
export type NamesByFamily = Record<string, readonly DictionaryName[]>;

export interface DictionaryEntry extends DictionaryName {
  /** Absent for a broad name that spans several families. */
  family?: string;
  /** Absent for a flower. */
  groupKey?: InsectGroupKey;
}
