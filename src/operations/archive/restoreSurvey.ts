import type { SqlConnection } from '../../../types/services';
import { findSurvey, findSurveyByName, insertSurvey } from '../../database/surveyRepository';
import type { ArchiveSurvey } from '../../domain/archive/archiveSchemas';
import { appendCopyNumber } from '../../domain/archive/mergeRules';

export interface CreatedSurvey {
  id: string;
  archivedName: string;
  /** Differs from `archivedName` when another survey had that name. */
  name: string;
}

/**
 * Creates the archive's `survey` with its id and times, and returns it. Returns null when a survey with that id
 * exists; it keeps its local name.
 */
export async function restoreSurvey(
  sql: SqlConnection,
  survey: ArchiveSurvey,
): Promise<CreatedSurvey | null> {
  if (await findSurvey(sql, survey.id)) {
    return null;
  }
  let name = survey.name;
  for (let copyNumber = 2; await findSurveyByName(sql, name); copyNumber += 1) {
    name = appendCopyNumber(survey.name, copyNumber);
  }
  await insertSurvey(sql, { ...survey, name });
  return { id: survey.id, archivedName: survey.name, name };
}
