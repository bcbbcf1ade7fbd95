import type { LayoutEdge, LayoutNode } from './layoutTypes';

/** Name keys, which stay valid when the records change. One key selects a node, and both select an edge. */
export interface Selection {
  plantKey?: string;
  insectKey?: string;
}

export function selectNode({ side, key }: Pick<LayoutNode, 'side' | 'key'>): Selection {
  return side === 'plant' ? { plantKey: key } : { insectKey: key };
}

export function selectEdge({ plant, insect }: LayoutEdge): Selection {
  return { plantKey: plant.key, insectKey: insect.key };
}

/** Returns the selected edge, or the edges of the selected node, by descending weight. */
export function getSelectedEdges(
  edges: readonly LayoutEdge[],
  { plantKey, insectKey }: Selection,
): LayoutEdge[] {
  return edges
    .filter(
      ({ plant, insect }) =>
        (plantKey === undefined || plant.key === plantKey) &&
        (insectKey === undefined || insect.key === insectKey),
    )
    .sort((a, b) => b.weight - a.weight);
}
