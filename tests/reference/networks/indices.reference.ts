import { computeIndices } from '../../../src/domain/indices/computeIndices';
import { printTable } from '../../benchmarks/measure';
import { readWebs } from './readWeb';

/** Absolute. H2′ and d′ have heuristic bounds, in which bipartite breaks ties at random. */
const TOLERANCES = {
  connectance: 1e-9,
  shannonDiversity: 1e-9,
  nodf: 1e-9,
  h2Prime: 0.001,
  chao1Insects: 1e-9,
  chao1Links: 1e-9,
  degree: 0,
  dPrime: 0.002,
};

function compareValue(index, actual, expected, subject = 'the web') {
  const difference = actual === null || actual === undefined ? Infinity : Math.abs(actual - expected);
  return { index, subject, actual, expected, difference };
}

function compareSpecies(actualSpecies, expectedSpecies) {
  const speciesByName = new Map(actualSpecies.map((species) => [species.node.name, species]));
  return expectedSpecies.flatMap(({ name, degree, dPrime }) => [
    compareValue('degree', speciesByName.get(name)?.partnerCount, degree, name),
    compareValue('dPrime', speciesByName.get(name)?.dPrime, dPrime, name),
  ]);
}

function compareWeb({ network, expected }) {
  const indices = computeIndices(network);
  return [
    ...['connectance', 'shannonDiversity', 'nodf', 'h2Prime'].map((index) =>
      compareValue(index, indices[index], expected[index]),
    ),
    compareValue('chao1Insects', indices.chao1Insects, expected.chao1.insects.estimate),
    compareValue('chao1Links', indices.chao1Links, expected.chao1.links.estimate),
    ...compareSpecies(indices.plants, expected.plants),
    ...compareSpecies(indices.insects, expected.insects),
  ];
}

function printLargestDifferences(comparisons) {
  const rows = Object.entries(TOLERANCES).map(([index, tolerance]) => {
    const differences = comparisons.filter((item) => item.index === index).map((item) => item.difference);
    return {
      index,
      valueCount: differences.length,
      largestDifference: Math.max(...differences).toExponential(1),
      tolerance: String(tolerance),
    };
  });
  printTable('Indices against R', rows);
}

export async function runChecks(dataDirectory) {
  const webs = readWebs(dataDirectory).map((web) => ({ name: web.name, comparisons: compareWeb(web) }));
  printLargestDifferences(webs.flatMap((web) => web.comparisons));
  return webs.map(({ name, comparisons }) => ({
    name: `indices of ${name}`,
    failures: comparisons
      .filter(({ index, difference }) => !(difference <= TOLERANCES[index]))
      .map(
        ({ index, subject, actual, expected }) => `${index} of ${subject} is ${actual}, expected ${expected}`,
      ),
  }));
}
