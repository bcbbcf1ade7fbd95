import type { FileSystem } from '../../../types/services';
import { getCorrectedIds } from '../../database/exportQueries';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  CSV_ENTRY,
  getExportedPhotoName,
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY,
  MAX_PHOTO_BYTES,
} from '../../domain/archive/archiveLayout';
import type { ArchiveManifest, ArchiveRecord } from '../../domain/archive/archiveSchemas';
import { hasJpegSignature, removeJpegMetadata } from '../../domain/archive/jpegSegments';
import type { CsvRecord } from '../../domain/csv/csvRecord';
import { RECORD_COLUMNS } from '../../domain/csv/recordColumns';
import { createZipWriter, type ZipWriter } from '../../domain/zip/zipWriter';
import { createStepProgress, type Progress } from '../progress';
import { getTimestamp, type AppRuntime } from '../runtime';
import type { RecordPages } from './recordPages';
import { writeRecordCsv } from './writeCsv';
import { writeFileInChunks } from './writeFileInChunks';

/** A record's JSON, CSV row and ZIP headers. */
const ESTIMATED_RECORD_BYTES = 2048;
// The progress fractions at which the size estimate and the photos are complete. The CSV takes the rest.
const ESTIMATE_END = 0.03;
const PHOTOS_END = 0.97;

interface WrittenRecords {
  pageCount: number;
  countsBySurveyId: Map<string, number>;
  idsWithoutPhoto: Set<string>;
}

function encodeJson(value: ArchiveManifest | ArchiveRecord[]): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

async function estimateArchiveBytes(
  fileSystem: FileSystem,
  pages: RecordPages,
  progress: Progress,
): Promise<number> {
  let totalBytes = 0;
  await pages.forEachPage(progress, async (records) => {
    for (const { photoPath } of records) {
      const photoBytes = await fileSystem.getFileSize(fileSystem.getDocumentUri(photoPath));
      totalBytes += ESTIMATED_RECORD_BYTES + (photoBytes ?? 0);
    }
  });
  return totalBytes;
}

/** Returns null when the file is missing, or so damaged that an import would reject the whole archive. */
async function readPhoto(fileSystem: FileSystem, photoPath: string): Promise<Uint8Array | null> {
  const uri = fileSystem.getDocumentUri(photoPath);
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes === null || sizeBytes > MAX_PHOTO_BYTES) {
    return null;
  }
  const bytes = await fileSystem.readBytes(uri);
  return hasJpegSignature(bytes) ? bytes : null;
}

async function addRecordsAndPhotos(
  { database, services: { fileSystem } }: AppRuntime,
  zip: ZipWriter,
  pages: RecordPages,
  progress: Progress,
): Promise<WrittenRecords> {
  const correctedIds = await database.read(getCorrectedIds);
  const written: WrittenRecords = { pageCount: 0, countsBySurveyId: new Map(), idsWithoutPhoto: new Set() };
  await pages.forEachPage(progress, async (records, pageProgress) => {
    const page: ArchiveRecord[] = [];
    for (const { photoPath, ...record } of records) {
      await pageProgress.report(page.length / records.length);
      const photo = await readPhoto(fileSystem, photoPath);
      if (photo) {
        // The app stores no position in a photo, but one that was imported from an edited archive can have it.
        await zip.addBytes(
          getPhotoEntryName(record.id),
          pages.includesLocation ? photo : removeJpegMetadata(photo),
        );
      } else {
        written.idsWithoutPhoto.add(record.id);
      }
      page.push({ ...record, hasPhoto: photo !== null, isCorrected: correctedIds.has(record.id) });
      written.countsBySurveyId.set(record.surveyId, (written.countsBySurveyId.get(record.surveyId) ?? 0) + 1);
    }
    await zip.addBytes(getPageEntryName(written.pageCount), encodeJson(page));
    written.pageCount += 1;
  });
  return written;
}

/** Writes the ZIP file at `uri`, holding one page of records and one photo in memory at a time. */
export async function writeArchive(
  runtime: AppRuntime,
  pages: RecordPages,
  uri: string,
  progress: Progress,
): Promise<void> {
  const { fileSystem } = runtime.services;
  const estimatedBytes = await estimateArchiveBytes(
    fileSystem,
    pages,
    createStepProgress(progress, 0, ESTIMATE_END),
  );

  await writeFileInChunks(fileSystem, uri, estimatedBytes, async (write) => {
    const zip = createZipWriter(write);
    const written = await addRecordsAndPhotos(
      runtime,
      zip,
      pages,
      createStepProgress(progress, ESTIMATE_END, PHOTOS_END),
    );
    const columns = {
      ...RECORD_COLUMNS,
      photo_file: ({ id }: CsvRecord) => (written.idsWithoutPhoto.has(id) ? null : getExportedPhotoName(id)),
    };
    await zip.addStream(CSV_ENTRY, (writeEntry) =>
      writeRecordCsv(
        runtime.database,
        pages,
        columns,
        writeEntry,
        createStepProgress(progress, PHOTOS_END, 1),
      ),
    );
    const manifest: ArchiveManifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      createdAt: getTimestamp(runtime),
      includesLocation: pages.includesLocation,
      pageCount: written.pageCount,
      surveys: pages.surveys.map((survey) => ({
        ...survey,
        recordCount: written.countsBySurveyId.get(survey.id) ?? 0,
      })),
    };
    await zip.addBytes(MANIFEST_ENTRY, encodeJson(manifest));
    await zip.finish();
    // The last point at which a cancellation discards the file.
    await progress.report(1);
  });
}
