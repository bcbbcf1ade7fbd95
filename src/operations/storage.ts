import type { FileSystem } from '../../types/services';
import { StorageFullError } from '../domain/errors';

/** Free space that a file write must leave for the database journal. */
const RESERVED_BYTES = 5 * 1024 * 1024;

async function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (availableBytes !== null && availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new StorageFullError(
      `availableBytes is ${availableBytes}, expected at least ${requiredBytes + RESERVED_BYTES}`,
    );
  }
}

/**
 * Runs `write` if `requiredBytes` fit on the disk. File errors carry no disk-full code, so a failure becomes a
 * StorageFullError when the disk is full afterwards or the message contains Android's ENOSPC.
 */
export async function writeWithStorageCheck<Result>(
  fileSystem: FileSystem,
  requiredBytes: number,
  write: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(fileSystem, requiredBytes);
  try {
    return await write();
  } catch (error) {
    if (String(error).includes('ENOSPC')) {
      throw new StorageFullError(`writing ${requiredBytes} bytes failed with ENOSPC`, { cause: error });
    }
    await assertFreeSpace(fileSystem, 0);
    throw error;
  }
}

/** Writes `bytes` and verifies the file's size, because a native write can be truncated without an error. */
export function writeVerifiedBytes(fileSystem: FileSystem, uri: string, bytes: Uint8Array): Promise<void> {
  return writeWithStorageCheck(fileSystem, bytes.length, async () => {
    await fileSystem.writeBytes(uri, bytes);
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes !== bytes.length) {
      throw new StorageFullError(`size of ${uri} is ${sizeBytes}, expected ${bytes.length}`);
    }
  });
}
