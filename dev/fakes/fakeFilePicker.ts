import type { FilePicker, PickedFile } from '../../types/services';
import type { MemoryFileSystem } from './memoryFileSystem';

export interface UserFile {
  fileName: string;
  bytes: Uint8Array;
}

/** Each `pickFiles` takes the next queued selection. With an empty queue, the user cancels. */
export interface FakeFilePicker extends FilePicker {
  queueFiles(files: UserFile[]): void;
}

let inboxFileCount = 0;

/** Copies `file` to the cache, as iOS's picker does. `release` deletes the copy. */
export function copyToInbox(fileSystem: MemoryFileSystem, { fileName, bytes }: UserFile): PickedFile {
  inboxFileCount += 1;
  const uri = fileSystem.getCacheUri(`Inbox/${inboxFileCount}`);
  fileSystem.putFile(uri, bytes);
  return { uri, fileName, release: () => fileSystem.deleteFile(uri) };
}

export function createFakeFilePicker(fileSystem: MemoryFileSystem): FakeFilePicker {
  const queuedSelections: UserFile[][] = [];
  return {
    queueFiles: (files) => void queuedSelections.push(files),
    async pickFiles() {
      return (queuedSelections.shift() ?? []).map((file) => copyToInbox(fileSystem, file));
    },
  };
}
