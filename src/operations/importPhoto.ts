import type { CaptureTarget, PhotoSource } from '../../types/capture';
import type { Observation, Suggestion } from '../../types/models';
import type { AppServices, FileSystem, PickedPhoto } from '../../types/services';
import { PHOTO_IMPORT_STRINGS } from '../data/strings/capture';
import { writeDraft } from '../database/draftRepository';
import { removePendingDeletions } from '../database/pendingDeletionRepository';
import { getSettings } from '../database/settingsRepository';
import { toZonedTime } from '../domain/dateTime';
import { AppError } from '../domain/errors';
import {
  METADATA_PREFIX_BYTES,
  readPhotoMetadata,
  type PhotoMetadata,
} from '../domain/exif/readPhotoMetadata';
import { NO_LOCATION } from '../domain/location';
import { buildPhotoPath } from '../domain/photoPaths';
import { classifyPhoto } from './classifyPhoto';
import { reservePhotoPaths } from './photoCleanup';
import { writePhoto, writeThumbnail } from './photoFiles';
import { getTimestamp, type AppRuntime } from './runtime';
import { runWithFileReader } from './storage';

export interface CameraPhoto {
  source: 'camera';
  uri: string;
  shotTime: Date;
}

type IncomingPhoto = CameraPhoto | (PickedPhoto & { source: 'library' });

function rejectUnreadablePhoto(uri: string, cause: unknown): never {
  throw new AppError(`${uri} is not a readable image`, PHOTO_IMPORT_STRINGS.unreadablePhoto, { cause });
}

function readFilePrefix(fileSystem: FileSystem, uri: string): Promise<Uint8Array> {
  return runWithFileReader(fileSystem, uri, (reader) => reader.read(0, METADATA_PREFIX_BYTES));
}

async function readMetadata(
  { fileSystem, clock }: AppServices,
  photo: IncomingPhoto,
): Promise<PhotoMetadata> {
  if (photo.source === 'camera') {
    return { observedAt: toZonedTime(photo.shotTime, clock), timeSource: 'capture', ...NO_LOCATION };
  }
  const fileBytes = await readFilePrefix(fileSystem, photo.uri).catch((error) =>
    rejectUnreadablePhoto(photo.uri, error),
  );
  return readPhotoMetadata({ exif: photo.exif, fileBytes, clock });
}

async function storePhotoFiles(services: AppServices, uri: string, photoPath: string): Promise<void> {
  const image = await services.imageProcessor.open(uri).catch((error) => rejectUnreadablePhoto(uri, error));
  try {
    await writePhoto(services.fileSystem, image, photoPath);
    await writeThumbnail(services.fileSystem, image, photoPath);
  } finally {
    image.release();
  }
}

interface StoredPhoto {
  observationId: string;
  photoPath: string;
  source: PhotoSource;
  metadata: PhotoMetadata;
  suggestions: Suggestion[];
}

function createDraft(runtime: AppRuntime, photo: StoredPhoto, target: CaptureTarget): Promise<void> {
  const { observationId, photoPath, source, metadata, suggestions } = photo;
  const { surveyId, carryOver } = target;
  const timestamp = getTimestamp(runtime);
  return runtime.database.transact(async (sql) => {
    const observation: Observation = {
      id: observationId,
      surveyId,
      photoPath,
      ...metadata,
      flowerName: carryOver?.flowerName ?? '',
      insectGroup: null,
      insectName: '',
      behaviour: 'unknown',
      weather: carryOver?.weather ?? 'unknown',
      memo: '',
      observerName: (await getSettings(sql)).observerName,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    await writeDraft(sql, { observation, suggestions, edits: {}, origin: { source, carryOver } }, timestamp);
    await removePendingDeletions(sql, [photoPath]);
  });
}

/**
 * Stores and classifies `photo`, creates the draft of a new record, and returns the record's id. It deletes
 * `photo.uri` whether it succeeds or fails, and a failure leaves no file.
 */
export async function importPhoto(
  runtime: AppRuntime,
  photo: IncomingPhoto,
  target: CaptureTarget,
): Promise<string> {
  const { services } = runtime;
  const observationId = services.generateId();
  const photoPath = buildPhotoPath(observationId);
  try {
    const metadata = await readMetadata(services, photo);
    await reservePhotoPaths(runtime, [photoPath], async () => {
      await storePhotoFiles(services, photo.uri, photoPath);
      const suggestions = await classifyPhoto(runtime, photoPath);
      await createDraft(
        runtime,
        { observationId, photoPath, source: photo.source, metadata, suggestions },
        target,
      );
    });
    return observationId;
  } finally {
    // A failure must not hide the result. The next launch clears the temporary directories.
    await services.fileSystem.deleteFile(photo.uri).catch(() => undefined);
  }
}
