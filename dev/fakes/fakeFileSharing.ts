import type { ExportFile, FileSharing, FileSystem } from '../../types/services';
import type { DevicePlatform } from './devicePlatform';

interface ReceivedFile extends ExportFile {
  /** The file's content at the time of the call. */
  bytes: Uint8Array;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: ReceivedFile[];
  savedFiles: ReceivedFile[];
  /** Makes `saveToDirectory` return false. */
  isDirectoryPickCancelled: boolean;
  /** Makes `shareFile` and `saveToDirectory` reject. */
  error: Error | null;
}

export function createFakeFileSharing(platform: DevicePlatform, fileSystem: FileSystem): FakeFileSharing {
  async function receiveFile(file: ExportFile): Promise<ReceivedFile> {
    if (sharing.error) {
      throw sharing.error;
    }
    return { ...file, bytes: await fileSystem.readBytes(file.uri) };
  }

  async function saveToDirectory(file: ExportFile): Promise<boolean> {
    if (sharing.isDirectoryPickCancelled) {
      return false;
    }
    sharing.savedFiles.push(await receiveFile(file));
    return true;
  }

  const sharing: FakeFileSharing = {
    sharedFiles: [],
    savedFiles: [],
    isDirectoryPickCancelled: false,
    error: null,
    saveToDirectory: platform === 'android' ? saveToDirectory : null,
    async shareFile(file) {
      sharing.sharedFiles.push(await receiveFile(file));
    },
  };
  return sharing;
}
