import type { Network } from '../../../../types/network';

/** Nodes of one column with identical partners. Some optimal order keeps them adjacent, so they move as one. */
export interface Vertex {
  nodeIndexes: number[];
  /** The number of nodes. Each edge of this vertex stands for that many edges. */
  size: number;
  neighbours: Vertex[];
  /** The index in its layer. */
  position: number;
}

/** The vertices of one column, from top to bottom. */
export type Layer = Vertex[];

export interface Layers {
  plants: Layer;
  insects: Layer;
}

export function updatePositions(layer: Layer): void {
  layer.forEach((vertex, position) => {
    vertex.position = position;
  });
}

/** `partnerLists[n]` holds the partners of node n. Returns the vertex of each node. */
function mergeEquivalentNodes(partnerLists: number[][]): Vertex[] {
  const verticesByPartners = new Map<string, Vertex>();
  return partnerLists.map((partners, nodeIndex) => {
    const key = partners.sort((a, b) => a - b).join();
    const vertex = verticesByPartners.get(key) ?? {
      nodeIndexes: [],
      size: 0,
      neighbours: [],
      position: verticesByPartners.size,
    };
    vertex.nodeIndexes.push(nodeIndex);
    vertex.size += 1;
    verticesByPartners.set(key, vertex);
    return vertex;
  });
}

export function buildLayers({ plants, insects, edges }: Network): Layers {
  const plantPartners = plants.map((): number[] => []);
  const insectPartners = insects.map((): number[] => []);
  for (const { plantIndex, insectIndex } of edges) {
    plantPartners[plantIndex]?.push(insectIndex);
    insectPartners[insectIndex]?.push(plantIndex);
  }
  const plantVertices = mergeEquivalentNodes(plantPartners);
  const insectVertices = mergeEquivalentNodes(insectPartners);
  for (const { plantIndex, insectIndex } of edges) {
    const plant = plantVertices[plantIndex];
    const insect = insectVertices[insectIndex];
    if (plant?.nodeIndexes[0] === plantIndex && insect?.nodeIndexes[0] === insectIndex) {
      plant.neighbours.push(insect);
      insect.neighbours.push(plant);
    }
  }
  return { plants: [...new Set(plantVertices)], insects: [...new Set(insectVertices)] };
}

/** Counts the crossings between edges of different vertices. The remaining ones are the same in every order. */
export function countCrossings({ plants, insects }: Layers): number {
  // A Fenwick tree over the insects, from the bottom, of the edges that start at the plants visited so far.
  const tree = new Float64Array(insects.length + 1);
  let crossingCount = 0;
  for (const plant of plants) {
    for (const insect of plant.neighbours) {
      for (let index = insects.length - insect.position - 1; index > 0; index -= index & -index) {
        crossingCount += (tree[index] ?? 0) * plant.size * insect.size;
      }
    }
    for (const insect of plant.neighbours) {
      for (let index = insects.length - insect.position; index <= insects.length; index += index & -index) {
        tree[index] = (tree[index] ?? 0) + plant.size * insect.size;
      }
    }
  }
  return crossingCount;
}
