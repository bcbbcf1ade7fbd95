import {
  captureScreen,
  chooseFiles,
  getVisibleText,
  openPreview,
  openSurvey,
  pressButton,
  setPreviewParameters,
  test,
} from '../browser/support';
import { createClassArchives } from '../browser/support/classArchives';

const FOREIGN_FILE = { name: 'しゅくだい.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

async function openExport(page, surveyName, query) {
  await openPreview(page, query);
  await openSurvey(page, surveyName);
  await pressButton(page, '書き出す');
  await getVisibleText(page, 'ファイルの種類').waitFor();
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

async function captureWithText(page, name, text) {
  const element = getVisibleText(page, text).first();
  await element.waitFor();
  await captureScreen(page, name, () => element.scrollIntoViewIfNeeded());
}

test('export formats', async ({ page }) => {
  await openExport(page, 'みどり公園 5月', { sample: 'class', os: 'android' });
  await captureScreen(page, 'export');
  await chooseOption(page, '花と虫の表');
  await captureWithText(page, 'export-matrix', /件は入りません/);
  await chooseOption(page, '写真つきファイル');
  await page.getByRole('switch').click();
  await captureWithText(page, 'export-archive-without-location', /送り先は次の画面/);

  await setPreviewParameters(page, { pause: 'fileSystem.readBytes' });
  await pressButton(page, '書き出す');
  await captureWithText(page, 'export-progress', '書き出しています');
  await setPreviewParameters(page, { pause: '', fail: 'share' });
  await captureWithText(page, 'export-destination', 'ファイルができました');
  await pressButton(page, 'フォルダに保存する');
  await captureWithText(page, 'export-destination-error', /うまくいきませんでした/);
  await setPreviewParameters(page, { pause: 'share', fail: '' });
  await pressButton(page, 'フォルダに保存する');
  await captureWithText(page, 'export-saving', '保存しています');
});

test('export of an empty survey', async ({ page }) => {
  await openExport(page, 'はじめての調査', { sample: 'empty' });
  await captureScreen(page, 'export-empty');
});

test('export with long text and a full disk', async ({ page }) => {
  await openExport(page, /^みどり市立/, { sample: 'long-text' });
  await captureWithText(page, 'export-long-text', /送り先は次の画面/);
  await setPreviewParameters(page, { disk: 'full' });
  await pressButton(page, '書き出す');
  await captureWithText(page, 'export-disk-full', '書き出せませんでした');
});

test('restoring a backup', async ({ page }) => {
  const { files } = await createClassArchives(1);
  await openPreview(page, { sample: 'class' });
  await pressButton(page, 'ファイルを読みこむ');
  await captureWithText(page, 'archive-import-intro', '写真つきファイルをえらぶ');
  await chooseFiles(page, () => pressButton(page, 'ファイルをえらぶ'), [FOREIGN_FILE]);
  await captureWithText(page, 'archive-import-rejected', '読みこめませんでした');

  await setPreviewParameters(page, { pause: 'reader' });
  await chooseFiles(page, () => pressButton(page, 'ファイルをえらぶ'), files);
  await captureWithText(page, 'archive-import-inspecting', '中身をたしかめています');
  await setPreviewParameters(page, { pause: '' });
  await captureWithText(page, 'archive-import-preview-restore', '読みこみ方');
  await pressButton(page, '読みこむ');
  await captureWithText(page, 'archive-import-report-renamed', '読みこみました');
});

test("merging a class's files", async ({ page }) => {
  const { files } = await createClassArchives(4);
  const truncatedFile = { ...files[3], buffer: files[3].buffer.subarray(0, 1000) };
  const pickedFiles = [files[0], files[1], files[1], truncatedFile];
  await openPreview(page, { sample: 'class' });
  await pressButton(page, 'ファイルを読みこむ');
  await chooseFiles(page, () => pressButton(page, 'ファイルをえらぶ'), pickedFiles);
  await captureWithText(page, 'archive-import-preview-merge', '読みこみ方');
  await pressButton(page, /^まとめる先/);
  await chooseOption(page, '学校の花だん');
  await captureWithText(page, 'archive-import-preview-files', /記録した人：2班/);
  await pressButton(page, '読みこむ');
  await captureWithText(page, 'archive-import-report-partial', '一部を読みこみました');

  await chooseFiles(page, () => pressButton(page, 'ほかのファイルをえらぶ'), [files[2]]);
  await setPreviewParameters(page, { pause: 'imageProcessor' });
  await pressButton(page, '読みこむ');
  await captureWithText(page, 'archive-import-progress', '読みこんでいます');
  await pressButton(page, 'やめる');
  await setPreviewParameters(page, { pause: '' });
  await captureWithText(page, 'archive-import-report-cancelled', 'とちゅうでやめました');
});
