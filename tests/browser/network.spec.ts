import sharp from 'sharp';

import { getDiagram, getLabel, openNetwork, tapLabel } from './networkPage';
import { expect, getVisibleText, pressButton, receiveSharedFile, test } from './support';

const PARK = 'みどり公園 5月';

async function getLabelWidth(page, name) {
  return (await getLabel(page, name).boundingBox())?.width ?? 0;
}

/** Moves two fingers apart, horizontally, from `startGap` to `endGap` around `centre`. */
async function pinch(page, centre, startGap, endGap) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (gap) =>
    [-1, 1].map((side, id) => ({ id, x: centre.x + (side * gap) / 2, y: centre.y }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(startGap),
  });
  for (let gap = startGap; gap <= endGap; gap += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(gap) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

test('a tap selects the node under it after a pinch', async ({ page }) => {
  await openNetwork(page, PARK, { sample: 'class' });
  const box = await getLabel(page, 'タンポポ').boundingBox();

  await pinch(page, { x: box.x + box.width / 2, y: box.y }, 50, 160);
  await expect.poll(() => getLabelWidth(page, 'タンポポ')).toBeGreaterThan(box.width * 1.5);
  await tapLabel(page, 'タンポポ');

  await expect(getVisibleText(page, '13件・4種類の虫がきました')).toBeVisible();
});

test('the zoom buttons enlarge the diagram and return it to its size', async ({ page }) => {
  await openNetwork(page, PARK, { sample: 'class' });
  const initialWidth = await getLabelWidth(page, 'タンポポ');

  await pressButton(page, '大きくする');
  await expect.poll(() => getLabelWidth(page, 'タンポポ')).toBeGreaterThan(initialWidth * 1.3);
  await pressButton(page, '小さくする');

  await expect(page.getByRole('button', { name: '小さくする' })).toBeDisabled();
});

test('dragging a tall diagram draws the labels that come into view', async ({ page }) => {
  const records = Array.from({ length: 60 }, (_, index) => ({
    flowerName: '花',
    insectName: `虫${index + 10}`,
  }));
  await openNetwork(page, '草原', { surveys: [{ name: '草原', records }] });
  await getLabel(page, '虫10').waitFor();
  await expect(getLabel(page, '虫69')).toHaveCount(0);
  const box = await getDiagram(page).boundingBox();

  for (let dragIndex = 0; dragIndex < 3; dragIndex += 1) {
    await page.mouse.move(box.x + box.width / 2, box.y + box.height - 10);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2, box.y + 10, { steps: 8 });
    await page.mouse.up();
  }

  await expect(getLabel(page, '虫69')).toBeInViewport();
});

test('the PNG of a large web is opaque, drawn and at most 16 megapixels', async ({ page }) => {
  await openNetwork(page, '高原の大調査', { sample: 'large-web' });

  const { bytes } = await receiveSharedFile(page, () => pressButton(page, '図を画像にして送る'));

  const { format, width, height } = await sharp(bytes).metadata();
  const { isOpaque, channels } = await sharp(bytes).stats();
  expect({ format, isOpaque }).toEqual({ format: 'png', isOpaque: true });
  expect(channels[0].stdev).toBeGreaterThan(10);
  expect(width * height).toBeLessThanOrEqual(16_000_000);
});
