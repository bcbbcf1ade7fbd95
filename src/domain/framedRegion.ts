import type { NormalizedRect, Size } from '../../types/services';
import { clamp } from './numbers';
import { toContentPoint, type Transform } from './panZoom';

/** Returns the part of a photo of `photoSize` that `transform` puts inside a frame of `frameSize`. */
export function getFramedRegion(transform: Transform, photoSize: Size, frameSize: Size): NormalizedRect {
  const topLeft = toContentPoint({ x: 0, y: 0 }, transform);
  const bottomRight = toContentPoint({ x: frameSize.width, y: frameSize.height }, transform);
  const x = clamp(topLeft.x / photoSize.width, 0, 1);
  const y = clamp(topLeft.y / photoSize.height, 0, 1);
  return {
    x,
    y,
    width: clamp(bottomRight.x / photoSize.width, 0, 1) - x,
    height: clamp(bottomRight.y / photoSize.height, 0, 1) - y,
  };
}
