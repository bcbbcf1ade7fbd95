import { buf as computeCrc } from 'crc-32';
import { Inflate } from 'fflate';

import type { FileReader } from '../../../types/services';
import { ArchiveError } from '../archive/archiveError';
import type { ZipEntry } from './zipDirectory';
import { assertSignature, DEFLATED, LOCAL_HEADER, readRange, readView, STORED } from './zipFormat';

/** DEFLATE expands at most about 1,000 times, so one chunk yields at most 16 MiB before the size is checked. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

function inflateEntry(entry: ZipEntry, compressed: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.sizeBytes);
  let length = 0;
  // `set` throws as soon as the output exceeds the declared size.
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressed.subarray(start, end), end >= compressed.length);
    }
  } catch (error) {
    throw new ArchiveError('damaged', `${entry.name} does not inflate to ${entry.sizeBytes} bytes`, {
      cause: error,
    });
  }
  return length === bytes.length ? bytes : bytes.subarray(0, length);
}

/** Throws unless the directory describes an entry that `readZipEntry` supports, of at most `maxBytes`. */
export function assertEntryReadable(entry: ZipEntry, maxBytes: number): void {
  const { name, isEncrypted, compressionMethod, sizeBytes, compressedBytes } = entry;
  if (isEncrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
    throw new ArchiveError(
      'unsupportedZip',
      `${name} has method ${compressionMethod}, isEncrypted ${isEncrypted}`,
    );
  }
  // Deflating incompressible data makes it slightly larger.
  if (sizeBytes > maxBytes || compressedBytes > 2 * maxBytes) {
    throw new ArchiveError('tooLarge', `${name} has ${sizeBytes} bytes, expected at most ${maxBytes}`);
  }
}

/** Returns the content of `entry`, verified against the size and CRC in the directory. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  maxBytes: number,
): Promise<Uint8Array> {
  assertEntryReadable(entry, maxBytes);
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER.length);
  assertSignature(header, 0, LOCAL_HEADER.signature);
  const nameAndExtraBytes = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraBytes;
  const data = await readRange(reader, dataOffset, entry.compressedBytes);
  const bytes = entry.compressionMethod === STORED ? data : inflateEntry(entry, data);
  if (bytes.length !== entry.sizeBytes || computeCrc(bytes) !== entry.crc) {
    throw new ArchiveError(
      'damaged',
      `${entry.name} does not have size ${entry.sizeBytes} and CRC ${entry.crc}`,
    );
  }
  return bytes;
}
