import type { Network } from '../../../../types/network';
import { clamp, sumValues } from '../../numbers';
import { createRandom } from '../random';
import { getBarycentre, siftLayer, sortLayer } from './heuristics';
import { buildLayers, countCrossings, updatePositions, type Layers } from './layers';

/** The number of starts times the number of edges. It bounds the work without a clock, which would vary the result. */
const START_BUDGET = 2400;
const MIN_START_COUNT = 4;
const MAX_START_COUNT = 64;
const SWEEP_COUNT = 4;
const SIFTED_FRACTION = 0.25;
const MAX_SIFT_PASS_COUNT = 4;

export interface OrderedNetwork {
  network: Network;
  /** Indexes into `network.plants`, from top to bottom. */
  plantOrder: number[];
  insectOrder: number[];
}

interface Candidate extends Layers {
  crossingCount: number;
}

/** Shuffles the plants, then alternately sorts each layer by the barycentres of its partners. */
function createCandidate(layers: Layers, getRandomValue: () => number): Candidate {
  sortLayer(layers.plants, getRandomValue);
  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex += 1) {
    sortLayer(layers.insects, getBarycentre);
    sortLayer(layers.plants, getBarycentre);
  }
  return { plants: [...layers.plants], insects: [...layers.insects], crossingCount: countCrossings(layers) };
}

/** Sifts both layers once, and returns whether that removed a crossing. */
function improveCandidate(candidate: Candidate): boolean {
  const previousCount = candidate.crossingCount;
  // Candidates share their vertices, whose positions are those of the last candidate worked on.
  updatePositions(candidate.insects);
  siftLayer(candidate.plants, candidate.insects);
  siftLayer(candidate.insects, candidate.plants);
  candidate.crossingCount = countCrossings(candidate);
  return candidate.crossingCount < previousCount;
}

function compareCrossings(a: Candidate, b: Candidate): number {
  return a.crossingCount - b.crossingCount;
}

/** A mirror image has the same crossings. This returns the one with the most recorded plant in the upper half. */
function toOrderedNetwork(network: Network, { plants, insects }: Layers): OrderedNetwork {
  if (plants.findIndex((vertex) => vertex.nodeIndexes.includes(0)) >= plants.length / 2) {
    plants.reverse();
    insects.reverse();
  }
  return {
    network,
    plantOrder: plants.flatMap((vertex) => vertex.nodeIndexes),
    insectOrder: insects.flatMap((vertex) => vertex.nodeIndexes),
  };
}

/**
 * Orders both columns to minimise edge crossings: barycentre sweeps from seeded random starts, then sifting of the
 * best. Equal networks get equal orders. `reportProgress` is awaited between steps, and cancels by rejecting.
 */
export async function orderNetwork(
  network: Network,
  reportProgress?: (fraction: number) => Promise<void>,
): Promise<OrderedNetwork> {
  const layers = buildLayers(network);
  const edgeCount = sumValues(layers.plants.map((plant) => plant.neighbours.length));
  const startCount = clamp(Math.round(START_BUDGET / edgeCount), MIN_START_COUNT, MAX_START_COUNT);
  const getRandomValue = createRandom(0);
  const bestCandidates = Array.from({ length: startCount }, () => createCandidate(layers, getRandomValue))
    .sort(compareCrossings)
    .slice(0, Math.round(startCount * SIFTED_FRACTION));

  for (const [candidateIndex, candidate] of bestCandidates.entries()) {
    for (let passIndex = 0; passIndex < MAX_SIFT_PASS_COUNT; passIndex += 1) {
      await reportProgress?.((candidateIndex + passIndex / MAX_SIFT_PASS_COUNT) / bestCandidates.length);
      if (!improveCandidate(candidate)) {
        break;
      }
    }
  }
  return toOrderedNetwork(network, bestCandidates.sort(compareCrossings)[0] ?? layers);
}
