import {
  captureScreen,
  getVisibleText,
  openPreview,
  openSurvey,
  pressButton,
  setPreviewParameters,
  test,
} from '../browser/support';

const PARK = 'みどり公園 5月';

async function openParkSurvey(page) {
  await openPreview(page, { sample: 'class' });
  await openSurvey(page, PARK);
  await getVisibleText(page, '時間順').waitFor();
}

test('startup errors', async ({ page }) => {
  await openPreview(page, { startup: 'failure' });
  await getVisibleText(page, 'アプリをひらけませんでした').waitFor();
  await captureScreen(page, 'startup-failure');
  await setPreviewParameters(page, { startup: 'newer' });
  await pressButton(page, 'もう一度ためす');
  await getVisibleText(page, /最新版/).waitFor();
  await captureScreen(page, 'startup-newer-database');
});

test('first survey', async ({ page }) => {
  await openPreview(page);
  await getVisibleText(page, '調査はまだありません').waitFor();
  await captureScreen(page, 'home-empty');
  await pressButton(page, '調査をつくる');
  await captureScreen(page, 'home-create');
  await pressButton(page, 'つくる');
  await captureScreen(page, 'home-create-error');
  await page.getByRole('textbox').fill('うちの庭');
  await pressButton(page, 'つくる');
  await getVisibleText(page, 'わたしの調査').waitFor();
  await captureScreen(page, 'home-new-survey');
  await openSurvey(page, 'うちの庭');
  await captureScreen(page, 'detail-empty');
});

test('survey list', async ({ page }) => {
  await openPreview(page, { sample: 'class' });
  await getVisibleText(page, PARK).waitFor();
  await captureScreen(page, 'home');
  await pressButton(page, `「${PARK}」のメニュー`);
  await captureScreen(page, 'home-menu');
  await pressButton(page, '調査を削除する');
  await captureScreen(page, 'home-delete');
  await pressButton(page, 'やめる');
  await setPreviewParameters(page, { fail: 'sql.getAll' });
  await openSurvey(page, PARK);
  await captureScreen(page, 'detail-load-error');
});

test('survey detail', async ({ page }) => {
  await openParkSurvey(page);
  await captureScreen(page, 'detail');
  await page.getByRole('tab', { name: '花ごと' }).click();
  await captureScreen(page, 'detail-by-flower');
  await pressButton(page, /^名前まだ/);
  await captureScreen(page, 'detail-incomplete');
  await pressButton(page, '記録をさがす');
  await page.getByRole('textbox').fill('かぶとむし');
  await captureScreen(page, 'detail-search-no-match');
  await pressButton(page, `「${PARK}」のメニュー`);
  await captureScreen(page, 'detail-menu');
});

test('bulk editing', async ({ page }) => {
  await openParkSurvey(page);
  await pressButton(page, `「${PARK}」のメニュー`);
  await pressButton(page, '記録をえらぶ');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'selection');
  await pressButton(page, 'なおす');
  await captureScreen(page, 'selection-fields');
  await pressButton(page, '虫のなかま');
  await captureScreen(page, 'selection-group');
  await page.getByRole('radio', { name: 'ハエ目' }).click();
  await captureScreen(page, 'selection-confirm');
  await pressButton(page, 'やめる');
  await pressButton(page, 'なおす');
  await pressButton(page, '天気');
  await captureScreen(page, 'selection-weather');
  await pressButton(page, 'とじる');
  await pressButton(page, 'うつす');
  await captureScreen(page, 'selection-move');
  await pressButton(page, 'とじる');
  await pressButton(page, '削除');
  await captureScreen(page, 'selection-delete');
});

test('name management', async ({ page }) => {
  const records = ['タンポポ', 'タンポポ', 'たんぽぽ', 'タンポ', 'ハルジオン'].map((flowerName) => ({
    flowerName,
  }));
  await openPreview(page, { surveys: [{ name: PARK, records }] });
  await openSurvey(page, PARK);
  await pressButton(page, `「${PARK}」のメニュー`);
  await pressButton(page, '花と虫の名前をなおす');
  await captureScreen(page, 'names');
  await pressButton(page, 'タンポ、1件');
  await page.getByRole('textbox').fill('たんぽぽ');
  await captureScreen(page, 'names-rename');
  await pressButton(page, 'なおす');
  await captureScreen(page, 'names-merge');
  await pressButton(page, 'まとめる');
  await page.getByRole('tab', { name: '虫の名前' }).click();
  await captureScreen(page, 'names-empty');
});

test('long text and missing photos', async ({ page }) => {
  await openPreview(page, { sample: 'long-text,missing-photo' });
  await getVisibleText(page, '写真のない調査').waitFor();
  await captureScreen(page, 'home-long-text');
  await getVisibleText(page, /^みどり市立/).click();
  await captureScreen(page, 'detail-long-text');
});

test('records that the network omits', async ({ page }) => {
  await openParkSurvey(page);
  await pressButton(page, 'つながり');
  await pressButton(page, /^名前がそろっていない/);
  await captureScreen(page, 'record-list');
});
