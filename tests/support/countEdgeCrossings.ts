import type { OrderedNetwork } from '../../src/domain/network/ordering/orderNetwork';

/** Counts, by the definition, the edge pairs whose plants are in one order and whose insects are in the other. */
export function countEdgeCrossings({ network, plantOrder, insectOrder }: OrderedNetwork): number {
  const edges = network.edges.map(({ plantIndex, insectIndex }) => ({
    plant: plantOrder.indexOf(plantIndex),
    insect: insectOrder.indexOf(insectIndex),
  }));
  return edges.reduce(
    (sum, a) => sum + edges.filter((b) => a.plant < b.plant && a.insect > b.insect).length,
    0,
  );
}
