import type { InsectField, Observation, ObservationFilter } from '../../types/models';
import type { Network } from '../../types/network';
import type { SqlConnection } from '../../types/services';
import { findGroupKey } from '../domain/names';
import { buildNetwork } from '../domain/network/buildNetwork';
import { buildFilterClause } from './filterClause';
import { getPreferredSpellings } from './nameQueries';
import { KEY_COLUMNS } from './observationColumns';
import { getFirstRow } from './queryHelpers';

interface PairRow {
  plantKey: string;
  insectKey: string;
  groupNameKey: string;
  recordCount: number;
}

/** Returns the network of the records of `surveyId` (every survey when null) that match `filter`. */
export async function loadNetwork(
  sql: SqlConnection,
  surveyId: string | null,
  insectField: InsectField,
  filter: ObservationFilter = {},
): Promise<Network> {
  const { condition, parameters } = buildFilterClause(surveyId, filter);
  const rows = await sql.getAll<PairRow>(
    `SELECT flower_name_key AS plantKey, ${KEY_COLUMNS[insectField]} AS insectKey,
            insect_group_key AS groupNameKey, count(*) AS recordCount
     FROM observations WHERE ${condition} GROUP BY insectKey, plantKey, groupNameKey`,
    parameters,
  );
  const groupNameKeys = new Set(rows.map((row) => row.groupNameKey));
  const groupKeys = new Map(Array.from(groupNameKeys, (nameKey) => [nameKey, findGroupKey(nameKey)]));
  const pairs = rows.map((row) => ({ ...row, groupKey: groupKeys.get(row.groupNameKey) ?? null }));
  return buildNetwork(pairs, {
    plants: await getPreferredSpellings(sql, surveyId, 'flowerName'),
    insects: await getPreferredSpellings(sql, surveyId, insectField),
  });
}

async function hasEdges(sql: SqlConnection, surveyId: string, insectField: InsectField): Promise<boolean> {
  const row = await getFirstRow(
    sql,
    `SELECT 1 FROM observations WHERE survey_id = ? AND ${KEY_COLUMNS[insectField]} > '' AND flower_name_key > '' LIMIT 1`,
    [surveyId],
  );
  return row !== null;
}

/** Returns `insectName`, unless only the network of groups has edges. */
export async function findDefaultInsectField(sql: SqlConnection, surveyId: string): Promise<InsectField> {
  const hasOnlyGroupEdges =
    !(await hasEdges(sql, surveyId, 'insectName')) && (await hasEdges(sql, surveyId, 'insectGroup'));
  return hasOnlyGroupEdges ? 'insectGroup' : 'insectName';
}

/** Returns the newest record that matches `filter`, or null when none does. */
export function findLatestRecord(
  sql: SqlConnection,
  surveyId: string,
  filter: ObservationFilter = {},
): Promise<Pick<Observation, 'photoPath' | 'observedAt'> | null> {
  const { condition, parameters } = buildFilterClause(surveyId, filter);
  return getFirstRow(
    sql,
    `SELECT photo_path AS photoPath, observed_at AS observedAt FROM observations
     WHERE ${condition} ORDER BY observed_at_epoch_ms DESC LIMIT 1`,
    parameters,
  );
}
