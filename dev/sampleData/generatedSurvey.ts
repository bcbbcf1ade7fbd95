import { LABELS_BY_KEY } from '../../src/data/classifierLabels';
import { BEHAVIOURS, WEATHERS } from '../../types/models';
import { INITIAL_TIME } from '../fakes/fakeClock';
import { subtractMinutes } from './classSurveys';
import type { ObservationSeed } from './completeObservation';
import { FLOWERS, getCyclicItem, INSECTS } from './species';

const RECORDS_PER_DAY = 50;
const INTERVAL_MINUTES = 4;
const MINUTES_PER_DAY = 24 * 60;

const FLOWER_NAMES = Object.keys(FLOWERS);
const INSECT_ENTRIES = Object.entries(INSECTS);

interface WebSize {
  recordCount: number;
  flowerCount: number;
  insectCount: number;
}

/**
 * Returns a species index below `speciesCount`. Low indices are the most frequent, as a few species are in a real
 * web. The fractional parts of the multiples of an irrational `step` are evenly spread and need no random seed.
 */
function getSpeciesIndex(recordIndex: number, step: number, speciesCount: number): number {
  return Math.floor(((recordIndex * step) % 1) ** 2 * speciesCount);
}

/** Numbers the repetitions of a name once `speciesIndex` exceeds the `nameCount` real names. */
function getNameSuffix(speciesIndex: number, nameCount: number): string {
  return speciesIndex < nameCount ? '' : ` ${Math.floor(speciesIndex / nameCount) + 1}`;
}

/** Returns the same records, newest first, on each call. */
export function generateRecords({ recordCount, flowerCount, insectCount }: WebSize): ObservationSeed[] {
  return Array.from({ length: recordCount }, (_value, index) => {
    const flowerIndex = getSpeciesIndex(index, Math.SQRT2, flowerCount);
    const insectIndex = getSpeciesIndex(index, Math.E, insectCount);
    const [insectName, groupKey] = getCyclicItem(INSECT_ENTRIES, insectIndex);
    const dayIndex = Math.floor(index / RECORDS_PER_DAY);
    return {
      flowerName: getCyclicItem(FLOWER_NAMES, flowerIndex) + getNameSuffix(flowerIndex, FLOWER_NAMES.length),
      insectName: insectName + getNameSuffix(insectIndex, INSECT_ENTRIES.length),
      insectGroup: LABELS_BY_KEY[groupKey].displayName,
      observedAt: subtractMinutes(
        INITIAL_TIME,
        dayIndex * MINUTES_PER_DAY + (index % RECORDS_PER_DAY) * INTERVAL_MINUTES,
      ),
      behaviour: getCyclicItem(BEHAVIOURS, index),
      weather: getCyclicItem(WEATHERS, dayIndex),
    };
  });
}
