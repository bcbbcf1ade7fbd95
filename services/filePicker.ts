import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageFullError } from '../src/domain/errors';
import { writeWithStorageCheck } from '../src/operations/storage';
import type { FilePicker, FileSystem, PickedFile } from '../types/services';
import { PICKED_FILE_DIRECTORY } from './fileSystem';

/**
 * Android returns a content URI of the user's own file. A handle on one may be unable to seek, and the library
 * lets the garbage collector close its descriptor, so the app reads a copy.
 */
async function copyDocument(document: File, directory: Directory): Promise<File> {
  // A copy into a directory takes the document's display name, which a content URI need not contain.
  await document.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) {
    throw new Error(`copying ${document.uri} created no file in ${directory.uri}`);
  }
  // The library copies 0 bytes, without an error, from a provider that serves the document through a pipe.
  if (copy.size === 0) {
    copy.write(await document.bytes());
  }
  return copy;
}

async function storeInCache(fileSystem: FileSystem, pickedFile: File, directory: Directory): Promise<File> {
  directory.create({ intermediates: true });
  if (Platform.OS === 'android') {
    return writeWithStorageCheck(fileSystem, pickedFile.size, () => copyDocument(pickedFile, directory));
  }
  // iOS returns a copy in an inbox directory that the cleanup at launch does not cover.
  await pickedFile.move(directory);
  return pickedFile;
}

export function createFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    async pickFiles() {
      // No MIME filter: file providers disagree on the type of a ZIP file.
      const { result } = await File.pickFileAsync({ multipleFiles: true });
      const pickDirectoryUri = fileSystem.getCacheUri(`${PICKED_FILE_DIRECTORY}/${randomUUID()}`);
      const files: PickedFile[] = [];
      for (const [index, pickedFile] of (result ?? []).entries()) {
        const directory = new Directory(pickDirectoryUri, String(index));
        const copy = await storeInCache(fileSystem, pickedFile, directory).catch(async (error) => {
          if (error instanceof StorageFullError) {
            await fileSystem.deleteDirectory(pickDirectoryUri);
            throw error;
          }
          return null;
        });
        files.push({
          uri: copy?.uri ?? null,
          fileName: (copy ?? pickedFile).name,
          release: () => fileSystem.deleteDirectory(directory.uri),
        });
      }
      return files;
    },
  };
}
