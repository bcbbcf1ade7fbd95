import * as fc from 'fast-check';

import { INPUT_SIZE } from '../../../src/classifier/model';
import {
  getCloseUpRect,
  getTileOffsets,
  selectDistinctDetections,
  toPixelRect,
} from '../../../src/classifier/regions';

const PROPERTY_OPTIONS = { seed: 1 };
const edge = fc.integer({ min: 1, max: 2048 });
const imageSize = fc.record({ width: edge, height: edge });

function createNumber(min, max) {
  return fc.double({ min, max, noNaN: true });
}

function expectWholePixelsInside(rect, size) {
  expect(Object.values(rect).every(Number.isInteger)).toBe(true);
  expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
  expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0);
  expect(rect.x + rect.width).toBeLessThanOrEqual(size.width);
  expect(rect.y + rect.height).toBeLessThanOrEqual(size.height);
}

test('toPixelRect scales a region by the image size', () => {
  const rect = toPixelRect({ x: 0.25, y: 0.5, width: 0.5, height: 0.1 }, { width: 400, height: 300 });

  expect(rect).toEqual({ x: 100, y: 150, width: 200, height: 30 });
});

test('toPixelRect returns whole pixels inside the image for any region', () => {
  const value = createNumber(-1, 2);
  const region = fc.record({ x: value, y: value, width: value, height: value });

  fc.assert(
    fc.property(region, imageSize, (rect, size) => expectWholePixelsInside(toPixelRect(rect, size), size)),
    PROPERTY_OPTIONS,
  );
});

test('getCloseUpRect returns whole pixels inside the image for any detection', () => {
  const value = createNumber(-100, 5000);
  const detection = fc.record({ centerX: value, centerY: value, size: value });

  fc.assert(
    fc.property(detection, imageSize, (item, size) =>
      expectWholePixelsInside(getCloseUpRect(item, size), size),
    ),
    PROPERTY_OPTIONS,
  );
});

test('getTileOffsets returns one tile for a length up to INPUT_SIZE', () => {
  expect(getTileOffsets(INPUT_SIZE)).toEqual([0]);
});

test('getTileOffsets covers a greater length with evenly overlapping tiles', () => {
  expect(getTileOffsets(480)).toEqual([0, 128, 256]);
});

test('selectDistinctDetections keeps the strongest detection of each insect', () => {
  const strongest = { presence: 0.9, centerX: 100, centerY: 100, size: 60 };
  const duplicate = { presence: 0.8, centerX: 110, centerY: 105, size: 50 };
  const separate = { presence: 0.3, centerX: 300, centerY: 100, size: 50 };

  expect(selectDistinctDetections([separate, duplicate, strongest], 2)).toEqual([strongest, separate]);
});
