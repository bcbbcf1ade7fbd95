import type { InsectField } from '../../types/models';
import type { Network } from '../../types/network';
import type { ExportFile, SqlConnection } from '../../types/services';
import { REPORT_STRINGS } from '../data/strings/report';
import { loadNetwork } from '../database/networkQueries';
import { loadSummary } from '../database/summaryQueries';
import { getSurvey } from '../database/surveyRepository';
import { orderNetwork } from '../domain/network/ordering/orderNetwork';
import { sumValues } from '../domain/numbers';
import { renderReport } from '../domain/report/renderReport';
import { createExportFile } from './exportFiles';
import { createStepProgress, type Progress } from './progress';
import { loadReportPhotos } from './reportPhotos';
import type { AppRuntime } from './runtime';
import { writeWithStorageCheck } from './storage';

/** An upper estimate for the photos, the embedded fonts and the pages of a large survey. */
const REPORT_SIZE_BYTES = 10 * 1024 * 1024;

function countIncludedRecords(network: Network): number {
  return sumValues(network.edges.map((edge) => edge.weight));
}

/** Returns the network by insect name, unless the one by group covers more than twice as many records. */
async function loadReportNetwork(
  sql: SqlConnection,
  surveyId: string,
): Promise<{ insectField: InsectField; network: Network }> {
  const byName = await loadNetwork(sql, surveyId, 'insectName');
  const byGroup = await loadNetwork(sql, surveyId, 'insectGroup');
  return countIncludedRecords(byGroup) > 2 * countIncludedRecords(byName)
    ? { insectField: 'insectGroup', network: byGroup }
    : { insectField: 'insectName', network: byName };
}

export async function exportReport(
  runtime: AppRuntime,
  surveyId: string,
  progress: Progress,
): Promise<ExportFile> {
  const { fileSystem, pdfRenderer } = runtime.services;
  const { surveyName, summary, insectField, network } = await runtime.database.read(async (sql) => ({
    surveyName: (await getSurvey(sql, surveyId)).name,
    summary: await loadSummary(sql, surveyId),
    ...(await loadReportNetwork(sql, surveyId)),
  }));
  const orderedNetwork = await orderNetwork(network, createStepProgress(progress, 0.1, 0.3).report);

  return createExportFile(runtime, REPORT_STRINGS.formatFileName(surveyName), 'pdf', (uri) =>
    writeWithStorageCheck(fileSystem, REPORT_SIZE_BYTES, async () => {
      const photos = await loadReportPhotos(runtime, surveyId, createStepProgress(progress, 0.3, 0.7));
      await progress.report(0.7);
      const temporaryUri = await pdfRenderer.renderPdf(
        renderReport({ surveyName, summary, insectField, orderedNetwork, photos }),
      );
      await fileSystem.moveFile(temporaryUri, uri).finally(() => fileSystem.deleteFile(temporaryUri));
    }),
  );
}
