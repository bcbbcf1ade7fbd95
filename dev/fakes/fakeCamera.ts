import { createElement, useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';

import type { Camera, CameraPreviewProps, PermissionState } from '../../types/services';
import { createFakeJpeg } from './fakeJpeg';
import type { MemoryFileSystem } from './memoryFileSystem';
import { GRANTED } from './permissionStates';

/** The host element of a mounted `Preview`. Its props include `zoom`. */
export const CAMERA_PREVIEW_TEST_ID = 'camera-preview';

export interface FakeCamera extends Camera {
  /** `requestPermission` grants it whenever the system dialog can be shown. */
  permission: PermissionState;
  /** Makes `Preview` call `onError` instead of `onReady`. */
  mountError: Error | null;
  /** Makes `takePhoto` reject. */
  captureError: Error | null;
  captureCount: number;
}

export function createFakeCamera(fileSystem: MemoryFileSystem): FakeCamera {
  async function takePhoto(): Promise<string> {
    if (camera.captureError) {
      throw camera.captureError;
    }
    camera.captureCount += 1;
    const uri = fileSystem.createTemporaryUri('Camera', 'jpg');
    fileSystem.putFile(uri, createFakeJpeg());
    return uri;
  }

  function Preview({ ref, zoom, style, onReady, onError }: CameraPreviewProps): ReactElement {
    const reportMount = useEffectEvent(() => (camera.mountError ? onError(camera.mountError) : onReady()));
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => {
      reportMount();
    }, []);
    return createElement('CameraPreview', { testID: CAMERA_PREVIEW_TEST_ID, zoom, style });
  }

  const camera: FakeCamera = {
    Preview,
    permission: GRANTED,
    mountError: null,
    captureError: null,
    captureCount: 0,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission.status !== 'granted' && camera.permission.canAskAgain) {
        camera.permission = GRANTED;
      }
      return camera.permission;
    },
  };
  return camera;
}
