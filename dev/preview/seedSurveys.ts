import { openSqlConnection } from '../../services/sqlConnection';
import type { Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { findSurveyByName, insertSurvey } from '../../src/database/surveyRepository';
import { getThumbnailPath } from '../../src/domain/photoPaths';
import { INITIAL_TIME } from '../fakes/fakeClock';
import { buildSeedRecords, insertSeedRecords, type SurveySeed } from '../sampleData/seedRecords';
import { buildSampleSurveys } from '../sampleData/samples';
import type { BrowserFileSystem } from './browserFileSystem';
import type { StoredDocument } from './documentStore';
import { getPreviewParameters } from './previewParameters';
import { getSamplePhoto } from './samplePhotos';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    previewSurveys?: SurveySeed[];
  }
}

async function storeSurveySeed(
  database: Database,
  fileSystem: BrowserFileSystem,
  seed: SurveySeed,
): Promise<void> {
  const id = crypto.randomUUID();
  const records = buildSeedRecords(id, seed.records, () => crypto.randomUUID());

  const documents: StoredDocument[] = [];
  for (const [index, { observation }] of records.entries()) {
    if (!seed.arePhotosMissing) {
      const { photo, thumbnail } = await getSamplePhoto(observation, index);
      documents.push({ path: observation.photoPath, bytes: photo });
      documents.push({ path: getThumbnailPath(observation.photoPath), bytes: thumbnail });
    }
  }
  await fileSystem.addDocuments(documents);

  const timestamp = records[0]?.observation.updatedAt ?? new Date(INITIAL_TIME).toISOString();
  await database.transact(async (sql) => {
    await insertSurvey(sql, { id, name: seed.name, createdAt: timestamp, updatedAt: timestamp });
    await insertSeedRecords(sql, records);
  });
}

/** Stores the surveys of the `sample` parameter and of `window.previewSurveys`, except those whose name exists. */
export async function seedRequestedSurveys(fileSystem: BrowserFileSystem): Promise<void> {
  const seeds = [
    ...getPreviewParameters().sample.flatMap(buildSampleSurveys),
    ...(window.previewSurveys ?? []),
  ];
  if (seeds.length === 0) {
    return;
  }
  const connection = await openSqlConnection();
  const database = await openDatabase(connection);
  for (const seed of seeds) {
    if ((await database.read((sql) => findSurveyByName(sql, seed.name))) === null) {
      await storeSurveySeed(database, fileSystem, seed);
    }
  }
  await connection.close();
}
