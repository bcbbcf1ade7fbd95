import { sumValues } from '../numbers';
import type { Species } from './species';

function countPairs(count: number): number {
  return (count * (count - 1)) / 2;
}

/**
 * Returns what `shared` adds to the scores of the pairs among its partners: 1 / (the lower degree) for each pair
 * with unequal degrees. Summing by shared partner avoids comparing every pair of species.
 */
function sumOverlapScores(shared: Species): number {
  const degrees = shared.links.map(({ partner }) => partner.links.length).sort((a, b) => b - a);
  let score = 0;
  let higherDegreeCount = 0;
  degrees.forEach((degree, index) => {
    if (degree !== degrees[index - 1]) {
      higherDegreeCount = index;
    }
    score += higherDegreeCount / degree;
  });
  return score;
}

/** Returns nestedness from 0 to 100 (Almeida-Neto et al. 2008); null with fewer than 2 plants or 2 insects. */
export function computeNodf(plants: readonly Species[], insects: readonly Species[]): number | null {
  if (plants.length < 2 || insects.length < 2) {
    return null;
  }
  const scoreSum = sumValues([...plants, ...insects].map(sumOverlapScores));
  return (100 * scoreSum) / (countPairs(plants.length) + countPairs(insects.length));
}
