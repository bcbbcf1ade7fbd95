import { MAX_PHOTO_EDGE_PX } from '../../../constants/limits';
import type { FileReader } from '../../../types/services';
import { NO_LOCATION } from '../location';
import { readZipDirectory, type ZipEntry } from '../zip/zipDirectory';
import { assertEntryReadable, readZipEntry } from '../zip/zipEntry';
import { ArchiveError, type ArchiveProblem } from './archiveError';
import {
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
} from './archiveLayout';
import { parseManifest, parseRecordPage, type ArchiveManifest, type ArchiveRecord } from './archiveSchemas';
import { hasJpegSignature, readJpegLongEdge } from './jpegSegments';

/** An absolute path, a drive letter, a `..` segment or a NUL character. */
const UNSAFE_PATH = /^\/|^[A-Za-z]:\/|(?:^|\/)\.\.(?:\/|$)|\0/;

/** Every method throws ArchiveError when the archive is faulty. */
export interface ArchiveReader {
  manifest: ArchiveManifest;
  readPage(pageIndex: number): Promise<ArchiveRecord[]>;
  /** Returns the photo's size according to the ZIP directory. */
  getPhotoSize(observationId: string): number;
  readPhoto(observationId: string): Promise<Uint8Array>;
}

function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (UNSAFE_PATH.test(entry.name)) {
      throw new ArchiveError('unsafePath', `entry name ${entry.name} leaves the archive's directory`);
    }
    if (entriesByName.has(entry.name)) {
      throw new ArchiveError('damaged', `entry name ${entry.name} occurs twice`);
    }
    entriesByName.set(entry.name, entry);
  }
  return entriesByName;
}

/** Returns the prefix of the archive's entry names, which is not empty when it was unpacked and zipped again. */
function findRootPrefix(entries: readonly ZipEntry[]): string {
  const manifests = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY}`));
  const [manifest] = manifests;
  if (manifest && manifests.length === 1) {
    return manifest.name.slice(0, -MANIFEST_ENTRY.length);
  }
  const isCollection = manifests.length > 1 || entries.some(({ name }) => /\.zip$/i.test(name));
  throw new ArchiveError(
    isCollection ? 'nested' : 'foreign',
    `the ZIP file has ${manifests.length} entries named ${MANIFEST_ENTRY}, expected 1`,
  );
}

/** Reads the ZIP directory and the manifest. The caller closes `reader`. */
export async function openArchive(reader: FileReader): Promise<ArchiveReader> {
  const entries = await readZipDirectory(reader);
  const entriesByName = indexEntries(entries);
  const rootPrefix = findRootPrefix(entries);

  function getEntry(name: string, problemIfAbsent: ArchiveProblem): ZipEntry {
    const entry = entriesByName.get(rootPrefix + name);
    if (!entry) {
      throw new ArchiveError(problemIfAbsent, `entry ${name} does not exist`);
    }
    return entry;
  }

  const readJsonEntry = (name: string): Promise<Uint8Array> =>
    readZipEntry(reader, getEntry(name, 'damaged'), MAX_JSON_BYTES);
  const getPhotoEntry = (observationId: string): ZipEntry =>
    getEntry(getPhotoEntryName(observationId), 'missingPhoto');

  const manifest = parseManifest(await readJsonEntry(MANIFEST_ENTRY));
  return {
    manifest,
    async readPage(pageIndex) {
      const records = parseRecordPage(await readJsonEntry(getPageEntryName(pageIndex)));
      return manifest.includesLocation ? records : records.map((record) => ({ ...record, ...NO_LOCATION }));
    },
    getPhotoSize(observationId) {
      const entry = getPhotoEntry(observationId);
      assertEntryReadable(entry, MAX_PHOTO_BYTES);
      return entry.sizeBytes;
    },
    async readPhoto(observationId) {
      const bytes = await readZipEntry(reader, getPhotoEntry(observationId), MAX_PHOTO_BYTES);
      // A small file can declare dimensions whose pixels exhaust the memory of the native decoder.
      if (!hasJpegSignature(bytes) || readJpegLongEdge(bytes) > MAX_PHOTO_EDGE_PX) {
        throw new ArchiveError(
          'invalidPhoto',
          `the photo of record ${observationId} is not a JPEG of at most ${MAX_PHOTO_EDGE_PX} pixels`,
        );
      }
      return bytes;
    },
  };
}
