import type { SqlConnection, SqlValue } from '../../types/services';

/** Follows a column name. Its one parameter is a JSON array, so SQLite's limit on parameters does not apply. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export async function getFirstRow<Row>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row | null> {
  const rows = await sql.getAll<Row>(query, parameters);
  return rows[0] ?? null;
}

/** Returns the `id` column of the rows of `query`. */
export async function queryIds(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(query, parameters);
  return rows.map((row) => row.id);
}
