import type { NameField, ObservationChanges } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { listIdsToRename } from '../database/nameQueries';
import {
  deleteObservationRows,
  listDifferingIds,
  listIdsWithoutGroup,
  listSurveyIdsOfObservations,
  markObservationsEdited,
  moveObservationRows,
  updateObservationRows,
} from '../database/observationRepository';
import { updateSurveyActivity } from '../database/surveyRepository';
import { findDictionaryGroup } from '../domain/dictionary';
import type { ChangeEvent } from './changeEvents';
import { deletePendingPhotos } from './photoCleanup';
import { getTimestamp, type AppRuntime } from './runtime';

/** Writes `changes` inside the caller's transaction and returns the event to emit after the commit. */
export async function applyObservationChanges(
  sql: SqlConnection,
  observationIds: readonly string[],
  { surveyId: targetSurveyId, ...fields }: ObservationChanges,
  timestamp: string,
): Promise<ChangeEvent> {
  const surveyIds = await listSurveyIdsOfObservations(sql, observationIds);
  if (Object.keys(fields).length > 0) {
    // A merge never updates an edited record, so one that already has these values must not count as edited.
    const changedIds = await listDifferingIds(sql, observationIds, fields);
    await updateObservationRows(sql, changedIds, fields);
    await markObservationsEdited(sql, changedIds, timestamp);
  }
  if (targetSurveyId !== undefined) {
    await moveObservationRows(sql, observationIds, targetSurveyId);
    surveyIds.push(targetSurveyId);
  }
  await updateSurveyActivity(sql, surveyIds, timestamp);
  return { surveyIds, observationIds };
}

/** Like `applyObservationChanges`. As in the editor, a dictionary insect also fills the empty groups. */
async function applyBulkChanges(
  sql: SqlConnection,
  observationIds: readonly string[],
  changes: ObservationChanges,
  timestamp: string,
): Promise<ChangeEvent> {
  const insectGroup = findDictionaryGroup(changes.insectName ?? '');
  if (insectGroup !== null) {
    await applyObservationChanges(
      sql,
      await listIdsWithoutGroup(sql, observationIds),
      { insectGroup },
      timestamp,
    );
  }
  return applyObservationChanges(sql, observationIds, changes, timestamp);
}

/** Sets or moves the records in one transaction. Text in `changes` must already be in its stored form. */
export async function updateObservations(
  runtime: AppRuntime,
  observationIds: readonly string[],
  changes: ObservationChanges,
): Promise<void> {
  const event = await runtime.database.transact((sql) =>
    applyBulkChanges(sql, observationIds, changes, getTimestamp(runtime)),
  );
  runtime.changeEvents.emit(event);
}

/** In one transaction, sets `field` to `name` in every record of `surveyId` whose name has `key`. */
export async function renameObservationName(
  runtime: AppRuntime,
  surveyId: string,
  field: NameField,
  key: string,
  name: string,
): Promise<void> {
  const event = await runtime.database.transact(async (sql) => {
    const observationIds = await listIdsToRename(sql, surveyId, field, key, name);
    return applyBulkChanges(sql, observationIds, { [field]: name }, getTimestamp(runtime));
  });
  runtime.changeEvents.emit(event);
}

export async function deleteObservations(
  runtime: AppRuntime,
  observationIds: readonly string[],
): Promise<void> {
  const event = await runtime.database.transact(async (sql) => {
    const surveyIds = await listSurveyIdsOfObservations(sql, observationIds);
    await deleteObservationRows(sql, observationIds);
    await updateSurveyActivity(sql, surveyIds, getTimestamp(runtime));
    return { surveyIds, observationIds };
  });
  runtime.changeEvents.emit(event);
  await deletePendingPhotos(runtime);
}
