import type { InsectGroupKey } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { CLASSIFIER_LABELS } from '../data/classifierLabels';
import { toNameKey } from '../domain/names';

const NAME_KEYS_BY_GROUP_JSON = JSON.stringify(
  Object.fromEntries(CLASSIFIER_LABELS.map(({ key, displayName }) => [key, toNameKey(displayName)])),
);

export interface SurveyOverview {
  id: string;
  name: string;
  recordCount: number;
  /** Of the latest record; null when the survey has none. */
  lastObservedAt: string | null;
  lastPhotoPath: string | null;
  groupKeys: InsectGroupKey[];
}

/** Returns every survey with the figures on its card, newest activity first. */
export async function listSurveyOverviews(sql: SqlConnection): Promise<SurveyOverview[]> {
  const rows = await sql.getAll<Omit<SurveyOverview, 'groupKeys'> & { groupKeysJson: string }>(
    `SELECT surveys.id, surveys.name, latest.observed_at AS lastObservedAt, latest.photo_path AS lastPhotoPath,
       (SELECT count(*) FROM observations WHERE survey_id = surveys.id) AS recordCount,
       (SELECT json_group_array(label.key) FROM json_each(?) AS label
        WHERE EXISTS (SELECT 1 FROM observations WHERE survey_id = surveys.id AND insect_group_key = label.value)
       ) AS groupKeysJson
     FROM surveys
     LEFT JOIN observations AS latest ON latest.rowid =
       (SELECT rowid FROM observations WHERE survey_id = surveys.id ORDER BY observed_at_epoch_ms DESC, rowid DESC LIMIT 1)
     ORDER BY surveys.updated_at DESC, surveys.rowid DESC`,
    [NAME_KEYS_BY_GROUP_JSON],
  );
  return rows.map(({ groupKeysJson, ...overview }) => ({
    ...overview,
    groupKeys: JSON.parse(groupKeysJson),
  }));
}
