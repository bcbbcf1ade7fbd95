import type { Draft, RecordEdits } from '../../types/capture';
import type { SqlConnection } from '../../types/services';
import { deleteDraftRow, findDraft, writeDraft } from '../database/draftRepository';
import { findObservation } from '../database/observationRepository';
import { insertPendingDeletions } from '../database/pendingDeletionRepository';
import { listSuggestions } from '../database/suggestionRepository';
import { findSurvey } from '../database/surveyRepository';
import { hasUnsavedChanges, omitUnchangedFields } from '../domain/recordEdits';
import { deletePendingPhotos } from './photoCleanup';
import { getTimestamp, type AppRuntime } from './runtime';

/** The user can delete the target survey of an unsaved move before resuming the draft. */
async function omitDeletedSurvey(sql: SqlConnection, edits: RecordEdits): Promise<RecordEdits> {
  const { surveyId, ...otherEdits } = edits;
  return surveyId === undefined || (await findSurvey(sql, surveyId)) === null ? otherEdits : edits;
}

/** Returns a new or saved record with its unsaved edits, or null when neither exists. */
export async function loadDraft(sql: SqlConnection, observationId: string): Promise<Draft | null> {
  const storedDraft = await findDraft(sql, observationId);
  const edits = await omitDeletedSurvey(sql, storedDraft?.edits ?? {});
  const observation = await findObservation(sql, observationId);
  if (observation === null) {
    return storedDraft && { ...storedDraft, edits };
  }
  return { observation, suggestions: await listSuggestions(sql, observationId), edits, origin: null };
}

/** Stores `edits` for recovery after a process kill. A saved record without changes has no draft. */
export function storeDraftEdits(
  runtime: AppRuntime,
  observationId: string,
  edits: RecordEdits,
): Promise<void> {
  return runtime.database.transact(async (sql) => {
    const draft = await loadDraft(sql, observationId);
    if (draft !== null && hasUnsavedChanges({ ...draft, edits })) {
      // An edit that equals the record would undo a later bulk edit when the draft is resumed.
      const changedEdits = omitUnchangedFields(draft.observation, edits);
      await writeDraft(sql, { ...draft, edits: changedEdits }, getTimestamp(runtime));
    } else {
      await deleteDraftRow(sql, observationId);
    }
  });
}

/** Deletes the unsaved edits and, for a new record, its photo. */
export async function discardDraft(runtime: AppRuntime, observationId: string): Promise<void> {
  await runtime.database.transact(async (sql) => {
    const draft = await findDraft(sql, observationId);
    if (draft?.origin) {
      await insertPendingDeletions(sql, [draft.observation.photoPath]);
    }
    await deleteDraftRow(sql, observationId);
  });
  runtime.changeEvents.emit({ surveyIds: [], observationIds: [] });
  await deletePendingPhotos(runtime);
}
