import { Linking, Platform, TurboModuleRegistry } from 'react-native';

import { AndroidDateTimePicker } from '../../services/AndroidDateTimePicker';
import { createDeviceServices } from '../../services/createDeviceServices';
import { IosDateTimePicker } from '../../services/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({}));

afterEach(() => jest.restoreAllMocks());

test("selects the platform's date-time picker", () => {
  expect(createDeviceServices().DateTimePicker).toBe(
    Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  );
});

test("openSystemSettings opens the app's settings page", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createDeviceServices().openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the classifier gives no suggestions when the model cannot be loaded', async () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

  expect(await createDeviceServices().classifier.classify('file:///documents/photos/a.jpg')).toEqual([]);
});
