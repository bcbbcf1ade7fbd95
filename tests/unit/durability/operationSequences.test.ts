import * as fc from 'fast-check';

import { listSurveyOverviews } from '../../../src/database/surveyOverviewQueries';
import { discardDraft } from '../../../src/operations/drafts';
import {
  deleteObservations,
  renameObservationName,
  updateObservations,
} from '../../../src/operations/observations';
import { saveObservation } from '../../../src/operations/saveObservation';
import { createSurvey, deleteSurvey } from '../../../src/operations/surveys';
import { createTestRuntime, restartRuntime } from '../../support/createTestRuntime';
import { importLibraryPhoto } from '../../support/importLibraryPhoto';
import { listReferencedFiles } from './storageState';

const FLOWER_NAMES = ['キク', 'アザミ', 'ユリ'];
const SURVEY_NAMES = ['Park', 'park', '学校', '川原'];

// The model is `{ surveys: [{ id, name }], records: [{ id, surveyId, flowerName }], drafts: [{ id, surveyId }] }`.
// Each step applies one operation to both the app and the model. It does nothing when its target does not exist.
const STEPS = {
  async createSurvey({ runtime, model, pickItem }) {
    const name = pickItem(SURVEY_NAMES);
    if (model.surveys.some((survey) => survey.name.toLowerCase() === name.toLowerCase())) {
      await expect(createSurvey(runtime, name)).rejects.toThrow('name is used');
    } else {
      model.surveys.push({ id: (await createSurvey(runtime, name)).id, name });
    }
  },
  async deleteSurvey({ runtime, model, survey }) {
    if (survey) {
      await deleteSurvey(runtime, survey.id);
      model.surveys = model.surveys.filter((other) => other !== survey);
      model.records = model.records.filter((record) => record.surveyId !== survey.id);
      model.drafts = model.drafts.filter((draft) => draft.surveyId !== survey.id);
    }
  },
  async importPhoto({ runtime, model, survey }) {
    if (survey) {
      const id = await importLibraryPhoto(runtime, { surveyId: survey.id });
      model.drafts.push({ id, surveyId: survey.id });
    }
  },
  async saveDraft({ runtime, model, flowerName }) {
    const draft = model.drafts.pop();
    if (draft) {
      await saveObservation(runtime, draft.id, { flowerName });
      model.records.push({ ...draft, flowerName });
    }
  },
  async discardDraft({ runtime, model }) {
    const draft = model.drafts.shift();
    if (draft) {
      await discardDraft(runtime, draft.id);
    }
  },
  async editRecord({ runtime, record, flowerName }) {
    if (record) {
      await saveObservation(runtime, record.id, { flowerName });
      record.flowerName = flowerName;
    }
  },
  async moveRecord({ runtime, record, survey }) {
    if (record) {
      await updateObservations(runtime, [record.id], { surveyId: survey.id });
      record.surveyId = survey.id;
    }
  },
  async renameFlower({ runtime, model, record, flowerName }) {
    if (record) {
      const { surveyId, flowerName: oldName } = record;
      await renameObservationName(runtime, surveyId, 'flowerName', oldName, flowerName);
      model.records
        .filter((other) => other.surveyId === surveyId && other.flowerName === oldName)
        .forEach((other) => Object.assign(other, { flowerName }));
    }
  },
  async deleteRecord({ runtime, model, record }) {
    if (record) {
      await deleteObservations(runtime, [record.id]);
      model.records = model.records.filter((other) => other !== record);
    }
  },
  async relaunchApp({ runtime }) {
    Object.assign(runtime, await restartRuntime(runtime));
  },
};

// The steps that add data are repeated, so that the other steps have records to act on.
const ADDING_STEPS = ['createSurvey', 'importPhoto', 'importPhoto', 'importPhoto', 'saveDraft', 'saveDraft'];
const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...ADDING_STEPS), fc.nat(59));

async function expectAppToMatchModel(runtime, model) {
  const { database, fileSystem } = runtime.fakes;
  const overviews = await runtime.database.read(listSurveyOverviews);
  const countRecords = (survey) => model.records.filter((record) => record.surveyId === survey.id).length;

  expect(new Map(overviews.map((survey) => [survey.name, survey.recordCount]))).toEqual(
    new Map(model.surveys.map((survey) => [survey.name, countRecords(survey)])),
  );
  expect(
    database.query(
      'SELECT id, survey_id AS surveyId, flower_name AS flowerName FROM observations ORDER BY rowid',
    ),
  ).toEqual(model.records);
  expect(database.query('SELECT id, survey_id AS surveyId FROM drafts ORDER BY rowid')).toEqual(model.drafts);
  expect(fileSystem.listFiles()).toEqual(listReferencedFiles(runtime));
}

test('random operation sequences agree with an in-memory model after every step', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }), async (steps) => {
      const runtime = await createTestRuntime();
      const model = { surveys: [], records: [], drafts: [] };
      for (const [stepName, index] of steps) {
        const pickItem = (items) => items[index % items.length];
        await STEPS[stepName]({
          runtime,
          model,
          pickItem,
          survey: pickItem(model.surveys),
          record: pickItem(model.records),
          flowerName: pickItem(FLOWER_NAMES),
        });
        await expectAppToMatchModel(runtime, model);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
