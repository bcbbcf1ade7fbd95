import * as fc from 'fast-check';

import { siftLayer } from '../../../src/domain/network/ordering/heuristics';
import { buildLayers, countCrossings } from '../../../src/domain/network/ordering/layers';
import { orderNetwork } from '../../../src/domain/network/ordering/orderNetwork';
import { countEdgeCrossings } from '../../support/countEdgeCrossings';
import { generateNetwork, MEMMOTT_SIZE } from '../../support/generateNetwork';
import { createNetwork, networkArbitrary, PROPERTY_OPTIONS } from './fixtures';

function countLayerCrossings(network, { plants, insects }) {
  const toOrder = (layer) => layer.flatMap((vertex) => vertex.nodeIndexes);
  return countEdgeCrossings({ network, plantOrder: toOrder(plants), insectOrder: toOrder(insects) });
}

test('each order is a permutation of its column', () =>
  fc.assert(
    fc.asyncProperty(networkArbitrary, async (network) => {
      const { plantOrder, insectOrder } = await orderNetwork(network);

      expect(plantOrder.sort((a, b) => a - b)).toEqual([...network.plants.keys()]);
      expect(insectOrder.sort((a, b) => a - b)).toEqual([...network.insects.keys()]);
    }),
    PROPERTY_OPTIONS,
  ));

/** Returns how many crossings one sifting pass removes, by the definition and according to `countCrossings`. */
function countRemovedCrossings(network) {
  const layers = buildLayers(network);
  const reportedCountBefore = countCrossings(layers);
  const trueCountBefore = countLayerCrossings(network, layers);

  siftLayer(layers.plants, layers.insects);
  siftLayer(layers.insects, layers.plants);

  return {
    trueCount: trueCountBefore - countLayerCrossings(network, layers),
    reportedCount: reportedCountBefore - countCrossings(layers),
  };
}

test('sifting adds no crossing', () =>
  fc.assert(
    fc.property(networkArbitrary, (network) => {
      expect(countRemovedCrossings(network).trueCount).toBeGreaterThanOrEqual(0);
    }),
    PROPERTY_OPTIONS,
  ));

test('countCrossings changes by the true difference', () =>
  fc.assert(
    fc.property(networkArbitrary, (network) => {
      const { reportedCount, trueCount } = countRemovedCrossings(network);

      expect(reportedCount).toBe(trueCount);
    }),
    PROPERTY_OPTIONS,
  ));

test('a zigzag path is drawn without crossings', async () => {
  const links = [3, 9, 1, 7, 4, 8].flatMap((weight, index) => [
    [`花${index}`, `虫${index}`, weight],
    [`花${index}`, `虫${index + 1}`, 1],
  ]);

  expect(countEdgeCrossings(await orderNetwork(createNetwork(links)))).toBe(0);
});

test('equal networks get equal orders', async () => {
  expect(await orderNetwork(generateNetwork(MEMMOTT_SIZE))).toEqual(
    await orderNetwork(generateNetwork(MEMMOTT_SIZE)),
  );
});

test('the order has fewer crossings than the order by count', async () => {
  const network = generateNetwork(MEMMOTT_SIZE);
  const byCount = {
    network,
    plantOrder: [...network.plants.keys()],
    insectOrder: [...network.insects.keys()],
  };

  expect(countEdgeCrossings(await orderNetwork(network))).toBeLessThan(0.7 * countEdgeCrossings(byCount));
});

test('an empty network has empty orders', async () => {
  expect(await orderNetwork(createNetwork([]))).toMatchObject({ plantOrder: [], insectOrder: [] });
});

test('a rejected progress report cancels the ordering', async () => {
  const reportProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

  await expect(orderNetwork(generateNetwork(MEMMOTT_SIZE), reportProgress)).rejects.toThrow('cancelled');
});
