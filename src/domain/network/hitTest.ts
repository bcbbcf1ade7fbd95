import type { Rect } from '../../../types/services';
import { clamp } from '../numbers';
import { type Point } from '../panZoom';
import { getCurvePoint } from './edgeCurve';
import type { LayoutEdge, LayoutNode, NetworkLayout } from './layoutTypes';
import { isEdgeSelected, type Selection } from './selection';
import { isEdgeInSlice } from './shapes';

const CURVE_SEGMENT_COUNT = 24;

function getDistanceToRect(point: Point, { x, y, width, height }: Rect): number {
  return Math.hypot(point.x - clamp(point.x, x, x + width), point.y - clamp(point.y, y, y + height));
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const t = clamp(((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy), 0, 1);
  return Math.hypot(point.x - start.x - t * dx, point.y - start.y - t * dy);
}

function getDistanceToEdge(point: Point, edge: LayoutEdge): number {
  let distance = Infinity;
  let start: Point = edge.plant;
  for (let index = 1; index <= CURVE_SEGMENT_COUNT; index += 1) {
    const end = getCurvePoint(edge, index / CURVE_SEGMENT_COUNT);
    distance = Math.min(distance, getDistanceToSegment(point, start, end));
    start = end;
  }
  return distance - edge.width / 2;
}

/** A small circle is treated as one of `minRadius`. The result is not positive inside the circle or the label. */
function getDistanceToNode(point: Point, node: LayoutNode, minRadius: number): number {
  const circleDistance = Math.hypot(point.x - node.x, point.y - node.y) - Math.max(node.radius, minRadius);
  return Math.min(circleDistance, getDistanceToRect(point, node.label.bounds));
}

function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearestItem: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

/**
 * Returns what a tap at `point` selects: a node under it, else the nearest edge within `tolerance`, else the nearest
 * node within `tolerance`. The edges of a node in `currentSelection` precede the dimmed ones.
 */
export function findSelectionAt(
  layout: NetworkLayout,
  point: Point,
  tolerance: number,
  currentSelection: Selection | null = null,
): Selection | null {
  const nodes = [...layout.plants, ...layout.insects];
  const node = findNearest(nodes, (candidate) => getDistanceToNode(point, candidate, 0), tolerance);
  const nodeSelection = node && { [node.side]: node.key };
  if (node && getDistanceToNode(point, node, tolerance) <= 0) {
    return nodeSelection;
  }

  const nearbyRange = { top: point.y - tolerance, bottom: point.y + tolerance };
  const nearbyEdges = layout.edges.filter((edge) => isEdgeInSlice(edge, nearbyRange));
  const isNodeSelected = Object.keys(currentSelection ?? {}).length === 1;
  const preferredEdges =
    currentSelection && isNodeSelected
      ? nearbyEdges.filter((edge) => isEdgeSelected(edge, currentSelection))
      : [];
  const findEdge = (edges: LayoutEdge[]): LayoutEdge | null =>
    findNearest(edges, (edge) => getDistanceToEdge(point, edge), tolerance);
  const edge = findEdge(preferredEdges) ?? findEdge(nearbyEdges);
  return edge ? { plant: edge.plant.key, insect: edge.insect.key } : nodeSelection;
}
