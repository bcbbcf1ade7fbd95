import type { NetworkEdge } from '../../../types/network';
import { sumValues } from '../numbers';
import { measureRows, positionRow, type ColumnOptions, type Row } from './column';
import type { LayoutNode, NetworkLayout } from './layoutTypes';
import type { OrderedNetwork } from './ordering/orderNetwork';
import { createRadiusScale, createWidthScale } from './scales';

/** Leaves a label beside the largest circle room for three characters a line. */
export const MIN_LAYOUT_WIDTH = 276;

const VERTICAL_MARGIN = 6;
const MIN_WIDTH_FOR_LABELS_BESIDE = 520;
const MAX_EDGE_COUNT_FOR_LABELS_BELOW = 40;

export interface LayoutFrame {
  /** At least MIN_LAYOUT_WIDTH. */
  width: number;
  /** The columns spread out to this height. The layout is taller when its rows need more. */
  minHeight: number;
}

function sumHeights(rows: readonly Row[]): number {
  return sumValues(rows.map((row) => row.height));
}

/**
 * Each partner's row height is divided among its edges, and a node's share is the sum over its own edges. Spacing
 * the shorter column by these shares puts each node opposite its partners.
 */
function getPartnerShares(links: [nodeIndex: number, partnerIndex: number][], partnerRows: Row[]): number[] {
  const partnerDegrees: number[] = [];
  for (const [, partnerIndex] of links) {
    partnerDegrees[partnerIndex] = (partnerDegrees[partnerIndex] ?? 0) + 1;
  }
  const shares: number[] = [];
  for (const [nodeIndex, partnerIndex] of links) {
    const share = (partnerRows[partnerIndex]?.height ?? 0) / (partnerDegrees[partnerIndex] ?? 1);
    shares[nodeIndex] = (shares[nodeIndex] ?? 0) + share;
  }
  return shares;
}

interface Column {
  options: ColumnOptions;
  rows: Row[];
  order: number[];
}

/** Stacks the rows in `order` and divides the spare height in proportion to `shares`. Keyed by node index. */
function stackRows(
  { options, rows, order }: Column,
  shares: number[],
  height: number,
): Map<number, LayoutNode> {
  const spareHeightPerShare = (height - sumHeights(rows)) / sumValues(shares);
  const nodes = new Map<number, LayoutNode>();
  let top = VERTICAL_MARGIN;
  for (const nodeIndex of order) {
    const row = rows[nodeIndex];
    if (row) {
      const bandHeight = row.height + (shares[nodeIndex] ?? 0) * spareHeightPerShare;
      nodes.set(nodeIndex, positionRow(row, top + bandHeight / 2, options));
      top += bandHeight;
    }
  }
  return nodes;
}

function getShares(column: Column, otherColumn: Column, edges: readonly NetworkEdge[]): number[] {
  if (sumHeights(column.rows) >= sumHeights(otherColumn.rows)) {
    return column.rows.map(() => 1);
  }
  return getPartnerShares(
    edges.map(({ plantIndex, insectIndex }) =>
      column.options.side === 'plant' ? [plantIndex, insectIndex] : [insectIndex, plantIndex],
    ),
    otherColumn.rows,
  );
}

/** Positions plants on the left and insects on the right. The screen, the PNG and the PDF all draw its result. */
export function layoutNetwork(
  { network, plantOrder, insectOrder }: OrderedNetwork,
  frame: LayoutFrame,
): NetworkLayout {
  const isBeside =
    frame.width >= MIN_WIDTH_FOR_LABELS_BESIDE || network.edges.length > MAX_EDGE_COUNT_FOR_LABELS_BELOW;
  const labelPlacement = isBeside ? 'beside' : 'below';
  const getRadius = createRadiusScale(
    [...network.plants, ...network.insects].map((node) => node.recordCount),
  );
  const getWidth = createWidthScale(network.edges.map((edge) => edge.weight));

  const plantOptions: ColumnOptions = { side: 'plant', frameWidth: frame.width, labelPlacement, getRadius };
  const insectOptions: ColumnOptions = { ...plantOptions, side: 'insect' };
  const left = { options: plantOptions, rows: measureRows(network.plants, plantOptions), order: plantOrder };
  const right = {
    options: insectOptions,
    rows: measureRows(network.insects, insectOptions),
    order: insectOrder,
  };
  const columnHeight = Math.max(
    frame.minHeight - 2 * VERTICAL_MARGIN,
    sumHeights(left.rows),
    sumHeights(right.rows),
  );
  const plants = stackRows(left, getShares(left, right, network.edges), columnHeight);
  const insects = stackRows(right, getShares(right, left, network.edges), columnHeight);

  return {
    width: frame.width,
    height: columnHeight + 2 * VERTICAL_MARGIN,
    labelPlacement,
    plants: [...plants.values()],
    insects: [...insects.values()],
    edges: network.edges.flatMap(({ plantIndex, insectIndex, weight }) => {
      const plant = plants.get(plantIndex);
      const insect = insects.get(insectIndex);
      return plant && insect ? [{ plant, insect, weight, width: getWidth(weight) }] : [];
    }),
  };
}
