import { NO_LOCATION, toObservationLocation } from '../../../src/domain/location';

function convertPosition(latitude, longitude, accuracyM = null) {
  return toObservationLocation({ latitude, longitude, accuracyM }, 'device');
}

test('rounds coordinates to 6 decimals and keeps the accuracy and the source', () => {
  expect(convertPosition(35.6851749, 139.71005277777778, 12)).toEqual({
    latitude: 35.685175,
    longitude: 139.710053,
    locationAccuracyM: 12,
    locationSource: 'device',
  });
});

test('treats 0, 0 as no location', () => {
  expect(convertPosition(0, 0, 5)).toEqual(NO_LOCATION);
});

test('keeps a position on the equator', () => {
  expect(convertPosition(0, 139)).toMatchObject({ latitude: 0, longitude: 139 });
});

test('keeps the ends of the ranges', () => {
  expect(convertPosition(-90, 180)).toMatchObject({ latitude: -90, longitude: 180 });
});

test('rounds a tiny negative coordinate to 0, not -0', () => {
  expect(convertPosition(-1e-9, 139).latitude).toBe(0);
});

test.each([
  [90.000001, 139],
  [35, -180.000001],
  [NaN, 139],
  [35, Infinity],
])('treats %p, %p as no location', (latitude, longitude) => {
  expect(convertPosition(latitude, longitude)).toEqual(NO_LOCATION);
});

test.each([-1, 0, NaN, Infinity])('stores the accuracy %p as null', (accuracyM) => {
  expect(convertPosition(35, 139, accuracyM).locationAccuracyM).toBeNull();
});
