import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';

import { ARCHIVE_PROBLEM_MESSAGES } from '../../../src/data/strings/archiveImport';
import { MAX_ARCHIVE_RECORDS, MAX_PHOTO_BYTES } from '../../../src/domain/archive/archiveLayout';
import { deleteObservations } from '../../../src/operations/observations';
import {
  createArchive,
  createDevice,
  editEntries,
  editManifest,
  editRecords,
  importFiles,
  readContents,
} from '../../support/archives';
import { createTestRuntime } from '../../support/createTestRuntime';

const SEEDS = [{ id: 'a', latitude: 35, longitude: 139 }, { id: 'b' }];
const SUGGESTION = { rank: 1, label: 'diptera', confidence: 0.5, modelVersion: '1' };

const createInputFile = (bytes) => ({ fileName: 'input.zip', bytes });
const setEntry = (name, bytes) => (file) => editEntries(file, (entries) => (entries[name] = bytes));
const removeEntry = (name) => (file) => editEntries(file, (entries) => delete entries[name]);
const setManifest = (fields) => (file) => editManifest(file, (manifest) => Object.assign(manifest, fields));
const setRecord = (fields) => (file) => editRecords(file, (records) => Object.assign(records[0], fields));
const setSurvey = (fields) => (file) =>
  editManifest(file, ({ surveys }) => Object.assign(surveys[0], fields));

/** Overwrites a 16-bit field of the central directory's first entry, which is the photo of record `a`. */
const setDirectoryField = (offset, value) => (file) => {
  const bytes = Buffer.from(file.bytes);
  bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + offset);
  return createInputFile(bytes);
};

function corruptLastPhoto(file) {
  const bytes = Buffer.from(file.bytes);
  bytes[bytes.lastIndexOf('imageNumber')] ^= 1;
  return createInputFile(bytes);
}

async function enlargePhoto(file) {
  const image = sharp({ create: { width: 2049, height: 8, channels: 3, background: 'white' } });
  return setEntry('photos/b.jpg', await image.jpeg().toBuffer())(file);
}

test.each([
  ['an empty file', 'damaged', () => createInputFile(new Uint8Array(0))],
  ['a truncated archive', 'damaged', (file) => createInputFile(file.bytes.slice(0, -30))],
  ['a flipped bit in the last photo', 'damaged', corruptLastPhoto],
  ['a missing page', 'damaged', removeEntry('data/records-1.json')],
  [
    'an entry that inflates beyond its declared size',
    'damaged',
    (file) => setDirectoryField(26, 0)(setEntry('photos/a.jpg', new Uint8Array(8_000_000))(file)),
  ],
  ['a CSV file', 'foreign', () => createInputFile(strToU8('survey,observed_at\r\n'))],
  ['another ZIP file', 'foreign', () => createInputFile(zipSync({ 'word/document.xml': strToU8('<a/>') }))],
  ["another app's manifest", 'foreign', setManifest({ format: 'other' })],
  ['a ZIP file of archives', 'nested', (file) => createInputFile(zipSync({ 'a.zip': file.bytes }))],
  ['a ZIP file of two unpacked archives', 'nested', setEntry('other/manifest.json', strToU8('{}'))],
  ['a newer version with other fields', 'newerVersion', setManifest({ version: 2, surveys: 'changed' })],
  ['an encrypted entry', 'unsupportedZip', setDirectoryField(8, 1)],
  ['an LZMA entry', 'unsupportedZip', setDirectoryField(10, 14)],
  ['a parent path', 'unsafePath', setEntry('photos/../../SQLite/hanakuru.db', strToU8('x'))],
  ['a parent path with backslashes', 'unsafePath', setEntry('..\\a.jpg', strToU8('x'))],
  ['an absolute path', 'unsafePath', setEntry('/a.jpg', strToU8('x'))],
  ['a drive letter', 'unsafePath', setEntry('C:\\a.jpg', strToU8('x'))],
  ['an oversized photo', 'tooLarge', setEntry('photos/a.jpg', new Uint8Array(MAX_PHOTO_BYTES + 1))],
  ['too many records', 'tooLarge', setSurvey({ recordCount: MAX_ARCHIVE_RECORDS + 1 })],
  ['too many pages', 'tooLarge', setManifest({ pageCount: 1e9 })],
  ['a missing photo', 'missingPhoto', removeEntry('photos/b.jpg')],
  ['a photo that is not a JPEG', 'invalidPhoto', setEntry('photos/b.jpg', strToU8('<svg/>'))],
  ['a photo with too many pixels', 'invalidPhoto', enlargePhoto],
  ['malformed JSON', 'invalidData', setEntry('data/records-1.json', strToU8('[{'))],
  ['a record count that differs', 'invalidData', setSurvey({ recordCount: 3 })],
  ['an empty survey name', 'invalidData', setSurvey({ name: ' ' })],
  [
    'a repeated survey name',
    'invalidData',
    (file) =>
      editManifest(file, ({ surveys }) => surveys.push({ ...surveys[0], id: 'other', recordCount: 0 })),
  ],
  ['a path as an id', 'invalidData', setRecord({ id: '../a' })],
  ['a repeated id', 'invalidData', setRecord({ id: 'b' })],
  ['an unknown survey', 'invalidData', setRecord({ surveyId: 'unknown' })],
  ['a latitude of 91', 'invalidData', setRecord({ latitude: 91 })],
  ['a latitude without a longitude', 'invalidData', setRecord({ longitude: null })],
  ['30 February', 'invalidData', setRecord({ observedAt: '2026-02-30T10:00:00+09:00' })],
  ['a time without an offset', 'invalidData', setRecord({ observedAt: '2026-02-03T10:00:00Z' })],
  ['an unknown behaviour', 'invalidData', setRecord({ behaviour: 'flying' })],
  ['an over-long memo', 'invalidData', setRecord({ memo: 'あ'.repeat(1001) })],
  ['a repeated suggestion rank', 'invalidData', setRecord({ suggestions: [SUGGESTION, SUGGESTION] })],
])('%s is reported as %s and changes nothing', async (_input, problem, createInput) => {
  const file = await createInput(await createArchive(SEEDS));
  const runtime = await createTestRuntime();

  const report = await importFiles(runtime, [file]);

  expect(report.failedFiles).toEqual([
    { fileName: file.fileName, message: ARCHIVE_PROBLEM_MESSAGES[problem] },
  ]);
  expect(await readContents(runtime)).toEqual({ surveys: [], records: [] });
  expect(runtime.fakes.fileSystem.listDocumentPaths()).toEqual([]);
});

