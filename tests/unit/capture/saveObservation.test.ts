import { BEE_SUGGESTIONS } from '../../../dev/fakes/fakeClassifier';
import { findLatestDraft } from '../../../src/database/draftRepository';
import { findObservation } from '../../../src/database/observationRepository';
import { getSurvey } from '../../../src/database/surveyRepository';
import { StorageFullError } from '../../../src/domain/errors';
import { loadDraft, storeDraftEdits } from '../../../src/operations/drafts';
import { updateObservations } from '../../../src/operations/observations';
import { getTimestamp } from '../../../src/operations/runtime';
import { saveObservation } from '../../../src/operations/saveObservation';
import { deleteSurvey } from '../../../src/operations/surveys';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedObservation, seedSurvey } from '../../support/factories';
import { importLibraryPhoto } from '../../support/importLibraryPhoto';

let runtime;
let survey;

beforeEach(async () => {
  runtime = await createTestRuntime();
  survey = await seedSurvey(runtime);
  runtime.fakes.clock.advance(60_000);
});

function readRecord(observationId) {
  return runtime.database.read((sql) => findObservation(sql, observationId));
}

describe('a new record', () => {
  let observationId;

  beforeEach(async () => {
    observationId = await importLibraryPhoto(runtime, { surveyId: survey.id });
  });

  test('is saved with its suggestions', async () => {
    await saveObservation(runtime, observationId, {});

    expect(await runtime.database.read((sql) => loadDraft(sql, observationId))).toMatchObject({
      suggestions: BEE_SUGGESTIONS,
      origin: null,
    });
  });

  test("updates the survey's activity", async () => {
    await saveObservation(runtime, observationId, {});

    expect((await runtime.database.read((sql) => getSurvey(sql, survey.id))).updatedAt).toBe(
      getTimestamp(runtime),
    );
  });

  test('emits one change event when it is saved twice', async () => {
    const listener = jest.fn();
    runtime.changeEvents.subscribe(listener);

    await saveObservation(runtime, observationId, { memo: 'メモ' });
    await saveObservation(runtime, observationId, { memo: 'メモ' });

    expect(listener.mock.calls).toEqual([[{ surveyIds: [survey.id], observationIds: [observationId] }]]);
  });

  test('keeps its draft when the disk is full', async () => {
    runtime.fakes.database.setFull(true);

    await expect(saveObservation(runtime, observationId, {})).rejects.toThrow(StorageFullError);

    expect(await runtime.database.read(findLatestDraft)).not.toBeNull();
  });

  test('gets no new draft from a late write of the saved edits', async () => {
    await saveObservation(runtime, observationId, { flowerName: ' タンポポ' });

    await storeDraftEdits(runtime, observationId, { flowerName: ' タンポポ' });

    expect(await runtime.database.read(findLatestDraft)).toBeNull();
  });
});

describe('a saved record', () => {
  let record;

  beforeEach(async () => {
    record = await seedObservation(runtime, survey.id, { updatedAt: '2026-01-01T00:00:00.000Z' });
  });

  test('keeps a column that changed after its draft was stored', async () => {
    await storeDraftEdits(runtime, record.id, { memo: 'メモ' });
    await updateObservations(runtime, [record.id], { weather: 'rain' });

    await saveObservation(runtime, record.id, { memo: 'メモ' });

    expect(await readRecord(record.id)).toMatchObject({ memo: 'メモ', weather: 'rain' });
  });

  test('is not written when nothing changed', async () => {
    await saveObservation(runtime, record.id, { memo: record.memo });

    expect(await readRecord(record.id)).toEqual(record);
  });

  test('counts new suggestions as an edit', async () => {
    await saveObservation(runtime, record.id, { suggestions: BEE_SUGGESTIONS });

    expect((await readRecord(record.id)).updatedAt).toBe(getTimestamp(runtime));
  });

  test('drops an unsaved move to a survey that has been deleted', async () => {
    const river = await seedSurvey(runtime, '川原');
    await storeDraftEdits(runtime, record.id, { surveyId: river.id, memo: 'メモ' });

    await deleteSurvey(runtime, river.id);

    expect((await runtime.database.read((sql) => loadDraft(sql, record.id))).edits).toEqual({ memo: 'メモ' });
  });
});
