import type { FileSystem, PickedFile } from '../../../types/services';
import { ArchiveError } from '../../domain/archive/archiveError';
import { openArchive, type ArchiveReader } from '../../domain/archive/archiveReader';
import type { ArchiveManifest } from '../../domain/archive/archiveSchemas';
import { getUserMessage } from '../../domain/errors';
import { CancellationError, createStepProgress, type Progress } from '../progress';
import type { AppRuntime } from '../runtime';

/** An archive whose manifest and records are valid. The content of its photos is checked during the import. */
export interface InspectedArchive {
  file: PickedFile;
  manifest: ArchiveManifest;
  /** Maps each record's id to the size of its photo in bytes, or to null when it was exported without one. */
  photoSizes: Map<string, number | null>;
  observerNames: string[];
}

export interface FailedFile {
  fileName: string;
  /** Japanese UI text. */
  message: string;
}

export interface Inspection {
  archives: InspectedArchive[];
  failedFiles: FailedFile[];
}

export async function readArchiveFile<Result>(
  fileSystem: FileSystem,
  file: PickedFile,
  task: (archive: ArchiveReader) => Promise<Result>,
): Promise<Result> {
  if (file.uri === null) {
    throw new ArchiveError('unavailable', `the picker supplied no copy of ${file.fileName}`);
  }
  const reader = await fileSystem.openReader(file.uri);
  try {
    return await task(await openArchive(reader));
  } finally {
    // A failure to close must not turn a committed import into a reported failure.
    await reader.close().catch(() => undefined);
  }
}

async function inspectArchive(
  file: PickedFile,
  archive: ArchiveReader,
  progress: Progress,
): Promise<InspectedArchive> {
  const { manifest } = archive;
  const remainingCounts = new Map(manifest.surveys.map((survey) => [survey.id, survey.recordCount]));
  const photoSizes = new Map<string, number | null>();
  const observerNames = new Set<string>();

  for (let pageIndex = 0; pageIndex < manifest.pageCount; pageIndex += 1) {
    await progress.report(pageIndex / manifest.pageCount);
    for (const { id, surveyId, hasPhoto, observerName } of await archive.readPage(pageIndex)) {
      const remainingCount = remainingCounts.get(surveyId) ?? 0;
      if (remainingCount === 0 || photoSizes.has(id)) {
        throw new ArchiveError(
          'invalidData',
          `record ${id} is repeated or not counted in survey ${surveyId}`,
        );
      }
      remainingCounts.set(surveyId, remainingCount - 1);
      photoSizes.set(id, hasPhoto ? archive.getPhotoSize(id) : null);
      observerNames.add(observerName);
    }
  }
  if ([...remainingCounts.values()].some((count) => count > 0)) {
    throw new ArchiveError(
      'invalidData',
      `the pages hold ${photoSizes.size} records, fewer than the manifest counts`,
    );
  }
  return { file, manifest, photoSizes, observerNames: [...observerNames].filter(Boolean) };
}

/** Validates `files` without writing anything. A faulty file does not stop the others. */
export async function inspectArchives(
  runtime: AppRuntime,
  files: readonly PickedFile[],
  progress: Progress,
): Promise<Inspection> {
  const inspection: Inspection = { archives: [], failedFiles: [] };
  for (const [index, file] of files.entries()) {
    const fileProgress = createStepProgress(progress, index / files.length, (index + 1) / files.length);
    try {
      await fileProgress.report(0);
      inspection.archives.push(
        await readArchiveFile(runtime.services.fileSystem, file, (archive) =>
          inspectArchive(file, archive, fileProgress),
        ),
      );
    } catch (error) {
      if (error instanceof CancellationError) {
        throw error;
      }
      inspection.failedFiles.push({ fileName: file.fileName, message: getUserMessage(error) });
    }
  }
  return inspection;
}
