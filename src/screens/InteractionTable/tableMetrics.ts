import { MAX_COMPACT_FONT_SCALE } from '../../../constants/fonts';

const ROW_HEIGHT = 48;
const HEADER_HEIGHT = 84;
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 180;
const NAME_WIDTH_FRACTION = 0.38;
const MAX_NAME_WIDTH = 220;
/** Columns mounted on each side of the visible ones. */
const OVERSCAN_COLUMN_COUNT = 4;

export interface TableMetrics {
  rowHeight: number;
  headerHeight: number;
  nameWidth: number;
  columnWidth: number;
  contentWidth: number;
  /** Includes partly visible columns. */
  visibleColumnCount: number;
}

export function getTableMetrics(viewportWidth: number, columnCount: number, fontScale: number): TableMetrics {
  const scale = Math.max(1, Math.min(fontScale, MAX_COMPACT_FONT_SCALE));
  const nameWidth = Math.floor(Math.min(viewportWidth * NAME_WIDTH_FRACTION, MAX_NAME_WIDTH));
  const bodyWidth = viewportWidth - nameWidth;
  const fittedWidth = Math.min(bodyWidth / columnCount, MAX_COLUMN_WIDTH);
  const columnWidth = Math.floor(Math.max(fittedWidth, MIN_COLUMN_WIDTH * scale));
  return {
    rowHeight: Math.ceil(ROW_HEIGHT * scale),
    headerHeight: Math.ceil(HEADER_HEIGHT * scale),
    nameWidth,
    columnWidth,
    contentWidth: Math.max(viewportWidth, nameWidth + columnWidth * columnCount),
    visibleColumnCount: Math.ceil(bodyWidth / columnWidth) + 1,
  };
}

/** Returns the bounds, for `slice`, of the columns to mount when `firstVisibleIndex` is at the left edge. */
export function getMountedRange(firstVisibleIndex: number, metrics: TableMetrics): [number, number] {
  return [
    Math.max(0, firstVisibleIndex - OVERSCAN_COLUMN_COUNT),
    firstVisibleIndex + metrics.visibleColumnCount + OVERSCAN_COLUMN_COUNT,
  ];
}
