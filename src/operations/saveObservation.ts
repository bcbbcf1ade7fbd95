import type { Draft, RecordEdits } from '../../types/capture';
import type { Observation, ObservationChanges } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { deleteDraftRow } from '../database/draftRepository';
import { insertObservation, markObservationsEdited } from '../database/observationRepository';
import { replaceSuggestions } from '../database/suggestionRepository';
import { updateSurveyActivity } from '../database/surveyRepository';
import { getObservationChanges, hasNewSuggestions } from '../domain/recordEdits';
import type { ChangeEvent } from './changeEvents';
import { loadDraft } from './drafts';
import { applyObservationChanges } from './observations';
import { getTimestamp, type AppRuntime } from './runtime';

async function insertNewRecord(
  sql: SqlConnection,
  draft: Draft,
  changes: ObservationChanges,
  timestamp: string,
): Promise<ChangeEvent> {
  const observation = { ...draft.observation, ...changes, createdAt: timestamp, updatedAt: timestamp };
  await insertObservation(sql, observation);
  await replaceSuggestions(sql, observation.id, draft.edits.suggestions ?? draft.suggestions);
  await updateSurveyActivity(sql, [observation.surveyId], timestamp);
  return { surveyIds: [observation.surveyId], observationIds: [observation.id] };
}

/** Returns null when nothing changed. */
async function updateSavedRecord(
  sql: SqlConnection,
  draft: Draft,
  changes: ObservationChanges,
  timestamp: string,
): Promise<ChangeEvent | null> {
  const { id } = draft.observation;
  if (hasNewSuggestions(draft)) {
    await replaceSuggestions(sql, id, draft.edits.suggestions ?? []);
    await markObservationsEdited(sql, [id], timestamp);
  } else if (Object.keys(changes).length === 0) {
    return null;
  }
  return applyObservationChanges(sql, [id], changes, timestamp);
}

/**
 * Saves a new record, or the changed columns of a saved one, and deletes its draft, in one transaction. `edits` must
 * pass `validateEdits`. Returns the record's values after the edits.
 */
export async function saveObservation(
  runtime: AppRuntime,
  observationId: string,
  edits: RecordEdits,
): Promise<Observation> {
  const { observation, event } = await runtime.database.transact(async (sql) => {
    // Read inside the transaction, so that it includes a position fix that the editor has not shown yet.
    const storedDraft = await loadDraft(sql, observationId);
    if (storedDraft === null) {
      throw new Error(`observationId ${observationId} has neither a draft nor a record`);
    }
    const draft = { ...storedDraft, edits };
    const changes = getObservationChanges(draft);
    const writeRecord = draft.origin === null ? updateSavedRecord : insertNewRecord;
    await deleteDraftRow(sql, observationId);
    return {
      observation: { ...draft.observation, ...changes },
      event: await writeRecord(sql, draft, changes, getTimestamp(runtime)),
    };
  });
  if (event !== null) {
    runtime.changeEvents.emit(event);
  }
  return observation;
}
