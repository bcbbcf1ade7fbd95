import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { RECORDS_PER_PAGE } from '../../../src/domain/archive/archiveLayout';
import { formatUtcOffset } from '../../../src/domain/dateTime';
import { NO_LOCATION } from '../../../src/domain/location';
import { toSurveyNameKey } from '../../../src/domain/names';
import {
  memoSchema,
  nameSchema,
  observerNameSchema,
  surveyNameSchema,
} from '../../../src/domain/textSchemas';
import { BEHAVIOURS, INSECT_GROUP_KEYS, TIME_SOURCES, WEATHERS } from '../../../types/models';
import { createDevice, exportFile, importFiles, readContents } from '../../support/archives';
import { createTestRuntime } from '../../support/createTestRuntime';
import { repeatSeed, seedObservations, seedSurvey } from '../../support/factories';

const PROPERTY_OPTIONS = { seed: 20260517, numRuns: 40 };

/** Generates text that `schema` has converted to its stored form. */
function createStoredTextArbitrary(schema) {
  const character = fc.oneof(
    fc.constantFrom(...'タンぽぽ蜂ＡAa=,"\'\\\n\r\t 🐝'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  return fc
    .string({ unit: character, maxLength: 20 })
    .map((text) => schema.safeParse(text).data)
    .filter((text) => text !== undefined);
}

const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

const location = fc.oneof(
  fc.constant(NO_LOCATION),
  fc.record({
    latitude: createDegreesArbitrary(90),
    longitude: createDegreesArbitrary(180),
    locationAccuracyM: fc.option(fc.double({ min: 0.1, max: 5000, noNaN: true })),
    locationSource: fc.constantFrom('exif', 'device', 'manual'),
  }),
);

const suggestion = fc.record({
  label: fc.constantFrom(...INSECT_GROUP_KEYS),
  confidence: fc.float({ min: 0, max: 1, noNaN: true }),
  modelVersion: fc.constant('model-1'),
});

const recordFields = fc.record({
  observedAt: fc
    .tuple(timestamp, fc.integer({ min: -720, max: 840 }))
    .map(([time, offsetMinutes]) => time.slice(0, 19) + formatUtcOffset(offsetMinutes)),
  timeSource: fc.constantFrom(...TIME_SOURCES),
  flowerName: createStoredTextArbitrary(nameSchema),
  insectGroup: createStoredTextArbitrary(nameSchema).map((name) => name || null),
  insectName: createStoredTextArbitrary(nameSchema),
  behaviour: fc.constantFrom(...BEHAVIOURS),
  weather: fc.constantFrom(...WEATHERS),
  memo: createStoredTextArbitrary(memoSchema),
  observerName: createStoredTextArbitrary(observerNameSchema),
  createdAt: timestamp,
  updatedAt: timestamp,
  suggestions: fc
    .array(suggestion, { maxLength: 3 })
    .map((suggestions) => suggestions.map((fields, index) => ({ ...fields, rank: index + 1 }))),
});

const surveys = fc
  .uniqueArray(
    fc.record({
      name: createStoredTextArbitrary(surveyNameSchema),
      updatedAt: timestamp,
      seeds: fc.array(
        fc.tuple(recordFields, location).map(([fields, position]) => ({ ...fields, ...position })),
        { maxLength: 5 },
      ),
    }),
    { maxLength: 3, selector: ({ name }) => toSurveyNameKey(name) },
  )
  .filter((values) => values.some(({ seeds }) => seeds.length > 0));

async function createSeededRuntime(surveySeeds) {
  const runtime = await createTestRuntime();
  for (const { name, updatedAt, seeds } of surveySeeds) {
    await seedObservations(runtime, (await seedSurvey(runtime, name, { updatedAt })).id, seeds);
  }
  return runtime;
}

test('an export and an import on an empty device give identical records, suggestions and photo bytes', async () => {
  await fc.assert(
    fc.asyncProperty(surveys, async (surveySeeds) => {
      const source = await createSeededRuntime(surveySeeds);
      const emptyDevice = await createTestRuntime();

      await importFiles(emptyDevice, [await exportFile(source)]);

      expect(await readContents(emptyDevice)).toEqual(await readContents(source));
    }),
    PROPERTY_OPTIONS,
  );
});

test('importing an archive twice, in any two modes, changes nothing the second time', async () => {
  const mode = fc.constantFrom('restore', 'merge');
  await fc.assert(
    fc.asyncProperty(surveys, mode, mode, async (surveySeeds, firstMode, secondMode) => {
      const archive = await exportFile(await createSeededRuntime(surveySeeds));
      const { runtime, survey } = await createDevice([], 'クラス');
      await importFiles(runtime, [archive], { mode: firstMode, surveyId: survey.id });
      const { records } = await readContents(runtime);
      const photoPaths = runtime.fakes.fileSystem.listDocumentPaths();

      const report = await importFiles(runtime, [archive], { mode: secondMode, surveyId: survey.id });

      expect(report).toMatchObject({ addedCount: 0, updatedCount: 0, skippedCount: records.length });
      expect((await readContents(runtime)).records).toEqual(records);
      expect(runtime.fakes.fileSystem.listDocumentPaths()).toEqual(photoPaths);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an archive of several pages restores every record', async () => {
  const { runtime: source } = await createDevice(repeatSeed(2 * RECORDS_PER_PAGE + 1));
  const emptyDevice = await createTestRuntime();

  await importFiles(emptyDevice, [await exportFile(source)]);

  expect(await readContents(emptyDevice)).toEqual(await readContents(source));
});

test('text at its length limits survives a round trip', async () => {
  const name = '🐝'.repeat(80);
  const seed = { flowerName: name, insectName: name, insectGroup: name, memo: '\u0001'.repeat(1000) };
  const { runtime: source } = await createDevice(repeatSeed(RECORDS_PER_PAGE, seed), '🐝'.repeat(60));

  const report = await importFiles(await createTestRuntime(), [await exportFile(source)]);

  expect(report.addedCount).toBe(RECORDS_PER_PAGE);
});

// Never regenerate the fixture: it stands for the archives that users already have.
test('the format version 1 fixture opens whole', async () => {
  const bytes = readFileSync(path.join(__dirname, '../../fixtures/archive-v1.zip'));
  const entries = unzipSync(new Uint8Array(bytes));
  const runtime = await createTestRuntime();

  await importFiles(runtime, [{ fileName: 'archive-v1.zip', bytes }]);

  const { surveys: restoredSurveys, records } = await readContents(runtime);
  const archivedRecords = JSON.parse(Buffer.from(entries['data/records-1.json']).toString());
  expect(restoredSurveys.map((survey) => survey.name).sort()).toEqual([
    'Santiago',
    'はじめての調査',
    'みどり公園 5月',
  ]);
  expect(records).toHaveLength(3);
  expect(records).toEqual(
    archivedRecords.map(({ hasPhoto, ...record }) => ({
      ...record,
      photo: hasPhoto ? entries[`photos/${record.id}.jpg`] : undefined,
    })),
  );
});
