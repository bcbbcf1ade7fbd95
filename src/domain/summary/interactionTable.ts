import { COLORS } from '../../../constants/colors';
import type { Network, NetworkNode } from '../../../types/network';

export interface TableRow {
  insect: NetworkNode;
  /** Maps an index of `InteractionTable.plants` to its count. Pairs without records are absent. */
  weights: Map<number, number>;
}

/** Insects are the rows, because a survey has more insects than flowers and a page is taller than wide. */
export interface InteractionTable {
  plants: NetworkNode[];
  rows: TableRow[];
  maxWeight: number;
}

export function buildInteractionTable({ plants, insects, edges }: Network): InteractionTable {
  const rows = insects.map((insect): TableRow => ({ insect, weights: new Map() }));
  let maxWeight = 0;
  for (const { plantIndex, insectIndex, weight } of edges) {
    rows[insectIndex]?.weights.set(plantIndex, weight);
    maxWeight = Math.max(maxWeight, weight);
  }
  return { plants, rows, maxWeight };
}

/** Returns one of three shades, by the square root of the count so that one dominant pair does not pale the rest. */
export function getCellColors(weight: number, maxWeight: number): { fill: string; text: string } {
  const intensity = Math.sqrt(weight / maxWeight);
  if (intensity > 0.75) {
    return { fill: COLORS.primary, text: COLORS.onPrimary };
  }
  return { fill: intensity > 0.4 ? COLORS.chartBar : COLORS.primarySurface, text: COLORS.textPrimary };
}
