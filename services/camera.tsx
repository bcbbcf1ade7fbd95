import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { Camera, CameraPreviewProps } from '../types/services';
import { toNativeZoom } from './cameraZoom';
import { toPermissionState } from './permissionState';

function CameraPreview({ ref, zoom, style, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        // Android rotates the pixels upright only with the default `exif` and `skipProcessing`.
        const picture = await viewRef.current?.takePictureAsync();
        if (!picture) {
          throw new Error('takePictureAsync returned no picture; the camera view is not mounted');
        }
        return picture.uri;
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={viewRef}
      style={style}
      ratio="4:3"
      zoom={toNativeZoom(zoom)}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: Camera = {
  Preview: CameraPreview,
  getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
};
