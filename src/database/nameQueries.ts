import type { NameField } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { buildFilterClause } from './filterClause';
import { KEY_COLUMNS, OBSERVATION_COLUMNS } from './observationColumns';

/** One spelling of a name. The spellings of one name share `key`. */
export interface NameVariant {
  key: string;
  name: string;
  recordCount: number;
  /** The latest `updatedAt` among the records with this spelling. */
  lastUsedAt: string;
}

/** Returns the non-empty spellings of `field` in `surveyId` (every survey when null), most frequent first. */
export function listNameVariants(
  sql: SqlConnection,
  surveyId: string | null,
  field: NameField,
): Promise<NameVariant[]> {
  const { condition, parameters } = buildFilterClause(surveyId);
  return sql.getAll<NameVariant>(
    `SELECT ${KEY_COLUMNS[field]} AS key, ${OBSERVATION_COLUMNS[field]} AS name,
            count(*) AS recordCount, max(updated_at) AS lastUsedAt
     FROM observations WHERE ${condition} AND ${KEY_COLUMNS[field]} > ''
     GROUP BY key, name ORDER BY recordCount DESC, name DESC`,
    parameters,
  );
}

/** Maps each name key of `field` to its most frequent spelling. Katakana wins a tie against hiragana. */
export async function getPreferredSpellings(
  sql: SqlConnection,
  surveyId: string | null,
  field: NameField,
): Promise<Map<string, string>> {
  const spellings = new Map<string, string>();
  for (const { key, name } of await listNameVariants(sql, surveyId, field)) {
    if (!spellings.has(key)) {
      spellings.set(key, name);
    }
  }
  return spellings;
}

/** Returns the ids of the records in `surveyId` whose `field` has one of the exact `spellings`. */
export async function listIdsBySpellings(
  sql: SqlConnection,
  surveyId: string,
  field: NameField,
  spellings: readonly string[],
): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM observations WHERE survey_id = ? AND ${OBSERVATION_COLUMNS[field]} IN (SELECT value FROM json_each(?))`,
    [surveyId, JSON.stringify(spellings)],
  );
  return rows.map((row) => row.id);
}
