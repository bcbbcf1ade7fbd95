import { screen, waitFor } from '@testing-library/react-native';

import { CAMERA_PREVIEW_TEST_ID } from '../../dev/fakes/fakeCamera';
import { OBSERVATION_SELECT_LIST } from '../../src/database/observationColumns';
import { renderSurvey } from './renderSurvey';
import { pressButton } from './userActions';

export const NEW_RECORD_TITLE = 'あたらしい記録';
const SAVED_RECORD_TITLE = '記録をなおす';
export const NO_LOCATION_BANNER = '位置は記録されていません。入力もできます';
export const STORAGE_FULL_MESSAGE = /空き容量が足りません/;

/** Presses the shutter on the open camera and waits for the editor. */
export async function pressShutter() {
  await waitFor(() => expect(screen.getByTestId(CAMERA_PREVIEW_TEST_ID)).toBeOnTheScreen());
  await pressButton('写真をとる');
  await screen.findByText(NEW_RECORD_TITLE);
}

/** Starts a camera record from the survey detail screen. */
export async function shootPhoto() {
  await pressButton('とる');
  await pressShutter();
}

/** Starts a library record from the survey detail screen. */
export async function pickPhoto(fakes, photo = {}) {
  fakes.photoPicker.queuePhoto(photo);
  await pressButton('アルバム');
  await screen.findByText(NEW_RECORD_TITLE);
}

/** Opens the first record on the survey detail screen, whose label contains its date and time. */
export async function openFirstRecord() {
  await pressButton(/\d+\/\d+ \d\d:\d\d/);
  await screen.findByText(SAVED_RECORD_TITLE);
}

/** Launches the app with one saved record and opens it in the editor. */
export async function renderSavedRecord(seed = {}) {
  const app = await renderSurvey([seed]);
  await openFirstRecord();
  return app;
}

export function waitForSurveyDetail() {
  return screen.findByRole('button', { name: 'とる' });
}

export async function saveRecord() {
  await pressButton('保存');
  await waitForSurveyDetail();
}

export async function discardRecord() {
  await pressButton('もどる');
  await pressButton('すてる');
  await waitFor(() => expect(screen.queryByRole('button', { name: '保存' })).toBeNull());
}

/** Returns every saved record in the order of insertion. */
export function listSavedRecords(fakes) {
  return fakes.database.query(`SELECT ${OBSERVATION_SELECT_LIST} FROM observations ORDER BY rowid`);
}
