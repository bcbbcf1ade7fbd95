import * as fc from 'fast-check';
import sharp from 'sharp';

import { createFakeClock, INITIAL_TIME } from '../../../dev/fakes/fakeClock';
import { formatTime, getLocalDate } from '../../../src/domain/dateTime';
import { readPhotoMetadata } from '../../../src/domain/exif/readPhotoMetadata';
import { NO_LOCATION } from '../../../src/domain/location';

const CAPTURE_DATE = '2026:06:02 16:25:00';

function readMetadata(exif, fileBytes = new Uint8Array(0), clock = createFakeClock()) {
  return readPhotoMetadata({ exif, fileBytes, clock });
}

async function createJpeg(exifTags) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  return new Uint8Array(await image.withExif({ IFD2: exifTags }).jpeg().toBuffer());
}

describe('time', () => {
  test("keeps the photo's own offset and local time on a device in another zone", () => {
    const { observedAt } = readMetadata({ DateTimeOriginal: CAPTURE_DATE, OffsetTimeOriginal: '-05:00' });

    expect(observedAt).toBe('2026-06-02T16:25:00-05:00');
    expect(formatTime(observedAt)).toBe('16:25');
  });

  test("gives a photo without an offset the device's offset, so a morning stays on its date", () => {
    const { observedAt } = readMetadata({ DateTimeOriginal: '2026:08:01 08:30:00' });

    expect(observedAt).toBe('2026-08-01T08:30:00+09:00');
    expect(getLocalDate(observedAt)).toBe('2026-08-01');
  });

  test("uses the device's offset at the capture date, not today's", () => {
    const clock = createFakeClock();
    clock.getUtcOffsetMinutes = (instant) => (instant.getUTCMonth() === 0 ? -300 : -240);

    const { observedAt } = readMetadata({ DateTimeOriginal: '2026:01:15 14:02:11' }, undefined, clock);

    expect(observedAt).toBe('2026-01-15T14:02:11-05:00');
  });

  test("reads the offset that Android's picker omits from the file", async () => {
    const fileBytes = await createJpeg({ OffsetTimeOriginal: '-05:00' });

    expect(readMetadata({ DateTimeOriginal: CAPTURE_DATE }, fileBytes).observedAt).toBe(
      '2026-06-02T16:25:00-05:00',
    );
  });

  test('reads fileBytes that are a view into a larger buffer', async () => {
    const jpeg = await createJpeg({ OffsetTimeOriginal: '-05:00' });
    const fileBytes = Buffer.concat([Buffer.alloc(16), jpeg]).subarray(16);

    expect(readMetadata({ DateTimeOriginal: CAPTURE_DATE }, fileBytes).observedAt).toMatch(/-05:00$/);
  });

  test("gives the photo's or the device's offset wherever the file is truncated", async () => {
    const jpeg = await createJpeg({ OffsetTimeOriginal: '-05:00' });

    const times = Array.from(
      jpeg,
      (_byte, length) =>
        readMetadata({ DateTimeOriginal: CAPTURE_DATE }, jpeg.subarray(0, length)).observedAt,
    );

    expect(new Set(times)).toEqual(new Set(['2026-06-02T16:25:00+09:00', '2026-06-02T16:25:00-05:00']));
  });

  test.each(['   :  ', '+9:00', '+25:00', 9])('ignores the invalid offset %p', (offset) => {
    expect(readMetadata({ DateTimeOriginal: CAPTURE_DATE, OffsetTimeOriginal: offset }).observedAt).toBe(
      '2026-06-02T16:25:00+09:00',
    );
  });

  test('prefers DateTimeOriginal and marks it as exif', () => {
    const exif = { DateTimeOriginal: CAPTURE_DATE, DateTimeDigitized: '2026:07:01 00:00:00' };

    expect(readMetadata(exif)).toMatchObject({ observedAt: '2026-06-02T16:25:00+09:00', timeSource: 'exif' });
  });

  test('falls back to DateTimeDigitized before DateTime, for the user to confirm', () => {
    expect(readMetadata({ DateTimeDigitized: CAPTURE_DATE, DateTime: '2026:07:01 00:00:00' })).toMatchObject({
      observedAt: '2026-06-02T16:25:00+09:00',
      timeSource: 'manual-needed',
    });
  });

  test('pairs DateTime with OffsetTime, not with OffsetTimeOriginal', () => {
    const exif = { DateTime: CAPTURE_DATE, OffsetTime: '+01:00', OffsetTimeOriginal: '-05:00' };

    expect(readMetadata(exif).observedAt).toBe('2026-06-02T16:25:00+01:00');
  });

  test.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 10:00:00', '2026:06:02 24:61:00', 7])(
    'uses the import time for the invalid date %p',
    (date) => {
      expect(readMetadata({ DateTimeOriginal: date })).toMatchObject({
        observedAt: INITIAL_TIME,
        timeSource: 'manual-needed',
      });
    },
  );
});

describe('position', () => {
  test.each([
    ['unsigned iOS', 33.4489, 70.6693],
    ['signed Android', -33.4489, -70.6693],
  ])('gives negative coordinates for %s values in the south and west', (_shape, latitude, longitude) => {
    const exif = {
      GPSLatitude: latitude,
      GPSLatitudeRef: 'S',
      GPSLongitude: longitude,
      GPSLongitudeRef: 'W',
    };

    expect(readMetadata(exif)).toMatchObject({
      latitude: -33.4489,
      longitude: -70.6693,
      locationSource: 'exif',
    });
  });

  test.each([
    [4.75, 4.75],
    ['19/4', 4.75],
    ['0/0', null],
    [undefined, null],
  ])('reads GPSHPositioningError %p as %p', (value, expectedAccuracyM) => {
    const exif = { GPSLatitude: 35, GPSLongitude: 139, GPSHPositioningError: value };

    expect(readMetadata(exif).locationAccuracyM).toBe(expectedAccuracyM);
  });

  test("gives no location for Android's redacted tags", () => {
    const exif = { GPSLatitude: 0, GPSLatitudeRef: '', GPSLongitude: 0, GPSLongitudeRef: '' };

    expect(readMetadata(exif)).toMatchObject(NO_LOCATION);
  });

  test('gives no location when one coordinate is absent', () => {
    expect(readMetadata({ GPSLatitude: 35.685175, GPSLatitudeRef: 'N' })).toMatchObject(NO_LOCATION);
  });
});

test('a photo without EXIF gets the import time and no location', () => {
  expect(readMetadata(null)).toEqual({
    observedAt: INITIAL_TIME,
    timeSource: 'manual-needed',
    ...NO_LOCATION,
  });
});

test('arbitrary tag values and bytes give a parseable time', () => {
  const tagName = fc.constantFrom('DateTimeOriginal', 'OffsetTimeOriginal', 'GPSLatitude', 'GPSLongitude');
  const tags = fc.dictionary(tagName, fc.oneof(fc.anything(), fc.constant(CAPTURE_DATE)));

  fc.assert(
    fc.property(tags, fc.uint8Array(), (exif, fileBytes) => {
      expect(Date.parse(readMetadata(exif, fileBytes).observedAt)).not.toBeNaN();
    }),
    { seed: 1 },
  );
});
