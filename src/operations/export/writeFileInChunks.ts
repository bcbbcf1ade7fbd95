import type { FileSystem } from '../../../types/services';
import type { WriteChunk } from '../../domain/zip/zipWriter';
import { StorageFullError } from '../../domain/errors';
import { writeWithStorageCheck } from '../storage';

/** Writes the chunks of `produce` to `uri`, if `estimatedBytes` fit on the disk, and verifies the file's size. */
export function writeFileInChunks(
  fileSystem: FileSystem,
  uri: string,
  estimatedBytes: number,
  produce: (write: WriteChunk) => Promise<void>,
): Promise<void> {
  return writeWithStorageCheck(fileSystem, estimatedBytes, async () => {
    const writer = await fileSystem.openWriter(uri);
    let writtenBytes = 0;
    try {
      await produce((chunk) => {
        writtenBytes += chunk.length;
        return writer.write(chunk);
      });
    } finally {
      await writer.close();
    }
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes !== writtenBytes) {
      throw new StorageFullError(`size of ${uri} is ${sizeBytes}, expected ${writtenBytes}`);
    }
  });
}
