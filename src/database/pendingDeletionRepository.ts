import type { SqlConnection } from '../../types/services';
import { IN_JSON_ARRAY } from './queryHelpers';

export async function listPendingDeletions(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAll<{ photoPath: string }>(
    'SELECT photo_path AS photoPath FROM pending_file_deletions',
  );
  return rows.map((row) => row.photoPath);
}

export async function insertPendingDeletions(
  sql: SqlConnection,
  photoPaths: readonly string[],
): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO pending_file_deletions (photo_path) SELECT value FROM json_each(?)', [
    JSON.stringify(photoPaths),
  ]);
}

export async function removePendingDeletions(
  sql: SqlConnection,
  photoPaths: readonly string[],
): Promise<void> {
  await sql.run(`DELETE FROM pending_file_deletions WHERE photo_path ${IN_JSON_ARRAY}`, [
    JSON.stringify(photoPaths),
  ]);
}
