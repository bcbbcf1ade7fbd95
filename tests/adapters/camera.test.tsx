import { render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from '../../services/camera';

/** expo-camera's native formula, for a camera with the platform's typical maximum. */
const getMagnification = Platform.select({
  ios: (zoom) => 120 ** zoom,
  android: (zoom) => Math.max(1, zoom * 8),
});

function renderPreview(props = {}) {
  const ref = createRef();
  render(
    <camera.Preview ref={ref} zoom={0} style={null} onReady={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return { handle: ref.current, viewProps: screen.UNSAFE_getByType(CameraView).props };
}

afterEach(() => jest.restoreAllMocks());

test('takePhoto keeps the default options and returns the URI', async () => {
  const takePictureAsync = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 });

  expect(await renderPreview().handle.takePhoto()).toBe('file:///cache/Camera/1.jpg');
  expect(takePictureAsync).toHaveBeenCalledWith();
});

test('takePhoto rejects after the preview is unmounted', async () => {
  const { handle } = renderPreview();
  screen.unmount();

  await expect(handle.takePhoto()).rejects.toThrow('not mounted');
});

test('leaves autofocus unset, because "on" locks the focus', () => {
  expect(renderPreview().viewProps.autofocus).toBeUndefined();
});

test('follows the device orientation although the interface is locked to portrait', () => {
  expect(renderPreview().viewProps.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('calls onReady when the camera is ready', () => {
  const onReady = jest.fn();

  renderPreview({ onReady }).viewProps.onCameraReady();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('passes a mount failure to onError as an Error', () => {
  const onError = jest.fn();

  renderPreview({ onError }).viewProps.onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test('passes the start of the slider as zoom 0', () => {
  expect(renderPreview({ zoom: 0 }).viewProps.zoom).toBe(0);
});

test.each([
  [0.05, 1.08],
  [0.5, 2.24],
  [1, 5],
])('slider position %p magnifies by %p', (zoom, expectedMagnification) => {
  expect(getMagnification(renderPreview({ zoom }).viewProps.zoom)).toBeCloseTo(expectedMagnification);
});

test.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s reports a permanent denial', async (method, nativeMethod) => {
  const response = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
  jest.spyOn(ExpoCamera, nativeMethod).mockResolvedValue(response);

  expect(await camera[method]()).toEqual({ status: 'denied', canAskAgain: false });
});