test('bad files do not stop the others', async () => {
  const files = [
    createInputFile(strToU8('text')),
    corruptLastPhoto(await createArchive(SEEDS)),
    await createArchive([{}]),
  ];

  const report = await importFiles(await createTestRuntime(), files);

  expect(report).toMatchObject({ addedCount: 1, importedFileCount: 1, failedFiles: { length: 2 } });
});

test("an archive cannot claim a local record's photo", async () => {
  const { runtime, observations } = await createDevice([{ photoPath: 'photos/a.jpg' }]);
  const expectedRecords = (await readContents(runtime)).records;
  const file = setRecord({ photoPath: observations[0].photoPath })(await createArchive(SEEDS));

  await importFiles(runtime, [file]);
  await deleteObservations(runtime, ['a', 'b']);

  expect((await readContents(runtime)).records).toEqual(expectedRecords);
});

describe('seeded mutations', () => {
  const PROPERTY_OPTIONS = { seed: 20260517, numRuns: 400 };

  /** Imports `file` and checks that it is either whole or rejected with a specific message. */
  async function expectSafeImport(runtime, file) {
    const { fileSystem } = runtime.fakes;
    const writeBytes = jest.spyOn(fileSystem, 'writeBytes').mockClear();

    const { failedFiles } = await importFiles(runtime, [file]);

    const { records } = await readContents(runtime);
    const documentWrites = writeBytes.mock.calls.filter(([uri]) => !uri.includes('/ImageManipulator/'));
    for (const [uri] of documentWrites) {
      expect(uri).toMatch(/\/Documents\/photos\/[0-9a-f-]{36}(\.thumb)?\.jpg$/);
    }
    for (const { message } of failedFiles) {
      expect(Object.values(ARCHIVE_PROBLEM_MESSAGES)).toContain(message);
    }
    expect(records).toHaveLength(failedFiles.length > 0 ? 0 : SEEDS.length);
    expect(fileSystem.listDocumentPaths()).toHaveLength(2 * records.filter((record) => record.photo).length);
    await deleteObservations(
      runtime,
      records.map((record) => record.id),
    );
  }

  test.each([
    ['stored', (file) => file],
    ['deflated', (file) => createInputFile(zipSync(unzipSync(file.bytes)))],
  ])(
    'changed bytes of a %s archive never crash the reader or escape the photo directory',
    async (_kind, pack) => {
      const original = pack(await createArchive(SEEDS)).bytes;
      const runtime = await createTestRuntime();
      const offset = fc.noBias(fc.nat(original.length - 1));
      const edits = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 3 });

      await fc.assert(
        fc.asyncProperty(edits, fc.option(offset, { freq: 2 }), async (byteEdits, removedOffset) => {
          const bytes = Array.from(original);
          byteEdits.forEach(([index, value]) => (bytes[index] = value));
          bytes.splice(removedOffset ?? bytes.length, 1);
          await expectSafeImport(runtime, createInputFile(Uint8Array.from(bytes)));
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('arbitrary JSON values never crash the reader or escape the photo directory', async () => {
    const archive = await createArchive(SEEDS);
    const runtime = await createTestRuntime();
    const edit = fc.constantFrom(
      (file, change) => editManifest(file, change),
      (file, change) => editManifest(file, ({ surveys }) => change(surveys[0])),
      (file, change) => editRecords(file, (records) => change(records[0])),
    );
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('../a', '/a', '__proto__', 1e308, -1),
    );

    await fc.assert(
      fc.asyncProperty(edit, fc.nat(), value, async (editJson, keyIndex, newValue) => {
        const file = editJson(archive, (object) => {
          const keys = Object.keys(object);
          object[keys[keyIndex % keys.length]] = newValue;
        });
        await expectSafeImport(runtime, file);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
