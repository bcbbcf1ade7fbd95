import { MAX_COMPACT_FONT_SCALE } from '../../../constants/fonts';
import { SPACING } from '../../../constants/spacing';
import type { NetworkNode } from '../../../types/network';
import { estimateTextWidth } from '../../domain/network/labelText';

export const HEADER_LINE_COUNT = 3;

const HEIGHTS = { row: 52, header: 76 };
/** A column is `min` to `longName` wide, by its longest name, and grows up to `max` to fill the viewport. */
const COLUMN_WIDTHS = { min: 52, longName: 100, max: 220 };
const NAME_WIDTH = { viewportFraction: 0.36, max: 220 };

/** Columns mounted on each side of the visible ones. */
const OVERSCAN_COLUMN_COUNT = 4;

export interface TableMetrics {
  rowHeight: number;
  headerHeight: number;
  nameWidth: number;
  columnWidth: number;
  /** The widths to which names wrap, at a font scale of 1. */
  plantNameWidth: number;
  insectNameWidth: number;
  contentWidth: number;
  /** Includes partly visible columns. */
  visibleColumnCount: number;
}

function getMinColumnWidth(plants: readonly NetworkNode[]): number {
  const longestWidth = plants.reduce((width, plant) => Math.max(width, estimateTextWidth(plant.name)), 0);
  const requiredWidth = longestWidth / HEADER_LINE_COUNT + SPACING.lg;
  return Math.min(Math.max(requiredWidth, COLUMN_WIDTHS.min), COLUMN_WIDTHS.longName);
}

export function getTableMetrics(
  viewportWidth: number,
  plants: readonly NetworkNode[],
  fontScale: number,
): TableMetrics {
  const scale = Math.max(1, Math.min(fontScale, MAX_COMPACT_FONT_SCALE));
  const nameWidth = Math.floor(Math.min(viewportWidth * NAME_WIDTH.viewportFraction * scale, NAME_WIDTH.max));
  const bodyWidth = viewportWidth - nameWidth;
  const fittedWidth = Math.min(bodyWidth / plants.length, COLUMN_WIDTHS.max);
  const columnWidth = Math.floor(Math.max(fittedWidth, getMinColumnWidth(plants) * scale));
  return {
    rowHeight: Math.ceil(HEIGHTS.row * scale),
    headerHeight: Math.ceil(HEIGHTS.header * scale),
    nameWidth,
    columnWidth,
    plantNameWidth: (columnWidth - SPACING.xxs) / scale,
    insectNameWidth: (nameWidth - 2 * SPACING.sm - 1) / scale,
    contentWidth: Math.max(viewportWidth, nameWidth + columnWidth * plants.length),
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
