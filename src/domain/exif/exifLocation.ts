import type { ObservationLocation } from '../../../types/models';
import { toObservationLocation } from '../location';

/** iOS gives numbers, and Android gives some tags as a rational such as `19/4`. Anything else is NaN. */
function parseExifNumber(value: unknown): number {
  if (typeof value === 'number') {
    return value;
  }
  const rational = typeof value === 'string' ? /^(\d+)\/(\d+)$/.exec(value) : null;
  return rational ? Number(rational[1]) / Number(rational[2]) : NaN;
}

/** `value` is unsigned on iOS and already signed on Android. */
function parseCoordinate(value: unknown, reference: unknown): number {
  const degrees = parseExifNumber(value);
  return reference === 'S' || reference === 'W' ? -Math.abs(degrees) : degrees;
}

export function readExifLocation(exif: Record<string, unknown>): ObservationLocation {
  return toObservationLocation(
    {
      latitude: parseCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef),
      longitude: parseCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef),
      accuracyM: parseExifNumber(exif.GPSHPositioningError),
    },
    'exif',
  );
}
