import { COLORS } from '../../../constants/colors';
import type { NetworkNode } from '../../../types/network';
import { clamp } from '../numbers';
import { estimateTextWidth, LABEL_LINE_HEIGHT, wrapName } from './labelText';
import type { LabelPlacement, LayoutNode, Side } from './layoutTypes';
import { getInsectColor, type Scale } from './scales';

const LABEL_GAPS: Record<LabelPlacement, number> = { below: 2, beside: 5 };
const ROW_GAPS: Record<LabelPlacement, number> = { below: 8, beside: 4 };

// Fractions of the frame's width. An inset is the distance of a column's centres from its side of the frame.
const SIDE_MARGIN = 0.02;
const MIN_INSET = 0.21;
const MAX_INSETS: Record<LabelPlacement, Record<Side, number>> = {
  below: { plant: 0.24, insect: 0.24 },
  beside: { plant: 0.32, insect: 0.39 },
};

export interface ColumnOptions {
  side: Side;
  frameWidth: number;
  labelPlacement: LabelPlacement;
  getRadius: Scale;
}

/** A node with its label, before the vertical position is known. */
export interface Row {
  node: NetworkNode;
  x: number;
  radius: number;
  lines: string[];
  height: number;
}

/** Returns the inset at which every name fits on one line, within the limits. */
function getInset(
  nodes: readonly NetworkNode[],
  { side, frameWidth, labelPlacement, getRadius }: ColumnOptions,
): number {
  const outerExtents = nodes.map(({ name, recordCount }) =>
    labelPlacement === 'below'
      ? estimateTextWidth(name) / 2
      : getRadius(recordCount) + LABEL_GAPS.beside + estimateTextWidth(name),
  );
  const inset = frameWidth * SIDE_MARGIN + Math.floor(Math.max(...outerExtents)) + 1;
  return clamp(inset, frameWidth * MIN_INSET, frameWidth * MAX_INSETS[labelPlacement][side]);
}

export function measureRows(nodes: readonly NetworkNode[], options: ColumnOptions): Row[] {
  const inset = getInset(nodes, options);
  const x = options.side === 'plant' ? inset : options.frameWidth - inset;
  const isBelow = options.labelPlacement === 'below';
  return nodes.map((node) => {
    const radius = options.getRadius(node.recordCount);
    const outerWidth = inset - options.frameWidth * SIDE_MARGIN;
    const lines = wrapName(node.name, isBelow ? 2 * outerWidth : outerWidth - radius - LABEL_GAPS.beside);
    const labelHeight = lines.length * LABEL_LINE_HEIGHT;
    const height = isBelow ? 2 * radius + LABEL_GAPS.below + labelHeight : Math.max(2 * radius, labelHeight);
    return { node, x, radius, lines, height: height + ROW_GAPS[options.labelPlacement] };
  });
}

/** Returns the node of `row`, whose circle and label together are centred on `centerY`. */
export function positionRow(row: Row, centerY: number, { side, labelPlacement }: ColumnOptions): LayoutNode {
  const { node, x, radius, lines } = row;
  const width = Math.max(...lines.map(estimateTextWidth));
  const height = lines.length * LABEL_LINE_HEIGHT;
  const offset = radius + LABEL_GAPS[labelPlacement];
  const y = labelPlacement === 'below' ? centerY - (LABEL_GAPS.below + height) / 2 : centerY;
  const bounds =
    labelPlacement === 'below'
      ? { x: x - width / 2, y: y + offset, width, height }
      : { x: side === 'plant' ? x - offset - width : x + offset, y: y - height / 2, width, height };
  const color = side === 'plant' ? COLORS.plant : getInsectColor(node.groupKey);
  return { ...node, side, x, y, radius, color, label: { lines, bounds } };
}
