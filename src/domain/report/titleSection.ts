import { COMMON_STRINGS, FIELD_LABELS } from '../../data/strings/common';
import { REPORT_STRINGS } from '../../data/strings/report';
import { formatFullDate } from '../dateTime';
import { countCodePoints } from '../names';
import type { DayCount } from '../summary/surveySummary';
import { renderSprite, type SpriteName } from './elements';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';

/** A longer title gets a smaller font. */
const MAX_SHORT_TITLE_LENGTH = 14;

const LEFT_SPRITES: SpriteName[] = ['flowerPink', 'hymenoptera'];
const RIGHT_SPRITES: SpriteName[] = ['lepidoptera', 'flowerYellow'];

function formatPeriod(days: readonly DayCount[]): string {
  const dates = days.map((day) => formatFullDate(day.date));
  const startDate = dates[0] ?? '';
  const endDate = dates.at(-1) ?? '';
  return dates.length > 1 ? REPORT_STRINGS.formatPeriod(startDate, endDate, dates.length) : startDate;
}

function renderTotal(label: string, count: number): Markup {
  return markup`<div><strong>${count}</strong>${label}</div>`;
}

/** Returns the title, the period, the name line and the totals. */
export function renderTitleSection({ surveyName, summary, insectField, orderedNetwork }: ReportData): Markup {
  const { recordCount, flowerCount, insectCount } = summary.totals;
  const insectTotal =
    insectField === 'insectName'
      ? renderTotal(COMMON_STRINGS.insectTotal, insectCount)
      : renderTotal(FIELD_LABELS.insectGroup, summary.groups.length);
  const titleClass = countCodePoints(surveyName) > MAX_SHORT_TITLE_LENGTH ? 'long' : 'short';
  return markup`
    <header>
      <div class="scene">${LEFT_SPRITES.map(renderSprite)}</div>
      <div class="title"><p>${REPORT_STRINGS.subtitle}</p><h1 class="${titleClass}">${surveyName}</h1></div>
      <div class="scene">${RIGHT_SPRITES.map(renderSprite)}</div>
    </header>
    <p class="period"><b>${REPORT_STRINGS.period}</b>${formatPeriod(summary.days)}</p>
    <p class="author">
      <span class="blank"></span>${REPORT_STRINGS.grade}
      <span class="blank"></span>${REPORT_STRINGS.classNumber}
      <b>${REPORT_STRINGS.name}</b><span class="blank wide"></span>
    </p>
    <div class="totals">
      ${renderTotal(COMMON_STRINGS.recordTotal, recordCount)}
      ${renderTotal(COMMON_STRINGS.flowerTotal, flowerCount)}
      ${insectTotal}
      ${renderTotal(REPORT_STRINGS.linkTotal, orderedNetwork.network.edges.length)}
    </div>`;
}
