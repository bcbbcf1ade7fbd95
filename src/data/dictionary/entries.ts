import type { InsectGroupKey } from '../../../types/models';
import { BROAD_FLOWER_NAMES, BROAD_INSECT_NAMES } from './broadNames';
import { GARDEN_FLOWERS } from './gardenFlowers';
import { COLEOPTERA, DIPTERA, HEMIPTERA, HYMENOPTERA, LEPIDOPTERA, OTHER_VISITORS } from './insects';
import type { DictionaryEntry, DictionaryField, NamesByFamily } from './types';
import { WILD_FLOWERS } from './wildFlowers';
import { WOODY_FLOWERS } from './woodyFlowers';

function toEntries(namesByFamily: NamesByFamily, groupKey?: InsectGroupKey): DictionaryEntry[] {
  return Object.entries(namesByFamily).flatMap(([family, names]) =>
    names.map((name) => ({ ...name, family, groupKey })),
  );
}

export const BROAD_ENTRIES: Record<DictionaryField, readonly DictionaryEntry[]> = {
  flowerName: BROAD_FLOWER_NAMES,
  insectName: BROAD_INSECT_NAMES,
};

/** Autocomplete lists equally good matches in this order. */
export const DICTIONARY_ENTRIES: Record<DictionaryField, readonly DictionaryEntry[]> = {
  flowerName: [
    ...BROAD_FLOWER_NAMES,
    ...toEntries(WILD_FLOWERS),
    ...toEntries(GARDEN_FLOWERS),
    ...toEntries(WOODY_FLOWERS),
  ],
  insectName: [
    ...BROAD_INSECT_NAMES,
    ...toEntries(HYMENOPTERA, 'hymenoptera'),
    ...toEntries(LEPIDOPTERA, 'lepidoptera'),
    ...toEntries(DIPTERA, 'diptera'),
    ...toEntries(COLEOPTERA, 'coleoptera'),
    ...toEntries(HEMIPTERA, 'hemiptera'),
    ...toEntries(OTHER_VISITORS, 'other'),
  ],
};
