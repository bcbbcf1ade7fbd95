import type { SqlConnection } from '../../types/services';
import type { StoredVersion } from '../domain/archive/mergeRules';
import { IN_JSON_ARRAY, queryIds } from './queryHelpers';

/** Returns the ids among `observationIds` that no record has and, unless `includesDeleted`, that none has had. */
export async function listAddableIds(
  sql: SqlConnection,
  observationIds: readonly string[],
  includesDeleted: boolean,
): Promise<string[]> {
  return queryIds(
    sql,
    `SELECT value AS id FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM observations)
       AND (? OR value NOT IN (SELECT id FROM deleted_observations))`,
    [JSON.stringify(observationIds), Number(includesDeleted)],
  );
}

/** Maps the id of each existing record among `observationIds` to its version. */
export async function getStoredVersions(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<Map<string, StoredVersion>> {
  const rows = await sql.getAll<StoredVersion & { id: string }>(
    `SELECT id, survey_id AS surveyId, imported_version AS importedVersion, is_corrected AS isCorrected,
            latitude, longitude
     FROM observations WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(observationIds)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function markCorrected(sql: SqlConnection, observationId: string): Promise<void> {
  await sql.run('UPDATE observations SET is_corrected = 1 WHERE id = ?', [observationId]);
}

/** Returns the id and photo path of each existing record among `observationIds`. */
export function listPhotoPaths(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<{ id: string; photoPath: string }[]> {
  return sql.getAll(`SELECT id, photo_path AS photoPath FROM observations WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(observationIds),
  ]);
}

/** Points the record to `photoPath` and lists its previous path, whose thumbnail can remain, for deletion. */
export async function replacePhotoPath(
  sql: SqlConnection,
  observationId: string,
  photoPath: string,
): Promise<void> {
  await sql.run(
    'INSERT OR IGNORE INTO pending_file_deletions (photo_path) SELECT photo_path FROM observations WHERE id = ?',
    [observationId],
  );
  await sql.run('UPDATE observations SET photo_path = ? WHERE id = ?', [photoPath, observationId]);
}

export async function removeDeletedIds(sql: SqlConnection, observationIds: readonly string[]): Promise<void> {
  await sql.run(`DELETE FROM deleted_observations WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(observationIds),
  ]);
}
