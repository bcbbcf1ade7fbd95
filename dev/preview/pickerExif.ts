import { load as loadTags, type ExpandedTags } from 'exifreader';

import type { PickedPhoto } from '../../types/services';
import type { DevicePlatform } from '../fakes/devicePlatform';

const DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized', 'DateTime'] as const;

/** Android's picker never returns them. */
const OFFSET_TAGS = ['OffsetTimeOriginal', 'OffsetTimeDigitized', 'OffsetTime'] as const;

function toGpsTags({ gps }: ExpandedTags, platform: DevicePlatform): Record<string, unknown> {
  if (gps?.Latitude === undefined || gps.Longitude === undefined) {
    return {};
  }
  return {
    GPSLatitude: platform === 'ios' ? Math.abs(gps.Latitude) : gps.Latitude,
    GPSLatitudeRef: gps.Latitude < 0 ? 'S' : 'N',
    GPSLongitude: platform === 'ios' ? Math.abs(gps.Longitude) : gps.Longitude,
    GPSLongitudeRef: gps.Longitude < 0 ? 'W' : 'E',
  };
}

/** Returns the time and position tags of a file in the flat shape of expo-image-picker on `platform`. */
export function readPickerExif(bytes: Uint8Array, platform: DevicePlatform): PickedPhoto['exif'] {
  try {
    const tags = loadTags(bytes.slice().buffer, { expanded: true });
    const tagNames = platform === 'ios' ? [...DATE_TAGS, ...OFFSET_TAGS] : DATE_TAGS;
    return {
      ...Object.fromEntries(tagNames.map((name) => [name, tags.exif?.[name]?.description])),
      ...toGpsTags(tags, platform),
    };
  } catch {
    // exifreader throws for a file that is not an image.
    return null;
  }
}
