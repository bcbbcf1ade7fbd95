import { buildNetwork } from '../../src/domain/network/buildNetwork';
import { createRandom } from '../../src/domain/network/random';
import { INSECT_GROUP_KEYS } from '../../types/models';
import type { Network } from '../../types/network';

export interface NetworkSize {
  plantCount: number;
  insectCount: number;
  linkCount: number;
  visitCount: number;
}

export const MEMMOTT_SIZE = { plantCount: 25, insectCount: 79, linkCount: 300, visitCount: 2183 };
export const KATO_SIZE = { plantCount: 91, insectCount: 679, linkCount: 1206, visitCount: 2392 };

/** Returns a seeded network of exactly `size`. As in published webs, a few species have most links and visits. */
export function generateNetwork(size: NetworkSize, seed = 1): Network {
  const { plantCount, insectCount, linkCount, visitCount } = size;
  const minLinkCount = Math.max(plantCount, insectCount);
  const maxLinkCount = Math.min(plantCount * insectCount, visitCount);
  if (linkCount < minLinkCount || linkCount > maxLinkCount) {
    throw new RangeError(`linkCount is ${linkCount}, expected ${minLinkCount} to ${maxLinkCount}`);
  }
  const random = createRandom(seed);
  const pickSkewedIndex = (count: number) => Math.floor(count * random() ** 2.5);

  const pairsByKey = new Map();
  function addLink(plantIndex: number, insectIndex: number) {
    pairsByKey.set(`${plantIndex},${insectIndex}`, {
      plantKey: `花${plantIndex + 1}`,
      insectKey: `虫${insectIndex + 1}`,
      groupKey: INSECT_GROUP_KEYS[insectIndex % INSECT_GROUP_KEYS.length],
      recordCount: 1,
    });
  }

  for (let index = 0; index < minLinkCount; index += 1) {
    addLink(
      index < plantCount ? index : pickSkewedIndex(plantCount),
      index < insectCount ? index : pickSkewedIndex(insectCount),
    );
  }
  while (pairsByKey.size < linkCount) {
    addLink(pickSkewedIndex(plantCount), pickSkewedIndex(insectCount));
  }
  const pairs = [...pairsByKey.values()];
  for (let visitIndex = linkCount; visitIndex < visitCount; visitIndex += 1) {
    pairs[pickSkewedIndex(linkCount)].recordCount += 1;
  }
  return buildNetwork(pairs);
}
