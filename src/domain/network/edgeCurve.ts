import type { Point } from '../panZoom';
import type { LayoutEdge } from './layoutTypes';

// An edge is a cubic Bézier curve that leaves and enters its nodes horizontally. Both control points lie midway
// between the columns, so two curves cross exactly when straight lines would.

export function roundSvgNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

export function getPathData({ plant, insect }: LayoutEdge): string {
  const [startX, startY, middleX, endX, endY] = [
    plant.x,
    plant.y,
    (plant.x + insect.x) / 2,
    insect.x,
    insect.y,
  ].map(roundSvgNumber);
  return `M${startX} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${endX} ${endY}`;
}

/** Returns the point at parameter `t`, from 0 at the plant to 1 at the insect. */
export function getCurvePoint({ plant, insect }: LayoutEdge, t: number): Point {
  return {
    x: plant.x + (insect.x - plant.x) * (1.5 * t * (1 - t) + t * t * t),
    y: plant.y + (insect.y - plant.y) * t * t * (3 - 2 * t),
  };
}
