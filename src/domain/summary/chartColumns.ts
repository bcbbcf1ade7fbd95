import { SUMMARY_STRINGS } from '../../data/strings/summary';
import { formatFullDate, formatMonthDay, formatShortDate, formatWeekday } from '../dateTime';
import type { DayCount, HourCount } from './surveySummary';

/** One column of a chart over time, on the screen or in the report. */
export interface ChartColumn {
  /** The axis label, one element per line. */
  labelLines: string[];
  /** Names the column in a sentence. It is unique in its chart. */
  description: string;
  count: number;
}

/** More hour columns are too narrow for a unit on a small phone. */
const MAX_HOUR_COUNT_WITH_UNIT = 7;

const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

/** Returns a column for every hour from the first to the last of `hours`, including those without records. */
export function buildHourColumns(hours: readonly HourCount[]): ChartColumn[] {
  const counts = new Map(hours.map(({ hour, recordCount }) => [hour, recordCount]));
  const firstHour = Math.min(...counts.keys());
  const lastHour = Math.max(...counts.keys());
  const hasUnit = lastHour - firstHour < MAX_HOUR_COUNT_WITH_UNIT;
  const columns: ChartColumn[] = [];
  for (let hour = firstHour; hour <= lastHour; hour += 1) {
    columns.push({
      labelLines: [hasUnit ? SUMMARY_STRINGS.formatHourLabel(hour) : String(hour)],
      description: SUMMARY_STRINGS.formatHour(hour),
      count: counts.get(hour) ?? 0,
    });
  }
  return columns;
}

function formatYear(date: string): string {
  return SUMMARY_STRINGS.formatYear(date.slice(0, YEAR_LENGTH));
}

function sumByDatePrefix(days: readonly DayCount[], prefixLength: number): [string, number][] {
  const counts = new Map<string, number>();
  for (const { date, recordCount } of days) {
    const prefix = date.slice(0, prefixLength);
    counts.set(prefix, (counts.get(prefix) ?? 0) + recordCount);
  }
  return [...counts];
}

/** Returns a column for each of `days`. A day without a survey is not a count of 0, so it has no column. */
export function buildDayColumns(days: readonly DayCount[]): ChartColumn[] {
  const isOneYear = sumByDatePrefix(days, YEAR_LENGTH).length === 1;
  return days.map(({ date, recordCount }) => ({
    labelLines: [formatShortDate(date), isOneYear ? `(${formatWeekday(date)})` : date.slice(0, YEAR_LENGTH)],
    description: isOneYear ? formatMonthDay(date) : formatFullDate(date),
    count: recordCount,
  }));
}

export function buildMonthColumns(days: readonly DayCount[]): ChartColumn[] {
  return sumByDatePrefix(days, MONTH_LENGTH).map(([yearMonth, count]) => {
    const month = SUMMARY_STRINGS.formatMonth(Number(yearMonth.slice(-2)));
    return {
      labelLines: [month, yearMonth.slice(0, YEAR_LENGTH)],
      description: formatYear(yearMonth) + month,
      count,
    };
  });
}

export function buildYearColumns(days: readonly DayCount[]): ChartColumn[] {
  return sumByDatePrefix(days, YEAR_LENGTH).map(([year, count]) => ({
    labelLines: [year],
    description: formatYear(year),
    count,
  }));
}

export function getMaxCount(items: readonly { count: number }[]): number {
  return items.reduce((maxCount, item) => Math.max(maxCount, item.count), 0);
}

/** Returns the only column with the largest count; null when several share it or there is nothing to compare. */
export function findPeakColumn(columns: readonly ChartColumn[]): ChartColumn | null {
  const maxCount = getMaxCount(columns);
  const [peak, ...otherPeaks] = columns.filter((column) => column.count === maxCount);
  return peak && otherPeaks.length === 0 && columns.length > 1 ? peak : null;
}
