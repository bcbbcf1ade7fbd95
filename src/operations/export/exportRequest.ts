import type { InsectField } from '../../../types/models';
import type { SqlConnection } from '../../../types/services';
import { EXPORT_STRINGS } from '../../data/strings/export';
import { getSettings } from '../../database/settingsRepository';
import { getSurvey } from '../../database/surveyRepository';
import { countObservations } from '../../database/totalsQueries';
import { MAX_ARCHIVE_RECORDS, MAX_ARCHIVE_SURVEYS } from '../../domain/archive/archiveLayout';
import type { ExportExtension } from '../exportFiles';
import { listScopeSurveys } from './recordPages';

export const EXPORT_FORMATS = ['records', 'archive', 'matrix', 'darwinCore'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest {
  format: ExportFormat;
  /** Null exports every survey. */
  surveyId: string | null;
  includesLocation: boolean;
  /** The columns of the matrix. Other formats ignore it. */
  insectField: InsectField;
}

/** What an export will contain. */
export interface ExportPlan {
  baseName: string;
  extension: ExportExtension;
  recordCount: number;
  /** Records that the matrix omits because a name is missing. */
  excludedRecordCount: number;
  /** The Japanese reason why the export is impossible; null when it is possible. */
  blockingMessage: string | null;
}

async function getBaseName(sql: SqlConnection, { format, surveyId }: ExportRequest): Promise<string> {
  const scopeName = surveyId === null ? EXPORT_STRINGS.allSurveys : (await getSurvey(sql, surveyId)).name;
  const suffixes: Record<ExportFormat, string> = {
    records: '',
    // A teacher receives many archives of surveys with the same name.
    archive: (await getSettings(sql)).observerName,
    matrix: EXPORT_STRINGS.matrixFileSuffix,
    darwinCore: EXPORT_STRINGS.darwinCoreFileSuffix,
  };
  return [scopeName, suffixes[format]].filter(Boolean).join('_');
}

export async function planExport(sql: SqlConnection, request: ExportRequest): Promise<ExportPlan> {
  const { format, surveyId, insectField } = request;
  const totalCount = await countObservations(sql, surveyId);
  const excludedRecordCount =
    format === 'matrix' ? await countObservations(sql, surveyId, { incompleteField: insectField }) : 0;
  const surveyCount = (await listScopeSurveys(sql, surveyId)).length;

  function findBlockingMessage(): string | null {
    if (totalCount === 0) {
      return EXPORT_STRINGS.nothingToExport;
    }
    if (totalCount === excludedRecordCount) {
      return EXPORT_STRINGS.noCompleteRecords;
    }
    if (format === 'archive' && (totalCount > MAX_ARCHIVE_RECORDS || surveyCount > MAX_ARCHIVE_SURVEYS)) {
      return EXPORT_STRINGS.formatArchiveTooLarge(MAX_ARCHIVE_RECORDS, MAX_ARCHIVE_SURVEYS);
    }
    return null;
  }

  return {
    baseName: await getBaseName(sql, request),
    extension: format === 'archive' ? 'zip' : 'csv',
    recordCount: totalCount - excludedRecordCount,
    excludedRecordCount,
    blockingMessage: findBlockingMessage(),
  };
}
