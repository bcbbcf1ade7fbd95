import type { Observation, ObservationLocation } from '../../../types/models';
import type { Clock, PickedPhoto } from '../../../types/services';
import { readExifLocation } from './exifLocation';
import { readExifTime } from './exifTime';

/** How much of the start of a file to pass as `fileBytes`. */
export const METADATA_PREFIX_BYTES = 256 * 1024;

export type PhotoMetadata = Pick<Observation, 'observedAt' | 'timeSource'> & ObservationLocation;

interface PhotoMetadataInput {
  exif: PickedPhoto['exif'];
  /** The start of the picked file. It may be truncated, empty or in an unknown format. */
  fileBytes: Uint8Array;
  clock: Clock;
}

/** Returns the time and position of a library photo. Missing or invalid tags never make it throw. */
export function readPhotoMetadata({ exif, fileBytes, clock }: PhotoMetadataInput): PhotoMetadata {
  const tags = exif ?? {};
  return { ...readExifTime(tags, fileBytes, clock), ...readExifLocation(tags) };
}
