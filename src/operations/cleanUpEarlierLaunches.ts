import { EXPORT_DIRECTORY } from './exportFiles';
import { deletePendingPhotos } from './photoCleanup';
import type { AppRuntime } from './runtime';

/**
 * Deletes the exports, temporary files and pending photos of earlier launches. Call it after a pending picker
 * result has been imported, because that photo is a temporary file. The next launch retries what fails.
 */
export async function cleanUpEarlierLaunches(runtime: AppRuntime): Promise<void> {
  const { fileSystem } = runtime.services;
  const directoryUris = [fileSystem.getCacheUri(EXPORT_DIRECTORY), ...fileSystem.temporaryDirectoryUris];
  await Promise.allSettled(directoryUris.map((uri) => fileSystem.deleteDirectory(uri)));
  await deletePendingPhotos(runtime);
}
