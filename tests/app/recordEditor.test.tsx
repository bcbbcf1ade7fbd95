import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { DATE_TIME_PICKER_TEST_ID } from '../../dev/fakes/FakeDateTimePicker';
import { updateSettings } from '../../src/operations/updateSettings';
import {
  discardRecord,
  listSavedRecords,
  pickPhoto,
  renderSavedRecord,
  saveRecord,
  shootPhoto,
  STORAGE_FULL_MESSAGE,
  waitForSurveyDetail,
} from '../support/captureActions';
import { seedSurvey } from '../support/factories';
import {
  cancelDateTime,
  confirmDateTime,
  enterText,
  pressAndroidBack,
  pressButton,
  pressByRole,
} from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const TIME_PROMPT = '写真をとった日時がわかりません';

async function renderNewRecord() {
  const app = await renderSurvey([]);
  await shootPhoto();
  return app;
}

describe('fields', () => {
  test('every field is saved', async () => {
    const { fakes } = await renderNewRecord();

    await pressButton(/^虫のなかま/);
    await pressByRole('radio', 'チョウ目');
    await enterText('花の名前', 'アザミ');
    await enterText('虫の名前', 'キアゲハ');
    await pressByRole('radio', 'していたこと、みつ');
    await pressByRole('radio', '天気、くもり');
    await enterText('メモ', '2匹\nいた');
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([
      {
        insectGroup: 'チョウ目',
        flowerName: 'アザミ',
        insectName: 'キアゲハ',
        behaviour: 'nectar',
        weather: 'cloudy',
        memo: '2匹\nいた',
      },
    ]);
  });

  test('a suggestion fills no field without a tap', async () => {
    const { fakes } = await renderNewRecord();

    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([{ insectGroup: null, insectName: '' }]);
  });

  test('a classifier failure shows "no suggestion" and offers each group in one tap', async () => {
    const { fakes } = await renderSurvey([]);
    fakes.classifier.result = new Error('the model failed to load');
    await shootPhoto();
    expect(screen.getByText('候補なし')).toBeOnTheScreen();

    await pressByRole('radio', '甲虫目');
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([{ insectGroup: '甲虫目' }]);
  });

  test.each([
    { group: null, expectedGroup: 'チョウ目' },
    { group: 'ハチ目', expectedGroup: 'ハチ目' },
  ])('a dictionary insect turns the group $group into $expectedGroup', async ({ group, expectedGroup }) => {
    await renderSavedRecord({ insectGroup: group });

    await enterText('虫の名前', 'もんしろ');
    await pressButton(/^モンシロチョウ/);

    expect(screen.getByRole('button', { name: `虫のなかま、${expectedGroup}` })).toBeOnTheScreen();
  });

  test('a second dictionary insect replaces the group that the first one filled', async () => {
    await renderSavedRecord();
    await enterText('虫の名前', 'もんしろ');
    await pressButton(/^モンシロチョウ/);

    await enterText('虫の名前', 'なみはなあ');
    await pressButton(/^ナミハナアブ/);

    expect(screen.getByRole('button', { name: '虫のなかま、ハエ目' })).toBeOnTheScreen();
  });

  test('a group that disagrees with the dictionary is corrected by one tap', async () => {
    await renderSavedRecord({ insectName: 'ナミハナアブ', insectGroup: 'ハチ目' });

    await pressButton('なかまをなおす');

    expect(screen.getByRole('button', { name: '虫のなかま、ハエ目' })).toBeOnTheScreen();
  });

  test('the memo counter counts code points', async () => {
    await renderNewRecord();

    await enterText('メモ', '🐝みつ');

    expect(screen.getByText('3 / 1000')).toBeOnTheScreen();
  });

  test.each([
    { label: '花の名前', maxLength: 80 },
    { label: '虫の名前', maxLength: 80 },
    { label: 'メモ', maxLength: 1000 },
  ])('over-long text in $label shows an error and is not saved', async ({ label, maxLength }) => {
    const { fakes } = await renderNewRecord();

    await enterText(label, 'あ'.repeat(maxLength + 1));
    await pressButton('保存');

    expect(screen.getByText(new RegExp(`${maxLength}文字までにしてください`))).toBeOnTheScreen();
    expect(listSavedRecords(fakes)).toEqual([]);
  });

  test('a new record shows and stores the observer name from the settings', async () => {
    const { fakes, runtime } = await renderSurvey([]);
    await updateSettings(runtime, { observerName: 'さくら' });

    await shootPhoto();

    expect(screen.getByText('さくら')).toBeOnTheScreen();
    await saveRecord();
    expect(listSavedRecords(fakes)[0].observerName).toBe('さくら');
  });

  test('a record can be moved to another survey', async () => {
    const { fakes, runtime } = await renderSavedRecord();
    const river = await seedSurvey(runtime, '川原');

    await pressButton(/^調査、/);
    await pressByRole('radio', '川原');
    await saveRecord();

    expect(listSavedRecords(fakes)[0].surveyId).toBe(river.id);
    expect(screen.getByText('「川原」に保存しました')).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('an edit keeps the recorded offset', async () => {
    const { fakes } = await renderSavedRecord({ observedAt: '2026-06-02T16:25:00-05:00' });
    await pressButton(/^日時/);
    expect(screen.getByTestId(DATE_TIME_PICKER_TEST_ID).props.initialValue).toEqual(
      new Date(2026, 5, 2, 16, 25),
    );

    await confirmDateTime(new Date(2026, 5, 3, 9, 5));
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([
      { observedAt: '2026-06-03T09:05:00-05:00', timeSource: 'manual' },
    ]);
  });

  test('confirming the time of a photo without EXIF removes the prompt', async () => {
    const { fakes } = await renderSurvey([]);
    await pickPhoto(fakes);

    await pressButton('たしかめる');
    await confirmDateTime(new Date(2026, 4, 17, 10, 42));

    expect(screen.queryByText(TIME_PROMPT)).toBeNull();
  });

  test('cancelling the picker keeps the prompt', async () => {
    const { fakes } = await renderSurvey([]);
    await pickPhoto(fakes);

    await pressButton('たしかめる');
    await cancelDateTime();

    expect(screen.getByText(TIME_PROMPT)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap saves once', async () => {
    const { fakes } = await renderNewRecord();
    const button = screen.getByRole('button', { name: '保存' });

    await act(async () => {
      button.props.onClick({});
      button.props.onClick({});
    });
    await waitForSurveyDetail();

    expect(listSavedRecords(fakes)).toHaveLength(1);
  });

  test('a full disk keeps the form, which can be saved later', async () => {
    const { fakes } = await renderNewRecord();
    fakes.database.setFull(true);
    await enterText('メモ', '花粉だんご');

    await pressButton('保存');
    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    fakes.database.setFull(false);
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([{ memo: '花粉だんご' }]);
  });
});

describe('leaving', () => {
  test('an unchanged record closes without a prompt', async () => {
    await renderSavedRecord({ memo: 'メモ1' });
    await enterText('メモ', 'メモ2');
    await enterText('メモ', 'メモ1');

    await pressButton('もどる');

    expect(await waitForSurveyDetail()).toBeOnTheScreen();
  });

  test("Android's back button asks before discarding a new record", async () => {
    await renderNewRecord();

    await pressAndroidBack();

    expect(await screen.findByText('この記録をすてますか？')).toBeOnTheScreen();
  });

  test('declining the prompt keeps the changes', async () => {
    const { fakes } = await renderSavedRecord();
    await enterText('メモ', '花粉だんご');

    await pressButton('もどる');
    await pressButton('つづける');
    await saveRecord();

    expect(listSavedRecords(fakes)[0].memo).toBe('花粉だんご');
  });

  test('discarding an edit leaves the record unchanged', async () => {
    const { fakes, seeded } = await renderSavedRecord();
    await enterText('メモ', '花粉だんご');

    await discardRecord();

    expect(listSavedRecords(fakes)).toEqual(seeded.observations);
  });

  test('a full disk does not prevent discarding', async () => {
    const { fakes } = await renderSavedRecord();
    await enterText('メモ', '花粉だんご');
    fakes.database.setFull(true);

    await discardRecord();

    expect(await waitForSurveyDetail()).toBeOnTheScreen();
  });
});

test('deleting an edited record removes it with its photo, without a discard prompt', async () => {
  const { fakes } = await renderSavedRecord();
  await enterText('メモ', '花粉だんご');

  await pressButton('この記録を削除');
  await pressButton('削除する');
  await waitForSurveyDetail();

  expect(listSavedRecords(fakes)).toEqual([]);
  await waitFor(() => expect(fakes.fileSystem.listFiles()).toEqual([]));
});

test('a record whose photo fails to load says so and can still be edited', async () => {
  const { fakes } = await renderSavedRecord();

  await fireEventAsync(screen.getByTestId('record-photo'), 'error', { nativeEvent: { error: 'not found' } });

  expect(screen.getByText('写真が見つかりません')).toBeOnTheScreen();
  await enterText('メモ', '花粉だんご');
  await saveRecord();
  expect(listSavedRecords(fakes)[0].memo).toBe('花粉だんご');
});
