import type { InsectField, ObservationFilter } from '../../../types/models';
import type { Network, NetworkNode } from '../../../types/network';
import type { LayoutEdge, Side } from './layoutTypes';

/** Name keys, which stay valid when the records change. One key selects a node, and both select an edge. */
export type Selection = Partial<Record<Side, string>>;

interface Partner {
  node: NetworkNode;
  weight: number;
}

export interface NodeDetails {
  side: Side;
  node: NetworkNode;
  /** By descending weight. */
  partners: Partner[];
}

export interface EdgeDetails {
  plant: NetworkNode;
  insect: NetworkNode;
  weight: number;
}

export function getOppositeSide(side: Side): Side {
  return side === 'plant' ? 'insect' : 'plant';
}

export function isEdgeSelected(edge: LayoutEdge, selection: Selection): boolean {
  const { plant = edge.plant.key, insect = edge.insect.key } = selection;
  return edge.plant.key === plant && edge.insect.key === insect;
}

/** Returns the nodes of `side`, in the order of `network`, with their partners. */
export function listNodeDetails({ plants, insects, edges }: Network, side: Side): NodeDetails[] {
  const isPlant = side === 'plant';
  const details = (isPlant ? plants : insects).map((node): NodeDetails => ({ side, node, partners: [] }));
  for (const { plantIndex, insectIndex, weight } of [...edges].sort((a, b) => b.weight - a.weight)) {
    const node = isPlant ? insects[insectIndex] : plants[plantIndex];
    if (node) {
      details[isPlant ? plantIndex : insectIndex]?.partners.push({ node, weight });
    }
  }
  return details;
}

/** Returns null when `network` lacks the selected node or edge. */
export function findSelectionDetails(
  network: Network,
  selection: Selection,
): NodeDetails | EdgeDetails | null {
  const side = selection.plant === undefined ? 'insect' : 'plant';
  const details = listNodeDetails(network, side).find(({ node }) => node.key === selection[side]) ?? null;
  if (details === null || selection[getOppositeSide(side)] === undefined) {
    return details;
  }
  const partner = details.partners.find(({ node }) => node.key === selection.insect);
  return partner ? { plant: details.node, insect: partner.node, weight: partner.weight } : null;
}

/** Narrows `filter` to the records that the selected node or edge counts. */
export function toRecordFilter(
  { plant, insect }: Selection,
  insectField: InsectField,
  filter: ObservationFilter,
): ObservationFilter {
  return {
    ...filter,
    completeField: insectField,
    nameKeys: { ...(plant && { flowerName: plant }), ...(insect && { [insectField]: insect }) },
  };
}
