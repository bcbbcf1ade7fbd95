import { strFromU8 } from 'fflate';

import type { FileReader } from '../../../types/services';
import { ArchiveError } from '../archive/archiveError';
import { assertSignature, LOCAL_HEADER, readView } from './zipFormat';

// fflate reads a central directory only from a file that is wholly in memory. The field offsets follow sections
// 4.3 and 4.5.3 of PKWARE's APPNOTE.TXT.

/** macOS adds one metadata entry per file, so a repacked archive has twice the entries of the original. */
export const MAX_ZIP_ENTRIES = 250_000;
const MAX_DIRECTORY_BYTES = 96 * 1024 * 1024;

const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };

const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  /** One character per byte, since a repacked archive's directory name can be in any encoding. Uses `/` only. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as crc-32 returns it. */
  crc: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  sizeBytes: number;
  offset: number;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(reader: FileReader): Promise<DirectoryLocation> {
  const tailLength = Math.min(reader.sizeBytes, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readView(reader, reader.sizeBytes - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    // An empty file or one that starts as a ZIP file is an interrupted transfer.
    const isTruncated =
      reader.sizeBytes < 4 || (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
    throw new ArchiveError(
      isTruncated ? 'damaged' : 'foreign',
      'the file has no end of central directory record',
    );
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readView(reader, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.length);
    assertSignature(record, 0, ZIP64_END_RECORD.signature);
    return {
      entryCount: getUint64(record, 32),
      sizeBytes: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    sizeBytes: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces each placeholder of `entry` with its 64-bit value from the extra fields between `start` and `end`. */
function applyZip64Fields(entry: ZipEntry, view: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['sizeBytes', 'compressedBytes', 'headerOffset'] as const) {
    if (entry[field] === ZIP64_PLACEHOLDER && offset + 8 <= end) {
      entry[field] = getUint64(view, offset);
      offset += 8;
    }
  }
}

function parseEntries(view: DataView, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount && offset + DIRECTORY_HEADER.length <= view.byteLength) {
    assertSignature(view, offset, DIRECTORY_HEADER.signature);
    const nameStart = offset + DIRECTORY_HEADER.length;
    const extraStart = nameStart + view.getUint16(offset + 28, true);
    const extraEnd = extraStart + view.getUint16(offset + 30, true);
    if (extraEnd > view.byteLength) {
      break;
    }
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameStart, extraStart - nameStart);
    const entry: ZipEntry = {
      // Windows PowerShell separates directories with backslashes.
      name: strFromU8(nameBytes, true).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, view, extraStart, extraEnd);
    entries.push(entry);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  if (entries.length < entryCount) {
    throw new ArchiveError('damaged', `the directory has ${entries.length} entries, expected ${entryCount}`);
  }
  return entries;
}

/** Returns the entries of the central directory, without reading their content. */
export async function readZipDirectory(reader: FileReader): Promise<ZipEntry[]> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(reader);
  if (entryCount > MAX_ZIP_ENTRIES || sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new ArchiveError('tooLarge', `the directory has ${entryCount} entries in ${sizeBytes} bytes`);
  }
  return parseEntries(await readView(reader, offset, sizeBytes), entryCount);
}
