import type { ExportFile } from '../../types/services';
import { getLocalDate, toZonedTime } from '../domain/dateTime';
import { buildExportFileName } from '../domain/fileNames';
import type { AppRuntime } from './runtime';

/** In the cache directory. A receiver can read a shared file late, so only the next launch deletes it. */
export const EXPORT_DIRECTORY = 'exports';

const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  png: 'image/png',
  zip: 'application/zip',
} as const;

export type ExportExtension = keyof typeof MIME_TYPES;

export function getExportFileName(runtime: AppRuntime, baseName: string, extension: ExportExtension): string {
  const { clock } = runtime.services;
  return buildExportFileName(baseName, getLocalDate(toZonedTime(clock.getCurrentTime(), clock)), extension);
}

/** Calls `write` with the URI of a new export file, and deletes the partial file if `write` rejects. */
export async function createExportFile(
  runtime: AppRuntime,
  baseName: string,
  extension: ExportExtension,
  write: (uri: string) => Promise<void>,
): Promise<ExportFile> {
  const { fileSystem, generateId } = runtime.services;
  const fileName = getExportFileName(runtime, baseName, extension);
  // A directory per export: a receiver that reads late must not get a later export with the same name.
  const uri = fileSystem.getCacheUri(`${EXPORT_DIRECTORY}/${generateId()}/${fileName}`);
  try {
    await write(uri);
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
  return { uri, fileName, mimeType: MIME_TYPES[extension] };
}
