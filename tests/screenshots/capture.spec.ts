import {
  BEE_PHOTO_PATH,
  captureScreen,
  chooseFiles,
  getVisibleText,
  openPreview,
  openSurvey,
  pressButton,
  setPreviewParameters,
  scrollToText,
  test,
} from '../browser/support';

const PARK = 'みどり公園 5月';

async function openCamera(page, query = {}) {
  await openPreview(page, { sample: 'class', model: 'fixed', ...query });
  await openSurvey(page, PARK);
  await pressButton(page, 'とる');
}

async function openNewRecord(page, query = {}) {
  await openCamera(page, query);
  await pressButton(page, '写真をとる');
  await getVisibleText(page, 'あたらしい記録').waitFor();
}

async function openSavedRecord(page, sample, surveyName) {
  await openPreview(page, { sample });
  await openSurvey(page, surveyName);
  await page
    .getByRole('button', { name: /\d+\/\d+ \d\d:\d\d/ })
    .first()
    .click();
  await getVisibleText(page, '記録をなおす').waitFor();
}

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

test('camera and photo processing', async ({ page }) => {
  await openCamera(page);
  await pressButton(page, '大きくする');
  await captureScreen(page, 'camera');
  await setPreviewParameters(page, { disk: 'full' });
  await pressButton(page, '写真をとる');
  await captureScreen(page, 'camera-storage-full');
  await setPreviewParameters(page, { disk: 'free', pause: 'classifier' });
  await pressButton(page, '写真をとる');
  await getVisibleText(page, '虫をしらべています…').waitFor();
  await captureScreen(page, 'camera-processing');
});

for (const camera of ['denied', 'denied-once', 'failure']) {
  test(`camera ${camera}`, async ({ page }) => {
    await openCamera(page, { camera });
    await getVisibleText(page, 'アルバムからえらぶ').waitFor();
    await captureScreen(page, `camera-${camera}`);
  });
}

test('library import', async ({ page }) => {
  await openPreview(page, { sample: 'class', model: 'fixed' });
  await openSurvey(page, PARK);
  const textFile = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  await chooseFiles(page, () => pressButton(page, 'アルバム'), textFile);
  await getVisibleText(page, '写真をとりこめませんでした').waitFor();
  await captureScreen(page, 'import-unreadable');
  await setPreviewParameters(page, { pause: 'classifier' });
  await chooseFiles(page, () => pressButton(page, '写真をえらびなおす'), BEE_PHOTO_PATH);
  await getVisibleText(page, '虫をしらべています…').waitFor();
  await captureScreen(page, 'import-processing');
  await setPreviewParameters(page, { pause: '' });
  await getVisibleText(page, 'あたらしい記録').waitFor();
  await captureScreen(page, 'editor-time-needed');
});

test('new record and save and continue', async ({ page }) => {
  await openNewRecord(page);
  await pressButton(page, 'ハチ目・82%');
  await getField(page, '花の名前').fill('タンポポ');
  await page.getByRole('radio', { name: 'していたこと、花粉' }).click();
  await page.getByRole('radio', { name: '天気、晴れ' }).click();
  await getField(page, 'メモ').fill('後ろ足に黄色い花粉だんごをつけていた。');
  await captureScreen(page, 'editor-bottom', () => scrollToText(page, '場所'));
  await pressButton(page, '保存して次へ');
  await captureScreen(page, 'camera-carry-over');
  await pressButton(page, '写真をとる');
  await pressButton(page, 'ハチ目・82%');
  await captureScreen(page, 'editor');
});

test('editor dialogs and errors', async ({ page }) => {
  await openNewRecord(page, { location: 'denied' });
  await captureScreen(page, 'editor-no-location');
  await pressButton(page, /^虫のなかま/);
  await captureScreen(page, 'editor-group-sheet');
  await page.getByRole('radio', { name: 'チョウ目' }).click();
  await pressButton(page, 'もどる');
  await captureScreen(page, 'editor-discard');
  await pressButton(page, 'つづける');
  await setPreviewParameters(page, { disk: 'full' });
  await pressButton(page, '保存');
  await captureScreen(page, 'editor-storage-full');
  await pressButton(page, 'いまの位置をつかう');
  await getField(page, '緯度').fill('91');
  await pressButton(page, '保存');
  await captureScreen(page, 'editor-position-errors', () => scrollToText(page, '場所'));
});

test('no suggestion while locating', async ({ page }) => {
  await openNewRecord(page, { model: 'failure', location: 'timeout' });
  await captureScreen(page, 'editor-no-suggestion');
  await pressButton(page, '虫をかこんでしらべる');
  await pressButton(page, 'この虫をしらべる');
  await captureScreen(page, 'viewer-no-suggestion');
});

test('photo viewer', async ({ page }) => {
  await openNewRecord(page);
  await pressButton(page, '写真を大きく見る');
  await captureScreen(page, 'viewer');
  await pressButton(page, 'この虫をしらべる');
  await captureScreen(page, 'viewer-suggestions', () => pressButton(page, '大きくする'));
});

test('draft recovery', async ({ page }) => {
  await openNewRecord(page);
  await getField(page, 'メモ').fill('後ろ足に黄色い花粉だんごをつけていた。');
  await captureScreen(page, 'editor-memo');
  await page.reload();
  await getVisibleText(page, '書きかけの記録があります').waitFor();
  await captureScreen(page, 'draft-recovery');
});

test('saved record with long text', async ({ page }) => {
  await openSavedRecord(page, 'long-text', /みどり市立/);
  await captureScreen(page, 'editor-long-text');
  await captureScreen(page, 'editor-long-text-bottom', () => scrollToText(page, '場所'));
  await pressButton(page, 'この記録を削除');
  await captureScreen(page, 'editor-delete');
});

test('saved record without its photo', async ({ page }) => {
  await openSavedRecord(page, 'missing-photo', '写真のない調査');
  await captureScreen(page, 'editor-missing-photo');
});

test('date picker and a group that disagrees with the dictionary', async ({ page }) => {
  await openPreview(page, {
    surveys: [{ name: '公園', records: [{ insectName: 'ナミハナアブ', insectGroup: 'ハチ目' }] }],
  });
  await openSurvey(page, '公園');
  await pressButton(page, /^ナミハナアブ/);
  await captureScreen(page, 'editor-group-mismatch', () => scrollToText(page, '花の名前'));
  await pressButton(page, /^日時/);
  await captureScreen(page, 'editor-date-picker');
});
