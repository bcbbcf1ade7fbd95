import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import { createEventLoopYielder } from '../src/operations/eventLoop';
import { runWithFileReader, writeWithStorageCheck } from '../src/operations/storage';
import type { ExportFile, FileSharing, FileSystem } from '../types/services';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

/** The iPad popover points at the area of the main button, this far above the window's bottom edge. */
const ANCHOR_BOTTOM_OFFSET = 96;

function shareFile({ uri, mimeType }: ExportFile): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const anchor = { x: width / 2, y: height - ANCHOR_BOTTOM_OFFSET, width: 1, height: 1 };
  return shareAsync(uri, { mimeType, anchor });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}

/**
 * Appends chunk by chunk. `File.copy` deletes an existing target document before writing to it, and the library
 * lets the garbage collector close the descriptor of a handle on a content URI.
 */
async function copyInChunks(fileSystem: FileSystem, sourceUri: string, target: File): Promise<void> {
  const yieldWhenDue = createEventLoopYielder();
  const sizeBytes = await runWithFileReader(fileSystem, sourceUri, async (reader) => {
    for (let offset = 0; offset < reader.sizeBytes; offset += COPY_CHUNK_BYTES) {
      target.write(await reader.read(offset, COPY_CHUNK_BYTES), { append: offset > 0 });
      await yieldWhenDue();
    }
    return reader.sizeBytes;
  });
  // A document provider may ignore the append mode.
  if (target.size !== sizeBytes) {
    throw new Error(`size of ${target.uri} is ${target.size}, expected ${sizeBytes}`);
  }
}

async function saveToDirectory(fileSystem: FileSystem, file: ExportFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) {
    return false;
  }
  // The document provider adds a suffix such as " (1)" when the name is taken.
  const target = directory.createFile(file.fileName, file.mimeType);
  try {
    // The directory can be on another volume, so this volume's free space does not predict the result.
    await writeWithStorageCheck(fileSystem, 0, () => copyInChunks(fileSystem, file.uri, target));
  } catch (error) {
    await fileSystem.deleteFile(target.uri);
    throw error;
  }
  return true;
}

export function createFileSharing(fileSystem: FileSystem): FileSharing {
  return {
    shareFile,
    saveToDirectory: Platform.OS === 'android' ? (file) => saveToDirectory(fileSystem, file) : null,
  };
}
