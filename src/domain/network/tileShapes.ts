import { COLORS } from '../../../constants/colors';
import type { LayoutNode, NetworkLayout, Slice } from './layoutTypes';
import { isEdgeSelected, type Selection } from './selection';
import {
  buildCircleShapes,
  buildCountShapes,
  buildEdgeShapes,
  buildLabelShapes,
  getEdgeOpacity,
  getNodeExtent,
  isEdgeInSlice,
  type Shape,
} from './shapes';

const DIMMED_NODE_OPACITY = 0.3;
const DIMMED_EDGE_FACTOR = 0.16;
const SELECTED_EDGE_OPACITY = 0.95;
const RING_GAP = 3.5;

/** Below this scale text is unreadable, and a tile would hold hundreds of labels. */
const MIN_TEXT_SCALE = 0.45;

function buildSelectionRing({ x, y, radius }: LayoutNode): Shape {
  return {
    tag: 'circle',
    attributes: { cx: x, cy: y, r: radius + RING_GAP, fill: 'none', stroke: COLORS.primary, strokeWidth: 2 },
  };
}

/** Returns the shapes that touch `slice` when it is drawn at `scale`. A `selection` dims all but its partners. */
export function buildTileShapes(
  layout: NetworkLayout,
  slice: Slice,
  scale: number,
  selection: Selection | null,
): Shape[] {
  const selectedEdges = new Set(
    selection ? layout.edges.filter((edge) => isEdgeSelected(edge, selection)) : [],
  );
  const highlightedNodes = new Set([...selectedEdges].flatMap((edge) => [edge.plant, edge.insect]));
  const edges = layout.edges.filter((edge) => isEdgeInSlice(edge, slice));
  const nodes = [...layout.plants, ...layout.insects].filter((node) => {
    const { top, bottom } = getNodeExtent(node);
    return bottom + RING_GAP >= slice.top && top - RING_GAP <= slice.bottom;
  });

  function buildNodeShapes(node: LayoutNode): Shape[] {
    const opacity = selection && !highlightedNodes.has(node) ? DIMMED_NODE_OPACITY : 1;
    return [
      ...(selection?.[node.side] === node.key ? [buildSelectionRing(node)] : []),
      ...buildCircleShapes(node, opacity),
      ...(scale >= MIN_TEXT_SCALE
        ? [...buildCountShapes(node, opacity), ...buildLabelShapes(node, layout.labelPlacement, opacity)]
        : []),
    ];
  }

  const otherEdgeOpacity = getEdgeOpacity(layout.edges.length) * (selection ? DIMMED_EDGE_FACTOR : 1);
  return [
    ...buildEdgeShapes(
      edges.filter((edge) => !selectedEdges.has(edge)),
      otherEdgeOpacity,
    ),
    ...buildEdgeShapes(
      edges.filter((edge) => selectedEdges.has(edge)),
      SELECTED_EDGE_OPACITY,
    ),
    ...nodes.flatMap(buildNodeShapes),
  ];
}
