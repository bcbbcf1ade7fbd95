import type { NameField } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { getLocalDate } from '../domain/dateTime';
import { findGroupKey } from '../domain/names';
import type { NameCount, SurveySummary } from '../domain/summary/surveySummary';
import { listSurveyNames } from './nameQueries';
import { countTotals } from './totalsQueries';

async function countByName(sql: SqlConnection, surveyId: string, field: NameField): Promise<NameCount[]> {
  const surveyNames = await listSurveyNames(sql, surveyId, field);
  return surveyNames
    .map(({ key, name, recordCount }) => ({ key, name, recordCount }))
    .sort((a, b) => b.recordCount - a.recordCount);
}

type TimeCounts = Pick<SurveySummary, 'hours' | 'days' | 'unconfirmedTimeCount'>;

/** Scans the records once, into a row per local date and hour, from which the three results are summed. */
async function countByTime(sql: SqlConnection, surveyId: string): Promise<TimeCounts> {
  const rows = await sql.getAll<{ dateHour: string; recordCount: number; unconfirmedCount: number }>(
    `SELECT substr(observed_at, 1, 13) AS dateHour, count(*) AS recordCount,
            sum(time_source = 'manual-needed') AS unconfirmedCount
     FROM observations WHERE survey_id = ? GROUP BY dateHour ORDER BY dateHour`,
    [surveyId],
  );
  const hourCounts = new Map<number, number>();
  const dayCounts = new Map<string, number>();
  let unconfirmedTimeCount = 0;
  for (const { dateHour, recordCount, unconfirmedCount } of rows) {
    const hour = Number(dateHour.slice(-2));
    const date = getLocalDate(dateHour);
    hourCounts.set(hour, (hourCounts.get(hour) ?? 0) + recordCount);
    dayCounts.set(date, (dayCounts.get(date) ?? 0) + recordCount);
    unconfirmedTimeCount += unconfirmedCount;
  }
  return {
    hours: Array.from(hourCounts, ([hour, recordCount]) => ({ hour, recordCount })).sort(
      (a, b) => a.hour - b.hour,
    ),
    days: Array.from(dayCounts, ([date, recordCount]) => ({ date, recordCount })),
    unconfirmedTimeCount,
  };
}

export async function loadSummary(sql: SqlConnection, surveyId: string): Promise<SurveySummary> {
  const groups = await countByName(sql, surveyId, 'insectGroup');
  return {
    totals: await countTotals(sql, surveyId),
    groups: groups.map((group) => ({ ...group, groupKey: findGroupKey(group.name) })),
    flowers: await countByName(sql, surveyId, 'flowerName'),
    ...(await countByTime(sql, surveyId)),
  };
}
