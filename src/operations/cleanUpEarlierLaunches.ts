import { EXPORT_DIRECTORY } from './exportFiles';
import { recoverPendingPick } from './recoverPendingPick';
import type { AppRuntime } from './runtime';

/**
 * Deletes the exports and temporary files of earlier launches, after importing a pending picker result, which is such
 * a file. It must finish before a screen can create a temporary file. The next launch retries what fails.
 */
export async function cleanUpEarlierLaunches(runtime: AppRuntime): Promise<void> {
  await recoverPendingPick(runtime);
  const { fileSystem } = runtime.services;
  const directoryUris = [fileSystem.getCacheUri(EXPORT_DIRECTORY), ...fileSystem.temporaryDirectoryUris];
  await Promise.allSettled(directoryUris.map((uri) => fileSystem.deleteDirectory(uri)));
}
