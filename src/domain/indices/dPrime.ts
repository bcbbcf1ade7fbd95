import type { NetworkNode } from '../../../types/network';
import { sumValues } from '../numbers';
import { countFrequencies } from './frequencies';
import { rescaleToUnitInterval } from './rescale';
import type { Species } from './species';

export interface SpeciesSpecialisation {
  node: NetworkNode;
  partnerCount: number;
  /** 0 to 1; null when the totals allow one divergence only. */
  dPrime: number | null;
}

/** Partners with the same total, which are interchangeable when visits are distributed. */
interface PartnerGroup {
  partnerCount: number;
  partnerTotal: number;
  expectedCount: number;
  /** The visits assigned to each partner so far. */
  count: number;
  /** What one more visit to one partner adds to the sum of divergence terms. */
  incrementCost: number;
}

/** The Kullback-Leibler divergence is the sum of these terms over partners, divided by the species' total. */
function getDivergenceTerm(count: number, expectedCount: number): number {
  return count === 0 ? 0 : count * Math.log(count / expectedCount);
}

function getIncrementCost(count: number, expectedCount: number, partnerTotal: number): number {
  return count < partnerTotal
    ? getDivergenceTerm(count + 1, expectedCount) - getDivergenceTerm(count, expectedCount)
    : Infinity;
}

/**
 * Returns bipartite's dMin for a species with `total` visits. It rounds the proportional counts down, then gives each
 * remaining visit to the partner that adds least. `partnerCounts` maps a total to the number of partners that have it.
 */
function computeMinDivergence(total: number, partnerCounts: Map<number, number>, visitCount: number): number {
  const groups = Array.from(partnerCounts, ([partnerTotal, partnerCount]): PartnerGroup => {
    const expectedCount = (total * partnerTotal) / visitCount;
    const count = Math.floor(expectedCount);
    const incrementCost = getIncrementCost(count, expectedCount, partnerTotal);
    return { partnerCount, partnerTotal, expectedCount, count, incrementCost };
  });
  let unassignedCount = total - sumValues(groups.map((group) => group.partnerCount * group.count));
  let termSum = sumValues(
    groups.map((group) => group.partnerCount * getDivergenceTerm(group.count, group.expectedCount)),
  );
  while (unassignedCount > 0) {
    const cheapest = groups.reduce((best, group) =>
      group.incrementCost < best.incrementCost ? group : best,
    );
    const assignedCount = Math.min(unassignedCount, cheapest.partnerCount);
    unassignedCount -= assignedCount;
    termSum += assignedCount * cheapest.incrementCost;
    cheapest.count += 1;
    cheapest.incrementCost = getIncrementCost(cheapest.count, cheapest.expectedCount, cheapest.partnerTotal);
  }
  return termSum / total;
}

function computeDivergence({ node, links }: Species, visitCount: number): number {
  const terms = links.map(({ partner, weight }) =>
    getDivergenceTerm(weight, (node.recordCount * partner.node.recordCount) / visitCount),
  );
  return sumValues(terms) / node.recordCount;
}

/** Returns d′ (Blüthgen et al. 2006) for each of `species`. `partners` is the whole opposite level. */
export function computeDPrimes(
  species: readonly Species[],
  partners: readonly Species[],
): SpeciesSpecialisation[] {
  const partnerTotals = partners.map((partner) => partner.node.recordCount);
  const partnerCounts = countFrequencies(partnerTotals);
  const visitCount = sumValues(partnerTotals);
  const minDivergencesByTotal = new Map<number, number>();

  return species.map((item) => {
    const total = item.node.recordCount;
    const dMin = minDivergencesByTotal.get(total) ?? computeMinDivergence(total, partnerCounts, visitCount);
    minDivergencesByTotal.set(total, dMin);
    return {
      node: item.node,
      partnerCount: item.links.length,
      dPrime: rescaleToUnitInterval(computeDivergence(item, visitCount), dMin, Math.log(visitCount / total)),
    };
  });
}
