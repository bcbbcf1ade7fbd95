import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CAMERA_PREVIEW_TEST_ID } from '../../dev/fakes/fakeCamera';
import { DENIED, DENIED_ONCE, GRANTED, UNDETERMINED } from '../../dev/fakes/permissionStates';
import {
  discardRecord,
  NEW_RECORD_TITLE,
  shootPhoto,
  STORAGE_FULL_MESSAGE,
  waitForSurveyDetail,
} from '../support/captureActions';
import { pauseNextCall } from '../support/pauseNextCall';
import { pressButton, setAppState } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

async function renderCamera(cameraState = {}) {
  const app = await renderSurvey([]);
  Object.assign(app.fakes.camera, cameraState);
  await pressButton('とる');
  return app;
}

function findPreview() {
  return screen.findByTestId(CAMERA_PREVIEW_TEST_ID);
}

describe('permission', () => {
  test('the first use asks and then shows the preview', async () => {
    await renderCamera({ permission: UNDETERMINED });

    expect(await findPreview()).toBeOnTheScreen();
  });

  test('after one refusal the user can ask again', async () => {
    await renderCamera({ permission: DENIED_ONCE });

    await pressButton('カメラを許可する');

    expect(await findPreview()).toBeOnTheScreen();
  });

  test.each([DENIED_ONCE, DENIED])('in state %j a button opens the system settings', async (permission) => {
    const { fakes } = await renderCamera({ permission });

    await pressButton('設定をひらく');

    expect(fakes.systemSettings.openCount).toBe(1);
  });

  test('the preview starts on returning from the settings with the permission', async () => {
    const { fakes } = await renderCamera({ permission: DENIED });
    await screen.findByText('カメラが使えません');

    fakes.camera.permission = GRANTED;
    await setAppState('active');

    expect(await findPreview()).toBeOnTheScreen();
  });

  test('the library works without the camera permission', async () => {
    const { fakes } = await renderCamera({ permission: DENIED });
    fakes.photoPicker.queuePhoto();

    await pressButton('アルバムからえらぶ');

    expect(await screen.findByText(NEW_RECORD_TITLE)).toBeOnTheScreen();
  });
});

describe('zoom', () => {
  test('the buttons change it in steps', async () => {
    await renderCamera();

    await pressButton('大きくする');
    await pressButton('大きくする');
    await pressButton('小さくする');

    expect((await findPreview()).props.zoom).toBeCloseTo(0.2);
  });

  test('it does not go below 0', async () => {
    await renderCamera();

    await pressButton('小さくする');

    expect((await findPreview()).props.zoom).toBe(0);
  });

  test('the slider sets it', async () => {
    await renderCamera();

    await fireEventAsync(await screen.findByLabelText('ズーム'), 'valueChange', 0.7);

    expect((await findPreview()).props.zoom).toBe(0.7);
  });

  test('a wide pinch sets it to the maximum', async () => {
    await renderCamera();
    const preview = await findPreview();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 9 },
        { scale: 9 },
      ]),
    );

    expect(preview.props.zoom).toBe(1);
  });
});

describe('failures', () => {
  test('a camera that fails to start can be retried', async () => {
    const { fakes } = await renderCamera({ mountError: new Error('camera in use') });
    await screen.findByText('カメラをひらけませんでした');

    fakes.camera.mountError = null;
    await pressButton('もう一度ためす');

    expect(await findPreview()).toBeOnTheScreen();
  });

  test('a failed shot shows a message on the camera', async () => {
    await renderCamera({ captureError: new Error('capture failed') });

    await pressButton('写真をとる');

    expect(await screen.findByText(/写真をとれませんでした/)).toBeOnTheScreen();
  });

  test('a full disk shows a message and leaves no file', async () => {
    const { fakes } = await renderCamera();
    fakes.fileSystem.setAvailableBytes(6 * 1024 * 1024);

    await pressButton('写真をとる');

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(fakes.fileSystem.listFiles()).toEqual([]);
  });
});

test('a double tap on the shutter takes one photo', async () => {
  const { fakes } = await renderCamera();
  const shutter = await screen.findByRole('button', { name: '写真をとる' });

  await act(async () => {
    shutter.props.onClick({});
    shutter.props.onClick({});
  });
  await screen.findByText(NEW_RECORD_TITLE);

  expect(fakes.camera.captureCount).toBe(1);
});

test('the processing state is shown until the photo is classified', async () => {
  const { fakes } = await renderCamera();
  const resumeClassifier = pauseNextCall(fakes.classifier, 'classify');

  await pressButton('写真をとる');

  expect(await screen.findByText('虫をしらべています…')).toBeOnTheScreen();
  await resumeClassifier();
  expect(await screen.findByText(NEW_RECORD_TITLE)).toBeOnTheScreen();
});

test('closing the camera during processing saves nothing', async () => {
  const { fakes } = await renderCamera();
  const resumeClassifier = pauseNextCall(fakes.classifier, 'classify');
  await pressButton('写真をとる');

  await pressButton('カメラをとじる');
  await resumeClassifier();

  expect(await waitForSurveyDetail()).toBeOnTheScreen();
  await waitFor(() => expect(fakes.fileSystem.listFiles()).toEqual([]));
  expect(fakes.database.query('SELECT id FROM drafts')).toEqual([]);
});

test('the preview is unmounted while the editor covers it', async () => {
  await renderSurvey([]);

  await shootPhoto();

  expect(screen.queryByTestId(CAMERA_PREVIEW_TEST_ID, { includeHiddenElements: true })).toBeNull();
});

test('discarding a shot returns to the camera', async () => {
  await renderSurvey([]);
  await shootPhoto();

  await discardRecord();

  expect(await findPreview()).toBeOnTheScreen();
});

test('the guide opens from the camera', async () => {
  await renderCamera();

  await pressButton('ガイドを見る');

  expect(await screen.findByRole('heading', { name: '虫のガイド' })).toBeOnTheScreen();
});
