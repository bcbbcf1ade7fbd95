import type { DevicePlatform } from '../fakes/devicePlatform';
import { createMemoryFileSystem, type MemoryFileSystem } from '../fakes/memoryFileSystem';
import { deleteDocument, loadDocuments, saveDocuments, type StoredDocument } from './documentStore';
import { getObjectUrl } from './objectUrls';

export interface BrowserFileSystem extends MemoryFileSystem {
  /** Returns a URL from which the browser loads the file at `uri`. The URL of a missing file fails to load. */
  getUrl(uri: string): string;
  /** Stores a temporary file. Its URI is a `blob:` URL, so an image component can show it, as on a phone. */
  addTemporaryFile(bytes: Uint8Array): string;
  addDocuments(documents: readonly StoredDocument[]): Promise<void>;
}

/** Files are held in memory. Documents are also written to IndexedDB, and so survive a reload. */
export async function openBrowserFileSystem(platform: DevicePlatform): Promise<BrowserFileSystem> {
  const memory = createMemoryFileSystem(platform, persistChange);
  const documentsUri = memory.getDocumentUri('');

  async function persistChange(uri: string): Promise<void> {
    if (uri.startsWith(documentsUri)) {
      const path = uri.slice(documentsUri.length);
      const bytes = memory.getFile(uri);
      await (bytes ? saveDocuments([{ path, bytes }]) : deleteDocument(path));
    }
  }

  function putDocuments(documents: readonly StoredDocument[]): void {
    documents.forEach(({ path, bytes }) => memory.putFile(memory.getDocumentUri(path), bytes));
  }

  function getUrl(uri: string): string {
    const bytes = memory.getFile(uri);
    return bytes ? getObjectUrl(bytes) : 'data:,';
  }

  putDocuments(await loadDocuments());
  return {
    ...memory,
    getUrl,
    getImageUri: (path) => getUrl(memory.getDocumentUri(path)),
    addTemporaryFile(bytes) {
      const uri = getObjectUrl(bytes);
      memory.putFile(uri, bytes);
      return uri;
    },
    addDocuments(documents) {
      putDocuments(documents);
      return saveDocuments(documents);
    },
  };
}
