import { toColumnValues } from '../../src/database/observationColumns';
import type { Observation } from '../../types/models';
import type { SqlConnection } from '../../types/services';

/** SQLite allows 32,766 parameters in a statement. */
const ROWS_PER_STATEMENT = 500;

/** Stores the same values as `insertObservation`, with few statements, so that large seeds are quick. */
export async function insertObservationsInBulk(
  sql: SqlConnection,
  observations: readonly Observation[],
): Promise<void> {
  for (let offset = 0; offset < observations.length; offset += ROWS_PER_STATEMENT) {
    const rows = observations.slice(offset, offset + ROWS_PER_STATEMENT).map(toColumnValues);
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    await sql.run(
      `INSERT INTO observations (${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
      rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
