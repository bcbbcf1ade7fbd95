import type { NameField, ObservationFilter } from '../../types/models';
import type { SqlValue } from '../../types/services';
import { toNameKey } from '../domain/names';
import { KEY_COLUMNS } from './observationColumns';
import { IN_JSON_ARRAY } from './queryHelpers';

export interface FilterClause {
  /** A condition on the `observations` table, without the WHERE keyword. */
  condition: string;
  parameters: SqlValue[];
}

/** The local date of a record, as an SQL expression. */
export const LOCAL_DATE_EXPRESSION = 'substr(observed_at, 1, 10)';

// A search term contains no space, so it cannot match across two columns.
const SEARCH_EXPRESSION = Object.values(KEY_COLUMNS).join(" || ' ' || ");

/** Selects the records of `surveyId` (every survey when null) that match `filter`. */
export function buildFilterClause(surveyId: string | null, filter: ObservationFilter = {}): FilterClause {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];

  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (surveyId !== null) {
    addCondition('survey_id = ?', surveyId);
  }
  const searchTerms = toNameKey(filter.searchText ?? '').split(' ');
  for (const term of searchTerms.filter(Boolean)) {
    addCondition(`instr(${SEARCH_EXPRESSION}, ?) > 0`, term);
  }
  if (filter.incompleteField) {
    addCondition(`(flower_name_key = '' OR ${KEY_COLUMNS[filter.incompleteField]} = '')`);
  }
  if (filter.completeField) {
    addCondition(`flower_name_key > '' AND ${KEY_COLUMNS[filter.completeField]} > ''`);
  }
  for (const [field, key] of Object.entries(filter.nameKeys ?? {})) {
    addCondition(`${KEY_COLUMNS[field as NameField]} = ?`, key);
  }
  if (filter.startDate) {
    addCondition(`${LOCAL_DATE_EXPRESSION} >= ?`, filter.startDate);
  }
  if (filter.endDate) {
    addCondition(`${LOCAL_DATE_EXPRESSION} <= ?`, filter.endDate);
  }
  if (filter.behaviours?.length) {
    addCondition(`behaviour ${IN_JSON_ARRAY}`, JSON.stringify(filter.behaviours));
  }
  if (filter.weathers?.length) {
    addCondition(`weather ${IN_JSON_ARRAY}`, JSON.stringify(filter.weathers));
  }
  return { condition: conditions.join(' AND ') || 'TRUE', parameters };
}
