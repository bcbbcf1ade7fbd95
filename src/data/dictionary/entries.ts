import { BROAD_FLOWER_NAMES, BROAD_INSECT_NAMES } from './broadNames';
import type { DictionaryEntry, DictionaryField } from './types';

export const BROAD_ENTRIES: Record<DictionaryField, readonly DictionaryEntry[]> = {
  flowerName: BROAD_FLOWER_NAMES,
  insectName: BROAD_INSECT_NAMES,
};

export const DICTIONARY_ENTRIES = BROAD_ENTRIES;
