import { getDiagram, openNetwork, tapLabel } from '../browser/networkPage';
import { captureScreen, getVisibleText, pressButton, setPreviewParameters, test } from '../browser/support';

const PARK = 'みどり公園 5月';

test('diagram and selection', async ({ page }) => {
  await openNetwork(page, PARK, { sample: 'class' });
  await getDiagram(page).waitFor();
  await captureScreen(page, 'network');
  await tapLabel(page, 'タンポポ');
  await captureScreen(page, 'network-node');
  await pressButton(page, 'セイヨウミツバチ、6回');
  await captureScreen(page, 'network-edge');
  await page.getByRole('tab', { name: '虫のなかま' }).click();
  await captureScreen(page, 'network-groups');
  await pressButton(page, 'リストで見る');
  await captureScreen(page, 'network-list');
});

test('filters', async ({ page }) => {
  await openNetwork(page, PARK, { sample: 'class' });
  await pressButton(page, 'しぼりこむ');
  await page.getByRole('checkbox', { name: 'していたこと、みつ' }).click();
  await page.getByRole('checkbox', { name: '天気、晴れ' }).click();
  await captureScreen(page, 'network-filter-sheet');
  await pressButton(page, '結果を見る');
  await captureScreen(page, 'network-filtered');
  await pressButton(page, /しぼりこみ中/);
  await page.getByRole('checkbox', { name: '天気、晴れ' }).click();
  await page.getByRole('checkbox', { name: '天気、雨' }).click();
  await pressButton(page, '結果を見る');
  await captureScreen(page, 'network-filtered-empty');
});

test('image export and load failure', async ({ page }) => {
  await openNetwork(page, 'うちの庭', { sample: 'one-link', pause: 'png' });
  await getDiagram(page).waitFor();
  await captureScreen(page, 'network-one-link');
  await pressButton(page, '図を画像にして送る');
  await captureScreen(page, 'network-image-progress');
  await setPreviewParameters(page, { pause: '', fail: 'png,sql.getAll' });
  await getVisibleText(page, /うまくいきませんでした/).waitFor();
  await captureScreen(page, 'network-image-failure');
  await pressButton(page, 'とじる');
  await page.getByRole('tab', { name: '虫のなかま' }).click();
  await captureScreen(page, 'network-load-failure');
});

test('no complete record', async ({ page }) => {
  await openNetwork(page, '名前はあとで', { sample: 'unnamed' });
  await getVisibleText(page, 'まだつながりがありません').waitFor();
  await captureScreen(page, 'network-empty');
});

test('long names', async ({ page }) => {
  await openNetwork(page, /^みどり市立/, { sample: 'long-text' });
  await getDiagram(page).waitFor();
  await captureScreen(page, 'network-long-text');
  await tapLabel(page, /^リュウグウノ/);
  await captureScreen(page, 'network-long-text-node');
});

test('large web', async ({ page }) => {
  await openNetwork(page, '高原の大調査', { sample: 'large-web' });
  await getDiagram(page).waitFor();
  await captureScreen(page, 'network-large');
});
