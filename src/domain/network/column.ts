import { COLORS } from '../../../constants/colors';
import type { NetworkNode } from '../../../types/network';
import { clamp } from '../panZoom';
import { estimateTextWidth, LABEL_LINE_HEIGHT, wrapName } from './labelText';
import type { LabelPlacement, LayoutNode, Side } from './layoutTypes';
import { getInsectColor, type Scale } from './scales';

const SIDE_MARGIN = 6;
const LABEL_GAP = 4;
const ROW_GAP = 5;

/** The distance of a column's centres from its edge of the frame, in fractions of the frame's width. */
const MIN_INSET = 0.21;
const MAX_INSETS: Record<LabelPlacement, number> = { below: 0.24, beside: 0.34 };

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
  { frameWidth, labelPlacement, getRadius }: ColumnOptions,
): number {
  const outerExtents = nodes.map(({ name, recordCount }) =>
    labelPlacement === 'below'
      ? estimateTextWidth(name) / 2
      : getRadius(recordCount) + LABEL_GAP + estimateTextWidth(name),
  );
  const inset = SIDE_MARGIN + Math.floor(Math.max(...outerExtents)) + 1;
  return clamp(inset, frameWidth * MIN_INSET, frameWidth * MAX_INSETS[labelPlacement]);
}

export function measureRows(nodes: readonly NetworkNode[], options: ColumnOptions): Row[] {
  const inset = getInset(nodes, options);
  const x = options.side === 'plant' ? inset : options.frameWidth - inset;
  const isBelow = options.labelPlacement === 'below';
  return nodes.map((node) => {
    const radius = options.getRadius(node.recordCount);
    const outerWidth = inset - SIDE_MARGIN;
    const lines = wrapName(node.name, isBelow ? 2 * outerWidth : outerWidth - radius - LABEL_GAP);
    const labelHeight = lines.length * LABEL_LINE_HEIGHT;
    const height = isBelow ? 2 * radius + LABEL_GAP + labelHeight : Math.max(2 * radius, labelHeight);
    return { node, x, radius, lines, height: height + ROW_GAP };
  });
}

/** Returns the node of `row`, whose circle and label together are centred on `centreY`. */
export function positionRow(row: Row, centreY: number, { side, labelPlacement }: ColumnOptions): LayoutNode {
  const { node, x, radius, lines } = row;
  const width = Math.max(...lines.map(estimateTextWidth));
  const height = lines.length * LABEL_LINE_HEIGHT;
  const offset = radius + LABEL_GAP;
  const y = labelPlacement === 'below' ? centreY - (LABEL_GAP + height) / 2 : centreY;
  const bounds =
    labelPlacement === 'below'
      ? { x: x - width / 2, y: y + offset, width, height }
      : { x: side === 'plant' ? x - offset - width : x + offset, y: y - height / 2, width, height };
  const color = side === 'plant' ? COLORS.plant : getInsectColor(node.groupKey);
  return { ...node, side, x, y, radius, color, label: { lines, bounds } };
}
