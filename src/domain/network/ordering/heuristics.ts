import { updatePositions, type Layer, type Vertex } from './layers';

/** Sorts `layer` by ascending `getSortKey`, which is called once for each vertex. */
export function sortLayer(layer: Layer, getSortKey: (vertex: Vertex) => number): void {
  const sortKeys = layer.map(getSortKey);
  layer.sort((a, b) => (sortKeys[a.position] ?? 0) - (sortKeys[b.position] ?? 0));
  updatePositions(layer);
}

/** Returns the mean position of the partners of `vertex`. */
export function getBarycentre(vertex: Vertex): number {
  let positionSum = 0;
  let partnerCount = 0;
  for (const neighbour of vertex.neighbours) {
    positionSum += neighbour.position * neighbour.size;
    partnerCount += neighbour.size;
  }
  return positionSum / partnerCount;
}

/**
 * Element p is the number of partners of `vertex` above position p of `fixedLayer`, minus the number below it:
 * the crossings that `vertex` gains by moving down past an edge that ends at p.
 */
function getPassingCosts(vertex: Vertex, fixedLayer: Layer): number[] {
  const partnerCounts = new Int32Array(fixedLayer.length);
  let countBelow = 0;
  for (const neighbour of vertex.neighbours) {
    partnerCounts[neighbour.position] = neighbour.size;
    countBelow += neighbour.size;
  }
  let countAbove = 0;
  return fixedLayer.map(({ position, size }) => {
    const partnerCount = partnerCounts[position] ?? 0;
    countBelow -= partnerCount;
    const cost = (countAbove - countBelow) * size;
    countAbove += partnerCount;
    return cost;
  });
}

/** Moves `vertex` to the position in `layer` that has the fewest crossings. The lowest of equal positions wins. */
function siftVertex(vertex: Vertex, layer: Layer, fixedLayer: Layer): void {
  const passingCosts = getPassingCosts(vertex, fixedLayer);
  layer.splice(layer.indexOf(vertex), 1);
  let cost = 0;
  let bestCost = 0;
  let bestPosition = 0;
  layer.forEach(({ neighbours, size }, position) => {
    for (let index = 0; index < neighbours.length; index += 1) {
      cost += size * (passingCosts[neighbours[index]?.position ?? 0] ?? 0);
    }
    if (cost <= bestCost) {
      bestCost = cost;
      bestPosition = position + 1;
    }
  });
  layer.splice(bestPosition, 0, vertex);
}

/** Sifts each vertex of `layer` once. It never increases the number of crossings. */
export function siftLayer(layer: Layer, fixedLayer: Layer): void {
  for (const vertex of [...layer]) {
    siftVertex(vertex, layer, fixedLayer);
  }
  updatePositions(layer);
}
