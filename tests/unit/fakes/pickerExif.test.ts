import sharp from 'sharp';

import { readPickerExif } from '../../../dev/preview/pickerExif';

async function createSantiagoPhoto() {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .withExif({
      IFD2: { DateTimeOriginal: '2026:01:15 14:02:11', OffsetTimeOriginal: '-03:00' },
      IFD3: {
        GPSLatitude: '33/1 30/1 0/1',
        GPSLatitudeRef: 'S',
        GPSLongitude: '70/1 45/1 0/1',
        GPSLongitudeRef: 'W',
      },
    })
    .jpeg()
    .toBuffer();
  return new Uint8Array(jpeg);
}

test('the iOS shape has unsigned coordinates and the UTC offset', async () => {
  expect(readPickerExif(await createSantiagoPhoto(), 'ios')).toEqual({
    DateTimeOriginal: '2026:01:15 14:02:11',
    OffsetTimeOriginal: '-03:00',
    GPSLatitude: 33.5,
    GPSLatitudeRef: 'S',
    GPSLongitude: 70.75,
    GPSLongitudeRef: 'W',
  });
});

test('the Android shape has signed coordinates and no UTC offset', async () => {
  expect(readPickerExif(await createSantiagoPhoto(), 'android')).toEqual({
    DateTimeOriginal: '2026:01:15 14:02:11',
    GPSLatitude: -33.5,
    GPSLatitudeRef: 'S',
    GPSLongitude: -70.75,
    GPSLongitudeRef: 'W',
  });
});

test('a file that is not an image has no EXIF', () => {
  expect(readPickerExif(new TextEncoder().encode('not an image'), 'ios')).toBeNull();
});
