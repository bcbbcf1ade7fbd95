import type { Observation, Suggestion } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { buildFilterClause } from './filterClause';
import { listObservationsByIds } from './observationRepository';
import { IN_JSON_ARRAY, queryIds } from './queryHelpers';

export interface ObservationWithSuggestions extends Observation {
  suggestions: Suggestion[];
}

/** Returns the record ids of `surveyId` (every survey when null), oldest first. */
export async function listIdsByTime(sql: SqlConnection, surveyId: string | null): Promise<string[]> {
  const { condition, parameters } = buildFilterClause(surveyId);
  return queryIds(
    sql,
    `SELECT id FROM observations WHERE ${condition} ORDER BY observed_at_epoch_ms, rowid`,
    parameters,
  );
}

/** Returns the existing records among `observationIds`, in that order. */
export async function listObservationsWithSuggestions(
  sql: SqlConnection,
  observationIds: readonly string[],
): Promise<ObservationWithSuggestions[]> {
  const records = new Map<string, ObservationWithSuggestions>();
  for (const observation of await listObservationsByIds(sql, observationIds)) {
    records.set(observation.id, { ...observation, suggestions: [] });
  }
  const suggestionRows = await sql.getAll<Suggestion & { observationId: string }>(
    `SELECT observation_id AS observationId, rank, label, confidence, model_version AS modelVersion
     FROM suggestions WHERE observation_id ${IN_JSON_ARRAY} ORDER BY observation_id, rank`,
    [JSON.stringify(observationIds)],
  );
  for (const { observationId, ...suggestion } of suggestionRows) {
    records.get(observationId)?.suggestions.push(suggestion);
  }
  return observationIds.flatMap((observationId) => records.get(observationId) ?? []);
}

export async function getCorrectedIds(sql: SqlConnection): Promise<Set<string>> {
  return new Set(await queryIds(sql, 'SELECT id FROM observations WHERE is_corrected'));
}
