import { StorageFullError } from '../../../src/domain/errors';
import { exportReport } from '../../../src/operations/exportReport';
import { CancellationError } from '../../../src/operations/progress';
import { createTestRuntime } from '../../support/createTestRuntime';
import { BEE_VISIT, repeatSeed, seedSurveyWithRecords } from '../../support/factories';

async function setUpSurvey(seeds, surveyName?) {
  const runtime = await createTestRuntime();
  const { survey, observations } = await seedSurveyWithRecords(runtime, seeds, surveyName);
  const { fileSystem, pdfRenderer } = runtime.fakes;
  const createFile = (report = async (_fraction) => undefined) =>
    exportReport(runtime, survey.id, { report });
  return {
    fakes: runtime.fakes,
    photoUris: observations.map((observation) => fileSystem.getDocumentUri(observation.photoPath)),
    createFile,
    async renderHtml() {
      await createFile();
      return pdfRenderer.renderedHtml[0];
    },
  };
}

async function renderHtml(seeds, surveyName?) {
  return (await setUpSurvey(seeds, surveyName)).renderHtml();
}

function listCaptions(html) {
  return Array.from(html.matchAll(/<figcaption>\s*<b>(.*?)<\/b>/g), (match) => match[1]);
}

function listDiagramTexts(html) {
  return Array.from(html.matchAll(/<text[^>]*>(.*?)<\/text>/g), (match) => match[1]);
}

function buildDaySeeds(dayCount, intervalDays) {
  return Array.from({ length: dayCount }, (_, index) => ({
    observedAt: `${new Date(Date.UTC(2024, 0, 1 + index * intervalDays)).toISOString().slice(0, 10)}T10:00:00+09:00`,
  }));
}

test('the report is a PDF named after the survey and the date', async () => {
  const { createFile } = await setUpSurvey([BEE_VISIT]);

  expect(await createFile()).toMatchObject({
    fileName: 'みどり公園_レポート_20260517.pdf',
    mimeType: 'application/pdf',
  });
});

test.each([
  'みどり公園',
  '名前',
  '見つけた虫たち',
  '花と虫のつながり',
  'グラフ',
  '花と虫の表',
  'わかったこと・気づいたこと',
])('the report has the element %s', async (text) => {
  expect(await renderHtml([BEE_VISIT])).toContain(`>${text}<`);
});

test('the period runs from the first to the last recorded day', async () => {
  expect(await renderHtml(buildDaySeeds(3, 10))).toContain(
    '2024年1月1日 〜 2024年1月21日（記録した日：3日）',
  );
});

test('the report holds no coordinates, memo or observer name', async () => {
  const html = await renderHtml([
    { ...BEE_VISIT, latitude: 35.685175, longitude: 139.710052, memo: '家のうら', observerName: 'さくら' },
  ]);

  expect(html).not.toMatch(/35\.685|139\.710|家のうら|さくら/);
});

test("users' text stays text", async () => {
  const text = '<u a="1">&lt;';

  const html = await renderHtml([{ flowerName: text, insectName: text, insectGroup: text }], text);

  expect(html).toContain('&lt;u a=&quot;1&quot;&gt;&amp;lt;');
  expect(html).not.toContain('<u ');
});

test('every image is inline', async () => {
  const html = await renderHtml(repeatSeed(2, BEE_VISIT));

  expect(html.match(/src="[^,"]*/g)).toEqual(['src="data:image/jpeg;base64', 'src="data:image/jpeg;base64']);
});

test('the photos show each insect, most recorded first, before a second photo of any', async () => {
  const html = await renderHtml([{}, { ...BEE_VISIT, insectName: 'アブ' }, ...repeatSeed(9, BEE_VISIT)]);

  expect(listCaptions(html)).toEqual([
    'ミツバチ',
    'アブ',
    '名前のわからない虫',
    'ミツバチ',
    'ミツバチ',
    'ミツバチ',
  ]);
});

