import {
  captureScreen,
  getVisibleText,
  openPreview,
  pressButton,
  setPreviewParameters,
  test,
} from '../browser/support';

test('settings', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, '設定');
  await captureScreen(page, 'settings');

  await pressButton(page, '記録する人');
  await captureScreen(page, 'settings-observer');
  await page.getByRole('textbox').fill('あ'.repeat(31));
  await pressButton(page, '保存');
  await captureScreen(page, 'settings-observer-error');
  await page.getByRole('textbox').fill('みどり小学校 4年2組 ミツバチたんけんたい 3班');
  await pressButton(page, '保存');
  await getVisibleText(page, /^みどり小学校/).waitFor();

  await setPreviewParameters(page, { disk: 'full' });
  await page.getByRole('switch').click();
  await captureScreen(page, 'settings-save-error');
  await captureScreen(page, 'settings-end', () =>
    getVisibleText(page, 'バージョン').scrollIntoViewIfNeeded(),
  );

  await pressButton(page, 'プライバシー');
  await captureScreen(page, 'settings-privacy');
  await page.getByRole('button', { name: 'とじる' }).last().click();
  await pressButton(page, '虫の候補について');
  await captureScreen(page, 'settings-model');
});

test('licences', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, '設定');
  await pressButton(page, 'ライセンス');
  await captureScreen(page, 'licences');

  await pressButton(page, 'DotGothic16');
  await captureScreen(page, 'licences-text');
});
