import { expect, openPreview, openSurvey, pressButton, receiveSharedFile, test } from './support';

test('the names of a large table stay in view while it scrolls', async ({ page }) => {
  await openPreview(page, { sample: 'large-web' });
  await openSurvey(page, '高原の大調査');
  await pressButton(page, 'まとめ');
  await pressButton(page, '花と虫の表');
  const table = page.getByTestId('interaction-table');
  const flowerName = table.getByLabel(/^タンポポ、合計/);
  const insectName = table.getByLabel(/^セイヨウミツバチ、合計/);
  await table.hover();

  await page.mouse.wheel(1500, 0);
  await expect(flowerName).toBeHidden();
  await expect(insectName).toBeInViewport();

  await page.mouse.wheel(-1500, 0);
  await page.mouse.wheel(0, 1500);
  await expect(insectName).not.toBeInViewport();
  await expect(flowerName).toBeInViewport();
});

test('the report of a class prints on three A4 pages', async ({ page }) => {
  await openPreview(page, { sample: 'class' });
  await openSurvey(page, 'みどり公園 5月');
  await pressButton(page, 'まとめ');
  const report = await receiveSharedFile(page, () => pressButton(page, 'レポートをつくる'));
  const reportPage = await page.context().newPage();
  await reportPage.setContent(report.bytes.toString());

  const pdf = await reportPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/MediaBox \[0 0 59\d\.\d+ 84\d\.\d+\]/g)).toHaveLength(3);
});
