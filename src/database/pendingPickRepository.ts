import type { CaptureTarget } from '../../types/capture';
import type { SqlConnection } from '../../types/services';
import { getFirstRow } from './queryHelpers';

export async function findPendingPick(sql: SqlConnection): Promise<CaptureTarget | null> {
  const row = await getFirstRow<{ contentJson: string }>(
    sql,
    'SELECT content_json AS contentJson FROM pending_picks',
  );
  return row && JSON.parse(row.contentJson);
}

export async function deletePendingPick(sql: SqlConnection): Promise<void> {
  await sql.run('DELETE FROM pending_picks');
}

export async function replacePendingPick(sql: SqlConnection, target: CaptureTarget): Promise<void> {
  await deletePendingPick(sql);
  await sql.run('INSERT INTO pending_picks (survey_id, content_json) VALUES (?, ?)', [
    target.surveyId,
    JSON.stringify(target),
  ]);
}
