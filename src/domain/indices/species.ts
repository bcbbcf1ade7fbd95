import type { Network, NetworkNode } from '../../../types/network';

/** A plant or an insect with direct references to its partners. */
export interface Species {
  node: NetworkNode;
  links: { partner: Species; weight: number }[];
}

export function listSpecies(network: Network): { plants: Species[]; insects: Species[] } {
  const plants = network.plants.map((node): Species => ({ node, links: [] }));
  const insects = network.insects.map((node): Species => ({ node, links: [] }));
  for (const { plantIndex, insectIndex, weight } of network.edges) {
    const plant = plants[plantIndex];
    const insect = insects[insectIndex];
    if (!plant || !insect) {
      throw new RangeError(`plantIndex ${plantIndex} or insectIndex ${insectIndex} has no node`);
    }
    plant.links.push({ partner: insect, weight });
    insect.links.push({ partner: plant, weight });
  }
  return { plants, insects };
}
