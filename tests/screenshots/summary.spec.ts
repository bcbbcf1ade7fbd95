import {
  captureScreen,
  getVisibleText,
  openPreview,
  openSurvey,
  pressButton,
  setPreviewParameters,
  scrollToText,
  test,
} from '../browser/support';

const SURVEY_NAMES = {
  class: 'みどり公園 5月',
  empty: 'はじめての調査',
  'one-link': 'うちの庭',
  unnamed: '名前はあとで',
  'long-text': /^みどり市立ひがし小学校/,
  'large-web': '高原の大調査',
  'many-records': '一万件の調査',
};

async function openSummary(page, sample) {
  await openPreview(page, { sample });
  await openSurvey(page, SURVEY_NAMES[sample]);
  await pressButton(page, 'まとめ');
  await getVisibleText(page, 'どのなかまが多い？').waitFor();
}

for (const sample of ['class', 'one-link', 'unnamed', 'long-text', 'large-web', 'many-records']) {
  test(`summary of ${sample}`, async ({ page }) => {
    await openSummary(page, sample);
    await captureScreen(page, `summary-${sample}`);
    await captureScreen(page, `summary-${sample}-end`, () => scrollToText(page, 'くわしい数字'));
  });
}

for (const sample of ['class', 'one-link', 'unnamed', 'long-text', 'large-web']) {
  test(`table of ${sample}`, async ({ page }) => {
    await openSummary(page, sample);
    await pressButton(page, '花と虫の表');
    await page.getByRole('tab', { name: '虫のなかま' }).waitFor();
    await captureScreen(page, `table-${sample}`);
  });
}

for (const sample of ['class', 'one-link', 'long-text', 'large-web']) {
  test(`indices of ${sample}`, async ({ page }) => {
    await openSummary(page, sample);
    await pressButton(page, 'くわしい数字');
    await getVisibleText(page, 'つながりの多さ').waitFor();
    await captureScreen(page, `indices-${sample}`);
    await captureScreen(page, `indices-${sample}-end`, () =>
      scrollToText(page, '種類ごとのこだわり', 'center'),
    );
  });
}

test('scrolled table', async ({ page }) => {
  await openSummary(page, 'large-web');
  await pressButton(page, '花と虫の表');
  await page.getByTestId('interaction-table').hover();
  await page.mouse.wheel(0, 500);
  await page.mouse.wheel(300, 0);
  await captureScreen(page, 'table-scrolled');
});

test('table by group', async ({ page }) => {
  await openSummary(page, 'class');
  await pressButton(page, '花と虫の表');
  await page.getByRole('tab', { name: '虫のなかま' }).click();
  await captureScreen(page, 'table-groups');
});

test('summary without records', async ({ page }) => {
  await openPreview(page, { sample: 'empty' });
  await openSurvey(page, SURVEY_NAMES.empty);
  await pressButton(page, 'まとめ');
  await getVisibleText(page, '調査にもどる').waitFor();
  await captureScreen(page, 'summary-empty');
});

test('indices while loading and after a failure', async ({ page }) => {
  await openSummary(page, 'class');
  await setPreviewParameters(page, { pause: 'sql' });
  await pressButton(page, 'くわしい数字');
  await captureScreen(page, 'indices-loading');
  await setPreviewParameters(page, { pause: '', fail: 'sql' });
  await getVisibleText(page, '読みこめませんでした').waitFor();
  await captureScreen(page, 'indices-error');
});

test('report in progress and after a failure', async ({ page }) => {
  await openSummary(page, 'one-link');
  await setPreviewParameters(page, { pause: 'pdf' });
  await pressButton(page, 'レポートをつくる');
  await captureScreen(page, 'report-progress');
  await setPreviewParameters(page, { pause: '', fail: 'pdf' });
  await getVisibleText(page, '書き出せませんでした').waitFor();
  await captureScreen(page, 'report-error');
});
