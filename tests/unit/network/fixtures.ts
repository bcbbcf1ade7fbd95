import * as fc from 'fast-check';

import { normalizeName } from '../../../src/domain/names';
import { buildNetwork } from '../../../src/domain/network/buildNetwork';
import { layoutNetwork } from '../../../src/domain/network/layoutNetwork';
import { orderNetwork } from '../../../src/domain/network/ordering/orderNetwork';

const PHONE_FRAME = { width: 348, minHeight: 480 };
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

/** `links` are `[plantName, insectName, recordCount, groupKey?]`. */
export function createNetwork(links) {
  return buildNetwork(
    links.map(([plantKey, insectKey, recordCount, groupKey = null]) => ({
      plantKey,
      insectKey,
      recordCount,
      groupKey,
    })),
  );
}

export async function createLayout(network, frame = PHONE_FRAME) {
  return layoutNetwork(await orderNetwork(network), frame);
}

export const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...'タンポッー花 aWi.<&🐝'), minLength: 1, maxLength: 80, size: 'medium' })
  .map(normalizeName)
  .filter(Boolean);

const namesArbitrary = fc.uniqueArray(nameArbitrary, { minLength: 1, maxLength: 14 });

export const networkArbitrary = fc
  .tuple(namesArbitrary, namesArbitrary)
  .chain(([plantNames, insectNames]) =>
    fc.array(
      fc.tuple(
        fc.constantFrom(...plantNames),
        fc.constantFrom(...insectNames),
        fc.integer({ min: 1, max: 50 }),
      ),
      {
        minLength: 1,
        maxLength: 90,
        size: 'max',
      },
    ),
  )
  .map(createNetwork);
