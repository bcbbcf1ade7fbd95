import type { ObservationFilter } from '../../../types/models';
import { BEHAVIOUR_LABELS, FIELD_LABELS, WEATHER_LABELS } from '../../data/strings/common';
import { NETWORK_FILTER_STRINGS } from '../../data/strings/network';

export type NetworkFilter = Pick<ObservationFilter, 'startDate' | 'endDate' | 'behaviours' | 'weathers'>;

export type DateBound = 'startDate' | 'endDate';

export interface FilterCondition {
  text: string;
  /** The filter without this condition. */
  remainingFilter: NetworkFilter;
}

/** Sets one bound of the date range. The other bound follows it when the range would be empty. */
export function setDateBound(filter: NetworkFilter, bound: DateBound, localDate: string): NetworkFilter {
  const next = { ...filter, [bound]: localDate };
  const isReversed =
    next.startDate !== undefined && next.endDate !== undefined && next.startDate > next.endDate;
  return isReversed ? { ...filter, startDate: localDate, endDate: localDate } : next;
}

export function listFilterConditions(
  filter: NetworkFilter,
  formatDate: (localDate: string) => string,
): FilterCondition[] {
  const { startDate, endDate, behaviours = [], weathers = [] } = filter;
  const { formatCondition, formatDateRange } = NETWORK_FILTER_STRINGS;
  const conditions: FilterCondition[] = [];
  if (startDate || endDate) {
    conditions.push({
      text: formatDateRange(startDate ? formatDate(startDate) : '', endDate ? formatDate(endDate) : ''),
      remainingFilter: { behaviours, weathers },
    });
  }
  if (behaviours.length > 0) {
    conditions.push({
      text: formatCondition(
        FIELD_LABELS.behaviour,
        behaviours.map((value) => BEHAVIOUR_LABELS[value]),
      ),
      remainingFilter: { ...filter, behaviours: [] },
    });
  }
  if (weathers.length > 0) {
    conditions.push({
      text: formatCondition(
        FIELD_LABELS.weather,
        weathers.map((value) => WEATHER_LABELS[value]),
      ),
      remainingFilter: { ...filter, weathers: [] },
    });
  }
  return conditions;
}

export function isFilterActive({
  startDate,
  endDate,
  behaviours = [],
  weathers = [],
}: NetworkFilter): boolean {
  return Boolean(startDate || endDate) || behaviours.length > 0 || weathers.length > 0;
}
