import { COORDINATE_DECIMALS } from '../../constants/limits';
import type { LocationSource, ObservationLocation } from '../../types/models';
import type { PositionFix } from '../../types/services';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export const NO_LOCATION: ObservationLocation = {
  latitude: null,
  longitude: null,
  locationAccuracyM: null,
  locationSource: 'none',
};

function roundCoordinate(degrees: number): number {
  // Adding 0 turns the -0 of a tiny negative value into 0.
  return Number(degrees.toFixed(COORDINATE_DECIMALS)) + 0;
}

/**
 * Returns a measured `position` in its stored form. Returns NO_LOCATION when a coordinate is not finite or is
 * out of range, and for 0, 0, which devices write when they have no fix.
 */
export function toObservationLocation(
  position: Pick<PositionFix, 'latitude' | 'longitude' | 'accuracyM'>,
  source: Exclude<LocationSource, 'none'>,
): ObservationLocation {
  const latitude = roundCoordinate(position.latitude);
  const longitude = roundCoordinate(position.longitude);
  const isInRange = Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= MAX_LONGITUDE;
  if (!isInRange || (latitude === 0 && longitude === 0)) {
    return NO_LOCATION;
  }
  // iOS reports an unknown accuracy as a negative number, and Android as 0.
  const { accuracyM } = position;
  const isAccuracyKnown = accuracyM !== null && Number.isFinite(accuracyM) && accuracyM > 0;
  return {
    latitude,
    longitude,
    locationAccuracyM: isAccuracyKnown ? accuracyM : null,
    locationSource: source,
  };
}
