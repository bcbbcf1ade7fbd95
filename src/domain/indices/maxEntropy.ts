import { sumValues } from '../numbers';
import { getEntropyTerm } from './entropy';
import { countFrequencies } from './frequencies';

/** A row or a column of the table being filled. */
interface Margin {
  unassignedCount: number;
}

interface Cell {
  row: Margin;
  column: Margin;
}

/** The cells whose rows have one total and whose columns have one total. They share `expectedCount`. */
interface Block {
  rows: Margin[];
  columns: Margin[];
  expectedCount: number;
}

function groupMarginsByTotal(totals: readonly number[]): { total: number; margins: Margin[] }[] {
  return Array.from(countFrequencies(totals), ([total, length]) => ({
    total,
    margins: Array.from({ length }, () => ({ unassignedCount: total })),
  }));
}

/** Returns the blocks of the proportional table, in descending `expectedCount`. */
function listBlocks(rowTotals: readonly number[], columnTotals: readonly number[]): Block[] {
  const visitCount = sumValues(rowTotals);
  const columnGroups = groupMarginsByTotal(columnTotals);
  return groupMarginsByTotal(rowTotals)
    .flatMap((rowGroup) =>
      columnGroups.map((columnGroup) => ({
        rows: rowGroup.margins,
        columns: columnGroup.margins,
        expectedCount: (rowGroup.total * columnGroup.total) / visitCount,
      })),
    )
    .sort((a, b) => b.expectedCount - a.expectedCount);
}

function assignToEveryCell({ rows, columns }: Block, count: number): void {
  rows.forEach((row) => (row.unassignedCount -= count * columns.length));
  columns.forEach((column) => (column.unassignedCount -= count * rows.length));
}

/** Adds one visit to a cell unless its row or its column is complete. Returns whether it did. */
function tryIncrementCell(row: Margin, column: Margin): boolean {
  if (row.unassignedCount === 0 || column.unassignedCount === 0) {
    return false;
  }
  row.unassignedCount -= 1;
  column.unassignedCount -= 1;
  return true;
}

function incrementBlock({ rows, columns }: Block): Cell[] {
  return rows.flatMap((row) =>
    columns.filter((column) => tryIncrementCell(row, column)).map((column) => ({ row, column })),
  );
}

/**
 * Returns the entropy of bipartite's most even integer table with these totals. It rounds the proportional table
 * down, then adds each remaining visit to the cell with the lowest count and, among those, the largest expected count.
 */
export function computeMaxEntropy(rowTotals: readonly number[], columnTotals: readonly number[]): number {
  const visitCount = sumValues(rowTotals);
  const blocksByCount: Block[][] = [];
  let unassignedCount = visitCount;
  let entropy = 0;

  for (const block of listBlocks(rowTotals, columnTotals)) {
    const count = Math.floor(block.expectedCount);
    const cellCount = block.rows.length * block.columns.length;
    assignToEveryCell(block, count);
    (blocksByCount[count] ??= []).push(block);
    unassignedCount -= cellCount * count;
    entropy += cellCount * getEntropyTerm(count, visitCount);
  }

  // A complete row or column stays complete, so one pass over the cells that hold `count` visits is enough.
  let incrementedCells: Cell[] = [];
  for (let count = 0; unassignedCount > 0; count += 1) {
    incrementedCells = [
      ...(blocksByCount[count] ?? []).flatMap(incrementBlock),
      ...incrementedCells.filter(({ row, column }) => tryIncrementCell(row, column)),
    ];
    unassignedCount -= incrementedCells.length;
    entropy +=
      incrementedCells.length * (getEntropyTerm(count + 1, visitCount) - getEntropyTerm(count, visitCount));
  }
  return entropy;
}
