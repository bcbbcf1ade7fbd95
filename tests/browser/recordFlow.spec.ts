import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  BEE_PHOTO_PATH,
  chooseFiles,
  expect,
  getVisibleText,
  openPreview,
  openSurvey,
  pressButton,
  receiveSharedFile,
  test,
} from './support';

// The `test` fixture also asserts that no request leaves localhost.

const SURVEY_NAME = 'みどり公園';
const BEE_SUGGESTION = /^ハチ目・\d+%$/;

const CSV_HEADER =
  '"survey","observed_at","latitude","longitude","flower_name","insect_group","insect_name","behaviour","weather",' +
  '"memo","suggestion_1","suggestion_1_confidence","photo_file"';

async function createBeePhotoWithExif() {
  const buffer = await sharp(BEE_PHOTO_PATH)
    .withExif({
      IFD2: { DateTimeOriginal: '2026:05:10 10:15:30', OffsetTimeOriginal: '+09:00' },
      IFD3: {
        GPSLatitude: '35/1 41/1 6/1',
        GPSLatitudeRef: 'N',
        GPSLongitude: '139/1 42/1 36/1',
        GPSLongitudeRef: 'E',
      },
    })
    .toBuffer();
  return { name: 'honey-bee.jpg', mimeType: 'image/jpeg', buffer };
}

/** Creates a survey in an empty app and picks the bee photo, which opens the editor. */
async function pickBeePhoto(page: Page) {
  await openPreview(page);
  await pressButton(page, '調査をつくる');
  await page.getByRole('textbox', { name: '調査の名前' }).fill(SURVEY_NAME);
  await pressButton(page, 'つくる');
  await openSurvey(page, SURVEY_NAME);
  await chooseFiles(page, () => pressButton(page, 'アルバムからえらぶ'), await createBeePhotoWithExif());
}

/** Ends on the survey's screen. */
async function saveBeeRecord(page: Page) {
  await pickBeePhoto(page);
  await getVisibleText(page, BEE_SUGGESTION).click();
  await page.getByRole('textbox', { name: '花の名前' }).fill('ミヤコワスレ');
  await page.getByRole('textbox', { name: '虫の名前' }).fill('セイヨウミツバチ');
  await page.getByRole('textbox', { name: 'メモ' }).fill('黄色,"大きい"');
  await pressButton(page, '保存');
  await expect(getVisibleText(page, '時間順')).toBeVisible();
}

test('the bundled model suggests ハチ目 first for the bee photo', async ({ page }) => {
  await pickBeePhoto(page);

  await expect(getVisibleText(page, /・\d+%$/).first()).toHaveText(BEE_SUGGESTION);
});

test('a saved record and its photo survive a reload', async ({ page }) => {
  await saveBeeRecord(page);

  await page.reload();
  await openSurvey(page, SURVEY_NAME);
  await getVisibleText(page, 'セイヨウミツバチ').click();

  await expect(page.getByRole('textbox', { name: '花の名前' })).toHaveValue('ミヤコワスレ');
  const photo = page.locator('img[src^="blob:"]').filter({ visible: true });
  await expect(photo).toHaveJSProperty('naturalWidth', 1620);
});

test('the network shows a saved record as one link', async ({ page }) => {
  await saveBeeRecord(page);

  await pressButton(page, 'つながり');

  const diagram = page.getByLabel('花1種類と虫1種類を、1本の線でむすんだ図');
  await expect(diagram).toContainText('ミヤコワスレ');
  await expect(diagram).toContainText('セイヨウミツバチ');
});

test('the downloaded CSV has the expected bytes', async ({ page }) => {
  await saveBeeRecord(page);
  await pressButton(page, '書き出す');

  const { fileName, bytes } = await receiveSharedFile(page, () => pressButton(page, '書き出す'));

  // The confidence depends on the model's version, and the photo's name on a random id.
  const [, confidence, photoName] =
    /"([01](?:\.\d{1,3})?)","([\w-]+\.jpg)"\r\n$/.exec(bytes.toString()) ?? [];
  const expectedRow =
    '"みどり公園","2026-05-10T10:15:30+09:00","35.685","139.71","ミヤコワスレ","ハチ目","セイヨウミツバチ",' +
    `"unknown","unknown","黄色,""大きい""","ハチ目","${confidence}","${photoName}"`;
  expect(fileName).toBe('みどり公園_20260517.csv');
  expect(bytes.toString()).toBe(`\uFEFF${CSV_HEADER}\r\n${expectedRow}\r\n`);
});
