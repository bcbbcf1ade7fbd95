import { unzipSync } from 'fflate';

import { parseCsv } from '../support/archives';
import {
  chooseFiles,
  expect,
  getVisibleText,
  openPreview,
  pressButton,
  receiveSharedFile,
  test,
} from './support';
import { createClassArchives } from './support/classArchives';

const IMPORT_TIMEOUT_MS = 200_000;

function exportFormat(page, format) {
  return receiveSharedFile(page, async () => {
    await page.getByRole('radio', { name: format }).click();
    await pressButton(page, '書き出す');
  });
}

test('30 archives of 20 records merge into one network that can be exported again', async ({ page }) => {
  const { files, photo } = await createClassArchives(30);
  await openPreview(page, { surveys: [{ name: '5年1組', records: [] }] });

  await test.step('merge the archives', async () => {
    await pressButton(page, 'ファイルを読みこむ');
    await chooseFiles(page, () => pressButton(page, 'ファイルをえらぶ'), files);
    await pressButton(page, /^まとめる先/);
    await page.getByRole('radio', { name: '5年1組' }).click();
    await pressButton(page, '読みこむ');
    await expect(getVisibleText(page, '読みこみました')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
    await pressButton(page, '調査をひらく');
    await pressButton(page, '書き出す');
  });

  await test.step('each of the 4 × 5 pairs has 30 visits', async () => {
    const rows = parseCsv((await exportFormat(page, '花と虫の表')).bytes);
    const counts = rows.map((row) => Object.values(row).slice(1));
    expect(counts).toEqual(Array(4).fill(Array(5).fill('30')));
  });

  await test.step("another ZIP reader finds every row's photo, unchanged", async () => {
    const entries = unzipSync((await exportFormat(page, '写真つきファイル')).bytes);
    const rows = parseCsv(entries['records.csv']);
    expect(rows.filter((row) => photo.equals(entries[`photos/${row.photo_file}`]))).toHaveLength(600);
  });
});
