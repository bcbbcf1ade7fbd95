import { findLatestDraft } from '../../../src/database/draftRepository';
import { storeDraftEdits } from '../../../src/operations/drafts';
import { updateObservations } from '../../../src/operations/observations';
import { deleteSurvey } from '../../../src/operations/surveys';
import { createDevice, readContents } from '../../support/archives';
import { seedSurvey } from '../../support/factories';

test('setting a dictionary insect fills only the empty groups', async () => {
  const { runtime } = await createDevice([{ id: 'a' }, { id: 'b', insectGroup: 'ハエ目' }]);

  await updateObservations(runtime, ['a', 'b'], { insectName: 'ニホンミツバチ' });

  const { records } = await readContents(runtime);
  expect(records.map((record) => record.insectGroup)).toEqual(['ハチ目', 'ハエ目']);
});

test('a move updates the activity time of both surveys', async () => {
  const { runtime } = await createDevice([{ id: 'a' }]);
  const target = await seedSurvey(runtime, '川原');
  runtime.fakes.clock.setTime('2026-06-01T00:00:00.000Z');

  await updateObservations(runtime, ['a'], { surveyId: target.id });

  const { surveys } = await readContents(runtime);
  expect(surveys.map((survey) => survey.updatedAt)).toEqual(Array(2).fill('2026-06-01T00:00:00.000Z'));
});

test("a moved record's draft survives the deletion of its previous survey", async () => {
  const { runtime, survey } = await createDevice([{ id: 'a' }]);
  await storeDraftEdits(runtime, 'a', { memo: '書きかけ' });
  await updateObservations(runtime, ['a'], { surveyId: (await seedSurvey(runtime, '川原')).id });

  await deleteSurvey(runtime, survey.id);

  expect((await runtime.database.read(findLatestDraft)).edits).toEqual({ memo: '書きかけ' });
});

test('a draft omits a field that was typed back to its value, so it cannot undo a bulk edit', async () => {
  const { runtime } = await createDevice([{ id: 'a', flowerName: 'キク' }]);

  await storeDraftEdits(runtime, 'a', { flowerName: 'キク', memo: '書きかけ' });

  expect((await runtime.database.read(findLatestDraft)).edits).toEqual({ memo: '書きかけ' });
});
