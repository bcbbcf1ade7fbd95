import type { NameField } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { compareStrings } from '../domain/names';
import { buildFilterClause } from './filterClause';
import { KEY_COLUMNS, OBSERVATION_COLUMNS } from './observationColumns';
import { queryIds } from './queryHelpers';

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

/** A name with all of its spellings. */
export interface SurveyName {
  key: string;
  /** The most frequent spelling. Katakana wins a tie against hiragana. */
  name: string;
  recordCount: number;
  variants: NameVariant[];
}

/** Returns the names of `field` in `surveyId` (every survey when null), in the order of their keys. */
export async function listSurveyNames(
  sql: SqlConnection,
  surveyId: string | null,
  field: NameField,
): Promise<SurveyName[]> {
  const namesByKey = new Map<string, SurveyName>();
  for (const variant of await listNameVariants(sql, surveyId, field)) {
    const surveyName = namesByKey.get(variant.key) ?? {
      key: variant.key,
      name: variant.name,
      recordCount: 0,
      variants: [],
    };
    surveyName.recordCount += variant.recordCount;
    surveyName.variants.push(variant);
    namesByKey.set(variant.key, surveyName);
  }
  return [...namesByKey.values()].sort((a, b) => compareStrings(a.key, b.key));
}

/** Maps each name key of `field` to its most frequent spelling. */
export async function getPreferredSpellings(
  sql: SqlConnection,
  surveyId: string | null,
  field: NameField,
): Promise<Map<string, string>> {
  const surveyNames = await listSurveyNames(sql, surveyId, field);
  return new Map(surveyNames.map(({ key, name }) => [key, name]));
}

/** Returns the ids of the records in `surveyId` whose `field` has `key` and a spelling other than `name`. */
export async function listIdsToRename(
  sql: SqlConnection,
  surveyId: string,
  field: NameField,
  key: string,
  name: string,
): Promise<string[]> {
  return queryIds(
    sql,
    `SELECT id FROM observations WHERE survey_id = ? AND ${KEY_COLUMNS[field]} = ? AND ${OBSERVATION_COLUMNS[field]} <> ?`,
    [surveyId, key, name],
  );
}
