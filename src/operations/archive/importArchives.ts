import { getUserMessage } from '../../domain/errors';
import { CancellationError, createStepProgress, type Progress } from '../progress';
import type { AppRuntime } from '../runtime';
import { importArchive } from './importArchive';
import type { FailedFile, Inspection } from './inspectArchives';
import type { CreatedSurvey } from './restoreSurvey';
import type { ImportTarget, StoredRecords } from './storeArchiveRecords';

export interface ImportReport {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
  importedFileCount: number;
  /** The files that failed the inspection or the import. */
  failedFiles: FailedFile[];
  /** The archives that were left out because the user cancelled. */
  cancelledFileCount: number;
  renamedSurveys: CreatedSurvey[];
  /** The surveys that the import created or changed. */
  surveyIds: string[];
}

/**
 * Imports each archive wholly or not at all. A failure does not stop the others, and a cancellation keeps the
 * archives that are complete, so this never rejects.
 */
export async function importArchives(
  runtime: AppRuntime,
  inspection: Inspection,
  target: ImportTarget,
  progress: Progress,
): Promise<ImportReport> {
  const { archives } = inspection;
  const failedFiles = [...inspection.failedFiles];
  const results: StoredRecords[] = [];
  let recordCount = 0;
  let cancelledFileCount = 0;

  for (const [index, archive] of archives.entries()) {
    const fileProgress = createStepProgress(progress, index / archives.length, (index + 1) / archives.length);
    try {
      results.push(await importArchive(runtime, archive, target, fileProgress));
      recordCount += archive.photoSizes.size;
    } catch (error) {
      if (error instanceof CancellationError) {
        cancelledFileCount = archives.length - index;
        break;
      }
      failedFiles.push({ fileName: archive.file.fileName, message: getUserMessage(error) });
    }
  }

  const addedIds = results.flatMap((result) => result.addedIds);
  const updatedIds = results.flatMap((result) => result.updatedIds);
  const createdSurveys = results.flatMap((result) => result.createdSurveys);
  const changedSurveyIds = results.flatMap((result) => [...result.changedSurveyIds]);
  const surveyIds = [...new Set([...createdSurveys.map((survey) => survey.id), ...changedSurveyIds])];
  // One event for all archives, so that the screens below do not reload between two transactions.
  runtime.changeEvents.emit({ surveyIds, observationIds: [...addedIds, ...updatedIds] });

  return {
    addedCount: addedIds.length,
    updatedCount: updatedIds.length,
    skippedCount: recordCount - addedIds.length - updatedIds.length,
    importedFileCount: results.length,
    failedFiles,
    cancelledFileCount,
    renamedSurveys: createdSurveys.filter((survey) => survey.name !== survey.archivedName),
    surveyIds,
  };
}
