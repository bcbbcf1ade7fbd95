import { expect, openPreview, openSurvey, pressButton, test } from './support';

const DRAG_DISTANCE = 50;

test('dragging inside the frame moves the photo', async ({ page }) => {
  await openPreview(page, { sample: 'empty', model: 'fixed' });
  await openSurvey(page, 'はじめての調査');
  await pressButton(page, 'とる');
  await pressButton(page, '写真をとる');
  await pressButton(page, '写真を大きく見る');
  const photo = page.getByRole('img', { name: '記録の写真' });
  // The opening animation ends when the photo fills the width of the window.
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(390, 0);
  await photo.hover();
  const { x, y, width, height } = await photo.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + DRAG_DISTANCE, { steps: 10 });

  await expect.poll(async () => (await photo.boundingBox()).y).toBeGreaterThan(y + DRAG_DISTANCE / 2);
});
