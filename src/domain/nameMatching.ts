import { toNameKey } from './names';

const SMALL_KANA = 'ァィゥェォッャュョヮ';
const LARGE_KANA = 'アイウエオツヤユヨワ';
const SMALL_KANA_PATTERN = new RegExp(`[${SMALL_KANA}]`, 'g');

export interface SearchTerm {
  /** The result of `toNameKey`. */
  key: string;
  /** `key` without voicing marks and small kana, which a phone's keypad applies with a further tap. */
  looseKey: string;
}

/** Lower is better. */
export const MATCH_RANKS = { exact: 0, prefix: 1, loosePrefix: 2, infix: 3, looseInfix: 4, none: 5 } as const;

export function createSearchTerm(text: string): SearchTerm {
  const key = toNameKey(text);
  const looseKey = key
    .normalize('NFD')
    .replace(/[\u3099\u309A]/g, '')
    .replace(SMALL_KANA_PATTERN, (kana) => LARGE_KANA.charAt(SMALL_KANA.indexOf(kana)));
  return { key, looseKey };
}

function getTermRank(term: SearchTerm, query: SearchTerm): number {
  const looseIndex = term.looseKey.indexOf(query.looseKey);
  if (looseIndex === -1) {
    return MATCH_RANKS.none;
  }
  if (term.key.startsWith(query.key)) {
    return term.key === query.key ? MATCH_RANKS.exact : MATCH_RANKS.prefix;
  }
  if (looseIndex === 0) {
    return MATCH_RANKS.loosePrefix;
  }
  return term.key.includes(query.key) ? MATCH_RANKS.infix : MATCH_RANKS.looseInfix;
}

/** Returns the best value of MATCH_RANKS that `query` reaches in any of `terms`. */
export function getMatchRank(terms: readonly SearchTerm[], query: SearchTerm): number {
  return terms.reduce<number>(
    (bestRank, term) => Math.min(bestRank, getTermRank(term, query)),
    MATCH_RANKS.none,
  );
}

/** Removes the letters that a romaji keyboard has not converted yet: at most three, as in `tty` of `っちゃ`. */
export function removeRomajiTail(key: string): string {
  return key.replace(/[b-df-hj-np-tv-z]{1,3}$/, '');
}
