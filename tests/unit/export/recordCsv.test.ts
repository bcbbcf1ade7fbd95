import { RECORDS_PER_PAGE } from '../../../src/domain/archive/archiveLayout';
import { StorageFullError } from '../../../src/domain/errors';
import { CancellationError } from '../../../src/operations/progress';
import { createDevice, exportFile, parseCsv } from '../../support/archives';
import { repeatSeed, seedObservation, seedSurvey } from '../../support/factories';

async function exportCsv(seeds, request = {}) {
  const { runtime, survey } = await createDevice(seeds);
  return exportFile(runtime, { format: 'records', surveyId: survey.id, ...request });
}

function listExportedFiles({ fakes }) {
  return fakes.fileSystem.listFiles().filter((uri) => uri.includes('/exports/'));
}

test('the file has a byte-order mark, the 13 columns, quoted cells and CRLF line ends', async () => {
  const { bytes } = await exportCsv([
    {
      id: 'record-1',
      latitude: 35.685175,
      longitude: 139.710052,
      flowerName: 'タンポポ',
      insectGroup: 'ハチ目',
      behaviour: 'nectar',
      weather: 'sunny',
      suggestions: [
        { rank: 2, label: 'diptera', confidence: 0.12, modelVersion: '1' },
        { rank: 1, label: 'hymenoptera', confidence: 0.8203125, modelVersion: '1' },
      ],
    },
  ]);

  expect(Buffer.from(bytes).toString()).toBe(
    '\uFEFF"survey","observed_at","latitude","longitude","flower_name","insect_group","insect_name","behaviour",' +
      '"weather","memo","suggestion_1","suggestion_1_confidence","photo_file"\r\n' +
      '"みどり公園","2026-05-17T10:42:00+09:00","35.685175","139.710052","タンポポ","ハチ目","","nectar",' +
      '"sunny","","ハチ目","0.82","record-1.jpg"\r\n',
  );
});

test('a memo with a comma, quotes and a line break is one cell', async () => {
  const memo = '黄色,"大きい"\n2匹';

  const { bytes } = await exportCsv([{ memo }]);

  expect(parseCsv(bytes)).toEqual([expect.objectContaining({ memo })]);
});

test('a file of several pages has one byte-order mark', async () => {
  const { bytes } = await exportCsv(repeatSeed(RECORDS_PER_PAGE + 1));

  expect(
    Buffer.from(bytes)
      .toString()
      .match(/\uFEFF/g),
  ).toHaveLength(1);
});

test('half-width and full-width formulas stay text', async () => {
  const { bytes } = await exportCsv([{ memo: '=1+1', flowerName: '＝1＋1' }]);

  expect(parseCsv(bytes)[0]).toMatchObject({ memo: "'=1+1", flower_name: "'＝1＋1" });
});

test('a negative latitude stays a number', async () => {
  const { bytes } = await exportCsv([{ latitude: -33.8, longitude: 151.2 }]);

  expect(parseCsv(bytes)[0].latitude).toBe('-33.8');
});

test.each(['+1', '-1', '@SUM(A1)', '\t=1', '\r=1', ' =1', '=1\n2'])(
  'the memo %j gets an apostrophe',
  async (memo) => {
    const { bytes } = await exportCsv([{ memo }]);

    expect(Buffer.from(bytes).toString()).toContain(`"'${memo}"`);
  },
);

test('rows are ordered by instant, not by local time', async () => {
  const { bytes } = await exportCsv([
    { memo: 'later', observedAt: '2026-05-17T08:00:00-05:00' },
    { memo: 'earlier', observedAt: '2026-05-17T10:00:00+09:00' },
  ]);

  expect(parseCsv(bytes).map((row) => row.memo)).toEqual(['earlier', 'later']);
});

test('each record of several pages appears once', async () => {
  const memos = Array.from({ length: 2 * RECORDS_PER_PAGE + 1 }, (_, index) => String(index));

  const { bytes } = await exportCsv(memos.map((memo) => ({ memo })));

  expect(parseCsv(bytes).map((row) => row.memo)).toEqual(memos);
});

test('names have their most frequent spelling', async () => {
  const { bytes } = await exportCsv([
    { flowerName: 'たんぽぽ' },
    ...repeatSeed(2, { flowerName: 'タンポポ' }),
  ]);

  expect(parseCsv(bytes).map((row) => row.flower_name)).toEqual(['タンポポ', 'タンポポ', 'タンポポ']);
});

test('without positions the coordinate cells are empty', async () => {
  const { bytes } = await exportCsv([{ latitude: 35.6, longitude: 139.7 }], { includesLocation: false });

  expect(parseCsv(bytes)[0]).toMatchObject({ latitude: '', longitude: '' });
});

test('the file name is the safe survey name and the local date', async () => {
  const { runtime, survey } = await createDevice([{}], '公園/5月[晴れ]');

  const { fileName } = await exportFile(runtime, { format: 'records', surveyId: survey.id });

  expect(fileName).toBe('公園_5月_晴れ__20260517.csv');
});

test('the export of one survey omits the others', async () => {
  const { runtime, survey } = await createDevice([{}]);
  await seedObservation(runtime, (await seedSurvey(runtime, '川原')).id);

  const { bytes } = await exportFile(runtime, { format: 'records', surveyId: survey.id });

  expect(parseCsv(bytes).map((row) => row.survey)).toEqual(['みどり公園']);
});

test('an empty survey is rejected before a file is written', async () => {
  const { runtime } = await createDevice([]);

  await expect(exportFile(runtime, { format: 'records' })).rejects.toMatchObject({
    userMessage: expect.stringContaining('書き出す記録がありません'),
  });
  expect(listExportedFiles(runtime)).toEqual([]);
});

test('a disk that fills up during the export gives StorageFullError and leaves no file', async () => {
  const { runtime } = await createDevice(repeatSeed(10));
  const progress = { report: async () => runtime.fakes.fileSystem.setAvailableBytes(100) };

  await expect(exportFile(runtime, { format: 'records' }, progress)).rejects.toThrow(StorageFullError);
  expect(listExportedFiles(runtime)).toEqual([]);
});

test.each(['records', 'archive', 'matrix', 'darwinCore'])(
  'a cancelled %s export leaves no file',
  async (format) => {
    const { runtime } = await createDevice([{ flowerName: 'タンポポ', insectName: 'ハナアブ' }]);
    const progress = {
      async report() {
        if (listExportedFiles(runtime).length > 0) {
          throw new CancellationError();
        }
      },
    };

    await expect(exportFile(runtime, { format }, progress)).rejects.toThrow(CancellationError);
    expect(listExportedFiles(runtime)).toEqual([]);
  },
);
