import type { Draft } from '../../types/capture';
import type { SqlConnection } from '../../types/services';
import { getFirstRow } from './queryHelpers';

interface DraftRow {
  surveyId: string;
  contentJson: string;
}

const SELECT_DRAFTS = 'SELECT survey_id AS surveyId, content_json AS contentJson FROM drafts';

function parseDraftRow(row: DraftRow | null): Draft | null {
  if (row === null) {
    return null;
  }
  const draft: Draft = JSON.parse(row.contentJson);
  // A move updates the column, not the JSON.
  return { ...draft, observation: { ...draft.observation, surveyId: row.surveyId } };
}

/** A draft has the id of its record. */
export async function findDraft(sql: SqlConnection, observationId: string): Promise<Draft | null> {
  return parseDraftRow(await getFirstRow<DraftRow>(sql, `${SELECT_DRAFTS} WHERE id = ?`, [observationId]));
}

export async function findLatestDraft(sql: SqlConnection): Promise<Draft | null> {
  return parseDraftRow(await getFirstRow<DraftRow>(sql, `${SELECT_DRAFTS} ORDER BY updated_at DESC LIMIT 1`));
}

export async function writeDraft(sql: SqlConnection, draft: Draft, updatedAt: string): Promise<void> {
  const { id, surveyId, photoPath } = draft.observation;
  const isNewRecord = draft.origin !== null;
  await sql.run(
    `INSERT OR REPLACE INTO drafts (id, survey_id, observation_id, photo_path, content_json, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, surveyId, isNewRecord ? null : id, isNewRecord ? photoPath : null, JSON.stringify(draft), updatedAt],
  );
}

/** Deletes the row only; the photo of a new record stays. */
export async function deleteDraftRow(sql: SqlConnection, observationId: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE id = ?', [observationId]);
}
