import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakeFileSharing } from '../../dev/fakes/fakeFileSharing';
import { parseCsv } from '../support/archives';
import { seedObservation, seedSurvey } from '../support/factories';
import { pauseNextCall } from '../support/pauseNextCall';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';
import { receiveSharedFile } from '../support/sharedFiles';

const VISIT = { flowerName: 'タンポポ', insectName: 'ミツバチ', latitude: 35.6, longitude: 139.7 };

async function renderExport(seeds = [VISIT], options = {}) {
  const app = await renderSurvey(seeds, options);
  await pressButton('書き出す');
  await screen.findByText('ファイルの種類');
  return app;
}

test('the screen names the file and its record count', async () => {
  await renderExport([VISIT, {}]);

  expect(screen.getByText('みどり公園_20260517.csv')).toBeOnTheScreen();
  expect(screen.getByText(/^2件・送り先/)).toBeOnTheScreen();
});

test.each([
  ['記録の表（CSV）', 'みどり公園_20260517.csv', 'text/csv'],
  ['写真つきファイル', 'みどり公園_20260517.zip', 'application/zip'],
  ['花と虫の表（CSV）', 'みどり公園_花と虫の表_20260517.csv', 'text/csv'],
  ['Darwin Core', 'みどり公園_DarwinCore_20260517.csv', 'text/csv'],
])('%s is shared as %s', async (format, fileName, mimeType) => {
  const { fakes } = await renderExport();

  await pressByRole('radio', format);
  await pressButton('書き出す');

  expect(await receiveSharedFile(fakes)).toMatchObject({ fileName, mimeType });
});

test('すべての調査 exports the records of every survey', async () => {
  const { fakes, runtime } = await renderExport();
  await seedObservation(runtime, (await seedSurvey(runtime, '川原')).id);

  await pressByRole('tab', 'すべての調査');
  await pressButton('書き出す');

  const { fileName, bytes } = await receiveSharedFile(fakes);
  expect(fileName).toBe('すべての調査_20260517.csv');
  expect(parseCsv(bytes).map((row) => row.survey)).toEqual(['みどり公園', '川原']);
});

test('turning 位置を入れる off omits the coordinates', async () => {
  const { fakes } = await renderExport();

  await pressByRole('switch', '位置を入れる');
  await pressButton('書き出す');

  expect(parseCsv((await receiveSharedFile(fakes)).bytes)).toMatchObject([{ latitude: '', longitude: '' }]);
});

test('an archive without positions is described as no backup', async () => {
  await renderExport();

  await pressByRole('radio', '写真つきファイル');
  await pressByRole('switch', '位置を入れる');

  expect(screen.getByText(/バックアップにはなりません/)).toBeOnTheScreen();
});

test('an empty survey cannot be exported', async () => {
  await renderExport([]);

  expect(screen.getByText(/書き出す記録がありません/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '書き出す' })).toBeDisabled();
});

test('the matrix states how many records it omits', async () => {
  await renderExport([VISIT, {}, {}]);

  await pressByRole('radio', '花と虫の表（CSV）');

  expect(await screen.findByText('名前がそろっていない2件は入りません')).toBeOnTheScreen();
});

test('a matrix that is empty by name can be exported by group', async () => {
  const { fakes } = await renderExport([{ flowerName: 'タンポポ', insectGroup: 'ハチ目' }]);
  await pressByRole('radio', '花と虫の表（CSV）');
  await screen.findByText(/両方がそろった記録がありません/);

  await pressByRole('tab', '虫のなかま');
  await screen.findByText(/^1件・送り先/);
  await pressButton('書き出す');

  expect(parseCsv((await receiveSharedFile(fakes)).bytes)).toEqual([
    { flower_name: 'タンポポ', ハチ目: '1' },
  ]);
});

test('Settings opens the screen on an archive of every survey', async () => {
  await renderApp({ seed: async (runtime) => seedObservation(runtime, (await seedSurvey(runtime)).id) });

  await pressButton('設定');
  await pressButton('バックアップを書き出す');

  expect(await screen.findByText('すべての調査_20260517.zip')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'この調査' })).toBeNull();
});

test('a double tap creates one file', async () => {
  const { fakes } = await renderExport();
  const resume = pauseNextCall(fakes.fileSystem, 'openWriter');
  const button = screen.getByRole('button', { name: '書き出す' });

  await fireEventAsync.press(button);
  await fireEventAsync.press(button);
  await resume();

  await receiveSharedFile(fakes);
  expect(fakes.fileSystem.openWriter).toHaveBeenCalledTimes(1);
});

test('cancelling closes the progress dialog and shares nothing', async () => {
  const { fakes } = await renderExport();
  const resume = pauseNextCall(fakes.fileSystem, 'openWriter');
  await pressButton('書き出す');

  await pressButton('やめる');
  await resume();

  await waitFor(() => expect(screen.queryByText('書き出しています')).toBeNull());
  expect(screen.queryByText(/ファイルができました|書き出せませんでした/)).toBeNull();
  expect(fakes.fileSharing.sharedFiles).toEqual([]);
});

test('the screen is kept awake only while the export runs', async () => {
  const { fakes } = await renderExport();
  const resume = pauseNextCall(fakes.fileSystem, 'openWriter');

  await pressButton('書き出す');
  expect(fakes.wakeLockCount).toBe(1);
  await resume();
  await receiveSharedFile(fakes);

  expect(fakes.wakeLockCount).toBe(0);
});

test('a full disk is explained', async () => {
  const { fakes } = await renderExport();
  fakes.fileSystem.setAvailableBytes(0);

  await pressButton('書き出す');

  expect(await screen.findByText(/空き容量が足りません/)).toBeOnTheScreen();
});

describe('where a file can be saved to a directory', () => {
  async function renderDestinationSheet() {
    const fileSharing = createFakeFileSharing('android', { readBytes: async () => new Uint8Array(0) });
    await renderExport([VISIT], { services: { fileSharing } });
    await pressButton('書き出す');
    await screen.findByText('ファイルができました');
    return fileSharing;
  }

  test('saving is confirmed', async () => {
    const fileSharing = await renderDestinationSheet();

    await pressButton('フォルダに保存する');

    expect(await screen.findByText('フォルダに保存しました')).toBeOnTheScreen();
    expect(fileSharing.savedFiles).toMatchObject([{ fileName: 'みどり公園_20260517.csv' }]);
  });

  test('cancelling the directory picker returns to the choice', async () => {
    const fileSharing = await renderDestinationSheet();
    fileSharing.isDirectoryPickCancelled = true;

    await pressButton('フォルダに保存する');

    expect(await screen.findByText('ファイルができました')).toBeOnTheScreen();
    expect(screen.queryByText('フォルダに保存しました')).toBeNull();
  });

  test('a failed save shows an error beside the choice', async () => {
    const fileSharing = await renderDestinationSheet();
    fileSharing.error = new Error('the provider rejected the write');

    await pressButton('フォルダに保存する');

    expect(await screen.findByText(/うまくいきませんでした/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'ほかのアプリに送る' })).toBeOnTheScreen();
  });
});
