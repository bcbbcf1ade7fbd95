import type { InsectField, ObservationFilter } from '../../types/models';
import type { Network } from '../../types/network';
import type { SqlConnection } from '../../types/services';
import { findGroupKey } from '../domain/names';
import { buildNetwork } from '../domain/network/buildNetwork';
import { buildFilterClause } from './filterClause';
import { getPreferredSpellings } from './nameQueries';
import { KEY_COLUMNS } from './observationColumns';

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
