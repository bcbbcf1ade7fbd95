import type { Network } from '../../../types/network';
import { estimateChao1 } from './chao1';
import { computeDPrimes, type SpeciesSpecialisation } from './dPrime';
import { computeEntropy } from './entropy';
import { computeH2Prime } from './h2Prime';
import { computeNodf } from './nodf';
import { listSpecies } from './species';

/** Null marks an index that is undefined for the network. */
export interface NetworkIndices {
  connectance: number | null;
  shannonDiversity: number | null;
  nodf: number | null;
  h2Prime: number | null;
  chao1Insects: number | null;
  chao1Links: number | null;
  /** In the order of `Network.plants`. */
  plants: SpeciesSpecialisation[];
  /** In the order of `Network.insects`. */
  insects: SpeciesSpecialisation[];
}

export function computeIndices(network: Network): NetworkIndices {
  const { plants, insects } = listSpecies(network);
  const weights = network.edges.map((edge) => edge.weight);
  const hasEdges = weights.length > 0;
  return {
    connectance: hasEdges ? weights.length / (plants.length * insects.length) : null,
    shannonDiversity: hasEdges ? computeEntropy(weights) : null,
    nodf: computeNodf(plants, insects),
    h2Prime: computeH2Prime(network),
    chao1Insects: estimateChao1(network.insects.map((insect) => insect.recordCount)),
    chao1Links: estimateChao1(weights),
    plants: computeDPrimes(plants, insects),
    insects: computeDPrimes(insects, plants),
  };
}
