import type { Survey } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { toSurveyNameKey } from '../domain/names';
import { getFirstRow, IN_JSON_ARRAY } from './queryHelpers';

const SELECT_SURVEYS = 'SELECT id, name, created_at AS createdAt, updated_at AS updatedAt FROM surveys';

/** Returns every survey, newest activity first. */
export function listSurveys(sql: SqlConnection): Promise<Survey[]> {
  return sql.getAll<Survey>(`${SELECT_SURVEYS} ORDER BY updated_at DESC, rowid DESC`);
}

export function findSurvey(sql: SqlConnection, surveyId: string): Promise<Survey | null> {
  return getFirstRow<Survey>(sql, `${SELECT_SURVEYS} WHERE id = ?`, [surveyId]);
}

export async function getSurvey(sql: SqlConnection, surveyId: string): Promise<Survey> {
  const survey = await findSurvey(sql, surveyId);
  if (survey === null) {
    throw new Error(`surveyId ${surveyId} does not exist`);
  }
  return survey;
}

export function findSurveyByName(sql: SqlConnection, name: string): Promise<Survey | null> {
  return getFirstRow<Survey>(sql, `${SELECT_SURVEYS} WHERE name_key = ?`, [toSurveyNameKey(name)]);
}

export async function insertSurvey(sql: SqlConnection, survey: Survey): Promise<void> {
  await sql.run('INSERT INTO surveys (id, name, name_key, created_at, updated_at) VALUES (?, ?, ?, ?, ?)', [
    survey.id,
    survey.name,
    toSurveyNameKey(survey.name),
    survey.createdAt,
    survey.updatedAt,
  ]);
}

export async function updateSurveyName(
  sql: SqlConnection,
  surveyId: string,
  name: string,
  updatedAt: string,
): Promise<void> {
  await sql.run('UPDATE surveys SET name = ?, name_key = ?, updated_at = ? WHERE id = ?', [
    name,
    toSurveyNameKey(name),
    updatedAt,
    surveyId,
  ]);
}

export async function updateSurveyActivity(
  sql: SqlConnection,
  surveyIds: readonly string[],
  updatedAt: string,
): Promise<void> {
  await sql.run(`UPDATE surveys SET updated_at = ? WHERE id ${IN_JSON_ARRAY}`, [
    updatedAt,
    JSON.stringify(surveyIds),
  ]);
}

/** Deletes the survey with its records and drafts, and lists their photos in pending_file_deletions. */
export async function deleteSurveyRow(sql: SqlConnection, surveyId: string): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO pending_file_deletions (photo_path)
     SELECT photo_path FROM observations WHERE survey_id = ?
     UNION ALL SELECT photo_path FROM drafts WHERE survey_id = ? AND photo_path IS NOT NULL`,
    [surveyId, surveyId],
  );
  await sql.run(
    'INSERT OR IGNORE INTO deleted_observations (id) SELECT id FROM observations WHERE survey_id = ?',
    [surveyId],
  );
  await sql.run('DELETE FROM surveys WHERE id = ?', [surveyId]);
}
