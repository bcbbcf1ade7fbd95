import * as fc from 'fast-check';

import { GROUP_COLORS } from '../../../constants/colors';
import { fitToViewport } from '../../../src/domain/network/fitToViewport';
import { wrapName } from '../../../src/domain/network/labelText';
import { MIN_LAYOUT_WIDTH } from '../../../src/domain/network/layoutNetwork';
import { orderNetwork } from '../../../src/domain/network/ordering/orderNetwork';
import { generateNetwork } from '../../support/generateNetwork';
import { createLayout, createNetwork, nameArbitrary, networkArbitrary, PROPERTY_OPTIONS } from './fixtures';

const CLASS_NETWORK = generateNetwork({ plantCount: 5, insectCount: 7, linkCount: 14, visitCount: 45 });
const EPSILON = 1e-6;

const frameArbitrary = fc.record({
  width: fc.oneof(fc.constant(MIN_LAYOUT_WIDTH), fc.integer({ min: MIN_LAYOUT_WIDTH, max: 1200 })),
  minHeight: fc.integer({ min: 0, max: 900 }),
});

function listBoxes({ plants, insects }) {
  return [...plants, ...insects].flatMap(({ x, y, radius, label }) => [
    { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    label.bounds,
  ]);
}

function areBoxesOverlapping(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function assertForLayouts(check) {
  return fc.assert(
    fc.asyncProperty(networkArbitrary, frameArbitrary, async (network, frame) =>
      check(await createLayout(network, frame)),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('scales', () => {
  test('edge width is linear from 1 to 8 between the smallest and the largest weight', async () => {
    const { edges } = await createLayout(
      createNetwork([
        ['花', 'a', 16],
        ['花', 'b', 6],
        ['花', 'c', 2],
      ]),
    );

    expect(edges.map((edge) => edge.width)).toEqual([8, 3, 1]);
  });

  test('one radius scale from 6 to 30, by the square root of the count, covers both columns', async () => {
    const { plants, insects } = await createLayout(
      createNetwork([
        ['花', 'a', 16],
        ['花', 'b', 4],
        ['花', 'c', 4],
        ['花', 'd', 1],
      ]),
    );

    const radii = Object.fromEntries([...plants, ...insects].map((node) => [node.name, node.radius]));
    expect(radii).toEqual({ 花: 30, a: 24, b: 12, c: 12, d: 6 });
  });

  test('equal weights and counts get the middle of each range', async () => {
    const layout = await createLayout(createNetwork([['花', '虫', 5]]));

    expect(layout).toMatchObject({
      edges: [{ width: 4.5 }],
      plants: [{ radius: 18 }],
      insects: [{ radius: 18 }],
    });
  });

  test("an insect has its group's colour", async () => {
    const { insects } = await createLayout(createNetwork([['花', '虫', 1, 'diptera']]));

    expect(insects[0].color).toBe(GROUP_COLORS.diptera);
  });
});

describe('labels', () => {
  test('no label or circle overlaps another', () =>
    assertForLayouts((layout) => {
      const boxes = listBoxes(layout);

      expect(boxes.filter((a) => boxes.some((b) => a !== b && areBoxesOverlapping(a, b)))).toEqual([]);
    }));

  test('every label and circle lies inside the layout', () =>
    assertForLayouts((layout) => {
      const outsideBoxes = listBoxes(layout).filter(
        ({ x, y, width, height }) =>
          x < -EPSILON || y < 0 || x + width > layout.width + EPSILON || y + height > layout.height,
      );

      expect(outsideBoxes).toEqual([]);
    }));

  test('wrapName keeps every character', () =>
    fc.assert(
      fc.property(nameArbitrary, fc.integer({ min: 50, max: 300 }), (name, maxWidth) => {
        expect(wrapName(name, maxWidth).join('')).toBe(name);
      }),
      PROPERTY_OPTIONS,
    ));

  test.each([
    ['between words', 'Bombus terrestris', ['Bombus ', 'terrestris']],
    ['into lines of similar length', 'セイヨウミツバチ', ['セイヨウ', 'ミツバチ']],
    ['not before a small kana', 'モンシロチョウノコ', ['モンシロチョ', 'ウノコ']],
  ])('wrapName breaks %s', (_description, name, expectedLines) => {
    expect(wrapName(name, 84)).toEqual(expectedLines);
  });
});

test('a node of the shorter column is opposite its partners', async () => {
  const links = Array.from({ length: 60 }, (_, index) => [
    index < 50 ? '多い花' : '少ない花',
    `虫${index}`,
    1,
  ]);

  const { edges } = await createLayout(createNetwork(links));

  const rareEdges = edges.filter((edge) => edge.plant.name === '少ない花');
  const partnerYs = rareEdges.map((edge) => edge.insect.y);
  expect(rareEdges[0].plant.y).toBeGreaterThan(Math.min(...partnerYs));
  expect(rareEdges[0].plant.y).toBeLessThan(Math.max(...partnerYs));
});

describe('fitToViewport', () => {
  test.each([
    ['a phone at its natural size', { width: 348, height: 480 }, 1],
    ['a tablet enlarged', { width: 778, height: 880 }, 2],
  ])('a class-sized network fills %s', async (_description, viewportSize, expectedScale) => {
    const { layout, scale } = fitToViewport(await orderNetwork(CLASS_NETWORK), viewportSize, 1);

    expect(scale).toBe(expectedScale);
    expect({ width: layout.width * scale, height: layout.height * scale }).toEqual(viewportSize);
  });

  test('large text enlarges the diagram beyond the viewport instead of narrowing it', async () => {
    const fitted = fitToViewport(await orderNetwork(CLASS_NETWORK), { width: 348, height: 480 }, 2);

    expect(fitted).toMatchObject({ scale: 2, layout: { width: MIN_LAYOUT_WIDTH } });
  });
});
