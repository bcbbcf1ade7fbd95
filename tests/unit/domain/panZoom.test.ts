import { clampTransform, toContentPoint, zoomTransform } from '../../../src/domain/panZoom';

const LIMITS = {
  contentSize: { width: 300, height: 1000 },
  viewportSize: { width: 300, height: 400 },
  minScale: 0.4,
  maxScale: 4,
};
const TRANSFORM = { x: 0, y: -200, scale: 1 };
const FOCAL_POINT = { x: 100, y: 150 };

test('zooming keeps the content under the focal point', () => {
  const zoomed = zoomTransform(TRANSFORM, 2, FOCAL_POINT, LIMITS);

  expect(toContentPoint(FOCAL_POINT, zoomed)).toEqual({ x: 100, y: 350 });
});

test('a pinch beyond maxScale does not move the content further', () => {
  expect(zoomTransform(TRANSFORM, 9, FOCAL_POINT, LIMITS)).toEqual(
    zoomTransform(TRANSFORM, 4, FOCAL_POINT, LIMITS),
  );
});

test('panning stops at the end of the content', () => {
  expect(clampTransform({ x: 50, y: -900, scale: 1 }, LIMITS)).toEqual({ x: 0, y: -600, scale: 1 });
});

test('content that is narrower than the viewport is centred', () => {
  expect(clampTransform({ x: 0, y: 0, scale: 0.5 }, LIMITS)).toEqual({ x: 75, y: 0, scale: 0.5 });
});
