import type { FileReader } from '../../../types/services';
import { ArchiveError } from '../archive/archiveError';

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };

// Compression methods.
export const STORED = 0;
export const DEFLATED = 8;

export async function readRange(reader: FileReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > reader.sizeBytes) {
    throw new ArchiveError('damaged', `range ${offset}+${length} exceeds the file size ${reader.sizeBytes}`);
  }
  return length === 0 ? new Uint8Array(0) : reader.read(offset, length);
}

export async function readView(reader: FileReader, offset: number, length: number): Promise<DataView> {
  const bytes = await readRange(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function assertSignature(view: DataView, offset: number, expectedSignature: number): void {
  const signature = view.getUint32(offset, true);
  if (signature !== expectedSignature) {
    throw new ArchiveError('damaged', `signature is ${signature}, expected ${expectedSignature}`);
  }
}
