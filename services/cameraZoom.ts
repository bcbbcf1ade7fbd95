import { Platform } from 'react-native';

/** The magnification at the end of the slider. More digital zoom adds no detail to a stored photo. */
const MAX_MAGNIFICATION = 5;

// expo-camera scales `zoom` by the camera's maximum magnification and does not report it. These are typical values.
const IOS_CAMERA_MAXIMUM = 120;
const ANDROID_CAMERA_MAXIMUM = 8;

/**
 * Converts a slider position (0 to 1) to expo-camera's `zoom`, so that equal steps multiply the magnification
 * equally on both platforms. iOS magnifies by maximum^zoom, and Android by zoom × maximum, but at least 1.
 */
export function toNativeZoom(sliderPosition: number): number {
  // Only 0 means no magnification on every Android camera.
  if (sliderPosition === 0) {
    return 0;
  }
  const magnification = MAX_MAGNIFICATION ** sliderPosition;
  return Platform.OS === 'android'
    ? magnification / ANDROID_CAMERA_MAXIMUM
    : Math.log(magnification) / Math.log(IOS_CAMERA_MAXIMUM);
}
