import type { NormalizedRect, Rect, Size } from '../../types/services';
import { clamp } from '../domain/numbers';
import { INPUT_SIZE, type Detection } from './model';

/** A close-up is this many times the size of its insect. */
const CROP_MARGIN = 1.4;
const MIN_CROP_SIZE = 80;
/** Training stretches views by at most this ratio. */
const MAX_CROP_ASPECT_RATIO = 1.2;
const MIN_TILE_OVERLAP = 32;

/** Returns the pixels of an image of `imageSize` that `region` covers; at least one. */
export function toPixelRect(region: NormalizedRect, imageSize: Size): Rect {
  const x = clamp(Math.round(region.x * imageSize.width), 0, imageSize.width - 1);
  const y = clamp(Math.round(region.y * imageSize.height), 0, imageSize.height - 1);
  const right = clamp(Math.round((region.x + region.width) * imageSize.width), x + 1, imageSize.width);
  const bottom = clamp(Math.round((region.y + region.height) * imageSize.height), y + 1, imageSize.height);
  return { x, y, width: right - x, height: bottom - y };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns evenly spaced offsets of overlapping tiles that cover `length` pixels. */
export function getTileOffsets(length: number): number[] {
  if (length <= INPUT_SIZE) {
    return [0];
  }
  const lastOffset = length - INPUT_SIZE;
  const stepCount = Math.ceil(lastOffset / (INPUT_SIZE - MIN_TILE_OVERLAP));
  return Array.from({ length: stepCount + 1 }, (_, index) => Math.round((lastOffset * index) / stepCount));
}

/** Returns the square around `detection`, moved and trimmed to fit inside an image of `imageSize`. */
export function getCloseUpRect(detection: Detection, imageSize: Size): Rect {
  const maxSize = Math.min(imageSize.width, imageSize.height) * MAX_CROP_ASPECT_RATIO;
  const size = Math.round(clamp(detection.size * CROP_MARGIN, MIN_CROP_SIZE, maxSize));
  const width = Math.min(size, imageSize.width);
  const height = Math.min(size, imageSize.height);
  return {
    x: clamp(Math.round(detection.centerX - width / 2), 0, imageSize.width - width),
    y: clamp(Math.round(detection.centerY - height / 2), 0, imageSize.height - height),
    width,
    height,
  };
}

export function containsCenter(rect: Rect, { centerX, centerY }: Detection): boolean {
  return (
    centerX >= rect.x &&
    centerX <= rect.x + rect.width &&
    centerY >= rect.y &&
    centerY <= rect.y + rect.height
  );
}

function isSameInsect(first: Detection, second: Detection): boolean {
  const distance = Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
  return distance < Math.max(first.size, second.size) / 2;
}

/** Returns at most `maxCount` `detections` of different insects, in descending order of presence. */
export function selectDistinctDetections(detections: readonly Detection[], maxCount: number): Detection[] {
  const selected: Detection[] = [];
  for (const detection of [...detections].sort((a, b) => b.presence - a.presence)) {
    if (selected.length < maxCount && !selected.some((other) => isSameInsect(other, detection))) {
      selected.push(detection);
    }
  }
  return selected;
}
