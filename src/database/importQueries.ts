import type { SqlConnection } from '../../types/services';
import type { StoredVersion } from '../domain/archive/mergeRules';

/** Returns the ids among `observationIds` that no record has and, unless `includesDeleted`, that none has had. */
export async function listAddableIds(
  sql: SqlConnection,
  observationIds: readonly string[],
  includesDeleted: boolean,
): Promise<string[]> {
  const rows = await sql.getAll<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM observations)
       AND (? OR value NOT IN (SELECT id FROM deleted_observations))`,
    [JSON.stringify(observationIds), Number(includesDeleted)],
  );
  return rows.map((row) => row.value);
}

/** Maps the id of each existing record among `observationIds` to its version. */
export async function getStoredVersions(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<Map<string, StoredVersion>> {
  const rows = await sql.getAll<StoredVersion & { id: string }>(
    `SELECT id, survey_id AS surveyId, imported_version AS importedVersion, latitude, longitude
     FROM observations WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(observationIds)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function removeDeletedIds(sql: SqlConnection, observationIds: readonly string[]): Promise<void> {
  await sql.run('DELETE FROM deleted_observations WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(observationIds),
  ]);
}
