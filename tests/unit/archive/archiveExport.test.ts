import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';

import { getSettings } from '../../../src/database/settingsRepository';
import { MAX_ARCHIVE_SURVEYS } from '../../../src/domain/archive/archiveLayout';
import { StorageFullError } from '../../../src/domain/errors';
import { updateSettings } from '../../../src/operations/updateSettings';
import { createDevice, exportFile, importFiles, parseCsv } from '../../support/archives';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedObservation, seedSurvey } from '../../support/factories';

const POSITION = { latitude: 35.685175, longitude: 139.710052, locationAccuracyM: 4.75 };

async function getLastArchiveAt(runtime) {
  return (await runtime.database.read(getSettings)).lastArchiveAt;
}

function replacePhoto({ fakes: { fileSystem } }, { photoPath }, bytes) {
  fileSystem.putFile(fileSystem.getDocumentUri(photoPath), bytes);
}

function deletePhoto({ fakes: { fileSystem } }, { photoPath }) {
  return fileSystem.deleteFile(fileSystem.getDocumentUri(photoPath));
}

test('the archive holds the manifest, the records, the CSV and the photos that the CSV names', async () => {
  const { runtime } = await createDevice([{}, {}]);

  const entries = unzipSync((await exportFile(runtime)).bytes);

  const photoNames = parseCsv(entries['records.csv']).map((row) => `photos/${row.photo_file}`);
  expect(Object.keys(entries)).toEqual([
    ...photoNames,
    'data/records-1.json',
    'records.csv',
    'manifest.json',
  ]);
});

test('the CSV in the archive equals the CSV export', async () => {
  const { runtime } = await createDevice([{ ...POSITION, memo: 'a,"b"' }]);

  const entries = unzipSync((await exportFile(runtime)).bytes);

  expect(entries['records.csv']).toEqual((await exportFile(runtime, { format: 'records' })).bytes);
});

test('the file name includes the observer name', async () => {
  const { runtime, survey } = await createDevice([{}]);
  await updateSettings(runtime, { observerName: '3班' });

  const { fileName } = await exportFile(runtime, { surveyId: survey.id });

  expect(fileName).toBe('みどり公園_3班_20260517.zip');
});

test('an archive with positions counts as the last backup', async () => {
  const { runtime } = await createDevice([{}]);

  await exportFile(runtime);

  expect(await getLastArchiveAt(runtime)).toBe('2026-05-17T01:42:00.000Z');
});

test("an archive that omits another survey's records does not count as the last backup", async () => {
  const { runtime, survey } = await createDevice([{}]);
  await seedObservation(runtime, (await seedSurvey(runtime, '川原')).id);

  await exportFile(runtime, { surveyId: survey.id });

  expect(await getLastArchiveAt(runtime)).toBeNull();
});

test('an archive without positions does not count as the last backup', async () => {
  const { runtime } = await createDevice([{}]);

  await exportFile(runtime, { includesLocation: false });

  expect(await getLastArchiveAt(runtime)).toBeNull();
});

test('an archive without positions is marked', async () => {
  const { runtime } = await createDevice([POSITION]);

  const entries = unzipSync((await exportFile(runtime, { includesLocation: false })).bytes);

  expect(JSON.parse(strFromU8(entries['manifest.json'])).includesLocation).toBe(false);
});

test('no entry of an archive without positions contains a coordinate', async () => {
  const { runtime } = await createDevice([POSITION]);

  const entries = unzipSync((await exportFile(runtime, { includesLocation: false })).bytes);

  expect(Buffer.concat(Object.values(entries)).toString()).not.toMatch(/35\.685|139\.71|4\.75/);
});

test('an archive without positions drops the EXIF of a photo and keeps its pixels', async () => {
  const { runtime, observations } = await createDevice([{ id: 'a' }]);
  const image = sharp({ create: { width: 16, height: 16, channels: 3, background: 'yellow' } });
  const photo = await image
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 6/1' } })
    .jpeg()
    .toBuffer();
  replacePhoto(runtime, observations[0], photo);

  const exportedPhoto = unzipSync((await exportFile(runtime, { includesLocation: false })).bytes)[
    'photos/a.jpg'
  ];

  expect((await sharp(exportedPhoto).metadata()).exif).toBeUndefined();
  expect(await sharp(exportedPhoto).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
});

test('a record whose photo is missing has an empty photo_file', async () => {
  const { runtime, observations } = await createDevice([{}]);
  await deletePhoto(runtime, observations[0]);

  const entries = unzipSync((await exportFile(runtime)).bytes);

  expect(parseCsv(entries['records.csv'])[0].photo_file).toBe('');
});

test.each([
  ['missing', deletePhoto],
  ['empty', (runtime, observation) => replacePhoto(runtime, observation, new Uint8Array(0))],
  [
    'truncated',
    (runtime, observation) => replacePhoto(runtime, observation, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)),
  ],
])('the archive of a record whose photo is %s still imports', async (_state, damagePhoto) => {
  const { runtime, observations } = await createDevice([{}, {}]);
  await damagePhoto(runtime, observations[0]);

  const report = await importFiles(await createTestRuntime(), [await exportFile(runtime)]);

  expect(report).toMatchObject({ addedCount: 2, failedFiles: [] });
});

test('an archive that cannot fit is rejected before a photo is read', async () => {
  const { runtime, observations } = await createDevice([{}]);
  replacePhoto(runtime, observations[0], new Uint8Array(4_000_000));
  runtime.fakes.fileSystem.setAvailableBytes(8_000_000);
  const readBytes = jest.spyOn(runtime.fakes.fileSystem, 'readBytes');

  await expect(exportFile(runtime)).rejects.toThrow(StorageFullError);
  expect(readBytes).not.toHaveBeenCalled();
});

test('an archive beyond the import limits is rejected with those limits', async () => {
  const { runtime } = await createDevice([{}]);
  runtime.fakes.database.query(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO surveys SELECT n, n, n, '', '' FROM numbers`,
    [MAX_ARCHIVE_SURVEYS],
  );

  await expect(exportFile(runtime)).rejects.toMatchObject({
    userMessage: expect.stringContaining('調査10000件まで'),
  });
});
