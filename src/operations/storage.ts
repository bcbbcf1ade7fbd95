import type { FileReader, FileSystem } from '../../types/services';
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

/** A full disk can truncate a native write without an error. */
export async function assertFileSize(
  fileSystem: FileSystem,
  uri: string,
  expectedBytes: number,
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes !== expectedBytes) {
    throw new StorageFullError(`size of ${uri} is ${sizeBytes}, expected ${expectedBytes}`);
  }
}

export function writeVerifiedBytes(fileSystem: FileSystem, uri: string, bytes: Uint8Array): Promise<void> {
  return writeWithStorageCheck(fileSystem, bytes.length, async () => {
    await fileSystem.writeBytes(uri, bytes);
    await assertFileSize(fileSystem, uri, bytes.length);
  });
}

/** Opens the file at `uri`, runs `task`, and closes the file when `task` settles. */
export async function runWithFileReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  task: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}
