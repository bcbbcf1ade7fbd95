import { sumValues } from '../numbers';

/** Returns `-p ln p` for `p = count / total`; 0 when `count` is 0. */
export function getEntropyTerm(count: number, total: number): number {
  return count === 0 ? 0 : (count / total) * Math.log(total / count);
}

/** Returns the Shannon entropy of the proportions of `counts`, with natural logarithms. */
export function computeEntropy(counts: readonly number[]): number {
  const total = sumValues(counts);
  return sumValues(counts.map((count) => getEntropyTerm(count, total)));
}
