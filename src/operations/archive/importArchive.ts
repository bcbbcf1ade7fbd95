import type { AppServices } from '../../../types/services';
import { listAddableIds, listPhotoPaths } from '../../database/importQueries';
import type { ArchiveReader } from '../../domain/archive/archiveReader';
import { sumValues } from '../../domain/numbers';
import { buildPhotoPath, getThumbnailPath } from '../../domain/photoPaths';
import { reservePhotoPaths } from '../photoCleanup';
import { writeThumbnail } from '../photoFiles';
import { createStepProgress, type Progress } from '../progress';
import { getTimestamp, type AppRuntime } from '../runtime';
import { writeVerifiedBytes, writeWithStorageCheck } from '../storage';
import { readArchiveFile, type InspectedArchive } from './inspectArchives';
import { storeArchiveRecords, type ImportTarget, type StoredRecords } from './storeArchiveRecords';

/** A thumbnail and the record's database rows. */
const ESTIMATED_RECORD_BYTES = 24 * 1024;

/** The share of the progress that writing the photos takes; the transaction takes the rest. */
const PHOTO_PROGRESS_SHARE = 0.95;

async function storePhoto(services: AppServices, bytes: Uint8Array, photoPath: string): Promise<void> {
  const { fileSystem, imageProcessor } = services;
  const uri = fileSystem.getDocumentUri(photoPath);
  await writeVerifiedBytes(fileSystem, uri, bytes);
  const image = await imageProcessor.open(uri).catch(() => null);
  if (image === null) {
    // One photo that was damaged before the export must not make a whole backup unusable.
    await writeVerifiedBytes(fileSystem, fileSystem.getDocumentUri(getThumbnailPath(photoPath)), bytes);
    return;
  }
  try {
    await writeThumbnail(fileSystem, image, photoPath);
  } finally {
    image.release();
  }
}

async function storePhotos(
  services: AppServices,
  archive: ArchiveReader,
  photoSizes: InspectedArchive['photoSizes'],
  newPhotoPaths: ReadonlyMap<string, string>,
  progress: Progress,
): Promise<void> {
  const photos = [...newPhotoPaths].filter(([id]) => photoSizes.get(id) !== null);
  const requiredBytes = sumValues(photos.map(([id]) => (photoSizes.get(id) ?? 0) + ESTIMATED_RECORD_BYTES));
  await writeWithStorageCheck(services.fileSystem, requiredBytes, async () => {
    for (const [index, [id, photoPath]] of photos.entries()) {
      await progress.report(index / photos.length);
      await storePhoto(services, await archive.readPhoto(id), photoPath);
    }
  });
}

/** Returns the ids of the stored records whose photo is missing on this device and present in the archive. */
async function listRepairableIds(
  runtime: AppRuntime,
  photoSizes: InspectedArchive['photoSizes'],
  progress: Progress,
): Promise<string[]> {
  const { fileSystem } = runtime.services;
  const repairableIds: string[] = [];
  const storedPhotos = await runtime.database.read((sql) => listPhotoPaths(sql, [...photoSizes.keys()]));
  for (const { id, photoPath } of storedPhotos) {
    await progress.report(0);
    if (
      photoSizes.get(id) !== null &&
      (await fileSystem.getFileSize(fileSystem.getDocumentUri(photoPath))) === null
    ) {
      repairableIds.push(id);
    }
  }
  return repairableIds;
}

/**
 * Writes the new and missing photos under new, reserved paths, then every record in one transaction. After a
 * failure, a cancellation or a process kill, no record or photo of the archive remains.
 */
export async function importArchive(
  runtime: AppRuntime,
  { file, photoSizes }: InspectedArchive,
  target: ImportTarget,
  progress: Progress,
): Promise<StoredRecords> {
  const { database, services } = runtime;
  const newIds = await database.read((sql) =>
    listAddableIds(sql, [...photoSizes.keys()], target.mode === 'restore'),
  );
  const repairableIds = await listRepairableIds(runtime, photoSizes, progress);
  const newPhotoPaths = new Map(
    [...newIds, ...repairableIds].map((id) => [id, buildPhotoPath(services.generateId())]),
  );
  const photoProgress = createStepProgress(progress, 0, PHOTO_PROGRESS_SHARE);
  const recordProgress = createStepProgress(progress, PHOTO_PROGRESS_SHARE, 1);

  return readArchiveFile(services.fileSystem, file, (archive) =>
    reservePhotoPaths(runtime, [...newPhotoPaths.values()], async () => {
      await storePhotos(services, archive, photoSizes, newPhotoPaths, photoProgress);
      const recordImport = { archive, target, newPhotoPaths, timestamp: getTimestamp(runtime) };
      return database.transact((sql) => storeArchiveRecords(sql, recordImport, recordProgress));
    }),
  );
}
