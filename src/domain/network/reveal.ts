import type { Size } from '../../../types/services';
import { clamp } from '../numbers';
import { type Transform } from '../panZoom';
import type { LayoutNode, NetworkLayout, Slice } from './layoutTypes';
import { isEdgeSelected, type Selection } from './selection';
import { getNodeExtent } from './shapes';

const MARGIN = 6;

function getExtent(nodes: readonly LayoutNode[], scale: number): Slice {
  const extents = nodes.map(getNodeExtent);
  return {
    top: Math.min(...extents.map((extent) => extent.top)) * scale - MARGIN,
    bottom: Math.max(...extents.map((extent) => extent.bottom)) * scale + MARGIN,
  };
}

/**
 * Returns the transform that shows the selection with all its partners. When they do not fit, it fills the view
 * with a selected edge, or centres a selected node that is hidden. Returns null when the view should stay.
 */
export function findRevealTransform(
  layout: NetworkLayout,
  selection: Selection,
  { x, y, scale }: Transform,
  viewportSize: Size,
): Transform | null {
  const nodes = layout.edges
    .filter((edge) => isEdgeSelected(edge, selection))
    .flatMap((edge) => [edge.plant, edge.insect]);
  const [node, ...otherSelectedNodes] = new Set(nodes.filter(({ side, key }) => selection[side] === key));
  if (!node) {
    return null;
  }
  const isEdge = otherSelectedNodes.length > 0;
  const nodeX = node.x * scale;
  const isBeyondSide = !isEdge && (x + nodeX < 0 || x + nodeX > viewportSize.width);
  const nextX = isBeyondSide ? viewportSize.width / 2 - nodeX : x;

  const extent = getExtent(nodes, scale);
  const nodeExtent = getExtent([node], scale);
  let nextY = y;
  if (extent.bottom - extent.top <= viewportSize.height) {
    nextY = clamp(y, -extent.top, viewportSize.height - extent.bottom);
  } else if (isEdge) {
    nextY = clamp(y, viewportSize.height - extent.bottom, -extent.top);
  } else if (y + nodeExtent.top < 0 || y + nodeExtent.bottom > viewportSize.height) {
    nextY = viewportSize.height / 2 - node.y * scale;
  }
  return nextX === x && nextY === y ? null : { x: nextX, y: nextY, scale };
}
