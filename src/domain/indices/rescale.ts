/** A smaller range is rounding error between two equal bounds. */
const MIN_RANGE = 1e-9;

/**
 * Returns the position of `value` from `min` (0) to `max` (1), or null when the bounds coincide. The bounds are
 * heuristic, so each is first extended to `value` if `value` lies outside it.
 */
export function rescaleToUnitInterval(value: number, min: number, max: number): number | null {
  const lowerBound = Math.min(min, value);
  const range = Math.max(max, value) - lowerBound;
  return range < MIN_RANGE ? null : (value - lowerBound) / range;
}