test('another photo replaces a missing one', async () => {
  const { fakes, photoUris, renderHtml } = await setUpSurvey([
    { ...BEE_VISIT, observedAt: '2026-05-17T18:00:00+09:00' },
    ...repeatSeed(6, BEE_VISIT),
  ]);
  await fakes.fileSystem.deleteFile(photoUris[0]);

  expect(listCaptions(await renderHtml())).toHaveLength(6);
});

test('a report without a readable photo omits the photo section', async () => {
  const { fakes, photoUris, renderHtml } = await setUpSurvey([BEE_VISIT]);
  await fakes.fileSystem.writeBytes(photoUris[0], new Uint8Array([1, 2, 3]));

  expect(await renderHtml()).not.toContain('見つけた虫たち');
});

test('a tall diagram continues in parts that show each label once', async () => {
  const names = Array.from({ length: 120 }, (_, index) => `ハナアブ${index}`);

  const html = await renderHtml(names.map((insectName) => ({ ...BEE_VISIT, insectName })));

  expect(html).toContain('花と虫のつながり（2 / ');
  expect(
    listDiagramTexts(html)
      .filter((text) => text.startsWith('ハナアブ'))
      .sort(),
  ).toEqual(names.sort());
});

test('the diagram shows groups when most records have no insect name', async () => {
  const html = await renderHtml([
    BEE_VISIT,
    ...repeatSeed(2, { flowerName: 'タンポポ', insectGroup: 'ハエ目' }),
  ]);

  expect(listDiagramTexts(html)).not.toContain('ミツバチ');
  expect(html).toContain('<strong>2</strong>虫のなかま');
});

test('the report says how many records the diagram omits', async () => {
  expect(await renderHtml([BEE_VISIT, {}, {}])).toContain(
    '名前がそろっていない2件は、図と表に入っていません。',
  );
});

test('a survey without a pair gets an explanation instead of a diagram', async () => {
  expect(await renderHtml([{}])).toContain('図と表はありません');
});

test('the flower chart sums the flowers after the tenth', async () => {
  const seeds = Array.from({ length: 13 }, (_, index) => ({ flowerName: `花${index}` }));

  expect(await renderHtml(seeds)).toContain('このほかに3種類（3回）があります。');
});

test.each([
  [20, 1, 'どの日の記録が多い？'],
  [21, 1, 'どの月の記録が多い？'],
  [21, 40, 'どの年の記録が多い？'],
])('%i days at intervals of %i are charted as %s', async (dayCount, intervalDays, title) => {
  expect(await renderHtml(buildDaySeeds(dayCount, intervalDays))).toContain(title);
});

test('no temporary file remains', async () => {
  const { fakes, createFile } = await setUpSurvey(repeatSeed(3, BEE_VISIT));
  const { temporaryDirectoryUris, getDirectorySize } = fakes.fileSystem;

  await createFile();

  expect(Math.max(...(await Promise.all(temporaryDirectoryUris.map(getDirectorySize))))).toBe(0);
});

test('every decoded image is released', async () => {
  const { fakes, createFile } = await setUpSurvey(repeatSeed(3, BEE_VISIT));

  await createFile();

  expect(fakes.imageProcessor.openImageCount).toBe(0);
});

test('a full disk gives StorageFullError', async () => {
  const { fakes, createFile } = await setUpSurvey([BEE_VISIT]);
  fakes.fileSystem.setAvailableBytes(0);

  await expect(createFile()).rejects.toBeInstanceOf(StorageFullError);
});

test('a cancellation among the photos renders no PDF', async () => {
  const { fakes, createFile } = await setUpSurvey(repeatSeed(6, BEE_VISIT));
  const cancelHalfway = async (fraction) =>
    fraction > 0.5 ? Promise.reject(new CancellationError()) : undefined;

  await expect(createFile(cancelHalfway)).rejects.toBeInstanceOf(CancellationError);
  expect(fakes.pdfRenderer.renderedHtml).toEqual([]);
});
