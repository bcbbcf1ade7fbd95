import type { SqlConnection } from '../../types/services';
import type { PhotoCaption } from '../domain/report/reportData';

export interface PhotoCandidate extends PhotoCaption {
  photoPath: string;
}

/**
 * Returns at most `limit` records: the newest of each insect, most recorded insect first, then the second newest of
 * each, and so on. Records with names precede those without.
 */
export function listPhotoCandidates(
  sql: SqlConnection,
  surveyId: string,
  limit: number,
): Promise<PhotoCandidate[]> {
  return sql.getAll<PhotoCandidate>(
    `SELECT photo_path AS photoPath, flower_name AS flowerName, insect_group AS insectGroup,
            insect_name AS insectName, observed_at AS observedAt
     FROM observations WHERE survey_id = ?
     WINDOW insect AS (PARTITION BY insect_name_key, iif(insect_name_key = '', insect_group_key, ''))
     ORDER BY row_number() OVER (insect ORDER BY flower_name_key = '', observed_at_epoch_ms DESC),
              insect_name_key = '', count(*) OVER insect DESC, insect_name_key, insect_group_key
     LIMIT ?`,
    [surveyId, limit],
  );
}
