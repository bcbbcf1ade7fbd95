import { getFramedRegion } from '../../../src/domain/framedRegion';

const PHOTO_SIZE = { width: 400, height: 200 };
const FRAME_SIZE = { width: 400, height: 400 };

test('a photo that fits inside the frame is framed whole', () => {
  const region = getFramedRegion({ x: 0, y: 100, scale: 1 }, PHOTO_SIZE, FRAME_SIZE);

  expect(region).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});

test('a zoomed photo gives the part under the frame', () => {
  const region = getFramedRegion({ x: -1200, y: -400, scale: 4 }, PHOTO_SIZE, FRAME_SIZE);

  expect(region).toEqual({ x: 0.75, y: 0.5, width: 0.25, height: 0.5 });
});
