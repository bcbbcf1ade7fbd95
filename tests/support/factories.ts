import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '../../constants/limits';
import { createFakeJpeg, PHONE_PHOTO_SIZE } from '../../dev/fakes/fakeJpeg';
import { completeObservation, type ObservationSeed } from '../../dev/sampleData/completeObservation';
import { buildSeedRecords, insertSeedRecords } from '../../dev/sampleData/seedRecords';
import { insertSurvey } from '../../src/database/surveyRepository';
import { limitLongEdge } from '../../src/domain/imageSize';
import { getThumbnailPath } from '../../src/domain/photoPaths';
import { getTimestamp } from '../../src/operations/runtime';
import type { Observation, Survey } from '../../types/models';
import type { TestRuntime } from './createTestRuntime';

const STORED_PHOTO_SIZE = limitLongEdge(PHONE_PHOTO_SIZE, MAX_PHOTO_EDGE_PX);
const THUMBNAIL_SIZE = { width: THUMBNAIL_EDGE_PX, height: THUMBNAIL_EDGE_PX };

export const SURVEY_NAME = 'みどり公園';
export const BEE_VISIT = { flowerName: 'タンポポ', insectName: 'ミツバチ', insectGroup: 'ハチ目' };
export const FLY_VISIT = { flowerName: 'タンポポ', insectName: 'ハナアブ', insectGroup: 'ハエ目' };
export const THISTLE_FLY_VISIT = { ...FLY_VISIT, flowerName: 'アザミ' };

/** Returns a record with a new id, empty names and no position, unless `fields` say otherwise. */
export function buildObservation(fields: Partial<Observation> = {}): Observation {
  return completeObservation({ id: randomUUID(), surveyId: randomUUID(), ...fields });
}

/** Returns `count` copies of `seed`, for `seedObservations`. */
export function repeatSeed(count: number, seed: ObservationSeed = {}): ObservationSeed[] {
  return Array.from({ length: count }, () => seed);
}

// The seed functions emit no change event, so call them before a screen shows the data.

export async function seedSurvey(
  runtime: TestRuntime,
  name = SURVEY_NAME,
  fields: Partial<Survey> = {},
): Promise<Survey> {
  const timestamp = getTimestamp(runtime);
  const survey = { id: randomUUID(), name, createdAt: timestamp, updatedAt: timestamp, ...fields };
  await runtime.database.transact((sql) => insertSurvey(sql, survey));
  return survey;
}

/** Stores one record per seed, each with its own photo and thumbnail, and returns them in the order of `seeds`. */
export async function seedObservations(
  runtime: TestRuntime,
  surveyId: string,
  seeds: readonly ObservationSeed[],
): Promise<Observation[]> {
  const { fileSystem } = runtime.fakes;
  const records = buildSeedRecords(surveyId, seeds, randomUUID);
  await runtime.database.transact((sql) => insertSeedRecords(sql, records));
  const observations = records.map((record) => record.observation);
  for (const { photoPath } of observations) {
    fileSystem.putFile(fileSystem.getDocumentUri(photoPath), createFakeJpeg(STORED_PHOTO_SIZE));
    fileSystem.putFile(
      fileSystem.getDocumentUri(getThumbnailPath(photoPath)),
      createFakeJpeg(THUMBNAIL_SIZE),
    );
  }
  return observations;
}

export async function seedObservation(
  runtime: TestRuntime,
  surveyId: string,
  seed: ObservationSeed = {},
): Promise<Observation> {
  const [observation] = await seedObservations(runtime, surveyId, [seed]);
  return observation as Observation;
}

export async function seedSurveyWithRecords(
  runtime: TestRuntime,
  seeds: readonly ObservationSeed[],
  surveyName?: string,
): Promise<{ survey: Survey; observations: Observation[] }> {
  const survey = await seedSurvey(runtime, surveyName);
  return { survey, observations: await seedObservations(runtime, survey.id, seeds) };
}
