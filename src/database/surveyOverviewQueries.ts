import { INSECT_GROUP_KEYS, type InsectGroupKey } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { findGroupKey } from '../domain/names';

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
  const rows = await sql.getAll<Omit<SurveyOverview, 'groupKeys'> & { groupNamesJson: string }>(
    `SELECT surveys.id, surveys.name, latest.observed_at AS lastObservedAt, latest.photo_path AS lastPhotoPath,
       (SELECT count(*) FROM observations WHERE survey_id = surveys.id) AS recordCount,
       (SELECT json_group_array(insect_group_key)
        FROM (SELECT DISTINCT insect_group_key FROM observations WHERE survey_id = surveys.id)) AS groupNamesJson
     FROM surveys
     LEFT JOIN observations AS latest ON latest.rowid =
       (SELECT rowid FROM observations WHERE survey_id = surveys.id ORDER BY observed_at_epoch_ms DESC, rowid DESC LIMIT 1)
     ORDER BY surveys.updated_at DESC, surveys.rowid DESC`,
  );
  return rows.map(({ groupNamesJson, ...overview }) => {
    const recordedKeys = (JSON.parse(groupNamesJson) as string[]).map(findGroupKey);
    return { ...overview, groupKeys: INSECT_GROUP_KEYS.filter((key) => recordedKeys.includes(key)) };
  });
}
