import type { Survey } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { SURVEY_STRINGS } from '../data/strings/surveys';
import {
  deleteSurveyRow,
  findSurveyByName,
  insertSurvey,
  updateSurveyName,
} from '../database/surveyRepository';
import { AppError } from '../domain/errors';
import { parseText, surveyNameSchema } from '../domain/textSchemas';
import { deletePendingPhotos } from './photoCleanup';
import { getTimestamp, type AppRuntime } from './runtime';

async function assertNameAvailable(sql: SqlConnection, surveyId: string, name: string): Promise<void> {
  const existingSurvey = await findSurveyByName(sql, name);
  if (existingSurvey !== null && existingSurvey.id !== surveyId) {
    throw new AppError(`name is used by survey ${existingSurvey.id}`, SURVEY_STRINGS.nameTaken);
  }
}

export async function createSurvey(runtime: AppRuntime, typedName: string): Promise<Survey> {
  const timestamp = getTimestamp(runtime);
  const survey = {
    id: runtime.services.generateId(),
    name: parseText(surveyNameSchema, typedName),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await runtime.database.transact(async (sql) => {
    await assertNameAvailable(sql, survey.id, survey.name);
    await insertSurvey(sql, survey);
  });
  runtime.changeEvents.emit({ surveyIds: [survey.id], observationIds: [] });
  return survey;
}

export async function renameSurvey(runtime: AppRuntime, surveyId: string, typedName: string): Promise<void> {
  const name = parseText(surveyNameSchema, typedName);
  await runtime.database.transact(async (sql) => {
    await assertNameAvailable(sql, surveyId, name);
    await updateSurveyName(sql, surveyId, name, getTimestamp(runtime));
  });
  runtime.changeEvents.emit({ surveyIds: [surveyId], observationIds: [] });
}

export async function deleteSurvey(runtime: AppRuntime, surveyId: string): Promise<void> {
  await runtime.database.transact((sql) => deleteSurveyRow(sql, surveyId));
  runtime.changeEvents.emit({ surveyIds: [surveyId], observationIds: [] });
  await deletePendingPhotos(runtime);
}
