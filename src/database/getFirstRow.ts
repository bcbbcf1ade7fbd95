import type { SqlConnection, SqlValue } from '../../types/services';

export async function getFirstRow<Row>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row | null> {
  const rows = await sql.getAll<Row>(query, parameters);
  return rows[0] ?? null;
}
