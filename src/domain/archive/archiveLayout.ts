// docs/archive-format.md specifies these names and limits.

export const ARCHIVE_FORMAT = 'hanakuru-archive';
export const ARCHIVE_VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const CSV_ENTRY = 'records.csv';

export const RECORDS_PER_PAGE = 500;
export const MAX_ARCHIVE_RECORDS = 100_000;
export const MAX_ARCHIVE_SURVEYS = 10_000;
export const MAX_JSON_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 16 * 1024 * 1024;

/** The name derives from the record, not from the local file, so it is the same on every device. */
export function getExportedPhotoName(observationId: string): string {
  return `${observationId}.jpg`;
}

export function getPhotoEntryName(observationId: string): string {
  return `photos/${getExportedPhotoName(observationId)}`;
}

export function getPageEntryName(pageIndex: number): string {
  return `data/records-${pageIndex + 1}.json`;
}
