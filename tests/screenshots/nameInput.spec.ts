import { captureScreen, openPreview, openSurvey, pressButton, test } from '../browser/support';

const RECORDS = [
  { flowerName: 'シロツメクサ', observedAt: '2026-05-17T09:15:00+09:00' },
  { flowerName: '校門のよこの花だんにさいている、名前のわからない白い花', insectName: 'ベニシジミ' },
];

test('name input', async ({ page }) => {
  await openPreview(page, { surveys: [{ name: 'みどり公園', records: RECORDS }] });
  await openSurvey(page, 'みどり公園');
  await pressButton(page, /09:15/);
  const insectInput = page.getByRole('textbox', { name: '虫の名前' });
  const centerInput = () => insectInput.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'name-input-recent', centerInput);

  await insectInput.fill('みつは');
  await captureScreen(page, 'name-input-completions', centerInput);

  await pressButton(page, 'ニホンミツバチ');
  await captureScreen(page, 'name-input-chosen', centerInput);

  await insectInput.fill('なぞの虫');
  await captureScreen(page, 'name-input-free-text', centerInput);
});
