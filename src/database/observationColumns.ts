import type { Observation } from '../../types/models';
import type { SqlValue } from '../../types/services';
import { toNameKey } from '../domain/names';

export const OBSERVATION_COLUMNS: Record<keyof Observation, string> = {
  id: 'id',
  surveyId: 'survey_id',
  photoPath: 'photo_path',
  observedAt: 'observed_at',
  timeSource: 'time_source',
  latitude: 'latitude',
  longitude: 'longitude',
  locationAccuracyM: 'location_accuracy_m',
  locationSource: 'location_source',
  flowerName: 'flower_name',
  insectGroup: 'insect_group',
  insectName: 'insect_name',
  behaviour: 'behaviour',
  weather: 'weather',
  memo: 'memo',
  observerName: 'observer_name',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
};

/** The columns that hold `toNameKey` of a text field. */
export const KEY_COLUMNS = {
  flowerName: 'flower_name_key',
  insectGroup: 'insect_group_key',
  insectName: 'insect_name_key',
  memo: 'memo_key',
  observerName: 'observer_name_key',
} as const;

const FIELDS = Object.keys(OBSERVATION_COLUMNS) as (keyof Observation)[];
const KEYED_FIELDS = Object.keys(KEY_COLUMNS) as (keyof typeof KEY_COLUMNS)[];

/** A select list whose rows are Observation objects. */
export const OBSERVATION_SELECT_LIST = FIELDS.map(
  (field) => `${OBSERVATION_COLUMNS[field]} AS ${field}`,
).join(', ');

/** Maps the defined `fields` to column values, including the columns derived from them. */
export function toColumnValues(fields: Partial<Observation>): Record<string, SqlValue> {
  const values: Record<string, SqlValue> = {};
  for (const field of FIELDS) {
    const value = fields[field];
    if (value !== undefined) {
      values[OBSERVATION_COLUMNS[field]] = value;
    }
  }
  for (const field of KEYED_FIELDS) {
    const text = fields[field];
    if (text !== undefined) {
      values[KEY_COLUMNS[field]] = toNameKey(text ?? '');
    }
  }
  if (fields.observedAt !== undefined) {
    values.observed_at_epoch_ms = Date.parse(fields.observedAt);
  }
  return values;
}
