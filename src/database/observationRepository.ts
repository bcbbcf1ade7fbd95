import type { Observation } from '../../types/models';
import type { SqlConnection, SqlValue } from '../../types/services';
import { OBSERVATION_SELECT_LIST, toColumnValues } from './observationColumns';
import { getFirstRow, IN_JSON_ARRAY, queryIds } from './queryHelpers';

const ID_CONDITION = `id ${IN_JSON_ARRAY}`;

export function findObservation(sql: SqlConnection, observationId: string): Promise<Observation | null> {
  return getFirstRow<Observation>(sql, `SELECT ${OBSERVATION_SELECT_LIST} FROM observations WHERE id = ?`, [
    observationId,
  ]);
}

/** Returns the existing records among `observationIds`, in no particular order. */
export function listObservationsByIds(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<Observation[]> {
  return sql.getAll<Observation>(
    `SELECT ${OBSERVATION_SELECT_LIST} FROM observations WHERE ${ID_CONDITION}`,
    [JSON.stringify(observationIds)],
  );
}

export async function listSurveyIdsOfObservations(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<string[]> {
  const rows = await sql.getAll<{ surveyId: string }>(
    `SELECT DISTINCT survey_id AS surveyId FROM observations WHERE ${ID_CONDITION}`,
    [JSON.stringify(observationIds)],
  );
  return rows.map((row) => row.surveyId);
}

/** `importedVersion` is the record's `updatedAt` in an archive, or null for a record created on this device. */
export async function insertObservation(
  sql: SqlConnection,
  observation: Observation,
  importedVersion: string | null = null,
): Promise<void> {
  const values = { ...toColumnValues(observation), imported_version: importedVersion };
  const columns = Object.keys(values);
  await sql.run(
    `INSERT INTO observations (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(values),
  );
}

async function updateColumns(
  sql: SqlConnection,
  observationIds: readonly string[],
  values: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await sql.run(`UPDATE observations SET ${assignments.join(', ')} WHERE ${ID_CONDITION}`, [
    ...Object.values(values),
    JSON.stringify(observationIds),
  ]);
}

/** Writes only the defined `fields`. */
export function updateObservationRows(
  sql: SqlConnection,
  observationIds: readonly string[],
  fields: Partial<Observation>,
): Promise<void> {
  return updateColumns(sql, observationIds, toColumnValues(fields));
}

/** Returns the ids among `observationIds` whose record differs from `fields`, which must not be empty. */
export async function listDifferingIds(
  sql: SqlConnection,
  observationIds: readonly string[],
  fields: Partial<Observation>,
): Promise<string[]> {
  const values = toColumnValues(fields);
  const differences = Object.keys(values).map((column) => `${column} IS NOT ?`);
  return queryIds(
    sql,
    `SELECT id FROM observations WHERE (${differences.join(' OR ')}) AND ${ID_CONDITION}`,
    [...Object.values(values), JSON.stringify(observationIds)],
  );
}

export async function listIdsWithoutGroup(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<string[]> {
  return queryIds(sql, `SELECT id FROM observations WHERE insect_group IS NULL AND ${ID_CONDITION}`, [
    JSON.stringify(observationIds),
  ]);
}

/**
 * Marks the records as edited on this device. `updated_at` is a merge's version, so it increases even if the clock
 * was set back.
 */
export async function markObservationsEdited(
  sql: SqlConnection,
  observationIds: readonly string[],
  timestamp: string,
): Promise<void> {
  await sql.run(
    `UPDATE observations
     SET updated_at = max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds')),
         is_corrected = is_corrected OR imported_version IS NOT NULL,
         imported_version = NULL
     WHERE ${ID_CONDITION}`,
    [timestamp, JSON.stringify(observationIds)],
  );
}

/** Replaces `fields` with those of an archive's version. */
export function updateImportedRow(
  sql: SqlConnection,
  observationId: string,
  fields: Partial<Observation> & Pick<Observation, 'updatedAt'>,
): Promise<void> {
  return updateColumns(sql, [observationId], {
    ...toColumnValues(fields),
    imported_version: fields.updatedAt,
  });
}

/** Moves the records with their drafts. A move is not an edit, so it does not affect a merge. */
export async function moveObservationRows(
  sql: SqlConnection,
  observationIds: readonly string[],
  surveyId: string,
): Promise<void> {
  await updateColumns(sql, observationIds, { survey_id: surveyId });
  await sql.run(`UPDATE drafts SET survey_id = ? WHERE ${ID_CONDITION}`, [
    surveyId,
    JSON.stringify(observationIds),
  ]);
}

/** Deletes the records, remembers their ids, and lists their photos in pending_file_deletions. */
export async function deleteObservationRows(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<void> {
  const parameters = [JSON.stringify(observationIds)];
  await sql.run(
    `INSERT OR IGNORE INTO pending_file_deletions (photo_path) SELECT photo_path FROM observations WHERE ${ID_CONDITION}`,
    parameters,
  );
  await sql.run(
    `INSERT OR IGNORE INTO deleted_observations (id) SELECT id FROM observations WHERE ${ID_CONDITION}`,
    parameters,
  );
  await sql.run(`DELETE FROM observations WHERE ${ID_CONDITION}`, parameters);
}
