import { screen } from '@testing-library/react-native';

import {
  listSavedRecords,
  NEW_RECORD_TITLE,
  pickPhoto,
  pressShutter,
  saveRecord,
  shootPhoto,
  waitForSurveyDetail,
} from '../support/captureActions';
import { enterText, pressButton, pressByRole } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const CARRY_OVER_CAPTION = '引きつぎ：タンポポ・晴れ';

async function fillAndContinue() {
  await pressButton('ハエ目・12%');
  await enterText('花の名前', 'タンポポ');
  await enterText('虫の名前', 'ヒラタアブ');
  await enterText('メモ', 'しまもよう');
  await pressByRole('radio', 'していたこと、みつ');
  await pressByRole('radio', '天気、晴れ');
  await pressButton('保存して次へ');
}

async function renderAfterFirstShot() {
  const app = await renderSurvey([]);
  await shootPhoto();
  await fillAndContinue();
  await screen.findByText(CARRY_OVER_CAPTION);
  return app;
}

test('a further record with flower, group, weather, time and position takes 3 taps', async () => {
  const { fakes } = await renderAfterFirstShot();
  fakes.clock.advance(60_000);
  fakes.playedHaptics.length = 0;

  await pressShutter();
  await pressButton('ハチ目・82%');
  await pressButton('保存して次へ');

  expect(await screen.findByRole('button', { name: '写真をとる' })).toBeEnabled();
  expect(fakes.playedHaptics.filter((kind) => kind === 'tap')).toHaveLength(3);
  expect(listSavedRecords(fakes)[1]).toMatchObject({
    flowerName: 'タンポポ',
    insectGroup: 'ハチ目',
    weather: 'sunny',
    observedAt: '2026-05-17T10:43:00+09:00',
    locationSource: 'device',
  });
});

test('the insect, behaviour and memo are never carried over', async () => {
  const { fakes } = await renderAfterFirstShot();

  await pressShutter();
  await saveRecord();

  expect(listSavedRecords(fakes)[1]).toMatchObject({
    insectGroup: null,
    insectName: '',
    behaviour: 'unknown',
    memo: '',
  });
});

test('the editor marks the flower and the weather as carried over', async () => {
  await renderAfterFirstShot();

  await pressShutter();

  expect(screen.getByText(CARRY_OVER_CAPTION)).toBeOnTheScreen();
  expect(screen.getAllByText('前の記録と同じ')).toHaveLength(2);
});

test('the carry-over can be cleared on the camera', async () => {
  const { fakes } = await renderAfterFirstShot();

  await pressButton('引きつぎをやめる');
  await pressShutter();
  await saveRecord();

  expect(listSavedRecords(fakes)[1]).toMatchObject({ flowerName: '', weather: 'unknown' });
});

test('a record started from the survey is empty', async () => {
  const { fakes } = await renderAfterFirstShot();
  await pressButton('カメラをとじる');

  await shootPhoto();
  await saveRecord();

  expect(listSavedRecords(fakes)[1]).toMatchObject({ flowerName: '', weather: 'unknown' });
});

test('one back press returns to the survey after several records', async () => {
  await renderAfterFirstShot();
  await pressShutter();
  await pressButton('保存して次へ');

  await pressButton('カメラをとじる');

  expect(await waitForSurveyDetail()).toBeOnTheScreen();
});

test('a library record continues with the picker and carries over', async () => {
  const { fakes } = await renderSurvey([]);
  await pickPhoto(fakes);
  fakes.photoPicker.queuePhoto();

  await fillAndContinue();
  await screen.findByText(CARRY_OVER_CAPTION);
  await saveRecord();

  expect(listSavedRecords(fakes)[1]).toMatchObject({ flowerName: 'タンポポ', weather: 'sunny' });
});

test('cancelling the next pick returns to the survey', async () => {
  const { fakes } = await renderSurvey([]);
  await pickPhoto(fakes);

  await pressButton('保存して次へ');

  expect(await waitForSurveyDetail()).toBeOnTheScreen();
  expect(screen.queryByText(NEW_RECORD_TITLE, { includeHiddenElements: true })).toBeNull();
});

test('the camera continues from a library record that was started from it', async () => {
  const { fakes } = await renderSurvey([]);
  await pressButton('とる');
  fakes.photoPicker.queuePhoto();
  await pressButton('アルバムからえらぶ');
  await screen.findByText(NEW_RECORD_TITLE);
  fakes.photoPicker.queueCancellation();

  await fillAndContinue();

  expect(await screen.findByRole('button', { name: '引きつぎをやめる' })).toBeOnTheScreen();
});
