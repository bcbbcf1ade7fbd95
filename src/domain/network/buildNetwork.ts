import { INSECT_GROUP_KEYS, type InsectGroupKey } from '../../../types/models';
import type { Network, NetworkEdge, NetworkNode } from '../../../types/network';
import { compareStrings } from '../names';

/** The records that share a flower, an insect and a group. An empty key means that the name is missing. */
export interface PairCount {
  plantKey: string;
  insectKey: string;
  groupKey: InsectGroupKey | null;
  recordCount: number;
}

/** Maps name keys to spellings. A key without an entry is shown as it is. */
export interface Spellings {
  plants: ReadonlyMap<string, string>;
  insects: ReadonlyMap<string, string>;
}

function groupByKey(pairs: readonly PairCount[], field: 'plantKey' | 'insectKey'): Map<string, PairCount[]> {
  const groups = new Map<string, PairCount[]>();
  for (const pair of pairs) {
    const group = groups.get(pair[field]) ?? [];
    group.push(pair);
    groups.set(pair[field], group);
  }
  return groups;
}

function sumRecordCounts(pairs: readonly PairCount[]): number {
  return pairs.reduce((sum, pair) => sum + pair.recordCount, 0);
}

function findMostFrequentGroup(pairs: readonly PairCount[]): InsectGroupKey | null {
  const counts = INSECT_GROUP_KEYS.map((key) =>
    sumRecordCounts(pairs.filter((pair) => pair.groupKey === key)),
  );
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? (INSECT_GROUP_KEYS[counts.indexOf(maxCount)] ?? null) : null;
}

function buildNodes(
  pairs: readonly PairCount[],
  field: 'plantKey' | 'insectKey',
  spellings: ReadonlyMap<string, string>,
): NetworkNode[] {
  return Array.from(groupByKey(pairs, field), ([key, nodePairs]) => ({
    key,
    name: spellings.get(key) ?? key,
    recordCount: sumRecordCounts(nodePairs),
    groupKey: field === 'insectKey' ? findMostFrequentGroup(nodePairs) : null,
  })).sort((a, b) => b.recordCount - a.recordCount || compareStrings(a.key, b.key));
}

function buildEdges(
  pairs: readonly PairCount[],
  plants: NetworkNode[],
  insects: NetworkNode[],
): NetworkEdge[] {
  const pairsByPlant = groupByKey(pairs, 'plantKey');
  const insectIndexes = new Map(insects.map((insect, index) => [insect.key, index]));
  return plants.flatMap((plant, plantIndex) =>
    Array.from(groupByKey(pairsByPlant.get(plant.key) ?? [], 'insectKey'), ([insectKey, edgePairs]) => ({
      plantIndex,
      insectIndex: insectIndexes.get(insectKey) ?? 0,
      weight: sumRecordCounts(edgePairs),
    })).sort((a, b) => a.insectIndex - b.insectIndex),
  );
}

/**
 * Returns the same network for any order of `pairs`: nodes by descending record count and then by key, and edges
 * by plant and then by insect.
 */
export function buildNetwork(pairs: readonly PairCount[], spellings?: Spellings): Network {
  const completePairs = pairs.filter((pair) => pair.plantKey !== '' && pair.insectKey !== '');
  const plants = buildNodes(completePairs, 'plantKey', spellings?.plants ?? new Map());
  const insects = buildNodes(completePairs, 'insectKey', spellings?.insects ?? new Map());
  return {
    plants,
    insects,
    edges: buildEdges(completePairs, plants, insects),
    excludedRecordCount: sumRecordCounts(pairs) - sumRecordCounts(completePairs),
  };
}
