import type { InsectField } from '../../../types/models';
import type { Network } from '../../../types/network';
import { INDEX_STRINGS, INDEX_TEXTS } from '../../data/strings/indices';
import { sumValues } from '../numbers';
import type { NetworkIndices } from './computeIndices';

export interface IndexDisplay {
  name: string;
  term: string;
  sentence: string;
  /** Null when the index is undefined. */
  valueText: string | null;
  /** The position of the value on its scale, from 0 to 1; absent when the scale has no upper end. */
  gauge?: { fraction: number; startText: string; endText: string };
}

type ValueDisplay = Pick<IndexDisplay, 'valueText' | 'gauge'>;

const UNDEFINED_VALUE: ValueDisplay = { valueText: null };

function formatBoundedValue(value: number | null, maxValue: number, decimalCount: number): ValueDisplay {
  if (value === null) {
    return UNDEFINED_VALUE;
  }
  return {
    valueText: value.toFixed(decimalCount),
    gauge: { fraction: value / maxValue, startText: '0', endText: String(maxValue) },
  };
}

function formatEstimate(estimate: number | null, observedCount: number): ValueDisplay {
  if (estimate === null) {
    return UNDEFINED_VALUE;
  }
  return {
    valueText: estimate.toFixed(1),
    gauge: {
      fraction: observedCount / estimate,
      startText: INDEX_STRINGS.formatObserved(observedCount),
      endText: INDEX_STRINGS.formatEstimate(Math.round(estimate)),
    },
  };
}

/** Returns the network-level indices in display order. Chao1 estimates species, so a network of groups has none. */
export function formatIndices(
  network: Network,
  indices: NetworkIndices,
  insectField: InsectField,
): IndexDisplay[] {
  const structureIndices = [
    { ...INDEX_TEXTS.connectance, ...formatBoundedValue(indices.connectance, 1, 3) },
    { ...INDEX_TEXTS.shannonDiversity, valueText: indices.shannonDiversity?.toFixed(2) ?? null },
    { ...INDEX_TEXTS.nodf, ...formatBoundedValue(indices.nodf, 100, 1) },
    { ...INDEX_TEXTS.h2Prime, ...formatBoundedValue(indices.h2Prime, 1, 2) },
  ];
  if (insectField === 'insectGroup') {
    return structureIndices;
  }
  return [
    ...structureIndices,
    { ...INDEX_TEXTS.chao1Insects, ...formatEstimate(indices.chao1Insects, network.insects.length) },
    { ...INDEX_TEXTS.chao1Links, ...formatEstimate(indices.chao1Links, network.edges.length) },
  ];
}

/** Returns the sentence that says which records the indices come from. */
export function formatBasis({ plants, insects }: Network): string {
  const recordCount = sumValues(plants.map((plant) => plant.recordCount));
  return INDEX_STRINGS.formatBasis(recordCount, plants.length, insects.length);
}
