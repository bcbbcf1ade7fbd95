import * as fc from 'fast-check';

import { NO_LOCATION, toObservationLocation } from '../../../src/domain/location';
import { positionSchema, toPositionInput } from '../../../src/domain/positionInput';
import { validateEdits } from '../../../src/domain/recordEdits';

function buildInput(latitudeText, longitudeText) {
  return { latitudeText, longitudeText, accuracyM: null, source: 'manual' as const };
}

test.each([
  ['35.685175', '139.710052', 35.685175, 139.710052],
  ['-90', '180', -90, 180],
  ['0', '139', 0, 139],
  [' +35. ', '.5', 35, 0.5],
  ['３５．６８', '１３９。７６', 35.68, 139.76],
  ['−33.8', 'ー70.6', -33.8, -70.6],
  ['－33.8', '–70.6', -33.8, -70.6],
  ['35.68, 139.76', '', 35.68, 139.76],
  ['1', '(35.68，139.76)', 35.68, 139.76],
  ['35.68123456789 139.76', '', 35.681235, 139.76],
])('positionSchema reads %j and %j as %d, %d', (latitudeText, longitudeText, latitude, longitude) => {
  expect(positionSchema.parse(buildInput(latitudeText, longitudeText))).toEqual({
    latitude,
    longitude,
    locationAccuracyM: null,
    locationSource: 'manual',
  });
});

test.each([
  ['', ''],
  [' ', '　'],
  ['0', '0'],
])('positionSchema reads %j and %j as no position', (latitudeText, longitudeText) => {
  expect(positionSchema.parse(buildInput(latitudeText, longitudeText))).toEqual(NO_LOCATION);
});

test.each([
  ['90.000001', '139', 'latitudeText', '-90から90まで'],
  ['35', '-180.1', 'longitudeText', '-180から180まで'],
  ['139.76, 35.68', '', 'latitudeText', '-90から90まで'],
  ['35.1234567', '139', 'latitudeText', '6けたまで'],
  ['35', '', 'longitudeText', '両方'],
  ['', '139', 'latitudeText', '両方'],
  ['35,68', '139', 'latitudeText', '数字で入力'],
  ['1e1', '139', 'latitudeText', '数字で入力'],
  ['0x10', '139', 'latitudeText', '数字で入力'],
  ['35', '-', 'longitudeText', '数字で入力'],
])('validateEdits rejects %j and %j at %s', (latitudeText, longitudeText, field, expectedMessage) => {
  expect(validateEdits({ position: buildInput(latitudeText, longitudeText) })).toEqual({
    [field]: expect.stringContaining(expectedMessage),
  });
});

test('a stored location is unchanged after conversion to text and back', () => {
  const positions = fc.record({
    latitude: fc.double({ min: -90, max: 90, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.constant(8),
  });

  fc.assert(
    fc.property(positions, (position) => {
      const location = toObservationLocation(position, 'device');
      expect(positionSchema.parse(toPositionInput(location))).toEqual(location);
    }),
    { seed: 1 },
  );
});
