import * as ExpoLocation from 'expo-location';

import { location } from '../../services/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(ExpoLocation.getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: 35.685175, longitude: 139.710052, accuracy: 8, altitude: 40 },
    timestamp: 1_778_982_120_000,
  });
});

test('requests high accuracy without the Android settings dialog', async () => {
  await location.getCurrentFix();

  expect(ExpoLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: ExpoLocation.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('returns the coordinates, accuracy and timestamp of the fix', async () => {
  expect(await location.getCurrentFix()).toEqual({
    latitude: 35.685175,
    longitude: 139.710052,
    accuracyM: 8,
    timestampMs: 1_778_982_120_000,
  });
});

test('rejects when no fix is available', async () => {
  jest.mocked(ExpoLocation.getCurrentPositionAsync).mockRejectedValue(new Error('location is unavailable'));

  await expect(location.getCurrentFix()).rejects.toThrow('unavailable');
});

test.each([
  [{ status: 'granted', canAskAgain: true }, { android: { accuracy: 'coarse' } }],
  [{ status: 'denied', canAskAgain: false }, { ios: { scope: 'none' } }],
])('returns the permission state %j without platform details', async (state, details) => {
  jest.mocked(ExpoLocation.requestForegroundPermissionsAsync).mockResolvedValue({ ...state, ...details });

  expect(await location.requestPermission()).toEqual(state);
});

test('reports that location services are off', async () => {
  jest.mocked(ExpoLocation.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await location.isEnabled()).toBe(false);
});
