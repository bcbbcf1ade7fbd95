import { captureScreen, openPreview, pressButton, scrollToText, test } from '../browser/support';

/** The file name, the title, and a text near the middle of each page. */
const TOPICS = [
  ['hymenoptera', 'ハチ目', 'アリ'],
  ['lepidoptera', 'チョウ目', 'ベニシジミ'],
  ['diptera', 'ハエ目', 'キンバエ'],
  ['coleoptera', '甲虫目', 'ウリハムシ'],
  ['hemiptera', 'カメムシ目', 'アブラムシ'],
  ['other', 'その他', 'トンボ'],
  ['bee-or-hoverfly', 'ハチ？ アブ？', 'はり'],
  ['framing', '写真のとり方', 'かくれている'],
  ['safety', 'ハチに気をつけよう', 'さされてしまったら'],
];

test('guide', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, '虫のガイド');
  await captureScreen(page, 'guide');
  await captureScreen(page, 'guide-end', () => scrollToText(page, 'ハチに気をつけよう', 'center'));

  for (const [name, title, middleText] of TOPICS) {
    await pressButton(page, title);
    await captureScreen(page, `guide-${name}`);
    await captureScreen(page, `guide-${name}-scrolled`, () => scrollToText(page, middleText, 'center'));
    await pressButton(page, 'もどる');
  }

  await pressButton(page, 'ハチに気をつけよう');
  await captureScreen(page, 'guide-safety-end', () => scrollToText(page, /119番/, 'start'));
});
