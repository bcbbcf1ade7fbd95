import {
  insertPendingDeletions,
  listPendingDeletions,
  removePendingDeletions,
} from '../database/pendingDeletionRepository';
import { getThumbnailPath } from '../domain/photoPaths';
import { createEventLoopYielder } from './eventLoop';
import type { AppRuntime } from './runtime';

async function deletePhotoFiles(runtime: AppRuntime, photoPath: string): Promise<boolean> {
  const { fileSystem } = runtime.services;
  try {
    await fileSystem.deleteFile(fileSystem.getDocumentUri(photoPath));
    await fileSystem.deleteFile(fileSystem.getDocumentUri(getThumbnailPath(photoPath)));
    return true;
  } catch {
    return false;
  }
}

/** Deletes the photos listed in pending_file_deletions. Never rejects: what fails stays listed for the next call. */
export async function deletePendingPhotos(runtime: AppRuntime): Promise<void> {
  const { database, reservedPhotoPaths } = runtime;
  const yieldWhenDue = createEventLoopYielder();
  try {
    // Filtered while the connection is held, so no writer can commit and release a listed path in between.
    const photoPaths = await database.read(async (sql) =>
      (await listPendingDeletions(sql)).filter((photoPath) => !reservedPhotoPaths.has(photoPath)),
    );
    const deletedPaths: string[] = [];
    for (const photoPath of photoPaths) {
      if (await deletePhotoFiles(runtime, photoPath)) {
        deletedPaths.push(photoPath);
      }
      await yieldWhenDue();
    }
    if (deletedPaths.length > 0) {
      await database.transact((sql) => removePendingDeletions(sql, deletedPaths));
    }
  } catch {
    // The rows remain, and deleting an absent file succeeds, so the next call completes the work.
  }
}

/**
 * Lists `photoPaths` in pending_file_deletions, then runs `task`, which writes the files. `task` keeps a photo by
 * calling `removePendingDeletions` in the transaction that references it. Any other photo is deleted when `task`
 * settles or, after a process kill, by the next launch. Each path must be new, so that no record references it.
 */
export async function reservePhotoPaths<Result>(
  runtime: AppRuntime,
  photoPaths: readonly string[],
  task: () => Promise<Result>,
): Promise<Result> {
  photoPaths.forEach((photoPath) => runtime.reservedPhotoPaths.add(photoPath));
  try {
    await runtime.database.transact((sql) => insertPendingDeletions(sql, photoPaths));
    return await task();
  } finally {
    photoPaths.forEach((photoPath) => runtime.reservedPhotoPaths.delete(photoPath));
    await deletePendingPhotos(runtime);
  }
}
