import type { Rect, Size } from '../../../types/services';
import type { Transform } from '../panZoom';

// react-native-svg redraws its whole bitmap on the CPU after any change, and a bitmap of a tall diagram does not fit
// in memory. So the screen draws the visible part as tiles, and a gesture only moves those.

const MAX_TILE_LENGTH = 640;

/** Adjacent tiles overlap, so that no hairline shows between them at a fractional offset. */
const TILE_OVERLAP = 1;

/** Tiles within this fraction of a tile's length from the viewport are drawn in advance. */
const OVERSCAN = 0.25;

/** Tiles are redrawn each time the scale changes by this factor. */
const RESOLUTION_STEP = Math.SQRT2;

export interface TileGrid {
  contentSize: Size;
  viewportSize: Size;
  /** A scale at which tiles are drawn without resampling. */
  baseScale: number;
}

export interface TileRange {
  /** The scale at which the tiles are drawn. */
  resolution: number;
  columns: [first: number, last: number];
  rows: [first: number, last: number];
}

function getTileStep(viewportLength: number): number {
  'worklet';
  return Math.min(Math.floor(viewportLength), MAX_TILE_LENGTH) - TILE_OVERLAP;
}

/** `start`, `end` and `contentLength` are multiplied by the resolution. */
function getIndexRange(start: number, end: number, contentLength: number, step: number): [number, number] {
  'worklet';
  const lastIndex = Math.ceil((Math.round(contentLength) - TILE_OVERLAP) / step) - 1;
  return [
    Math.max(0, Math.floor(start / step - OVERSCAN)),
    Math.min(lastIndex, Math.floor(end / step + OVERSCAN)),
  ];
}

export function getTileRange(
  { x, y, scale }: Transform,
  { contentSize, viewportSize, baseScale }: TileGrid,
): TileRange {
  'worklet';
  const resolution =
    baseScale * RESOLUTION_STEP ** Math.round(Math.log(scale / baseScale) / Math.log(RESOLUTION_STEP));
  const ratio = resolution / scale;
  const { width, height } = viewportSize;
  return {
    resolution,
    columns: getIndexRange(
      -x * ratio,
      (width - x) * ratio,
      contentSize.width * resolution,
      getTileStep(width),
    ),
    rows: getIndexRange(
      -y * ratio,
      (height - y) * ratio,
      contentSize.height * resolution,
      getTileStep(height),
    ),
  };
}

/** Returns the tiles in whole points of the content at `range.resolution`. None is larger than the viewport. */
export function listTiles(
  { resolution, columns, rows }: TileRange,
  { contentSize, viewportSize }: TileGrid,
): Rect[] {
  const stepX = getTileStep(viewportSize.width);
  const stepY = getTileStep(viewportSize.height);
  const tiles: Rect[] = [];
  for (let y = rows[0] * stepY; y <= rows[1] * stepY; y += stepY) {
    for (let x = columns[0] * stepX; x <= columns[1] * stepX; x += stepX) {
      const width = Math.min(stepX + TILE_OVERLAP, Math.round(contentSize.width * resolution) - x);
      const height = Math.min(stepY + TILE_OVERLAP, Math.round(contentSize.height * resolution) - y);
      tiles.push({ x, y, width, height });
    }
  }
  // `range` can be one render older than the grid.
  return tiles.filter((tile) => tile.width > 0 && tile.height > 0);
}
