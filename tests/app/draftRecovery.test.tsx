import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  listSavedRecords,
  pressShutter,
  renderSavedRecord,
  saveRecord,
  shootPhoto,
  waitForSurveyDetail,
} from '../support/captureActions';
import { enterText, pressAndroidBack, pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const PROMPT_TITLE = '書きかけの記録があります';
const EXPECT_PROMPT = { expectedText: PROMPT_TITLE };

async function renderAfterKill() {
  const app = await renderSurvey([]);
  await shootPhoto();
  await app.relaunch(EXPECT_PROMPT);
  return app;
}

test('a recovered draft keeps its position and suggestions', async () => {
  await renderAfterKill();

  await pressButton('つづける');

  expect(await screen.findByLabelText('緯度')).toHaveDisplayValue('35.685175');
  expect(screen.getByRole('button', { name: 'ハチ目・82%' })).toBeOnTheScreen();
});

test('discarding a recovered draft deletes its photo', async () => {
  const { fakes } = await renderAfterKill();

  await pressButton('すてる');

  await waitFor(() => expect(fakes.fileSystem.listFiles()).toEqual([]));
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('save and continue on a recovered draft opens the camera above the survey', async () => {
  await renderAfterKill();
  await pressButton('つづける');

  await pressButton('保存して次へ');
  await pressShutter();
  await saveRecord();

  expect(await waitForSurveyDetail()).toBeOnTheScreen();
});

test('an unsaved edit of a saved record is recovered', async () => {
  const { fakes, relaunch } = await renderSavedRecord({ memo: '前のメモ' });
  await enterText('メモ', 'あたらしいメモ');

  await relaunch(EXPECT_PROMPT);
  await pressButton('つづける');
  await saveRecord();

  expect(listSavedRecords(fakes)).toMatchObject([{ memo: 'あたらしいメモ' }]);
});

test('discarding a recovered edit keeps the record and its photo', async () => {
  const { fakes, relaunch } = await renderSavedRecord({ memo: '前のメモ' });
  await enterText('メモ', 'あたらしいメモ');
  await relaunch(EXPECT_PROMPT);

  await pressButton('すてる');
  await screen.findByText('わたしの調査');

  expect(listSavedRecords(fakes)).toMatchObject([{ memo: '前のメモ' }]);
  expect(fakes.fileSystem.listDocumentPaths()).toHaveLength(2);
});

test('a saved record leaves no draft to offer', async () => {
  const { fakes } = await renderSurvey([]);
  await shootPhoto();
  await enterText('メモ', '花粉だんご');

  await saveRecord();

  expect(fakes.database.query('SELECT id FROM drafts')).toEqual([]);
});

test('a photo picked while Android had killed the app is offered as a draft', async () => {
  const { fakes, relaunch, seeded } = await renderSurvey([]);
  fakes.photoPicker.queueInterruption();
  await pressButton('アルバム');
  await waitFor(() => expect(fakes.photoPicker.pickCount).toBe(1));
  fakes.photoPicker.setPendingPhoto({ exif: { DateTimeOriginal: '2026:05:10 10:15:30' } });

  await relaunch(EXPECT_PROMPT);
  await pressButton('つづける');
  await saveRecord();

  expect(listSavedRecords(fakes)).toMatchObject([
    { surveyId: seeded.survey.id, observedAt: '2026-05-10T10:15:30+09:00' },
  ]);
});

if (Platform.OS === 'android') {
  test('the back button postpones the prompt until the next launch', async () => {
    const { relaunch } = await renderAfterKill();

    await pressAndroidBack();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    await relaunch(EXPECT_PROMPT);

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
}
