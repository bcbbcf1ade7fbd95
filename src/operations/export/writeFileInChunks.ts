import type { FileSystem } from '../../../types/services';
import type { WriteChunk } from '../../domain/zip/zipWriter';
import { assertFileSize, writeWithStorageCheck } from '../storage';

/** Writes the chunks of `produceChunks` to `uri`, if `estimatedBytes` fit on the disk, and verifies the file's size. */
export function writeFileInChunks(
  fileSystem: FileSystem,
  uri: string,
  estimatedBytes: number,
  produceChunks: (write: WriteChunk) => Promise<void>,
): Promise<void> {
  return writeWithStorageCheck(fileSystem, estimatedBytes, async () => {
    const writer = await fileSystem.openWriter(uri);
    let writtenBytes = 0;
    try {
      await produceChunks((chunk) => {
        writtenBytes += chunk.length;
        return writer.write(chunk);
      });
    } finally {
      await writer.close();
    }
    await assertFileSize(fileSystem, uri, writtenBytes);
  });
}
