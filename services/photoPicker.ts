import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoPicker, PickedPhoto } from '../types/services';

/** From this API level, Android removes the GPS tags unless the app holds ACCESS_MEDIA_LOCATION. */
const MEDIA_LOCATION_API_LEVEL = 29;

function toPickedPhoto({ assets }: ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? null } : null;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    if (Platform.OS === 'android' && Platform.Version >= MEDIA_LOCATION_API_LEVEL) {
      // Picking works with any answer; a denial only removes the position.
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION);
    }
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      exif: true,
      // These two copy the original bytes. Re-encoding loses the UTC offset, and editing can lose the position.
      quality: 1,
      allowsEditing: false,
      // Android's default Photo Picker removes the GPS tags whatever the permissions.
      legacy: true,
    });
    return toPickedPhoto(result);
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhoto(result) : null;
  },
};
