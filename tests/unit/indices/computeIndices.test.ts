import * as fc from 'fast-check';

import { computeIndices } from '../../../src/domain/indices/computeIndices';
import { buildMatrixNetwork } from '../../support/buildMatrixNetwork';

/** `text` lists rows separated by slashes, such as `3 1 / 0 2`. */
function computeForMatrix(text) {
  const matrix = text.split(' / ').map((row) => row.split(' ').map(Number));
  return computeIndices(buildMatrixNetwork(matrix));
}

const matrices = fc.integer({ min: 1, max: 6 }).chain((length) =>
  fc.array(fc.array(fc.oneof(fc.constant(0), fc.nat(40)), { minLength: length, maxLength: length }), {
    minLength: 1,
    maxLength: 6,
  }),
);

test.each([
  ['4', 1, 0, null, null, null],
  ['3 1', 1, 0.5623351, null, null, null],
  ['1 0 / 0 1', 0.5, 0.6931472, 0, null, null],
  ['1 1 / 1 1', 1, 1.386294, 0, 0, 0],
])('the degenerate web [%s] matches R', (matrix, connectance, shannonDiversity, nodf, h2Prime, dPrime) => {
  const indices = computeForMatrix(matrix);

  expect({ ...indices, dPrime: indices.plants[0].dPrime }).toMatchObject({
    connectance,
    shannonDiversity: expect.closeTo(shannonDiversity, 5),
    nodf,
    h2Prime,
    dPrime,
  });
});

test('every index of a network without edges is undefined', () => {
  expect(computeForMatrix('0')).toEqual({
    connectance: null,
    shannonDiversity: null,
    nodf: null,
    h2Prime: null,
    chao1Insects: null,
    chao1Links: null,
    plants: [],
    insects: [],
  });
});

test('NODF of a perfectly nested web is 100', () => {
  expect(computeForMatrix('1 1 1 / 1 1 0 / 1 0 0').nodf).toBeCloseTo(100);
});

test('NODF scores 0 for a pair with equal degrees', () => {
  // Each level has one such pair among its three.
  expect(computeForMatrix('1 1 1 / 1 0 0 / 1 0 0').nodf).toBeCloseTo(200 / 3);
});

test('H2′ of a web of exclusive pairs is 1', () => {
  expect(computeForMatrix('6 0 / 0 4').h2Prime).toBeCloseTo(1);
});

test('H2′ of a proportional web is 0', () => {
  expect(computeForMatrix('8 4 / 2 1').h2Prime).toBeCloseTo(0);
});

test('d′ of a plant with an exclusive visitor is 1', () => {
  expect(computeForMatrix('9 0 0 / 0 3 2').plants[0].dPrime).toBeCloseTo(1);
});

test('Chao1 of insects uses the insect totals', () => {
  expect(computeForMatrix('1 1 1 1 5 / 0 0 0 1 0').chao1Insects).toBe(5 + (3 * 2) / (2 * 2));
});

test('Chao1 of links uses the edge weights', () => {
  expect(computeForMatrix('1 1 1 1 5 / 0 0 0 1 0').chao1Links).toBe(6 + (5 * 4) / 2);
});

test('H2′ and d′ are null or between 0 and 1', () => {
  const property = fc.property(matrices, (matrix) => {
    const { h2Prime, plants, insects } = computeIndices(buildMatrixNetwork(matrix));
    const values = [h2Prime, ...[...plants, ...insects].map((species) => species.dPrime)];

    expect(values.filter((value) => value !== null && !(value >= 0 && value <= 1))).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('transposing a web exchanges the d′ of plants and insects', () => {
  const listDPrimes = (species) => species.map((item) => item.dPrime);

  expect(listDPrimes(computeForMatrix('9 2 0 / 1 3 2').plants)).toEqual(
    listDPrimes(computeForMatrix('9 1 / 2 3 / 0 2').insects),
  );
});
