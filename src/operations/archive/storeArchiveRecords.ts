import type { SqlConnection } from '../../../types/services';
import {
  getStoredVersions,
  markCorrected,
  removeDeletedIds,
  replacePhotoPath,
} from '../../database/importQueries';
import { insertObservation, updateImportedRow } from '../../database/observationRepository';
import { removePendingDeletions } from '../../database/pendingDeletionRepository';
import { replaceSuggestions } from '../../database/suggestionRepository';
import { updateSurveyActivity } from '../../database/surveyRepository';
import type { ArchiveReader } from '../../domain/archive/archiveReader';
import type { ArchiveRecord } from '../../domain/archive/archiveSchemas';
import { getReplacedFields, shouldReplaceRecord, type StoredVersion } from '../../domain/archive/mergeRules';
import type { Progress } from '../progress';
import { restoreSurvey, type CreatedSurvey } from './restoreSurvey';

/** Restoring keeps the archive's surveys. Merging puts every new record into `surveyId`. */
export type ImportTarget = { mode: 'restore' } | { mode: 'merge'; surveyId: string };

export interface RecordImport {
  archive: ArchiveReader;
  target: ImportTarget;
  /** Maps the id of each record to add, or whose photo is missing, to its reserved local photo path. */
  newPhotoPaths: ReadonlyMap<string, string>;
  timestamp: string;
}

export interface StoredRecords {
  addedIds: string[];
  updatedIds: string[];
  /** The surveys that gained a record or had one updated. */
  changedSurveyIds: Set<string>;
  createdSurveys: CreatedSurvey[];
}

async function storeSuggestionsAndCorrectionFlag(sql: SqlConnection, record: ArchiveRecord): Promise<void> {
  await replaceSuggestions(sql, record.id, record.suggestions);
  if (record.isCorrected) {
    await markCorrected(sql, record.id);
  }
}

/** Writes the archive's records inside the caller's transaction. */
export async function storeArchiveRecords(
  sql: SqlConnection,
  { archive, target, newPhotoPaths, timestamp }: RecordImport,
  progress: Progress,
): Promise<StoredRecords> {
  const { surveys, pageCount, includesLocation } = archive.manifest;
  const stored: StoredRecords = {
    addedIds: [],
    updatedIds: [],
    changedSurveyIds: new Set(),
    createdSurveys: [],
  };
  const keptPhotoPaths: string[] = [];
  const unrestoredSurveys = new Map(
    target.mode === 'restore' ? surveys.map((survey) => [survey.id, survey]) : [],
  );

  async function restoreSurveyOnce(surveyId: string): Promise<void> {
    const survey = unrestoredSurveys.get(surveyId);
    unrestoredSurveys.delete(surveyId);
    const createdSurvey = survey && (await restoreSurvey(sql, survey));
    if (createdSurvey) {
      stored.createdSurveys.push(createdSurvey);
    }
  }

  async function addRecord(record: ArchiveRecord, photoPath: string): Promise<void> {
    const surveyId = target.mode === 'merge' ? target.surveyId : record.surveyId;
    await restoreSurveyOnce(surveyId);
    await insertObservation(sql, { ...record, surveyId, photoPath }, record.updatedAt);
    await storeSuggestionsAndCorrectionFlag(sql, record);
    keptPhotoPaths.push(photoPath);
    stored.addedIds.push(record.id);
    stored.changedSurveyIds.add(surveyId);
  }

  /** `photoPath` replaces a photo that is missing on this device. */
  async function updateRecord(
    record: ArchiveRecord,
    version: StoredVersion,
    photoPath: string | undefined,
  ): Promise<void> {
    const shouldReplace = shouldReplaceRecord(version, record);
    if (shouldReplace) {
      await updateImportedRow(sql, record.id, getReplacedFields(record, includesLocation));
      await storeSuggestionsAndCorrectionFlag(sql, record);
    }
    if (photoPath) {
      await replacePhotoPath(sql, record.id, photoPath);
      keptPhotoPaths.push(photoPath);
    }
    if (shouldReplace || photoPath) {
      stored.updatedIds.push(record.id);
      stored.changedSurveyIds.add(version.surveyId);
    }
  }

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const records = await archive.readPage(pageIndex);
    const versions = await getStoredVersions(
      sql,
      records.map((record) => record.id),
    );
    for (const [recordIndex, record] of records.entries()) {
      await progress.report((pageIndex + recordIndex / records.length) / pageCount);
      const version = versions.get(record.id);
      const photoPath = newPhotoPaths.get(record.id);
      if (version) {
        await updateRecord(record, version, photoPath);
      } else if (photoPath) {
        await addRecord(record, photoPath);
      }
    }
  }
  // A survey whose records are all stored elsewhere is not recreated, but one that was exported empty is.
  for (const survey of surveys.filter(({ recordCount }) => recordCount === 0)) {
    await restoreSurveyOnce(survey.id);
  }

  // A restored survey keeps its archived activity time, and thus its position in the survey list.
  const createdIds = new Set(stored.createdSurveys.map((survey) => survey.id));
  await updateSurveyActivity(
    sql,
    [...stored.changedSurveyIds].filter((id) => !createdIds.has(id)),
    timestamp,
  );
  await removeDeletedIds(sql, stored.addedIds);
  await removePendingDeletions(sql, keptPhotoPaths);
  return stored;
}
