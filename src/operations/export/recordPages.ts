import type { Survey } from '../../../types/models';
import type { SqlConnection } from '../../../types/services';
import type { Database } from '../../database/database';
import {
  listIdsByTime,
  listObservationsWithSuggestions,
  type ObservationWithSuggestions,
} from '../../database/exportQueries';
import { getSurvey, listSurveys } from '../../database/surveyRepository';
import { RECORDS_PER_PAGE } from '../../domain/archive/archiveLayout';
import { NO_LOCATION } from '../../domain/location';
import { createStepProgress, type Progress } from '../progress';

/** The records of one export. Every format reads them through it, so only this module omits coordinates. */
export interface RecordPages {
  surveyId: string | null;
  surveys: Survey[];
  includesLocation: boolean;
  /** Calls `visitPage` for each page, oldest first, with the part of `progress` that belongs to the page. */
  forEachPage(
    progress: Progress,
    visitPage: (records: ObservationWithSuggestions[], pageProgress: Progress) => Promise<void>,
  ): Promise<void>;
}

/** Returns the survey `surveyId`, or every survey when it is null. */
export async function listScopeSurveys(sql: SqlConnection, surveyId: string | null): Promise<Survey[]> {
  return surveyId === null ? listSurveys(sql) : [await getSurvey(sql, surveyId)];
}

export async function openRecordPages(
  database: Database,
  surveyId: string | null,
  includesLocation: boolean,
): Promise<RecordPages> {
  const { surveys, observationIds } = await database.read(async (sql) => ({
    surveys: await listScopeSurveys(sql, surveyId),
    observationIds: await listIdsByTime(sql, surveyId),
  }));
  const recordCount = observationIds.length;

  return {
    surveyId,
    surveys,
    includesLocation,
    async forEachPage(progress, visitPage) {
      for (let start = 0; start < recordCount; start += RECORDS_PER_PAGE) {
        const end = Math.min(start + RECORDS_PER_PAGE, recordCount);
        await progress.report(start / recordCount);
        const records = await database.read((sql) =>
          listObservationsWithSuggestions(sql, observationIds.slice(start, end)),
        );
        await visitPage(
          includesLocation ? records : records.map((record) => ({ ...record, ...NO_LOCATION })),
          createStepProgress(progress, start / recordCount, end / recordCount),
        );
      }
    },
  };
}
