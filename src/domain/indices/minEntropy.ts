import { computeEntropy } from './entropy';

/** Subtracts `count` from the last element of `ascendingTotals`, keeping the order and dropping a zero. */
function subtractFromLargest(ascendingTotals: number[], count: number): void {
  const remainder = (ascendingTotals.pop() ?? 0) - count;
  if (remainder > 0) {
    const index = ascendingTotals.findLastIndex((total) => total <= remainder) + 1;
    ascendingTotals.splice(index, 0, remainder);
  }
}

/**
 * Returns the entropy of bipartite's most exclusive table with these totals. It repeatedly pairs the largest
 * remaining row total with the largest remaining column total, and assigns the smaller of the two to their cell.
 */
export function computeMinEntropy(rowTotals: readonly number[], columnTotals: readonly number[]): number {
  const rows = [...rowTotals].sort((a, b) => a - b);
  const columns = [...columnTotals].sort((a, b) => a - b);
  const cellCounts: number[] = [];
  while (rows.length > 0) {
    const count = Math.min(rows.at(-1) ?? 0, columns.at(-1) ?? 0);
    cellCounts.push(count);
    subtractFromLargest(rows, count);
    subtractFromLargest(columns, count);
  }
  return computeEntropy(cellCounts);
}
