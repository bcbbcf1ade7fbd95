import type { NetworkNode } from '../../../types/network';
import type { InteractionTable, TableRow } from '../summary/interactionTable';

export const MAX_COLUMN_COUNT = 9;
export const MAX_ROW_COUNT = 40;

/** A part of the table that fits one page. */
export interface TablePart {
  columns: { plant: NetworkNode; index: number }[];
  rows: TableRow[];
}

/** Splits `items` into the fewest chunks of at most `maxLength`, whose lengths differ by at most 1. */
function splitEvenly<Item>(items: readonly Item[], maxLength: number): Item[][] {
  const chunkCount = Math.ceil(items.length / maxLength);
  const getStart = (chunkIndex: number): number => Math.ceil((chunkIndex * items.length) / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) => items.slice(getStart(index), getStart(index + 1)));
}

/**
 * Splits the columns, keeps for each group the rows that have a count in it, and splits those. Each part has its own
 * header, because WebKit does not repeat a table's header on a new page.
 */
export function splitTable({ plants, rows }: InteractionTable): TablePart[] {
  const allColumns = plants.map((plant, index) => ({ plant, index }));
  return splitEvenly(allColumns, MAX_COLUMN_COUNT).flatMap((columns) => {
    const filledRows = rows.filter((row) => columns.some(({ index }) => row.weights.has(index)));
    return splitEvenly(filledRows, MAX_ROW_COUNT).map((partRows) => ({ columns, rows: partRows }));
  });
}
