import type { Rect, Size } from '../../types/services';

/** Scales `size` down, never up, so that its long edge is at most `maxEdge` pixels. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function getCenterSquare({ width, height }: Size): Rect {
  const edge = Math.min(width, height);
  return { x: Math.floor((width - edge) / 2), y: Math.floor((height - edge) / 2), width: edge, height: edge };
}
