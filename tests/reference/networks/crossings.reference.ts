import { orderNetwork } from '../../../src/domain/network/ordering/orderNetwork';
import { printTable } from '../../benchmarks/measure';
import { countEdgeCrossings } from '../../support/countEdgeCrossings';
import { readWebs } from './readWeb';

/** Checks `countEdgeCrossings` against the reference's counts, on the reference's own orderings. */
function checkCrossingCounts({ name, network, expected }) {
  const toIndexes = (nodes, names) =>
    names.map((nodeName) => nodes.findIndex((node) => node.name === nodeName));
  const failures = Object.entries(expected.orderings).flatMap(([method, { plants, insects }]) => {
    const crossingCount = countEdgeCrossings({
      network,
      plantOrder: toIndexes(network.plants, plants),
      insectOrder: toIndexes(network.insects, insects),
    });
    const expectedCount = expected.crossings[method];
    return crossingCount === expectedCount
      ? []
      : [`${method} has ${crossingCount} crossings, expected ${expectedCount}`];
  });
  return { name: `${name} crossing count`, failures };
}

export async function runChecks(dataDirectory) {
  const webs = readWebs(dataDirectory);
  if (webs.length === 0) {
    return [];
  }
  const rows = [];
  for (const { name, network, expected } of webs) {
    const { graphvizDot: dot, correspondenceAnalysis: ca, descendingTotals: byCount } = expected.crossings;
    const ours = countEdgeCrossings(await orderNetwork(network));
    // A geometric mean is undefined at zero, so an order without crossings counts as one.
    rows.push({ name, ours, dot, ca, byCount, ratio: Math.max(ours, 1) / Math.max(Math.min(dot, ca), 1) });
  }
  const meanRatio = Math.exp(rows.reduce((sum, row) => sum + Math.log(row.ratio), 0) / rows.length);
  printTable('Edge crossings; ratio is ours ÷ the better of dot and correspondence analysis', rows);
  console.log(`Geometric mean of the ratios: ${meanRatio.toFixed(3)}`);
  return [
    ...webs.map(checkCrossingCounts),
    {
      name: 'crossings',
      failures: meanRatio < 1 ? [] : [`the mean ratio is ${meanRatio}, expected less than 1`],
    },
  ];
}
