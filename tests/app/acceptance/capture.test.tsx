import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  listSavedRecords,
  NO_LOCATION_BANNER,
  openFirstRecord,
  pickPhoto,
  renderSavedRecord,
  saveRecord,
  shootPhoto,
} from '../../support/captureActions';
import { enterText, pressButton } from '../../support/renderApp';
import { renderSurvey } from '../../support/renderSurvey';

test('3. a camera record shows the current time and the device position', async () => {
  const { fakes } = await renderSurvey([]);

  await shootPhoto();
  await saveRecord();
  await openFirstRecord();

  expect(screen.getByText('2026年5月17日 10:42')).toBeOnTheScreen();
  expect(screen.getByLabelText('緯度')).toHaveDisplayValue('35.685175');
  expect(screen.getByLabelText('経度')).toHaveDisplayValue('139.710052');
  expect(listSavedRecords(fakes)).toMatchObject([{ timeSource: 'capture', locationSource: 'device' }]);
});

test('4. with location denied, the banner is shown and the record is saved without a latitude', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.location.mode = 'denied';

  await shootPhoto();
  expect(await screen.findByText(NO_LOCATION_BANNER)).toBeOnTheScreen();
  await saveRecord();

  expect(listSavedRecords(fakes)).toMatchObject([
    { latitude: null, longitude: null, locationSource: 'none' },
  ]);
});

test('5. a library record has the EXIF time and coordinates', async () => {
  const { fakes } = await renderSurvey([]);
  // Android's picker returns signed coordinates, and that of iOS unsigned ones.
  const sign = Platform.OS === 'android' ? -1 : 1;
  const exif = {
    DateTimeOriginal: '2026:01:15 14:02:11',
    GPSLatitude: sign * 33.4489,
    GPSLatitudeRef: 'S',
    GPSLongitude: sign * 70.6693,
    GPSLongitudeRef: 'W',
  };

  await pickPhoto(fakes, { exif });
  await saveRecord();

  expect(listSavedRecords(fakes)).toMatchObject([
    {
      observedAt: '2026-01-15T14:02:11+09:00',
      timeSource: 'exif',
      latitude: -33.4489,
      longitude: -70.6693,
      locationSource: 'exif',
    },
  ]);
});

test('6. tapping a suggestion chip fills the insect group and leaves the insect name empty', async () => {
  const { fakes } = await renderSurvey([]);
  await shootPhoto();
  expect(screen.getAllByRole('button', { name: /・\d+%$/ })).toHaveLength(2);
  expect(screen.getByText('候補です。自分でたしかめてね')).toBeOnTheScreen();

  await pressButton('ハチ目・82%');

  expect(screen.getByRole('button', { name: '虫のなかま、ハチ目' })).toBeOnTheScreen();
  await saveRecord();
  expect(listSavedRecords(fakes)).toMatchObject([{ insectGroup: 'ハチ目', insectName: '' }]);
});

test('12. going back after changing the memo shows the discard prompt', async () => {
  await renderSavedRecord();

  await enterText('メモ', '花粉だんご');
  await pressButton('もどる');

  expect(await screen.findByText('変更をすてますか？')).toBeOnTheScreen();
});
