import { COLORS, GROUP_COLORS } from '../../../constants/colors';
import { FONT_FAMILIES } from '../../../constants/fonts';
import { clamp } from '../numbers';
import { getPathData } from './edgeCurve';
import { LABEL_FONT_SIZE, LABEL_LINE_HEIGHT } from './labelText';
import type { LabelPlacement, LayoutEdge, LayoutNode, Slice } from './layoutTypes';

// A shape's attributes are SVG attributes in camel case. The screen passes them to react-native-svg as props, and
// renderDiagramSvg writes them as text.

interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinejoin?: 'round';
  fillOpacity?: number;
  strokeOpacity?: number;
}

export interface TextAttributes extends Paint {
  x: number;
  y: number;
  fontFamily: string;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export type Shape =
  | { tag: 'path'; attributes: Paint & { d: string } }
  | { tag: 'circle'; attributes: Paint & { cx: number; cy: number; r: number } }
  | { tag: 'text'; attributes: TextAttributes; text: string };

const NODE_OUTLINE_WIDTH = 1.5;
const HALO_WIDTH = 3;
const MIN_COUNT_FONT_SIZE = 11;
const MAX_COUNT_FONT_SIZE = 18;

/** The distance from the vertical centre of a line of text to its baseline, in ems. */
const BASELINE_OFFSET = 0.37;

/** `attributes.y` is the vertical centre of the text, because not every renderer has `dominant-baseline`. */
export function buildText(
  text: string,
  attributes: Pick<TextAttributes, 'x' | 'y'> & Partial<TextAttributes>,
): Shape {
  const fontSize = attributes.fontSize ?? LABEL_FONT_SIZE;
  return {
    tag: 'text',
    text,
    attributes: {
      fontFamily: FONT_FAMILIES.body,
      textAnchor: 'start',
      fill: COLORS.textPrimary,
      ...attributes,
      fontSize,
      y: attributes.y + fontSize * BASELINE_OFFSET,
    },
  };
}

/** Edges become more transparent as their number grows, so that single edges stay visible in a dense network. */
export function getEdgeOpacity(edgeCount: number): number {
  return clamp(9 / Math.sqrt(edgeCount), 0.4, 0.8);
}

/** Returns one path per colour and width, thinnest first, because each element is a native view on a phone. */
export function buildEdgeShapes(edges: readonly LayoutEdge[], strokeOpacity: number): Shape[] {
  const paths = new Map<string, { d: string; stroke: string; strokeWidth: number }>();
  for (const edge of edges) {
    const key = `${edge.insect.color} ${edge.weight}`;
    const path = paths.get(key) ?? { d: '', stroke: edge.insect.color, strokeWidth: edge.width };
    path.d += getPathData(edge);
    paths.set(key, path);
  }
  return [...paths.values()]
    .sort((a, b) => a.strokeWidth - b.strokeWidth)
    .map((path) => ({ tag: 'path', attributes: { ...path, fill: 'none', strokeOpacity } }));
}

export function buildCircleShapes({ x, y, radius, color }: LayoutNode, opacity = 1): Shape[] {
  const geometry = { cx: x, cy: y, r: radius };
  const circle: Shape = {
    tag: 'circle',
    attributes: {
      ...geometry,
      fill: color,
      fillOpacity: opacity,
      stroke: COLORS.spriteOutline,
      strokeOpacity: opacity,
      strokeWidth: NODE_OUTLINE_WIDTH,
    },
  };
  // An opaque disc hides the ends of the edges under a translucent circle.
  return opacity < 1
    ? [{ tag: 'circle', attributes: { ...geometry, fill: COLORS.surface } }, circle]
    : [circle];
}

/** Returns the record count for the inside of the circle, or nothing when it does not fit. */
export function buildCountShapes({ x, y, radius, color, recordCount }: LayoutNode, opacity = 1): Shape[] {
  const text = String(recordCount);
  const fontSize = Math.min(MAX_COUNT_FONT_SIZE, radius * 1.3, (radius * 2.8) / text.length);
  if (fontSize < MIN_COUNT_FONT_SIZE) {
    return [];
  }
  const paint =
    color === GROUP_COLORS.hymenoptera
      ? { fill: COLORS.textPrimary, fillOpacity: opacity }
      : { fill: COLORS.onPrimary };
  return [
    buildText(text, { x, y, fontSize, fontFamily: FONT_FAMILIES.display, textAnchor: 'middle', ...paint }),
  ];
}

function getLabelAnchor(
  { side, label }: LayoutNode,
  placement: LabelPlacement,
): Pick<TextAttributes, 'x' | 'textAnchor'> {
  const { x, width } = label.bounds;
  if (placement === 'below') {
    return { x: x + width / 2, textAnchor: 'middle' };
  }
  return side === 'plant' ? { x: x + width, textAnchor: 'end' } : { x, textAnchor: 'start' };
}

/** Edges can pass behind a label that is below its circle, so that label has a halo. */
export function buildLabelShapes(node: LayoutNode, placement: LabelPlacement, opacity = 1): Shape[] {
  return node.label.lines.flatMap((line, lineIndex) => {
    const position = {
      ...getLabelAnchor(node, placement),
      y: node.label.bounds.y + (lineIndex + 0.5) * LABEL_LINE_HEIGHT,
    };
    const text = buildText(line.trim(), { ...position, fillOpacity: opacity });
    if (placement === 'beside') {
      return [text];
    }
    const halo: Paint = {
      fill: COLORS.surface,
      stroke: COLORS.surface,
      strokeWidth: HALO_WIDTH,
      strokeLinejoin: 'round',
    };
    return [buildText(line.trim(), { ...position, ...halo }), text];
  });
}

/** Returns the vertical range that the circle and the label of `node` cover. */
export function getNodeExtent({ y, radius, label: { bounds } }: LayoutNode): Slice {
  return {
    top: Math.min(y - radius - NODE_OUTLINE_WIDTH, bounds.y),
    bottom: Math.max(y + radius + NODE_OUTLINE_WIDTH, bounds.y + bounds.height),
  };
}

export function isEdgeInSlice({ plant, insect, width }: LayoutEdge, { top, bottom }: Slice): boolean {
  return Math.max(plant.y, insect.y) + width >= top && Math.min(plant.y, insect.y) - width <= bottom;
}
