import type { InsectGroupKey } from '../../types/models';
import { CLASSIFIER_LABELS } from '../data/classifierLabels';

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Zero-width spaces and bidirectional marks, which pasted text carries. Emoji need U+200D, so it is kept. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** NFKC expands the spacing sound marks ゛ and ゜ to a space followed by a combining mark. */
const SPACE_BEFORE_SOUND_MARK = / (?=[\u3099\u309A])/g;

/** Returns the stored form of a name: NFKC-normalised and trimmed, with inner white space collapsed. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(SPACE_BEFORE_SOUND_MARK, '')
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Returns the key on which survey names are unique: the stored form in lower case. */
export function toSurveyNameKey(text: string): string {
  return normalizeName(text).toLowerCase();
}

/** Returns the key for grouping, autocomplete and search: the stored form in lower case and katakana. */
export function toNameKey(text: string): string {
  return toSurveyNameKey(text).replace(/[ぁ-ゖゝゞ]/g, (hiragana) =>
    String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
  );
}

/** Orders by UTF-16 code unit. Unlike `localeCompare`, it gives the same order on every device. */
export function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const GROUP_KEYS_BY_NAME_KEY = new Map(
  CLASSIFIER_LABELS.map((label) => [toNameKey(label.displayName), label.key]),
);

/** Returns the bundled group that `insectGroup` names, or null for other text. */
export function findGroupKey(insectGroup: string | null): InsectGroupKey | null {
  return GROUP_KEYS_BY_NAME_KEY.get(toNameKey(insectGroup ?? '')) ?? null;
}
