import { useImperativeHandle, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPreviewProps, PermissionState } from '../../types/services';
import { DENIED, DENIED_ONCE, GRANTED, UNDETERMINED } from '../fakes/permissionStates';
import { BEE_FOCUS, BEE_PHOTO_URL, drawBeePhoto } from './beePhoto';
import type { BrowserFileSystem } from './browserFileSystem';
import { encodeJpeg } from './canvas';
import { applyFaults } from './faults';
import { getPreviewParameters, type PreviewParameters } from './previewParameters';

const PHOTO_SIZE = { width: 960, height: 1280 };
const MAX_MAGNIFICATION = 4;

const INITIAL_PERMISSIONS: Record<PreviewParameters['camera'], PermissionState> = {
  granted: GRANTED,
  failure: GRANTED,
  ask: UNDETERMINED,
  'denied-once': DENIED_ONCE,
  denied: DENIED,
};

/** A camera that is pointed at the bee photo. */
export function createBrowserCamera(fileSystem: BrowserFileSystem): Camera {
  const mode = getPreviewParameters().camera;
  let permission = INITIAL_PERMISSIONS[mode];

  async function takePhoto(magnification: number): Promise<string> {
    await applyFaults('camera');
    return fileSystem.addTemporaryFile(await encodeJpeg(await drawBeePhoto(PHOTO_SIZE, magnification)));
  }

  function Preview({ ref, zoom, style, onReady, onError }: CameraPreviewProps): ReactElement {
    const magnification = MAX_MAGNIFICATION ** zoom;
    useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(magnification) }), [magnification]);
    return (
      <View style={[style, { overflow: 'hidden' }]}>
        <img
          alt=""
          src={BEE_PHOTO_URL}
          style={{ ...IMAGE_STYLE, transform: `scale(${magnification})` }}
          onLoad={() => (mode === 'failure' ? onError(new Error('the camera is unavailable')) : onReady())}
        />
      </View>
    );
  }

  return {
    Preview,
    getPermission: async () => permission,
    async requestPermission() {
      if (mode === 'ask') {
        permission = GRANTED;
      }
      return permission;
    },
  };
}

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  objectPosition: `${BEE_FOCUS.x * 100}% ${BEE_FOCUS.y * 100}%`,
  pointerEvents: 'none',
};
