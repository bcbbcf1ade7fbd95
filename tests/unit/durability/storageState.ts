import { getThumbnailPath } from '../../../src/domain/photoPaths';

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
