import type { NetworkNode } from '../../../types/network';
import { estimateTextWidth } from '../network/labelText';
import type { InteractionTable, TableRow } from '../summary/interactionTable';

export const MAX_COLUMN_COUNT = 9;

// In CSS pixels, for the table rules of REPORT_STYLES.
const MAX_TABLE_HEIGHT = 920;
const LINE_HEIGHT = 14;
const ROW_PADDING = 7;
const INSECT_NAME_WIDTH = 180;
const PLANT_COLUMNS_WIDTH = 560;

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

function estimateRowHeight(name: string, cellWidth: number): number {
  return ROW_PADDING + LINE_HEIGHT * Math.ceil(estimateTextWidth(name) / cellWidth);
}

function splitRows(columns: TablePart['columns'], rows: readonly TableRow[]): TablePart[] {
  const nameHeights = columns.map(({ plant }) =>
    estimateRowHeight(plant.name, PLANT_COLUMNS_WIDTH / columns.length),
  );
  const headerHeight = Math.max(...nameHeights) + LINE_HEIGHT;
  const parts: TablePart[] = [];
  let freeHeight = 0;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row.insect.name, INSECT_NAME_WIDTH);
    if (rowHeight > freeHeight) {
      parts.push({ columns, rows: [] });
      freeHeight = MAX_TABLE_HEIGHT - headerHeight;
    }
    parts.at(-1)?.rows.push(row);
    freeHeight -= rowHeight;
  }
  return parts;
}

/**
 * Splits the columns, keeps for each group the rows that have a count in it, and splits those. Each part has its own
 * header, because WebKit does not repeat a table's header on a new page.
 */
export function splitTable({ plants, rows }: InteractionTable): TablePart[] {
  const allColumns = plants.map((plant, index) => ({ plant, index }));
  return splitEvenly(allColumns, MAX_COLUMN_COUNT).flatMap((columns) =>
    splitRows(
      columns,
      rows.filter((row) => columns.some(({ index }) => row.weights.has(index))),
    ),
  );
}
