import type { ExportFile, SqlConnection } from '../../../types/services';
import { loadNetwork } from '../../database/networkQueries';
import { countObservations } from '../../database/totalsQueries';
import { createDarwinCoreColumns } from '../../domain/csv/darwinCoreColumns';
import { RECORD_COLUMNS } from '../../domain/csv/recordColumns';
import { AppError } from '../../domain/errors';
import { createExportFile } from '../exportFiles';
import type { Progress } from '../progress';
import { getTimestamp, type AppRuntime } from '../runtime';
import { updateSettings } from '../updateSettings';
import { planExport, type ExportRequest } from './exportRequest';
import { openRecordPages } from './recordPages';
import { writeArchive } from './writeArchive';
import { writeMatrixCsv, writeRecordCsv } from './writeCsv';
import { writeFileInChunks } from './writeFileInChunks';

async function coversEveryRecord(sql: SqlConnection, surveyId: string | null): Promise<boolean> {
  return (await countObservations(sql, surveyId)) === (await countObservations(sql, null));
}

async function writeExport(
  runtime: AppRuntime,
  { format, surveyId, includesLocation, insectField }: ExportRequest,
  uri: string,
  progress: Progress,
): Promise<void> {
  const { database, services } = runtime;
  if (format === 'matrix') {
    const network = await database.read((sql) => loadNetwork(sql, surveyId, insectField));
    return writeFileInChunks(services.fileSystem, uri, 0, (write) =>
      writeMatrixCsv(network, write, progress),
    );
  }
  const pages = await openRecordPages(database, surveyId, includesLocation);
  if (format === 'archive') {
    await writeArchive(runtime, pages, uri, progress);
    if (includesLocation && (await database.read((sql) => coversEveryRecord(sql, surveyId)))) {
      await updateSettings(runtime, { lastArchiveAt: getTimestamp(runtime) });
    }
    return;
  }
  const columns = format === 'records' ? RECORD_COLUMNS : createDarwinCoreColumns(includesLocation);
  return writeFileInChunks(services.fileSystem, uri, 0, (write) =>
    writeRecordCsv(database, pages, columns, write, progress),
  );
}

/** Creates the requested file in the cache. A blocked export rejects before any file is written. */
export async function exportRecords(
  runtime: AppRuntime,
  request: ExportRequest,
  progress: Progress,
): Promise<ExportFile> {
  const { baseName, extension, recordCount, blockingMessage } = await runtime.database.read((sql) =>
    planExport(sql, request),
  );
  if (blockingMessage !== null) {
    throw new AppError(`format ${request.format} cannot export ${recordCount} records`, blockingMessage);
  }
  return createExportFile(runtime, baseName, extension, (uri) =>
    writeExport(runtime, request, uri, progress),
  );
}
