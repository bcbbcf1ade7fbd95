/** Maps each distinct element of `values` to its number of occurrences. */
export function countFrequencies(values: readonly number[]): Map<number, number> {
  const frequencies = new Map<number, number>();
  for (const value of values) {
    frequencies.set(value, (frequencies.get(value) ?? 0) + 1);
  }
  return frequencies;
}
