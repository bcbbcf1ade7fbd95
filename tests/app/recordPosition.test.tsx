import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  listSavedRecords,
  NO_LOCATION_BANNER,
  openFirstRecord,
  renderSavedRecord,
  saveRecord,
  shootPhoto,
} from '../support/captureActions';
import { enterText, pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const DEVICE_LOCATION = {
  latitude: 35.685175,
  longitude: 139.710052,
  locationAccuracyM: 8,
  locationSource: 'device',
};

async function renderWithPendingFix() {
  const app = await renderSurvey([]);
  app.fakes.location.mode = 'manual';
  await shootPhoto();
  return { ...app, resolveFix: () => act(async () => app.fakes.location.resolveFix()) };
}

describe('the fix of a shot', () => {
  test('the editor opens while it is pending', async () => {
    await renderWithPendingFix();

    expect(screen.getByText('位置をしらべています…')).toBeOnTheScreen();
    expect(screen.queryByText(NO_LOCATION_BANNER)).toBeNull();
  });

  test('it fills the open editor and shows its accuracy', async () => {
    const { resolveFix } = await renderWithPendingFix();

    await resolveFix();

    expect(await screen.findByText('位置が入りました（誤差 約8m）')).toBeOnTheScreen();
    expect(screen.getByLabelText('緯度')).toHaveDisplayValue('35.685175');
  });

  test('it fills fields that the user has emptied again', async () => {
    const { fakes, resolveFix } = await renderWithPendingFix();
    await enterText('緯度', '3');
    await enterText('緯度', '');

    await resolveFix();
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([DEVICE_LOCATION]);
  });

  test('an edit that was opened before it arrived does not erase it', async () => {
    const { fakes, resolveFix } = await renderWithPendingFix();
    await saveRecord();
    await openFirstRecord();
    await enterText('メモ', '花粉だんご');

    await resolveFix();
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([{ ...DEVICE_LOCATION, memo: '花粉だんご' }]);
  });
});

describe('typed coordinates', () => {
  test('a pasted pair is split over both fields on blur', async () => {
    await renderSavedRecord();

    await enterText('緯度', '35.68, 139.76');
    await fireEventAsync(screen.getByLabelText('緯度'), 'blur');

    expect(screen.getByLabelText('緯度')).toHaveDisplayValue('35.68');
    expect(screen.getByLabelText('経度')).toHaveDisplayValue('139.76');
  });

  test('typing does not remount the field', async () => {
    await renderSavedRecord();
    const input = screen.getByLabelText('緯度');

    await enterText('緯度', '３５');

    expect(screen.getByLabelText('緯度')).toBe(input);
  });

  test('an invalid value shows an error, scrolls to it and is not saved', async () => {
    const { fakes } = await renderSavedRecord();
    await fireEventAsync(screen.getByLabelText('緯度'), 'layout', { nativeEvent: { layout: { y: 900 } } });
    await enterText('緯度', '91');
    await enterText('経度', '139');

    await pressButton('保存');

    expect(screen.getByText('-90から90までの数字にしてください')).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 900 }));
    expect(listSavedRecords(fakes)[0].latitude).toBeNull();
  });

  test('an error disappears when the value is corrected', async () => {
    await renderSavedRecord();
    await enterText('緯度', '35');
    await pressButton('保存');
    expect(screen.getByText('緯度と経度の両方を入力してください')).toBeOnTheScreen();

    await enterText('経度', '139');

    expect(screen.queryByText('緯度と経度の両方を入力してください')).toBeNull();
  });

  test('emptying both fields removes the position', async () => {
    const { fakes } = await renderSavedRecord(DEVICE_LOCATION);

    await enterText('緯度', '');
    await enterText('経度', '');
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([
      { latitude: null, locationAccuracyM: null, locationSource: 'none' },
    ]);
  });
});

describe('the current position button', () => {
  test('it stores the fix with its accuracy', async () => {
    const { fakes } = await renderSavedRecord();

    await pressButton('いまの位置をつかう');
    await screen.findByText('この端末ではかった位置（誤差 約8m）');
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([DEVICE_LOCATION]);
  });

  test('it does not replace what the user typed while waiting', async () => {
    const { fakes } = await renderSavedRecord();
    fakes.location.mode = 'manual';
    await pressButton('いまの位置をつかう');
    await enterText('緯度', '43.06, 141.35');

    await act(async () => fakes.location.resolveFix());
    await saveRecord();

    expect(listSavedRecords(fakes)).toMatchObject([{ latitude: 43.06, locationSource: 'manual' }]);
  });

  test('without the permission it offers the system settings', async () => {
    const { fakes } = await renderSavedRecord();
    fakes.location.mode = 'denied';

    await pressButton('いまの位置をつかう');
    await pressButton('設定をひらく');

    expect(fakes.systemSettings.openCount).toBe(1);
  });
});
