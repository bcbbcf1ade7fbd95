import { COLORS } from '../../../constants/colors';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { REPORT_STRINGS } from '../../data/strings/report';
import { SUMMARY_STRINGS } from '../../data/strings/summary';
import { getInsectColor } from '../network/scales';
import { sumValues } from '../numbers';
import {
  buildDayColumns,
  buildHourColumns,
  buildMonthColumns,
  buildYearColumns,
  findPeakColumn,
  getMaxCount,
  type ChartColumn,
} from '../summary/chartColumns';
import { buildChartNotes } from '../summary/chartNotes';
import type { DayCount, SurveySummary } from '../summary/surveySummary';
import { renderHeading, renderNote, renderSprite, type SpriteName } from './elements';
import { markup, type Markup } from './markup';

const MAX_BAR_COUNT = 10;
const MAX_COLUMN_HEIGHT_PX = 72;
/** Above this, the time charts take the page's whole width instead of half. */
const MAX_NARROW_COLUMN_COUNT = 10;
/** Above this, days are summed by month, and months by year. */
const MAX_DATE_COLUMN_COUNT = 20;

interface Bar {
  name: string;
  count: number;
  sprite: SpriteName;
  color: string;
}

function renderBarChart(title: string, bars: readonly Bar[], note: string | null): Markup {
  const maxCount = getMaxCount(bars);
  const otherCounts = bars.slice(MAX_BAR_COUNT).map((bar) => bar.count);
  const othersNote =
    otherCounts.length > 0 ? REPORT_STRINGS.formatOthers(otherCounts.length, sumValues(otherCounts)) : null;
  const rows = bars.slice(0, MAX_BAR_COUNT).map(
    ({ name, count, sprite, color }) => markup`
      <div class="bar">
        ${renderSprite(sprite)}
        <span class="name">${name}</span>
        <span class="track"><i style="width: ${(100 * count) / maxCount}%; background: ${color}"></i></span>
        <span class="count">${NETWORK_STRINGS.formatVisitCount(count)}</span>
      </div>`,
  );
  return markup`<div class="chart"><h3>${title}</h3>${rows}${renderNote(othersNote)}${renderNote(note)}</div>`;
}

function renderColumnChart(title: string, columns: readonly ChartColumn[]): Markup {
  const maxCount = getMaxCount(columns);
  const peak = findPeakColumn(columns);
  const items = columns.map((column) => {
    const color = column === peak ? COLORS.primary : COLORS.chartBar;
    return markup`
      <div>
        <b>${column.count}</b>
        <i style="height: ${(MAX_COLUMN_HEIGHT_PX * column.count) / maxCount}px; background: ${color}"></i>
        ${column.labelLines.map((line) => markup`<span>${line}</span>`)}
      </div>`;
  });
  return markup`<div class="chart"><h3>${title}</h3><div class="columns">${items}</div></div>`;
}

function buildDateChart(days: readonly DayCount[]): { title: string; columns: ChartColumn[] } {
  if (days.length <= MAX_DATE_COLUMN_COUNT) {
    return { title: SUMMARY_STRINGS.daysTitle, columns: buildDayColumns(days) };
  }
  const monthColumns = buildMonthColumns(days);
  return monthColumns.length <= MAX_DATE_COLUMN_COUNT
    ? { title: REPORT_STRINGS.monthsTitle, columns: monthColumns }
    : { title: REPORT_STRINGS.yearsTitle, columns: buildYearColumns(days) };
}

/** Returns the charts by group and flower, then those by hour and date. A page can end between the two. */
export function renderChartSections(summary: SurveySummary): Markup {
  const notes = buildChartNotes(summary);
  const groupBars = summary.groups.map(({ name, recordCount, groupKey }): Bar => ({
    name,
    count: recordCount,
    sprite: groupKey ?? 'other',
    color: getInsectColor(groupKey),
  }));
  const flowerBars = summary.flowers.map(({ name, recordCount }): Bar => ({
    name,
    count: recordCount,
    sprite: 'iconFlower',
    color: COLORS.plant,
  }));
  const hourColumns = buildHourColumns(summary.hours);
  const dateChart = buildDateChart(summary.days);
  const isWide = Math.max(hourColumns.length, dateChart.columns.length) > MAX_NARROW_COLUMN_COUNT;
  return markup`
    <section>
      ${renderHeading(REPORT_STRINGS.chartsTitle, 'diptera')}
      <div class="charts">
        ${groupBars.length > 0 ? renderBarChart(SUMMARY_STRINGS.groupsTitle, groupBars, notes.groups) : null}
        ${flowerBars.length > 0 ? renderBarChart(SUMMARY_STRINGS.flowersTitle, flowerBars, notes.flowers) : null}
      </div>
    </section>
    <section class="continued">
      <div class="charts ${isWide ? 'stacked' : null}">
        ${renderColumnChart(SUMMARY_STRINGS.hoursTitle, hourColumns)}
        ${renderColumnChart(dateChart.title, dateChart.columns)}
      </div>
      ${renderNote(notes.times)}
    </section>`;
}
