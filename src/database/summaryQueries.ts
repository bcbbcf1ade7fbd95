import type { NameField } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { findGroupKey } from '../domain/names';
import type { DayCount, HourCount, NameCount, SurveySummary } from '../domain/summary/surveySummary';
import { LOCAL_DATE_EXPRESSION } from './filterClause';
import { getFirstRow } from './getFirstRow';
import { getPreferredSpellings } from './nameQueries';
import { KEY_COLUMNS } from './observationColumns';
import { countTotals } from './totalsQueries';

async function countByName(sql: SqlConnection, surveyId: string, field: NameField): Promise<NameCount[]> {
  const spellings = await getPreferredSpellings(sql, surveyId, field);
  const rows = await sql.getAll<Omit<NameCount, 'name'>>(
    `SELECT ${KEY_COLUMNS[field]} AS key, count(*) AS recordCount FROM observations
     WHERE survey_id = ? AND ${KEY_COLUMNS[field]} > '' GROUP BY key ORDER BY recordCount DESC, key`,
    [surveyId],
  );
  return rows.map((row) => ({ ...row, name: spellings.get(row.key) ?? row.key }));
}

function countByHour(sql: SqlConnection, surveyId: string): Promise<HourCount[]> {
  return sql.getAll<HourCount>(
    `SELECT CAST(substr(observed_at, 12, 2) AS INTEGER) AS hour, count(*) AS recordCount
     FROM observations WHERE survey_id = ? GROUP BY hour ORDER BY hour`,
    [surveyId],
  );
}

function countByDay(sql: SqlConnection, surveyId: string): Promise<DayCount[]> {
  return sql.getAll<DayCount>(
    `SELECT ${LOCAL_DATE_EXPRESSION} AS date, count(*) AS recordCount
     FROM observations WHERE survey_id = ? GROUP BY date ORDER BY date`,
    [surveyId],
  );
}

async function countUnconfirmedTimes(sql: SqlConnection, surveyId: string): Promise<number> {
  const row = await getFirstRow<{ count: number }>(
    sql,
    "SELECT count(*) AS count FROM observations WHERE survey_id = ? AND time_source = 'manual-needed'",
    [surveyId],
  );
  return row?.count ?? 0;
}

export async function loadSummary(sql: SqlConnection, surveyId: string): Promise<SurveySummary> {
  const groups = await countByName(sql, surveyId, 'insectGroup');
  return {
    totals: await countTotals(sql, surveyId),
    groups: groups.map((group) => ({ ...group, groupKey: findGroupKey(group.name) })),
    flowers: await countByName(sql, surveyId, 'flowerName'),
    hours: await countByHour(sql, surveyId),
    days: await countByDay(sql, surveyId),
    unconfirmedTimeCount: await countUnconfirmedTimes(sql, surveyId),
  };
}
