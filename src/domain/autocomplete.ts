import type { InsectGroupKey } from '../../types/models';
import { BROAD_ENTRIES, DICTIONARY_ENTRIES } from '../data/dictionary/entries';
import type { DictionaryField } from '../data/dictionary/types';
import { findDictionaryEntry, listSpellings } from './dictionary';
import {
  createSearchTerm,
  getMatchRank,
  MATCH_RANKS,
  removeRomajiTail,
  type SearchTerm,
} from './nameMatching';
import { compareStrings, toNameKey } from './names';

export const MAX_CANDIDATE_COUNT = 12;

/** One spelling of a name in a survey. */
interface NameSpelling {
  key: string;
  name: string;
  lastUsedAt: string;
}

export interface NameCandidate {
  key: string;
  name: string;
  groupKey: InsectGroupKey | undefined;
  source: 'survey' | 'broad' | 'species';
  terms: readonly SearchTerm[];
}

interface NameMatch {
  candidate: NameCandidate;
  matchRank: number;
}

/** Filled on first use and shared by every survey. */
const dictionaryCandidates: Partial<Record<DictionaryField, NameCandidate[]>> = {};

function getDictionaryCandidates(field: DictionaryField): NameCandidate[] {
  dictionaryCandidates[field] ??= DICTIONARY_ENTRIES[field].map((entry) => ({
    key: toNameKey(entry.name),
    name: entry.name,
    groupKey: entry.groupKey,
    source: BROAD_ENTRIES[field].includes(entry) ? 'broad' : 'species',
    terms: listSpellings(entry).map(createSearchTerm),
  }));
  return dictionaryCandidates[field];
}

/** Keeps the first spelling of each name, with the latest use of any of its spellings. */
function mergeSpellings(surveyNames: readonly NameSpelling[]): Map<string, NameSpelling> {
  const namesByKey = new Map<string, NameSpelling>();
  for (const surveyName of surveyNames) {
    const kept = namesByKey.get(surveyName.key) ?? surveyName;
    const lastUsedAt = surveyName.lastUsedAt > kept.lastUsedAt ? surveyName.lastUsedAt : kept.lastUsedAt;
    namesByKey.set(kept.key, { ...kept, lastUsedAt });
  }
  return namesByKey;
}

function toSurveyCandidate(field: DictionaryField, { key, name }: NameSpelling): NameCandidate {
  const entry = findDictionaryEntry(field, name);
  const spellings = entry ? listSpellings(entry) : [name];
  return { key, name, groupKey: entry?.groupKey, source: 'survey', terms: spellings.map(createSearchTerm) };
}

/**
 * Returns the survey's names, latest first, followed by the dictionary's other names. `surveyNames` must list the
 * preferred spelling of each name first.
 */
export function buildNameIndex(
  field: DictionaryField,
  surveyNames: readonly NameSpelling[],
): NameCandidate[] {
  const namesByKey = mergeSpellings(surveyNames);
  const surveyCandidates = [...namesByKey.values()]
    .sort((a, b) => compareStrings(b.lastUsedAt, a.lastUsedAt))
    .map((surveyName) => toSurveyCandidate(field, surveyName));
  return [...surveyCandidates, ...getDictionaryCandidates(field).filter(({ key }) => !namesByKey.has(key))];
}

function getSourceRank(candidate: NameCandidate): number {
  return candidate.source === 'survey' ? 0 : 1;
}

/** A name without a known group ranks between the chosen group and the other groups. */
function getGroupRank(candidate: NameCandidate, groupKey: InsectGroupKey | null): number {
  if (groupKey === null || candidate.groupKey === groupKey) {
    return 0;
  }
  return candidate.groupKey === undefined ? 1 : 2;
}

/** Orders by source, group and match rank. Ties keep the order of the index. */
function selectBestCandidates(matches: NameMatch[], groupKey: InsectGroupKey | null): NameCandidate[] {
  return matches
    .sort(
      (a, b) =>
        getSourceRank(a.candidate) - getSourceRank(b.candidate) ||
        getGroupRank(a.candidate, groupKey) - getGroupRank(b.candidate, groupKey) ||
        a.matchRank - b.matchRank,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((match) => match.candidate);
}

/** Returns the survey's recent names followed by broad names, without `currentName`. */
export function listRecentNames(
  index: readonly NameCandidate[],
  currentName: string,
  groupKey: InsectGroupKey | null,
): NameCandidate[] {
  const currentKey = toNameKey(currentName);
  const matches = index
    .filter((candidate) => candidate.source !== 'species' && candidate.key !== currentKey)
    .map((candidate) => ({ candidate, matchRank: MATCH_RANKS.exact }));
  return selectBestCandidates(matches, groupKey);
}

function findMatches(index: readonly NameCandidate[], text: string): NameMatch[] {
  const query = createSearchTerm(text);
  return index
    .map((candidate) => ({ candidate, matchRank: getMatchRank(candidate.terms, query) }))
    .filter((match) => match.matchRank !== MATCH_RANKS.none);
}

/** Returns the best names for the partial input `text`. An unconverted romaji tail is ignored if nothing has it. */
export function completeName(
  index: readonly NameCandidate[],
  text: string,
  groupKey: InsectGroupKey | null,
): NameCandidate[] {
  const key = toNameKey(text);
  if (key === '') {
    return listRecentNames(index, '', groupKey);
  }
  const matches = findMatches(index, key);
  const stem = removeRomajiTail(key);
  if (matches.length > 0 || stem === key) {
    return selectBestCandidates(matches, groupKey);
  }
  return stem === ''
    ? listRecentNames(index, '', groupKey)
    : selectBestCandidates(findMatches(index, stem), groupKey);
}
