import { act, screen, waitFor } from '@testing-library/react-native';

import { getThumbnailPath } from '../../src/domain/photoPaths';
import {
  discardRecord,
  listSavedRecords,
  NO_LOCATION_BANNER,
  openFirstRecord,
  pickPhoto,
  pressShutter,
  saveRecord,
  shootPhoto,
} from '../support/captureActions';
import { SURVEY_NAME } from '../support/factories';
import { enterText, openSurvey, pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const LONG_TEST_TIMEOUT_MS = 240_000;

test('an EXIF time with an offset keeps that offset and is shown as recorded', async () => {
  const { fakes } = await renderSurvey([]);

  await pickPhoto(fakes, { exif: { DateTimeOriginal: '2026:06:02 16:25:00', OffsetTimeOriginal: '-05:00' } });
  await saveRecord();

  expect(await screen.findByText(/6\/2 16:25/)).toBeOnTheScreen();
  expect(listSavedRecords(fakes)[0].observedAt).toBe('2026-06-02T16:25:00-05:00');
});

test('an EXIF time without an offset gets the device offset and is listed under its local date', async () => {
  const { fakes } = await renderSurvey([]);

  await pickPhoto(fakes, { exif: { DateTimeOriginal: '2026:08:01 08:30:00' } });
  await saveRecord();

  expect(await screen.findByText(/^8月1日/)).toBeOnTheScreen();
  expect(listSavedRecords(fakes)[0].observedAt).toBe('2026-08-01T08:30:00+09:00');
});

test('redacted GPS tags give the banner and no position', async () => {
  const { fakes } = await renderSurvey([]);

  await pickPhoto(fakes, {
    exif: { GPSLatitude: 0, GPSLatitudeRef: '', GPSLongitude: 0, GPSLongitudeRef: '' },
  });

  expect(screen.getByText(NO_LOCATION_BANNER)).toBeOnTheScreen();
  await saveRecord();
  expect(listSavedRecords(fakes)).toMatchObject([
    { latitude: null, longitude: null, locationSource: 'none' },
  ]);
});

test('a library photo without GPS requests no fix', async () => {
  const { fakes } = await renderSurvey([]);

  await pickPhoto(fakes);
  await saveRecord();

  expect(fakes.location).toMatchObject({ permissionRequestCount: 0, fixRequestCount: 0 });
});

test('two shots each get their own fix, even when both arrive during the second', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.location.mode = 'manual';
  await shootPhoto();
  await pressButton('保存して次へ');
  await pressShutter();

  await act(async () => {
    fakes.location.resolveFix({ latitude: 35.1 });
    fakes.location.resolveFix({ latitude: 35.2 });
  });
  await saveRecord();

  expect(listSavedRecords(fakes).map((record) => record.latitude)).toEqual([35.1, 35.2]);
});

test('a fix does not replace typed coordinates', async () => {
  const { fakes } = await renderSurvey([]);
  fakes.location.mode = 'manual';
  await shootPhoto();
  await enterText('緯度', '43.06');
  await enterText('経度', '141.35');

  await act(async () => fakes.location.resolveFix());
  await saveRecord();

  expect(listSavedRecords(fakes)).toMatchObject([
    { latitude: 43.06, longitude: 141.35, locationAccuracyM: null, locationSource: 'manual' },
  ]);
});

test('after a process kill, the next launch offers the photo and the typed memo', async () => {
  const { fakes, relaunch } = await renderSurvey([]);
  await shootPhoto();
  await enterText('メモ', '花粉だんご');

  await relaunch({ expectedText: '書きかけの記録があります' });
  await pressButton('つづける');

  expect(await screen.findByLabelText('メモ')).toHaveDisplayValue('花粉だんご');
  await saveRecord();
  const [record] = listSavedRecords(fakes);
  expect(record.memo).toBe('花粉だんご');
  expect(fakes.fileSystem.listDocumentPaths()).toContain(record.photoPath);
});

test('the photo loads after the documents directory has moved', async () => {
  const { fakes, relaunch } = await renderSurvey([]);
  await shootPhoto();
  await saveRecord();

  fakes.fileSystem.moveDocumentsDirectory();
  await relaunch();
  await openSurvey(SURVEY_NAME);
  await openFirstRecord();

  const [{ uri }] = screen.getByTestId('record-photo').props.source;
  expect(fakes.fileSystem.getFile(uri)).toBeDefined();
});

test(
  '20 saved and 20 discarded photos leave only the files of the 20 records',
  async () => {
    const { fakes } = await renderSurvey([]);
    await pressButton('とる');

    for (let index = 0; index < 20; index += 1) {
      await pressShutter();
      await pressButton('保存して次へ');
      await pressShutter();
      await discardRecord();
    }

    const expectedUris = listSavedRecords(fakes)
      .flatMap(({ photoPath }) => [photoPath, getThumbnailPath(photoPath)])
      .map(fakes.fileSystem.getDocumentUri);
    expect(expectedUris).toHaveLength(40);
    await waitFor(() => expect(fakes.fileSystem.listFiles()).toEqual(expectedUris.sort()));
  },
  LONG_TEST_TIMEOUT_MS,
);

test('a name is neither normalised nor truncated before it is saved', async () => {
  const { fakes } = await renderSurvey([]);
  await shootPhoto();
  const input = screen.getByLabelText('花の名前');

  await enterText('花の名前', ' ﾀﾝﾎﾟﾎﾟ　　ｋ');

  expect(screen.getByLabelText('花の名前')).toBe(input);
  expect(input.props).not.toHaveProperty('value');
  expect(input.props).not.toHaveProperty('maxLength');
  await saveRecord();
  expect(listSavedRecords(fakes)[0].flowerName).toBe('タンポポ k');
});
