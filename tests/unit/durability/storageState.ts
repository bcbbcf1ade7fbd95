import { getThumbnailPath } from '../../../src/domain/photoPaths';
import { cleanUpEarlierLaunches } from '../../../src/operations/cleanUpEarlierLaunches';
import { restartRuntime } from '../../support/createTestRuntime';

/** Launches the app again over the same database and files, including the launch's clean-up. */
export async function relaunchRuntime(runtime) {
  const relaunchedRuntime = await restartRuntime(runtime);
  await cleanUpEarlierLaunches(relaunchedRuntime);
  return relaunchedRuntime;
}

/** Returns the URI of the photo and thumbnail of every record and draft, sorted like `listFiles`. */
export function listReferencedFiles({ fakes: { database, fileSystem } }) {
  return database
    .query(
      'SELECT photo_path FROM observations UNION ALL SELECT photo_path FROM drafts WHERE photo_path IS NOT NULL',
    )
    .flatMap((row) => [row.photo_path, getThumbnailPath(row.photo_path)])
    .map(fileSystem.getDocumentUri)
    .sort();
}
