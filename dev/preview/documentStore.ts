import { createStore, del, delMany, entries, setMany } from 'idb-keyval';

// Content is stored apart from paths, so that the 10,000 records of a sample share a few dozen images.
const contentIdsByPath = createStore('hanakuru-paths', 'paths');
const contentsById = createStore('hanakuru-contents', 'contents');

const storedContentIds = new WeakMap<Uint8Array, string>();

export interface StoredDocument {
  path: string;
  bytes: Uint8Array;
}

/** Reads every document from IndexedDB, and deletes the content that no path references. */
export async function loadDocuments(): Promise<StoredDocument[]> {
  const pathEntries = await entries<string, string>(contentIdsByPath);
  const contents = new Map(await entries<string, Uint8Array>(contentsById));
  contents.forEach((bytes, contentId) => storedContentIds.set(bytes, contentId));

  const referencedIds = new Set(pathEntries.map(([, contentId]) => contentId));
  await delMany(
    [...contents.keys()].filter((contentId) => !referencedIds.has(contentId)),
    contentsById,
  );
  return pathEntries.flatMap(([path, contentId]) => {
    const bytes = contents.get(contentId);
    return bytes ? [{ path, bytes }] : [];
  });
}

export async function saveDocuments(documents: readonly StoredDocument[]): Promise<void> {
  const newContents: [string, Uint8Array][] = [];
  for (const { bytes } of documents) {
    if (!storedContentIds.has(bytes)) {
      const contentId = crypto.randomUUID();
      storedContentIds.set(bytes, contentId);
      newContents.push([contentId, bytes]);
    }
  }
  await setMany(newContents, contentsById);
  await setMany(
    documents.map(({ path, bytes }) => [path, storedContentIds.get(bytes)]),
    contentIdsByPath,
  );
}

export function deleteDocument(path: string): Promise<void> {
  return del(path, contentIdsByPath);
}
