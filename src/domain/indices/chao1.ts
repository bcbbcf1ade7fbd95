/** Returns the bias-corrected Chao1 estimate of richness from the positive `counts`; null without any. */
export function estimateChao1(counts: readonly number[]): number | null {
  if (counts.length === 0) {
    return null;
  }
  const singletonCount = counts.filter((count) => count === 1).length;
  const doubletonCount = counts.filter((count) => count === 2).length;
  return counts.length + (singletonCount * (singletonCount - 1)) / (2 * (doubletonCount + 1));
}
