import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createMemoryDatabase } from '../../../dev/fakes/memoryDatabase';
import { findLatestDraft } from '../../../src/database/draftRepository';
import { getSettings } from '../../../src/database/settingsRepository';
import { listSurveyOverviews } from '../../../src/database/surveyOverviewQueries';
import { startApp } from '../../../src/operations/startApp';
import { createSurvey } from '../../../src/operations/surveys';
import { readContents } from '../../support/archives';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';
import { seedObservation, seedSurvey } from '../../support/factories';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures');
const USER_VERSION_OFFSET = 60;
const PAGE_SIZE = 4096;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hanakuru-'));
let fileCount = 0;

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function readVersion1Bytes() {
  return readFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite'));
}

function writeDatabaseFile(bytes) {
  const databasePath = path.join(temporaryDirectory, `${(fileCount += 1)}.sqlite`);
  writeFileSync(databasePath, bytes);
  return databasePath;
}

function createNewerBytes() {
  const bytes = readVersion1Bytes();
  bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
  return bytes;
}

test('a database of format version 1 opens whole', async () => {
  const runtime = await createTestRuntime({ databasePath: writeDatabaseFile(readVersion1Bytes()) });

  const contents = {
    ...(await readContents(runtime)),
    draft: await runtime.database.read(findLatestDraft),
    settings: await runtime.database.read(getSettings),
  };

  expect(contents).toEqual(
    JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.expected.json'), 'utf8')),
  );
});

test.each([
  ['a file that is not a database', () => Buffer.alloc(PAGE_SIZE, 'x')],
  ['a truncated database', () => readVersion1Bytes().subarray(0, 4 * PAGE_SIZE)],
  ['a database with a damaged schema', () => readVersion1Bytes().fill(0xff, 100, PAGE_SIZE)],
  [
    'a database whose survey table is damaged',
    () => readVersion1Bytes().fill(0xff, PAGE_SIZE, 4 * PAGE_SIZE),
  ],
  ['a database of a newer version', createNewerBytes],
])('%s fails to open and is left untouched', async (_description, createBytes) => {
  const databasePath = writeDatabaseFile(createBytes());
  const { services } = createFakeServices({ databasePath });

  await expect(startApp(services)).rejects.toThrow();

  expect(readFileSync(databasePath).equals(createBytes())).toBe(true);
});

test('nothing is written after a query has found a damaged record table', async () => {
  const damagedBytes = readVersion1Bytes().fill(0xff, 4 * PAGE_SIZE, 11 * PAGE_SIZE);
  const databasePath = writeDatabaseFile(damagedBytes);
  const runtime = await createTestRuntime({ databasePath });
  await expect(runtime.database.read(listSurveyOverviews)).rejects.toThrow('corrupt');

  await expect(createSurvey(runtime, '川原')).rejects.toThrow('corrupt');

  expect(readFileSync(databasePath).equals(damagedBytes)).toBe(true);
});

test('no photo is deleted by the launches after the database is lost', async () => {
  const runtime = await createTestRuntime();
  await seedObservation(runtime, (await seedSurvey(runtime)).id);
  const filesBefore = runtime.fakes.fileSystem.listFiles();
  runtime.fakes.database = createMemoryDatabase();

  await restartRuntime(await restartRuntime(runtime));

  expect(runtime.fakes.fileSystem.listFiles()).toEqual(filesBefore);
});
