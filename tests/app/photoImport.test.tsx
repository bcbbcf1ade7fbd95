import { screen, waitFor } from '@testing-library/react-native';

import { NEW_RECORD_TITLE, STORAGE_FULL_MESSAGE, waitForSurveyDetail } from '../support/captureActions';
import { pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const UNREADABLE_PHOTO = { bytes: new TextEncoder().encode('not an image') };

test('cancelling the picker returns to the survey and saves nothing', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.photoPicker.queueCancellation();

  await pressButton('アルバム');
  await waitFor(() => expect(fakes.photoPicker.pickCount).toBe(1));

  expect(await waitForSurveyDetail()).toBeOnTheScreen();
  expect(fakes.fileSystem.listFiles()).toEqual([]);
});

test('an unreadable photo gives a message and leaves no file', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.photoPicker.queuePhoto(UNREADABLE_PHOTO);

  await pressButton('アルバム');

  expect(await screen.findByText(/この写真はひらけません/)).toBeOnTheScreen();
  expect(fakes.fileSystem.listFiles()).toEqual([]);
});

test('another photo can be picked after a failure', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.photoPicker.queueError(new Error('the photo is only in iCloud'));
  fakes.photoPicker.queuePhoto();
  await pressButton('アルバム');

  await pressButton('写真をえらびなおす');

  expect(await screen.findByText(NEW_RECORD_TITLE)).toBeOnTheScreen();
});

test('a full disk gives a message and leaves no file', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.fileSystem.setAvailableBytes(0);
  fakes.photoPicker.queuePhoto();

  await pressButton('アルバム');

  expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(fakes.fileSystem.listFiles()).toEqual([]);
});
