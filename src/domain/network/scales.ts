import { COLORS, GROUP_COLORS } from '../../../constants/colors';
import type { InsectGroupKey } from '../../../types/models';
import { getValueRange } from '../numbers';

const EDGE_WIDTH_RANGE = { min: 1, max: 8 } as const;
const NODE_RADIUS_RANGE = { min: 6, max: 30 } as const;

export type Scale = (count: number) => number;

/** Maps the smallest of `values` to `range.min` and the largest to `range.max`; equal values to the middle. */
function createLinearScale(values: readonly number[], range: { min: number; max: number }): Scale {
  const [minValue, maxValue] = getValueRange(values);
  const span = maxValue - minValue;
  return (value) => range.min + (range.max - range.min) * (span > 0 ? (value - minValue) / span : 0.5);
}

export function createWidthScale(weights: readonly number[]): Scale {
  return createLinearScale(weights, EDGE_WIDTH_RANGE);
}

/** `recordCounts` are those of both columns. The radius is linear in the square root of the count. */
export function createRadiusScale(recordCounts: readonly number[]): Scale {
  const scale = createLinearScale(recordCounts.map(Math.sqrt), NODE_RADIUS_RANGE);
  return (recordCount) => scale(Math.sqrt(recordCount));
}

export function getInsectColor(groupKey: InsectGroupKey | null): string {
  return groupKey ? GROUP_COLORS[groupKey] : COLORS.placeholder;
}
