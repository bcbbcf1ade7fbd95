import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import type { FileReader, FileSystem, FileWriter } from '../types/services';

/** In the cache directory; holds the file picker's copies. */
export const PICKED_FILE_DIRECTORY = 'PickedFiles';

/** The libraries fix all but the last name. expo-asset copies the model to the cache root, outside all of them. */
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print', PICKED_FILE_DIRECTORY];

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  const target = new File(targetUri);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(target, { overwrite: true });
}

export function createFileSystem(): FileSystem {
  const documentDirectoryUri = Paths.document.uri;
  const cacheDirectoryUri = Paths.cache.uri;
  const getDocumentUri = (relativePath: string): string => Paths.join(documentDirectoryUri, relativePath);
  const getCacheUri = (relativePath: string): string => Paths.join(cacheDirectoryUri, relativePath);

  return {
    getDocumentUri,
    getCacheUri,
    getImageUri: getDocumentUri,
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    async getDirectorySize(uri) {
      // `Directory.size` visits every file on the JavaScript thread, which would freeze the screen.
      const info = await getInfoAsync(uri);
      return info.exists ? info.size : 0;
    },
    getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
    readBytes: async (uri) => new File(uri).bytes(),
    writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),
    openReader,
    openWriter,
    moveFile,
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
    temporaryDirectoryUris: TEMPORARY_DIRECTORIES.map(getCacheUri),
  };
}
