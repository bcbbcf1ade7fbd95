import { readFileSync } from 'node:fs';

import { load as loadTags } from 'exifreader';

import { createFakeClock, INITIAL_TIME } from '../../../dev/fakes/fakeClock';
import { readPickerExif } from '../../../dev/preview/pickerExif';
import { METADATA_PREFIX_BYTES, readPhotoMetadata } from '../../../src/domain/exif/readPhotoMetadata';
import { listDifferences, readExpectedPhotos } from './expectedPhotos';

const PLATFORMS = ['ios', 'android'];
const COORDINATE_TOLERANCE = 1e-6;

/** Differs from every offset in the photos, so that an offset that was not read is a failure. */
const DEVICE_OFFSET = { minutes: 345, text: '+05:45' };

function getExpectedTime(photo) {
  const rawDates = [photo.dateTimeOriginal, photo.createDate, photo.modifyDate];
  const index = rawDates.findIndex((rawDate) => /^[12]\d{3}:/.test(rawDate ?? ''));
  if (index === -1) {
    return { instantMs: Date.parse(INITIAL_TIME), timeSource: 'manual-needed' };
  }
  const localTime = rawDates[index].replace(':', '-').replace(':', '-').replace(' ', 'T');
  // expected.json lists the offset of DateTimeOriginal only.
  return index === 0
    ? { observedAt: localTime + (photo.offsetTimeOriginal ?? DEVICE_OFFSET.text), timeSource: 'exif' }
    : { localTime, timeSource: 'manual-needed' };
}

function getExpectedLocation({ latitude, longitude, gpsHPositioningError }) {
  return latitude || longitude
    ? { latitude, longitude, locationAccuracyM: gpsHPositioningError, locationSource: 'exif' }
    : { latitude: null, longitude: null, locationAccuracyM: null, locationSource: 'none' };
}

/** The picker gives this tag as a number on iOS and as a rational string on Android. */
function readAccuracyTag(bytes, platform) {
  const rational = loadTags(bytes.buffer).GPSHPositioningError?.value;
  return rational && (platform === 'ios' ? rational[0] / rational[1] : rational.join('/'));
}

function checkMetadata(photo, platform) {
  const bytes = new Uint8Array(readFileSync(photo.filePath));
  const clock = createFakeClock();
  clock.utcOffsetMinutes = DEVICE_OFFSET.minutes;

  const metadata = readPhotoMetadata({
    exif: { ...readPickerExif(bytes, platform), GPSHPositioningError: readAccuracyTag(bytes, platform) },
    fileBytes: bytes.subarray(0, METADATA_PREFIX_BYTES),
    clock,
  });

  const { observedAt } = metadata;
  return listDifferences(
    { ...metadata, localTime: observedAt.slice(0, 19), instantMs: Date.parse(observedAt) },
    { ...getExpectedTime(photo), ...getExpectedLocation(photo) },
    COORDINATE_TOLERANCE,
  );
}

export async function runChecks(dataDirectory) {
  return readExpectedPhotos(dataDirectory).flatMap((photo) =>
    PLATFORMS.map((platform) => ({
      name: `${photo.file}: time and position from the ${platform} picker`,
      failures: checkMetadata(photo, platform),
    })),
  );
}
