import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { photoPicker } from '../../services/photoPicker';
import { describeOn } from './support/platformTests';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/ImagePicker/1.jpeg', exif: { DateTimeOriginal: '2026:05:10 10:15:30' } };
const PICK_RESULT = { canceled: false, assets: [{ ...PHOTO, width: 4032, height: 3024 }] };

beforeEach(() => {
  jest.mocked(launchImageLibraryAsync).mockReset().mockResolvedValue(PICK_RESULT);
  jest.spyOn(PermissionsAndroid, 'request').mockReset().mockResolvedValue('granted');
});

test('picks with the options that keep the position and the offset', async () => {
  await photoPicker.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    exif: true,
    quality: 1,
    allowsEditing: false,
    legacy: true,
  });
});

test('returns the URI and the EXIF tags', async () => {
  expect(await photoPicker.pickPhoto()).toEqual(PHOTO);
});

test('returns null tags for a photo without EXIF', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO.uri }] });

  expect(await photoPicker.pickPhoto()).toEqual({ uri: PHOTO.uri, exif: null });
});

test('returns null on cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test.each([
  ['no result', null, null],
  ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'failed' }, null],
  ['a completed pick', PICK_RESULT, PHOTO],
])('getPendingPhoto converts %s', async (_description, result, expectedPhoto) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await photoPicker.getPendingPhoto()).toEqual(expectedPhoto);
});

describeOn('ios', () => {
  test('requests no Android permission', async () => {
    await photoPicker.pickPhoto();

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  function setApiLevel(apiLevel) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  test('requests ACCESS_MEDIA_LOCATION before picking on API 29', async () => {
    setApiLevel(29);

    const pick = photoPicker.pickPhoto();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.ACCESS_MEDIA_LOCATION');
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
    await pick;
  });

  test('picks although the permission is denied', async () => {
    setApiLevel(34);
    jest.mocked(PermissionsAndroid.request).mockResolvedValue('never_ask_again');

    expect(await photoPicker.pickPhoto()).toEqual(PHOTO);
  });

  test('requests no permission on API 28', async () => {
    setApiLevel(28);

    await photoPicker.pickPhoto();

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});
