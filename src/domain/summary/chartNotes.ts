import { SUMMARY_STRINGS } from '../../data/strings/summary';
import { sumValues } from '../numbers';
import type { NameCount, SurveySummary } from './surveySummary';

/** The sentence under each chart, about records that it omits or may misplace; null when there are none. */
export interface ChartNotes {
  groups: string | null;
  flowers: string | null;
  times: string | null;
}

function formatPositiveCount(count: number, format: (count: number) => string): string | null {
  return count > 0 ? format(count) : null;
}

export function buildChartNotes({
  totals,
  groups,
  flowers,
  unconfirmedTimeCount,
}: SurveySummary): ChartNotes {
  const countUnnamedRecords = (counts: readonly NameCount[]): number =>
    totals.recordCount - sumValues(counts.map((count) => count.recordCount));
  return {
    groups:
      groups.length === 0
        ? SUMMARY_STRINGS.noGroups
        : formatPositiveCount(countUnnamedRecords(groups), SUMMARY_STRINGS.formatWithoutGroup),
    flowers:
      flowers.length === 0
        ? SUMMARY_STRINGS.noFlowers
        : formatPositiveCount(countUnnamedRecords(flowers), SUMMARY_STRINGS.formatWithoutFlower),
    times: formatPositiveCount(unconfirmedTimeCount, SUMMARY_STRINGS.formatUnconfirmedTimes),
  };
}
