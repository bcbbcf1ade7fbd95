import type { Network } from '../../../types/network';
import { computeEntropy } from './entropy';
import { computeMaxEntropy } from './maxEntropy';
import { computeMinEntropy } from './minEntropy';
import { rescaleToUnitInterval } from './rescale';

/** Returns network specialisation from 0 to 1 (Blüthgen et al. 2006); null when the totals allow one entropy only. */
export function computeH2Prime({ plants, insects, edges }: Network): number | null {
  const plantTotals = plants.map((plant) => plant.recordCount);
  const insectTotals = insects.map((insect) => insect.recordCount);
  const evenness = rescaleToUnitInterval(
    computeEntropy(edges.map((edge) => edge.weight)),
    computeMinEntropy(plantTotals, insectTotals),
    computeMaxEntropy(plantTotals, insectTotals),
  );
  return evenness === null ? null : 1 - evenness;
}
