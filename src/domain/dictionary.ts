import { LABELS_BY_KEY } from '../data/classifierLabels';
import { DICTIONARY_ENTRIES } from '../data/dictionary/entries';
import type { DictionaryEntry, DictionaryField } from '../data/dictionary/types';
import { toNameKey } from './names';

/** Filled on first use, to keep the normalisation of every name out of the app's launch. */
const entryMaps: Partial<Record<DictionaryField, Map<string, DictionaryEntry>>> = {};

/** Returns the name and the aliases of `entry`. */
export function listSpellings(entry: DictionaryEntry): string[] {
  return [entry.name, ...(entry.aliases ?? [])];
}

function buildEntryMap(field: DictionaryField): Map<string, DictionaryEntry> {
  return new Map(
    DICTIONARY_ENTRIES[field].flatMap((entry) =>
      listSpellings(entry).map((spelling) => [toNameKey(spelling), entry] as const),
    ),
  );
}

/** Returns the entry that has `name` as its name or as an alias, in any kana script or character width. */
export function findDictionaryEntry(field: DictionaryField, name: string): DictionaryEntry | null {
  entryMaps[field] ??= buildEntryMap(field);
  return entryMaps[field].get(toNameKey(name)) ?? null;
}

/** Returns the display name of the group of the dictionary insect `insectName`, or null for any other name. */
export function findDictionaryGroup(insectName: string): string | null {
  const groupKey = insectName === '' ? undefined : findDictionaryEntry('insectName', insectName)?.groupKey;
  return groupKey ? LABELS_BY_KEY[groupKey].displayName : null;
}
