import * as fc from 'fast-check';

import { getTileRange, listTiles } from '../../../src/domain/network/tiles';
import { buildTileShapes } from '../../../src/domain/network/tileShapes';
import { clampTransform, toContentPoint } from '../../../src/domain/panZoom';
import { generateNetwork, KATO_SIZE } from '../../support/generateNetwork';
import { createLayout, createNetwork, PROPERTY_OPTIONS } from './fixtures';

const GRID = {
  contentSize: { width: 348, height: 15_000 },
  viewportSize: { width: 348, height: 480 },
  baseScale: 1,
};

const transformArbitrary = fc
  .record({
    x: fc.integer({ min: -1200, max: 0 }),
    y: fc.integer({ min: -60_000, max: 0 }),
    scale: fc.integer({ min: 25, max: 400 }).map((percent) => percent / 100),
  })
  .map((transform) => clampTransform(transform, { ...GRID, minScale: 0.25, maxScale: 4 }));

test('tiles are few, and none is larger than the viewport', () =>
  fc.assert(
    fc.property(transformArbitrary, (transform) => {
      const tiles = listTiles(getTileRange(transform, GRID), GRID);

      expect(tiles.length).toBeLessThanOrEqual(9);
      expect(tiles.filter(({ width, height }) => width > 348 || height > 480)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));

test('a tile covers each visible point of the content', () =>
  fc.assert(
    fc.property(
      transformArbitrary,
      fc.record({ x: fc.nat(347), y: fc.nat(479) }),
      (transform, viewportPoint) => {
        const point = toContentPoint(viewportPoint, transform);
        fc.pre(point.x >= 0 && point.x < 346);
        const range = getTileRange(transform, GRID);
        const [x, y] = [point.x * range.resolution, point.y * range.resolution];

        const tiles = listTiles(range, GRID);

        expect(
          tiles.some(
            (tile) => x >= tile.x && x <= tile.x + tile.width && y >= tile.y && y <= tile.y + tile.height,
          ),
        ).toBe(true);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('content that fits the viewport is one tile', () => {
  const grid = { ...GRID, contentSize: GRID.viewportSize };

  expect(listTiles(getTileRange({ x: 0, y: 0, scale: 1 }, grid), grid)).toEqual([
    { x: 0, y: 0, width: 348, height: 480 },
  ]);
});

test.each([1, 0.5, 0.25])('a tile of a 91 × 679 web at scale %d has under 200 elements', async (scale) => {
  const layout = await createLayout(generateNetwork(KATO_SIZE));
  const top = layout.height / 2;

  expect(buildTileShapes(layout, { top, bottom: top + 480 / scale }, scale, null).length).toBeLessThan(200);
});

test('a selection dims the labels of all but its partners', async () => {
  const layout = await createLayout(
    createNetwork([
      ['タンポポ', 'ミツバチ', 1],
      ['ノアザミ', 'ハナアブ', 1],
    ]),
  );

  const shapes = buildTileShapes(layout, { top: 0, bottom: layout.height }, 1, { plant: 'タンポポ' });

  const dimmedLabels = shapes.filter((shape) => shape.tag === 'text' && shape.attributes.fillOpacity < 1);
  expect(dimmedLabels.map((shape) => shape.text)).toEqual(['ノアザミ', 'ハナアブ']);
});
