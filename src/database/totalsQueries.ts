import type { NameField, ObservationFilter } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { buildFilterClause } from './filterClause';
import { KEY_COLUMNS } from './observationColumns';
import { getFirstRow } from './queryHelpers';
import { findSurvey } from './surveyRepository';

export interface SurveyTotals {
  recordCount: number;
  /** The number of distinct flower names. */
  flowerCount: number;
  /** The number of distinct insect names. */
  insectCount: number;
}

/** Counts the records of `surveyId` (every survey when null) that match `filter`. */
export async function countObservations(
  sql: SqlConnection,
  surveyId: string | null,
  filter: ObservationFilter = {},
): Promise<number> {
  const { condition, parameters } = buildFilterClause(surveyId, filter);
  const row = await getFirstRow<{ count: number }>(
    sql,
    `SELECT count(*) AS count FROM observations WHERE ${condition}`,
    parameters,
  );
  return row?.count ?? 0;
}

/** Seeks from each distinct key to the next in its index, so the time depends on the names and not on the records. */
async function countNames(sql: SqlConnection, surveyId: string, field: NameField): Promise<number> {
  const column = KEY_COLUMNS[field];
  const row = await getFirstRow<{ count: number }>(
    sql,
    `WITH RECURSIVE names (key) AS (
       VALUES ('')
       UNION ALL
       SELECT (SELECT min(${column}) FROM observations WHERE survey_id = ? AND ${column} > names.key)
       FROM names WHERE key IS NOT NULL
     )
     SELECT count(*) AS count FROM names WHERE key > ''`,
    [surveyId],
  );
  return row?.count ?? 0;
}

export async function countTotals(sql: SqlConnection, surveyId: string): Promise<SurveyTotals> {
  return {
    recordCount: await countObservations(sql, surveyId),
    flowerCount: await countNames(sql, surveyId, 'flowerName'),
    insectCount: await countNames(sql, surveyId, 'insectName'),
  };
}

export interface SurveyDetails extends SurveyTotals {
  id: string;
  name: string;
  /** The number of records that lack the flower name or the insect name. */
  incompleteCount: number;
}

/** Returns null when the survey does not exist. */
export async function findSurveyDetails(sql: SqlConnection, surveyId: string): Promise<SurveyDetails | null> {
  const survey = await findSurvey(sql, surveyId);
  if (survey === null) {
    return null;
  }
  const incompleteCount = await countObservations(sql, surveyId, { incompleteField: 'insectName' });
  return { id: survey.id, name: survey.name, incompleteCount, ...(await countTotals(sql, surveyId)) };
}
