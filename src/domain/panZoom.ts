import type { Size } from '../../types/services';
import { clamp } from './numbers';

// These functions are worklets, because gestures call them on the UI thread.

export interface Point {
  x: number;
  y: number;
}

/** Maps a content point to the viewport: multiply by `scale`, then add `x` and `y`. */
export interface Transform extends Point {
  scale: number;
}

export interface PanZoomLimits {
  contentSize: Size;
  viewportSize: Size;
  minScale: number;
  maxScale: number;
}

/** Returns the allowed offsets on one axis. Content that is shorter than the viewport is centred. */
export function getOffsetRange(scaledLength: number, viewportLength: number): [number, number] {
  'worklet';
  const spareLength = viewportLength - scaledLength;
  return spareLength >= 0 ? [spareLength / 2, spareLength / 2] : [spareLength, 0];
}

export function clampTransform(transform: Transform, limits: PanZoomLimits): Transform {
  'worklet';
  const scale = clamp(transform.scale, limits.minScale, limits.maxScale);
  const [minX, maxX] = getOffsetRange(limits.contentSize.width * scale, limits.viewportSize.width);
  const [minY, maxY] = getOffsetRange(limits.contentSize.height * scale, limits.viewportSize.height);
  return { x: clamp(transform.x, minX, maxX), y: clamp(transform.y, minY, maxY), scale };
}

export function toContentPoint(viewportPoint: Point, transform: Transform): Point {
  'worklet';
  return {
    x: (viewportPoint.x - transform.x) / transform.scale,
    y: (viewportPoint.y - transform.y) / transform.scale,
  };
}

/** Changes the scale and keeps the content under `focalPoint` (in the viewport) there, as far as `limits` allow. */
export function zoomTransform(
  transform: Transform,
  requestedScale: number,
  focalPoint: Point,
  limits: PanZoomLimits,
): Transform {
  'worklet';
  const scale = clamp(requestedScale, limits.minScale, limits.maxScale);
  const anchor = toContentPoint(focalPoint, transform);
  return clampTransform(
    { x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale },
    limits,
  );
}

/** Returns the largest scale at which the whole content is inside the viewport. */
export function getFitScale(contentSize: Size, viewportSize: Size): number {
  return Math.min(viewportSize.width / contentSize.width, viewportSize.height / contentSize.height);
}
