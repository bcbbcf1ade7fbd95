import type { FileReader, FileSystem, FileWriter } from '../../types/services';
import type { DevicePlatform } from './devicePlatform';

const CACHE_URI = 'file:///cache/';
const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'] as const;

const DISK_FULL_MESSAGES: Record<DevicePlatform, string> = {
  ios: '十分な空き領域がないため、ファイルを保存できません。',
  android: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
};

export interface MemoryFileSystem extends FileSystem {
  /** Stores `bytes` without copying them and without a free-space check. */
  putFile(uri: string, bytes: Uint8Array): void;
  getFile(uri: string): Uint8Array | undefined;
  /** Returns the URI of every file, in the cache too, sorted. */
  listFiles(): string[];
  /** Returns the relative path of every file in the documents directory, sorted. */
  listDocumentPaths(): string[];
  /** Returns a new URI of a file in one of `temporaryDirectoryUris`. */
  createTemporaryUri(directory: (typeof TEMPORARY_DIRECTORIES)[number], extension: string): string;
  /** Changes the capacity so that `availableBytes` are free. A larger write leaves a partial file and rejects. */
  setAvailableBytes(availableBytes: number): void;
  /** Gives the documents directory a new URI, as an iOS update can. */
  moveDocumentsDirectory(): void;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** `onChange` is awaited after each change made through the FileSystem interface. */
export function createMemoryFileSystem(
  platform: DevicePlatform,
  onChange?: (uri: string) => Promise<void>,
): MemoryFileSystem {
  // A file is a list of chunks, so that appending does not copy it.
  const files = new Map<string, Uint8Array[]>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = 0;
  let containerNumber = 1;
  let temporaryFileCount = 0;

  const getDocumentUri = (path: string): string => `file:///container-${containerNumber}/Documents/${path}`;

  function getSize(uri: string): number {
    return (files.get(uri) ?? []).reduce((size, chunk) => size + chunk.length, 0);
  }

  function listFilesBelow(directoryUri: string): string[] {
    const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
    return [...files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  function removeFile(uri: string): void {
    usedBytes -= getSize(uri);
    files.delete(uri);
  }

  function putFile(uri: string, bytes: Uint8Array): void {
    removeFile(uri);
    files.set(uri, [bytes]);
    usedBytes += bytes.length;
  }

  function getFile(uri: string): Uint8Array | undefined {
    const chunks = files.get(uri);
    return chunks && chunks.length > 1 ? concatenateBytes(chunks) : chunks?.[0];
  }

  function getExistingFile(uri: string): Uint8Array {
    const bytes = getFile(uri);
    if (bytes === undefined) {
      throw new Error(`${uri} does not exist`);
    }
    return bytes;
  }

  function assertValidUri(uri: string): void {
    if (platform === 'android' && /[[\]|]/.test(uri)) {
      throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
    }
  }

  async function openWriter(uri: string): Promise<FileWriter> {
    assertValidUri(uri);
    putFile(uri, new Uint8Array(0));
    return {
      async write(bytes) {
        const writtenBytes = new Uint8Array(bytes.subarray(0, capacityBytes - usedBytes));
        files.get(uri)?.push(writtenBytes);
        usedBytes += writtenBytes.length;
        if (writtenBytes.length < bytes.length) {
          throw new Error(DISK_FULL_MESSAGES[platform]);
        }
      },
      async close() {
        putFile(uri, getExistingFile(uri));
        await onChange?.(uri);
      },
    };
  }

  async function openReader(uri: string): Promise<FileReader> {
    const bytes = getExistingFile(uri);
    return {
      sizeBytes: bytes.length,
      read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
      close: async () => undefined,
    };
  }

  async function deleteFile(uri: string): Promise<void> {
    removeFile(uri);
    await onChange?.(uri);
  }

  const fileSystem: MemoryFileSystem = {
    getDocumentUri,
    getImageUri: getDocumentUri,
    getCacheUri: (path) => CACHE_URI + path,
    temporaryDirectoryUris: TEMPORARY_DIRECTORIES.map((directory) => CACHE_URI + directory),
    getFileSize: async (uri) => (files.has(uri) ? getSize(uri) : null),
    getDirectorySize: async (uri) => listFilesBelow(uri).reduce((size, file) => size + getSize(file), 0),
    getAvailableBytes: async () => capacityBytes - usedBytes,
    readBytes: async (uri) => new Uint8Array(getExistingFile(uri)),
    openReader,
    openWriter,
    deleteFile,
    async writeBytes(uri, bytes) {
      const writer = await openWriter(uri);
      await writer.write(bytes);
      await writer.close();
    },
    async moveFile(sourceUri, targetUri) {
      assertValidUri(targetUri);
      const bytes = getExistingFile(sourceUri);
      removeFile(sourceUri);
      putFile(targetUri, bytes);
      await onChange?.(targetUri);
      await onChange?.(sourceUri);
    },
    async deleteDirectory(uri) {
      await Promise.all(listFilesBelow(uri).map(deleteFile));
    },

    putFile,
    getFile,
    listFiles: () => [...files.keys()].sort(),
    listDocumentPaths: () =>
      listFilesBelow(getDocumentUri(''))
        .map((uri) => uri.slice(getDocumentUri('').length))
        .sort(),
    createTemporaryUri(directory, extension) {
      temporaryFileCount += 1;
      return `${CACHE_URI}${directory}/${temporaryFileCount}.${extension}`;
    },
    setAvailableBytes(availableBytes) {
      capacityBytes = usedBytes + availableBytes;
    },
    moveDocumentsDirectory() {
      const documents = fileSystem
        .listDocumentPaths()
        .map((path) => ({ path, oldUri: getDocumentUri(path) }));
      containerNumber += 1;
      for (const { path, oldUri } of documents) {
        putFile(getDocumentUri(path), getExistingFile(oldUri));
        removeFile(oldUri);
      }
    },
  };
  return fileSystem;
}
